import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-1.5"
    >
      <Text variant="caption" tone="quiet">
        {label}
      </Text>
      <View className="h-1.5 overflow-hidden rounded-full bg-line">
        <View className="h-full rounded-full bg-brand" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
