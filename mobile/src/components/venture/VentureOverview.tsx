import { COUNT_FIELDS, layoutSummary, STATUS_NAMES, STATUSES } from '@plot/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { STATUS_LOOK } from '@/components/plot/StatusPill';
import { FigureStrip } from '@/components/ui/FigureStrip';
import { Section } from '@/components/ui/Section';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { words } from '@/i18n';
import { vacantHref } from '@/lib/navigation';
import type { PlotCopy } from '@/lib/sync/plot-copy';
import { Cover } from './Cover';
import { Location } from './Location';
import { VentureBadges } from './VentureBadges';
import type { WithVenture } from './VentureGate';

function SectorChips({ copy }: { copy: PlotCopy }): ReactNode {
  const vacant = new Map<string, number>();
  for (const { sectorId, status } of copy.plots) {
    if (status === 'available') vacant.set(sectorId, (vacant.get(sectorId) ?? 0) + 1);
  }
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {copy.sectors.map(({ id, ventureId, name }) => (
        <Tap
          key={id}
          aria-label={words.venture.sectorChip(name, vacant.get(id) ?? 0)}
          onPress={() => router.dismissTo(vacantHref(ventureId, name))}
          className="min-h-11 justify-center"
        >
          <View className="rounded-full bg-wash px-3.5 py-2">
            <Text variant="label" tone="brand">{`${name} · ${vacant.get(id) ?? 0}`}</Text>
          </View>
        </Tap>
      ))}
    </View>
  );
}

export function VentureOverview({ venture, copy }: Pick<WithVenture, 'venture' | 'copy'>): ReactNode {
  const byStatus = STATUSES.map((status) => ({
    label: STATUS_NAMES[status],
    value: venture[COUNT_FIELDS[status]],
    tone: STATUS_LOOK[status].tone,
  }));
  return (
    <View>
      <Cover mediaId={venture.coverMediaId} aspectRatio={1.85} />
      <VentureBadges venture={venture} />
      <Section>
        <View className="gap-1">
          <Text role="heading" variant="title">
            {venture.name}
          </Text>
          <Location text={venture.locationText} />
        </View>
        <FigureStrip
          figures={[...byStatus, { label: words.ventures.total, value: venture.totalPlots, tone: 'ink' }]}
        />
        <View className="gap-1">
          <Text variant="caption" tone="quiet">
            {layoutSummary(venture)}
          </Text>
          {copy && <SectorChips copy={copy} />}
        </View>
      </Section>
    </View>
  );
}
