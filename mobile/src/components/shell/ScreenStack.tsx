import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { usePalette } from '@/hooks/usePalette';

/** A stack whose screens draw their own headers. */
export function ScreenStack(): ReactNode {
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: usePalette().page } }} />
  );
}
