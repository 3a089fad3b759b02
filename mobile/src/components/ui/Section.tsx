import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** A white band on the grey page. */
export function Section({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <View className="mb-2 gap-3 bg-surface p-4">
      {title && (
        <Text role="heading" variant="section">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}
