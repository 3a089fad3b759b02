import { STATUS_NAMES, type Status } from '@plot/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text, type Tone } from '@/components/ui/Text';

export const STATUS_LOOK: Record<Status, { fill: string; wash: string; tone: Tone }> = {
  available: { fill: 'bg-available', wash: 'bg-available-wash', tone: 'available-ink' },
  blocked: { fill: 'bg-blocked', wash: 'bg-blocked-wash', tone: 'blocked-ink' },
  sold: { fill: 'bg-sold', wash: 'bg-sold-wash', tone: 'sold-ink' },
};

/** A status in its colour, always with a word. */
export function StatusPill({
  status,
  label = STATUS_NAMES[status],
}: {
  status: Status;
  label?: string;
}): ReactNode {
  const { wash, tone } = STATUS_LOOK[status];
  return (
    <View className={`rounded-full px-2.5 py-1 ${wash}`}>
      <Text variant="tag" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
