import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

const KINDS = {
  info: { box: 'bg-wash', tone: 'brand' },
  warning: { box: 'bg-blocked-wash', tone: 'blocked-ink' },
  error: { box: 'bg-sold-wash', tone: 'sold-ink' },
} as const;

interface CalloutProps {
  kind: keyof typeof KINDS;
  message: string;
  glyph?: Glyph;
  action?: { label: string; onPress: () => void } | false;
  /** Runs from edge to edge, as a banner. */
  flush?: boolean;
}

export function Callout({ kind, message, glyph, action, flush }: CalloutProps): ReactNode {
  const { box, tone } = KINDS[kind];
  return (
    <View className={`min-h-11 flex-row items-center gap-2 ${box} ${flush ? 'px-4' : 'rounded-xl px-3.5'}`}>
      {glyph && <Icon glyph={glyph} size={16} tone={tone} />}
      <Text role={kind === 'info' ? undefined : 'alert'} variant="note" tone={tone} className="flex-1 py-2">
        {message}
      </Text>
      {action && (
        <Tap onPress={action.onPress} className="min-h-11 min-w-11 items-end justify-center">
          <Text variant="label" tone={tone}>
            {action.label}
          </Text>
        </Tap>
      )}
    </View>
  );
}
