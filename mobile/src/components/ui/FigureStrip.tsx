import { formatNumber } from '@plot/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text, type Tone } from './Text';

interface Figure {
  label: string;
  value: number;
  tone?: Tone;
}

export function FigureStrip({ figures }: { figures: Figure[] }): ReactNode {
  return (
    <View className="flex-row rounded-2xl border border-line bg-surface">
      {figures.map(({ label, value, tone = 'brand' }, at) => (
        <View
          key={label}
          accessible
          className={`flex-1 items-center px-1 py-2.5 ${at > 0 ? 'border-l border-line' : ''}`}
        >
          <Text variant="figure" tone={tone} maxFontSizeMultiplier={1.3}>
            {formatNumber(value)}
          </Text>
          <Text variant="caption" tone="quiet" maxFontSizeMultiplier={1.3} className="text-center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
