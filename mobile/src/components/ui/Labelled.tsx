import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export interface LabelledProps {
  label: string;
  error?: string;
  hint?: string;
}

/** The frame of every input: label above, error or hint below. */
export function Labelled({
  label,
  error,
  hint,
  children,
}: LabelledProps & { children: ReactNode }): ReactNode {
  return (
    <View className="gap-1.5">
      <Text variant="medium">{label}</Text>
      {children}
      {error ? (
        <Text variant="caption" tone="sold-ink" role="alert">
          {error}
        </Text>
      ) : (
        hint && (
          <Text variant="caption" tone="quiet">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}
