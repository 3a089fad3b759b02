import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

/** Tells the query cache when the app is in front and when it has a network. Returns the way to stop. */
export function watchDevice(): () => void {
  // Not `isInternetReachable`: an office's server may be on a network with no internet.
  const report = ({ isConnected }: NetworkState): void => onlineManager.setOnline(isConnected !== false);
  const check = (): void => void getNetworkStateAsync().then(report, () => undefined);
  const network = addNetworkStateListener(report);
  const focus = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    // A change of network while the app was asleep sends no event.
    if (state === 'active') check();
  });
  check();
  return () => {
    network.remove();
    focus.remove();
  };
}
