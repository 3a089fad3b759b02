import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Waiting } from '@/components/ui/Placeholder';

/** The shape of the list, for the very first load. */
export function VenturesSkeleton(): ReactNode {
  return (
    <View className="gap-3.5 overflow-hidden p-4">
      <View className="h-16 rounded-2xl border border-line bg-surface" />
      {[0, 1].map((card) => (
        <View key={card} className="overflow-hidden rounded-2xl border border-line bg-surface">
          <View className="h-36 justify-center bg-line">{card === 0 && <Waiting />}</View>
          <View className="gap-3 p-4">
            <View className="h-4 w-1/2 rounded-full bg-line" />
            <View className="h-3 w-1/3 rounded-full bg-line" />
            <View className="h-1.5 rounded-full bg-line" />
          </View>
        </View>
      ))}
    </View>
  );
}
