import { memo } from 'react';
import type { Colour } from '@/hooks/usePalette';
import { Icon, type Glyph } from './Icon';
import { Tap } from './Tap';

interface IconButtonProps {
  glyph: Glyph;
  label: string;
  onPress: () => void;
  tone?: Colour;
  size?: number;
  className?: string;
}

export const IconButton = memo(function IconButton({
  glyph,
  label,
  onPress,
  tone,
  size = 20,
  className = '',
}: IconButtonProps) {
  return (
    <Tap
      aria-label={label}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full ${className}`}
    >
      <Icon glyph={glyph} size={size} tone={tone} />
    </Tap>
  );
});
