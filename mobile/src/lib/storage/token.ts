import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

const KEY = 'session-token';
// iOS may start the app while the phone is locked, and an unreadable token would look like a sign-out.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore = {
  read: (): Promise<string | null> => getItemAsync(KEY).catch(() => null),
  write: (token: string): Promise<unknown> => setItemAsync(KEY, token, OPTIONS),
  remove: (): Promise<void> => deleteItemAsync(KEY),
};
