import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inject, onTestFinished, vi } from 'vitest';
import { buildApp, type AppOptions } from '../../src/app';
import { DEMO_EMPLOYEE } from '../../src/demo/seed';
import { openStore } from '../../src/store';
import { addUser } from '../../src/users/service';
import { Client } from './client';
import { createDatabase } from './postgres';

const postgresUrl = inject('postgresUrl');

export const HAS_POSTGRES = postgresUrl !== null;
export const DATABASES = HAS_POSTGRES ? ['SQLite', 'PostgreSQL'] : ['SQLite'];

export function tempFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'plot-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));
  return folder;
}

/** The settings of an empty place to keep data, gone when the test ends. */
export async function emptyPlace(database = 'SQLite') {
  const DATABASE_URL = database === 'PostgreSQL' ? await createDatabase(postgresUrl!) : '';
  return { DATA_DIR: tempFolder(), DATABASE_URL };
}

export async function storeAt({ DATA_DIR, DATABASE_URL }: { DATA_DIR: string; DATABASE_URL: string }) {
  const store = await openStore(DATA_DIR, DATABASE_URL ? { url: DATABASE_URL } : undefined);
  onTestFinished(() => store.db.close());
  return store;
}

/** The real server in this process, with one employee, stopped when the test ends. */
export async function startServer(database = 'SQLite', options: AppOptions = {}) {
  const place = await emptyPlace(database);
  const store = await storeAt(place);
  const { user } = await addUser(store.db, DEMO_EMPLOYEE);
  const app = buildApp(store, options);
  const routes: string[] = [];
  app.addHook(
    'onRoute',
    ({ method, url }) => void routes.push(...[method].flat().map((one) => `${one} ${url}`)),
  );
  const guest = new Client(await app.listen({ port: 0, host: '127.0.0.1' }));
  onTestFinished(async () => {
    app.server.closeAllConnections();
    await app.close();
  });
  return { place, store, routes, guest, user, employee: await guest.signIn(DEMO_EMPLOYEE) };
}

/** Stops the clock of a server in this process. The result moves it on. */
export function freezeClock() {
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => void vi.useRealTimers());
  return (milliseconds: number) => void vi.setSystemTime(Date.now() + milliseconds);
}
