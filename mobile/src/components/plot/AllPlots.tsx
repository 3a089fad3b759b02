import { plotRows, searchRows } from '@plot/domain';
import { router } from 'expo-router';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { MENU_CLEARANCE } from '@/components/shell/FloatingMenu';
import { AgeLine, StaleBanner } from '@/components/shell/Freshness';
import { Page } from '@/components/shell/Page';
import { IconButton } from '@/components/ui/IconButton';
import { Placeholder } from '@/components/ui/Placeholder';
import { SearchBox } from '@/components/ui/SearchBox';
import type { WithPlots } from '@/components/venture/VentureGate';
import { words } from '@/i18n';
import { useIsEmployee } from '@/store/identity';
import { PlotLines } from './PlotLines';

/** Every plot of a venture, whatever its status. */
export function AllPlots({ venture, copy, freshness, refresh, refreshing }: WithPlots): ReactNode {
  const isEmployee = useIsEmployee();
  const [search, setSearch] = useState('');
  const all = useMemo(() => plotRows(copy.sectors, copy.plots), [copy.sectors, copy.plots]);
  const rows = useMemo(() => searchRows(all, search), [all, search]);
  const open = (pathname: '/office/plot' | '/office/paste') => () =>
    router.push({ pathname, params: { venture: venture.id } });

  return (
    <Page
      menu
      scroll={false}
      title={words.plot.allOf(venture.name)}
      actions={
        isEmployee && <IconButton glyph={Plus} label={words.editor.addPlot} onPress={open('/office/plot')} />
      }
    >
      <StaleBanner freshness={freshness} subject="plots" onRetry={refresh} retrying={refreshing} />
      <PlotLines
        showStatus
        rows={rows}
        question={search}
        bottomRoom={MENU_CLEARANCE}
        refreshing={refreshing}
        onRefresh={refresh}
        header={
          <View className="gap-2 px-4 pb-2 pt-3">
            <SearchBox label={words.field.plotNumber} value={search} onChange={setSearch} />
            <AgeLine freshness={freshness} lead={words.plot.count(rows.length)} />
          </View>
        }
        empty={
          all.length > 0 ? (
            <Placeholder
              glyph={SearchX}
              title={words.plot.noMatch}
              action={{ label: words.plot.showAll, variant: 'outline', onPress: () => setSearch('') }}
            />
          ) : (
            <Placeholder
              glyph={LandPlot}
              title={words.ventures.noPlots}
              action={isEmployee && { label: words.paste.title, onPress: open('/office/paste') }}
            />
          )
        }
      />
    </Page>
  );
}
