import { onlineManager } from '@tanstack/react-query';
import { Paths } from 'expo-file-system';
import { resume, signIn, useIdentity } from '@/store/identity';
import { server } from './server';
import { keychain, storage } from './storage';

export const account = () => useIdentity.getState().account;

/** Waits for a check to pass. It counts tries, not time: compiling a module can block for long. */
export async function eventually(check) {
  for (let tries = 1_000; ; tries -= 1) {
    try {
      return await check();
    } catch (error) {
      if (tries === 0) throw error;
      await new Promise((resolve) => setTimeout(resolve, 15));
    }
  }
}

/** Ends the app's process as the system would, keeping only what is stored. */
export async function kill() {
  account()?.close();
  useIdentity.setState(useIdentity.getInitialState());
  await storage.idle();
}

/** Waits for the list in memory to reach storage, which it does a moment late. */
export function listStored() {
  return eventually(() =>
    expect(storage.text().includes(JSON.stringify(account().inventory.list))).toBe(true),
  );
}

/** Starts the app without its screens, and signs in. */
export async function startSignedIn(login = server.login) {
  await resume();
  await signIn(login);
  return account();
}

export async function restart() {
  await listStored();
  await kill();
  await resume();
  return account();
}

/** What the app does in the background: reads the list, then the plots that are behind it. */
export async function sync() {
  const { inventory } = account();
  await inventory.refreshList();
  await inventory.plots.update(inventory.list.ventures.map(({ id }) => id));
  await storage.idle();
}

export const copies = () => account().inventory.plots.store.getState().copies;

afterEach(async () => {
  await kill();
  jest.restoreAllMocks();
  storage.reset();
  keychain.clear();
  onlineManager.setOnline(true);
  for (const entry of Paths.cache.list()) entry.delete();
});
