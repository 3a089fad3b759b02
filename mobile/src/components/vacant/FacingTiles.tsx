import { FACING_NAMES, FACINGS, formatNumber, type Facing } from '@plot/domain';
import { memo, type ReactNode } from 'react';
import { Box } from '@/components/ui/Box';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { words } from '@/i18n';

interface TileProps {
  facing: Facing;
  count: number;
  chosen: boolean;
  onToggle: (facing: Facing) => void;
}

const Tile = memo(function Tile({ facing, count, chosen, onToggle }: TileProps) {
  const dim = count === 0 && !chosen;
  const box = chosen ? 'border-brand bg-brand' : dim ? 'border-transparent bg-page' : 'border-line';
  return (
    <Tap
      role="checkbox"
      aria-checked={chosen}
      aria-label={words.vacant.facingTile(FACING_NAMES[facing], count)}
      onPress={() => onToggle(facing)}
      className="flex-1 px-0.5"
    >
      <Box className={`min-h-[46px] items-center justify-center rounded-xl border ${box}`}>
        <Text variant="label" tone={chosen ? 'on-brand' : dim ? 'quiet' : 'ink'} maxFontSizeMultiplier={1.2}>
          {facing}
        </Text>
        <Text
          variant="caption"
          tone={chosen ? 'on-brand' : 'quiet'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
        >
          {count < 10_000 ? formatNumber(count) : `${Math.floor(count / 1000)}k+`}
        </Text>
      </Box>
    </Tap>
  );
});

interface FacingTilesProps {
  counts: Record<Facing, number>;
  chosen: readonly Facing[];
  onToggle: (facing: Facing) => void;
}

/** The eight facings, each with the number of plots that choosing it would give. */
export function FacingTiles({ counts, chosen, onToggle }: FacingTilesProps): ReactNode {
  return (
    <Box role="group" aria-label={words.field.facing} className="flex-row px-3.5">
      {FACINGS.map((facing) => (
        <Tile
          key={facing}
          facing={facing}
          count={counts[facing]}
          chosen={chosen.includes(facing)}
          onToggle={onToggle}
        />
      ))}
    </Box>
  );
}
