import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Closes an overlay on Android's back button. */
export function useDismiss(onDismiss: () => void): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);
}
