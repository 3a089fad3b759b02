import {
  FACING_NAMES,
  formatArea,
  formatRupees,
  formatSector,
  STATUS_NAMES,
  STATUSES,
  type PasteSummary,
} from '@plot/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { STATUS_LOOK, StatusPill } from '@/components/plot/StatusPill';
import { Callout } from '@/components/ui/Callout';
import { FigureStrip } from '@/components/ui/FigureStrip';
import { Facts } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { words } from '@/i18n';

/** How the list was read, before anything is saved. */
export function PastePreview({ summary }: { summary: PasteSummary }): ReactNode {
  const { added, counts, sample, usedColumns, unusedColumns, newSectors } = summary;
  return (
    <>
      <FigureStrip
        figures={STATUSES.map((status) => ({
          label: STATUS_NAMES[status],
          value: counts[status],
          tone: STATUS_LOOK[status].tone,
        }))}
      />
      {summary.assumedAvailable && <Callout kind="warning" message={words.paste.allAvailable} />}
      <View className="rounded-2xl border border-line bg-surface px-4 py-1">
        <Facts
          facts={[
            [
              words.paste.columnsRead,
              usedColumns
                .map(({ field, header }) => `${header} → ${field.replace(/[A-Z]/, ' $&').toLowerCase()}`)
                .join('\n'),
            ],
            [words.paste.columnsUnused, unusedColumns.join(', ')],
            [words.paste.newSectors, newSectors.join(', ')],
          ]}
        />
      </View>
      <View className="gap-3 rounded-2xl border border-line bg-surface p-4">
        {sample.map(({ line, plotNumber, sectorName, facing, areaSqYd, price, status }) => (
          <View key={line} className="flex-row items-center gap-2">
            <View className="flex-1">
              <Text variant="label">{words.plot.title(plotNumber)}</Text>
              <Text variant="caption" tone="quiet">
                {[
                  formatSector(sectorName),
                  FACING_NAMES[facing],
                  formatArea(areaSqYd),
                  price && formatRupees(price),
                ]
                  .filter(Boolean)
                  .join(' · ')}
              </Text>
            </View>
            <StatusPill status={status} />
          </View>
        ))}
        {added > sample.length && <Text tone="quiet">{words.common.andMore(added - sample.length)}</Text>}
      </View>
    </>
  );
}
