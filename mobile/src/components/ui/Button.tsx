import { memo } from 'react';
import { ActivityIndicator } from 'react-native';
import { TIMING } from '@/constants/timing';
import { useAfter } from '@/hooks/useAfter';
import { usePalette } from '@/hooks/usePalette';
import { words } from '@/i18n';
import { Icon, type Glyph } from './Icon';
import { Tap } from './Tap';
import { Text, type Tone } from './Text';

const VARIANTS = {
  solid: { box: 'border-brand bg-brand', tone: 'on-brand' },
  outline: { box: 'border-line bg-surface', tone: 'ink' },
  tint: { box: 'border-wash bg-wash', tone: 'brand' },
  plain: { box: 'border-transparent', tone: 'brand' },
  danger: { box: 'border-sold-wash bg-sold-wash', tone: 'sold-ink' },
} satisfies Record<string, { box: string; tone: Tone }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: Glyph;
  /** Ignores presses, and shows a spinner once the wait is long enough to notice. */
  busy?: boolean;
  disabled?: boolean;
  className?: string;
  /** What a screen reader says, when the label alone is not enough. */
  spoken?: string;
}

export const Button = memo(function Button({
  label,
  onPress,
  variant = 'solid',
  icon,
  busy = false,
  disabled,
  className = '',
  spoken,
}: ButtonProps) {
  const { box, tone } = VARIANTS[variant];
  const colour = usePalette()[tone];
  const slow = useAfter(TIMING.spinnerMs, busy);
  const off = busy || disabled;
  return (
    <Tap
      onPress={onPress}
      disabled={off}
      aria-label={spoken}
      className={`min-h-[46px] flex-row items-center justify-center gap-1.5 rounded-full border px-3 py-1.5 ${box} ${off ? 'opacity-50' : ''} ${className}`}
    >
      {slow ? (
        <ActivityIndicator size={16} color={colour} aria-label={words.common.working} />
      ) : (
        icon && <Icon glyph={icon} size={16} tone={tone} />
      )}
      <Text variant="label" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Tap>
  );
});
