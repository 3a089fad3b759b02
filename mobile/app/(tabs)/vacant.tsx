import type { ReactNode } from 'react';
import { FloatingMenu } from '@/components/shell/FloatingMenu';
import { AgeLine, StaleBanner } from '@/components/shell/Freshness';
import { RefreshButton } from '@/components/shell/RefreshButton';
import { TabHeader } from '@/components/shell/TabHeader';
import { Box } from '@/components/ui/Box';
import { NotLoaded } from '@/components/ui/Placeholder';
import { FacingTiles } from '@/components/vacant/FacingTiles';
import { FilterChips } from '@/components/vacant/FilterChips';
import { ReportBar } from '@/components/vacant/ReportBar';
import { VacantList } from '@/components/vacant/VacantList';
import { useVacantPlots } from '@/hooks/useVacantPlots';
import { useVacantQuery } from '@/hooks/useVacantQuery';
import { words } from '@/i18n';

export default function VacantScreen(): ReactNode {
  const { query, change, toggleFacing } = useVacantQuery();
  const plots = useVacantPlots(query);
  const { freshness, matches, refresh, refreshing } = plots;

  if (!freshness) {
    return (
      <Box className="flex-1">
        <TabHeader title={words.vacant.title} />
        <NotLoaded error={plots.error} onRetry={refresh} />
        <FloatingMenu />
      </Box>
    );
  }

  return (
    <Box className="flex-1">
      <TabHeader
        title={words.vacant.title}
        subtitle={
          <AgeLine
            freshness={freshness}
            lead={words.vacant.count(matches.rows.length, plots.missing.length)}
          />
        }
        action={<RefreshButton refreshing={refreshing} onPress={refresh} />}
      >
        <FilterChips ventures={plots.list?.ventures} stock={plots.stock} query={query} onChange={change} />
        <FacingTiles counts={matches.facingCounts} chosen={query.facings} onToggle={toggleFacing} />
      </TabHeader>
      <StaleBanner freshness={freshness} subject="plots" onRetry={refresh} retrying={refreshing} />
      <VacantList plots={plots} query={query} onChange={change} />
      <ReportBar query={query} empty={matches.rows.length === 0} />
    </Box>
  );
}
