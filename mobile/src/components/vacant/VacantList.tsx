import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, type ReactNode } from 'react';
import { PlotLines } from '@/components/plot/PlotLines';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { Placeholder, Waiting } from '@/components/ui/Placeholder';
import { SearchBox } from '@/components/ui/SearchBox';
import { useSteady } from '@/hooks/useSteady';
import type { VacantPlots } from '@/hooks/useVacantPlots';
import { words } from '@/i18n';
import { NO_FILTERS, queryName, type VacantQuery } from '@/lib/vacant-query';
import { Gaps } from './Gaps';

interface VacantListProps {
  plots: VacantPlots;
  query: VacantQuery;
  onChange: (change: Partial<VacantQuery>) => void;
}

function NoRows({ plots, query, onChange }: VacantListProps): ReactNode {
  const { stock, missing, syncing, refresh } = plots;
  if (syncing) return <Waiting />;
  if (stock.length === 0 && missing.length > 0) {
    return (
      <Placeholder
        glyph={SearchX}
        title={words.vacant.notHere}
        body={words.common.needsNetwork}
        action={{ label: words.common.retry, onPress: refresh }}
      />
    );
  }
  // With nothing vacant in the venture at all, only leaving the venture can help.
  const action =
    stock.length > 0
      ? { label: words.vacant.clearFilters, onPress: () => onChange(NO_FILTERS) }
      : Boolean(query.ventureId) && {
          label: words.vacant.clearFilters,
          onPress: () => onChange({ ...NO_FILTERS, ventureId: undefined }),
        };
  return (
    <Placeholder
      glyph={SearchX}
      title={words.vacant.noMatch}
      body={stock.length > 0 ? words.vacant.noMatchHint : words.vacant.noneVacant}
      action={action}
    />
  );
}

export function VacantList(props: VacantListProps): ReactNode {
  const { plots, query, onChange } = props;
  const { asked, missing, syncing } = plots;
  const ventureNames = useMemo(
    () => (query.ventureId ? undefined : new Map(asked.map(({ id, name }) => [id, name]))),
    [asked, query.ventureId],
  );
  const onSearch = useSteady((search: string) => onChange({ search }));
  const onOrder = useSteady(() => onChange({ order: query.order === 'area' ? 'number' : 'area' }));
  return (
    <PlotLines
      rows={plots.matches.rows}
      question={queryName(query)}
      ventureNames={ventureNames}
      bottomRoom={12}
      refreshing={plots.refreshing}
      onRefresh={plots.refresh}
      empty={<NoRows {...props} />}
      header={
        <Box className="gap-2.5 px-4 pb-2.5 pt-3">
          <Box className="flex-row gap-2.5">
            <SearchBox
              label={words.field.plotNumber}
              value={query.search ?? ''}
              onChange={onSearch}
              className="flex-1"
            />
            <Button
              variant="outline"
              icon={ArrowUpDown}
              label={words.vacant.orders[query.order]}
              spoken={words.vacant.orderedBy(query.order)}
              onPress={onOrder}
            />
          </Box>
          <Gaps missing={missing} askedCount={asked.length} syncing={syncing} />
        </Box>
      }
    />
  );
}
