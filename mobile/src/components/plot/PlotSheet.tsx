import { FACING_NAMES, formatArea, formatRupees, type Plot } from '@plot/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Facts } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { words } from '@/i18n';
import { formatMoment } from '@/lib/freshness';
import { useAccount, useIsEmployee } from '@/store/identity';
import { StatusMoves } from './StatusMoves';
import { StatusPill } from './StatusPill';

interface PlotSheetProps {
  /** The plot that was tapped. The sheet shows its latest state. */
  opened: Plot;
  ventureName?: string;
  onClose: () => void;
  onMoveHotspot?: () => void;
}

function LastChange({ plot }: { plot: Plot }): ReactNode {
  return (
    <Text variant="caption" tone="quiet">
      {words.plot.lastChanged(plot.updatedByName ?? '', formatMoment(Date.parse(plot.updatedAt), useNow()))}
    </Text>
  );
}

export function PlotSheet({ opened, ventureName, onClose, onMoveHotspot }: PlotSheetProps): ReactNode {
  const isEmployee = useIsEmployee();
  const copy = useStore(useAccount().inventory.plots.store, ({ copies }) => copies.get(opened.ventureId));
  const plot = copy?.plots.find(({ id }) => id === opened.id);

  if (!copy || !plot) {
    return (
      <Sheet title={words.plot.title(opened.plotNumber)} onClose={onClose}>
        <Text tone="quiet">{words.plot.gone}</Text>
      </Sheet>
    );
  }

  const edit = (): void => {
    onClose();
    router.push({ pathname: '/office/plot', params: { venture: plot.ventureId, id: plot.id } });
  };

  return (
    <Sheet
      title={words.plot.title(plot.plotNumber)}
      badge={<StatusPill status={plot.status} />}
      onClose={onClose}
    >
      <View className="-mt-2">
        <Facts
          facts={[
            [words.field.venture, ventureName],
            [words.field.sector, copy.sectors.find(({ id }) => id === plot.sectorId)?.name],
            [words.field.facing, FACING_NAMES[plot.facing]],
            [words.field.area, formatArea(plot.areaSqYd)],
            [words.field.price, plot.price ? formatRupees(plot.price) : null],
            [words.field.notes, plot.notes],
          ]}
        />
        {isEmployee && <LastChange plot={plot} />}
      </View>
      {isEmployee && (
        <>
          <StatusMoves plot={plot} />
          <View className="-mb-3 -mt-1 flex-row justify-center">
            <Button variant="plain" label={words.editor.editPlot} onPress={edit} />
            {onMoveHotspot && (
              <Button variant="plain" label={words.layout.moveHotspot} onPress={onMoveHotspot} />
            )}
          </View>
        </>
      )}
    </Sheet>
  );
}
