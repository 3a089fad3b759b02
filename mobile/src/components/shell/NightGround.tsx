import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { usePalette } from '@/hooks/usePalette';

/** The navy gradient at the top of a screen, with a light status bar over it. */
export function NightGround({
  style,
  children,
}: {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactNode {
  const { night, dusk } = usePalette();
  return (
    <LinearGradient colors={[night, dusk]} style={style}>
      {useIsFocused() && <StatusBar style="light" />}
      {children}
    </LinearGradient>
  );
}
