import { disk } from './disk';

const KEY = 'session-token';

// The browser's tabs share one session. When another signs in or out, this one starts afresh.
window.addEventListener('storage', ({ key }) => {
  if (key === KEY) window.location.reload();
});

export const tokenStore = {
  read: (): Promise<string | null> => disk.read(KEY),
  write: (token: string): Promise<unknown> => disk.write(KEY, token),
  remove: (): Promise<void> => disk.remove((key) => key === KEY),
};
