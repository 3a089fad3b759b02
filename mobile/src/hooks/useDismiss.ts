import { useEffect } from 'react';
import { BackHandler } from 'react-native';
import { useOverlays } from '@/store/overlays';

/** Closes an overlay on Android's back button, and counts it while it is open. */
export function useDismiss(onDismiss: () => void): void {
  useEffect(() => {
    useOverlays.setState((open) => open + 1);
    return () => useOverlays.setState((open) => open - 1);
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);
}
