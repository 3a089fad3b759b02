import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToast } from '@/store/toast';
import { Text } from './Text';

/** At the top, where neither the keyboard nor a sheet can hide it. */
export function ToastHost(): ReactNode {
  const { message } = useToast();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;
  return (
    <View pointerEvents="none" className="absolute inset-x-4 items-center" style={{ top: top + 12 }}>
      <View role="alert" className="rounded-2xl bg-brand px-4 py-3 shadow-md">
        <Text variant="medium" tone="on-brand">
          {message}
        </Text>
      </View>
    </View>
  );
}
