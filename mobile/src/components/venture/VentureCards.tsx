import { ventureSearch, type Venture } from '@plot/domain';
import LandPlot from 'lucide-react-native/icons/land-plot';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { MENU_CLEARANCE } from '@/components/shell/FloatingMenu';
import { AgeLine } from '@/components/shell/Freshness';
import { RefreshButton } from '@/components/shell/RefreshButton';
import { FigureStrip } from '@/components/ui/FigureStrip';
import { PagedList } from '@/components/ui/PagedList';
import { Placeholder } from '@/components/ui/Placeholder';
import { words } from '@/i18n';
import type { Freshness } from '@/lib/freshness';
import { VentureCard } from './VentureCard';

interface VentureCardsProps {
  ventures: readonly Venture[];
  search: string;
  onSearch: (search: string) => void;
  freshness: Freshness;
  refreshing: boolean;
  onRefresh: () => void;
  onAdd: (() => void) | undefined;
}

const renderCard = ({ item }: { item: Venture }): ReactElement => <VentureCard venture={item} />;
const idOf = ({ id }: Venture): string => id;
const CONTENT = { paddingBottom: MENU_CLEARANCE };

function Totals({ ventures }: { ventures: readonly Venture[] }): ReactNode {
  const sum = (field: 'availablePlots' | 'totalPlots'): number =>
    ventures.reduce((total, one) => total + one[field], 0);
  return (
    <FigureStrip
      figures={[
        { label: words.ventures.count(ventures.length), value: ventures.length },
        { label: words.ventures.available, value: sum('availablePlots') },
        { label: words.ventures.totalPlots, value: sum('totalPlots') },
      ]}
    />
  );
}

export const VentureCards = memo(function VentureCards(props: VentureCardsProps) {
  const { ventures, search, onSearch, freshness, refreshing, onRefresh, onAdd } = props;
  const find = useMemo(() => ventureSearch(ventures), [ventures]);
  const listed = useMemo(() => find(search), [find, search]);

  const empty =
    ventures.length === 0 ? (
      <Placeholder
        glyph={LandPlot}
        title={words.ventures.none}
        body={onAdd ? words.ventures.noneForEmployee : words.ventures.noneForOthers}
        action={onAdd && { label: words.ventures.add, onPress: onAdd }}
      />
    ) : (
      <Placeholder
        glyph={SearchX}
        title={words.ventures.noMatch}
        body={words.ventures.noMatchHint}
        action={{ label: words.ventures.showAll, variant: 'outline', onPress: () => onSearch('') }}
      />
    );

  return (
    <PagedList
      testID="venture-list"
      items={listed}
      question={search}
      renderItem={renderCard}
      keyExtractor={idOf}
      refreshing={refreshing}
      onRefresh={onRefresh}
      contentContainerStyle={CONTENT}
      ListEmptyComponent={empty}
      ListHeaderComponent={
        <View className="px-4 pt-3">
          {listed.length > 0 && <Totals ventures={listed} />}
          <View className="-my-1 -mr-2 flex-row items-center justify-between pl-1">
            <AgeLine freshness={freshness} />
            <RefreshButton refreshing={refreshing} onPress={onRefresh} />
          </View>
        </View>
      }
    />
  );
});
