import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { usePalette, type Colour } from '@/hooks/usePalette';

export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  size?: number;
  tone?: Colour;
}

export const Icon = memo(function Icon({ glyph: Drawing, size = 18, tone = 'ink' }: IconProps) {
  return <Drawing size={size} color={usePalette()[tone]} style={{ flexShrink: 0 }} aria-hidden />;
});
