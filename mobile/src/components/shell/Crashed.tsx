import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Placeholder } from '@/components/ui/Placeholder';
import { words } from '@/i18n';

/** In place of a blank screen, when drawing one fails. */
export function Crashed({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <View className="flex-1 justify-center bg-page">
      <Placeholder
        glyph={TriangleAlert}
        title={words.failure.unexpected}
        action={{ label: words.common.retry, onPress: () => void retry() }}
      />
    </View>
  );
}
