import { FACING_NAMES, formatArea, formatRupees, formatSector, type Plot, type PlotRow } from '@plot/domain';
import { memo } from 'react';
import { Box } from '@/components/ui/Box';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { StatusPill } from './StatusPill';

interface PlotLineProps {
  row: PlotRow;
  /** Given in a list that spans ventures. */
  ventureName: string | undefined;
  showStatus: boolean;
  first: boolean;
  last: boolean;
  onOpen: (plot: Plot) => void;
}

/** One row of the card that a list of plots makes. */
export const PlotLine = memo(function PlotLine({
  row,
  ventureName,
  showStatus,
  first,
  last,
  onOpen,
}: PlotLineProps) {
  const { plot, sectorName } = row;
  return (
    <Tap
      testID="plot-row"
      onPress={() => onOpen(plot)}
      className={`mx-4 min-h-[60px] flex-row items-center gap-3 border-x border-b border-line bg-surface px-3 py-2 ${first ? 'rounded-t-2xl border-t' : ''} ${last ? 'rounded-b-2xl' : ''}`}
    >
      <Text
        variant="label"
        tone="brand"
        className="min-w-[52px] max-w-[30%] overflow-hidden rounded-[10px] bg-wash px-2 py-2 text-center"
      >
        {plot.plotNumber}
      </Text>
      <Box className="flex-1">
        <Text variant="label">{formatArea(plot.areaSqYd)}</Text>
        <Text variant="caption" tone="quiet">
          {`${formatSector(sectorName)} · ${FACING_NAMES[plot.facing]}${ventureName ? `\n${ventureName}` : ''}`}
        </Text>
      </Box>
      {showStatus ? (
        <StatusPill status={plot.status} />
      ) : plot.price ? (
        <Text variant="medium" maxFontSizeMultiplier={1.3}>
          {formatRupees(plot.price)}
        </Text>
      ) : null}
    </Tap>
  );
});
