import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const KEY = 'session-token';

export const tokenStore = {
  read: (): Promise<string | null> => getItemAsync(KEY).catch(() => null),
  write: (token: string): Promise<unknown> => setItemAsync(KEY, token),
  remove: (): Promise<void> => deleteItemAsync(KEY),
};
