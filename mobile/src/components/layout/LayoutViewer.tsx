import { COUNT_FIELDS, STATUSES, type Plot } from '@plot/domain';
import { router } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { PlotSheet } from '@/components/plot/PlotSheet';
import { StatusPill } from '@/components/plot/StatusPill';
import { StaleBanner } from '@/components/shell/Freshness';
import { Page } from '@/components/shell/Page';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { IconButton } from '@/components/ui/IconButton';
import { Placeholder } from '@/components/ui/Placeholder';
import { Text } from '@/components/ui/Text';
import type { WithPlots } from '@/components/venture/VentureGate';
import { useHotspotPlacing, type HotspotPlacing } from '@/hooks/useHotspotPlacing';
import { words } from '@/i18n';
import { isPlaced, plotAt } from '@/lib/layout/hotspots';
import type { Point, Rect } from '@/lib/layout/viewport';
import { openUpload } from '@/lib/navigation';
import { useIsEmployee } from '@/store/identity';
import { LayoutCanvas } from './LayoutCanvas';

function PlacingBar({ placing, target }: { placing: HotspotPlacing; target: Plot }): ReactNode {
  return (
    <View className="min-h-12 flex-row items-center bg-wash pl-4">
      <Text role="alert" variant="label" className="flex-1">
        {words.layout.tapToPlace(target.plotNumber)}
      </Text>
      <Button variant="plain" label={words.layout.skip} onPress={placing.skip} />
      <Button variant="plain" label={words.common.done} onPress={() => placing.start(undefined)} />
    </View>
  );
}

export function LayoutViewer({ venture, copy, freshness, refresh, refreshing }: WithPlots): ReactNode {
  const isEmployee = useIsEmployee();
  const placed = useMemo(() => copy.plots.filter(isPlaced), [copy.plots]);
  const unplaced = useMemo(() => copy.plots.filter((plot) => !isPlaced(plot)), [copy.plots]);
  const placing = useHotspotPlacing(copy.plots, unplaced);
  const [opened, setOpened] = useState<Plot>();
  const { id, layoutMediaId } = venture;
  const { target } = placing;

  const openList = (): void => router.push({ pathname: '/venture/[id]/plots', params: { id } });
  const onTap = (point: Point, image: Rect): void =>
    target ? placing.place(point, image) : setOpened(plotAt(placed, image, point));
  const moveHotspot = (): void => {
    placing.start(opened);
    setOpened(undefined);
  };

  return (
    <Page
      menu
      scroll={false}
      title={words.layout.of(venture.name)}
      actions={<IconButton glyph={List} label={words.plot.all} onPress={openList} />}
    >
      {layoutMediaId ? (
        <>
          <View className="flex-row flex-wrap gap-2 border-b border-line bg-surface px-4 py-2.5">
            {STATUSES.map((status) => (
              <StatusPill
                key={status}
                status={status}
                label={words.layout.legend(status, venture[COUNT_FIELDS[status]])}
              />
            ))}
          </View>
          <StaleBanner freshness={freshness} subject="plots" onRetry={refresh} retrying={refreshing} />
          {target && <PlacingBar placing={placing} target={target} />}
          {!target && unplaced.length > 0 && (
            <Callout
              flush
              kind="info"
              message={words.layout.unplaced(unplaced.length)}
              action={
                isEmployee
                  ? { label: words.layout.place, onPress: () => placing.start(unplaced[0]) }
                  : { label: words.plot.all, onPress: openList }
              }
            />
          )}
          <LayoutCanvas
            key={layoutMediaId}
            mediaId={layoutMediaId}
            plots={placed}
            selected={placed.find((plot) => plot.id === (target ?? opened)?.id)}
            onTap={onTap}
          />
          {opened && (
            <PlotSheet opened={opened} onClose={() => setOpened(undefined)} onMoveHotspot={moveHotspot} />
          )}
        </>
      ) : (
        <Placeholder
          glyph={MapIcon}
          title={words.layout.missing}
          action={
            isEmployee
              ? { label: words.layout.upload, onPress: () => openUpload(id, 'layout') }
              : { label: words.layout.seeList, onPress: openList }
          }
        />
      )}
    </Page>
  );
}
