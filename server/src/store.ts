import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { openDatabase, type DatabaseLocation } from './db/open';
import type { Database } from './db/tables';
import { FileStore } from './media/file-store';

export const DATABASE_FILE = 'plots.db';

/** All that the server keeps. */
export interface Store {
  db: Database;
  files: FileStore;
}

/** Opens the files under `dataDir`, and the SQLite database beside them unless another is named. */
export async function openStore(dataDir: string, database?: DatabaseLocation): Promise<Store> {
  const files = await mkdir(dataDir, { recursive: true, mode: 0o700 })
    .then(() => FileStore.open(dataDir))
    .catch((cause: Error) => {
      throw new Error(`Cannot use the data folder ${dataDir}: ${cause.message}`, { cause });
    });
  return { files, db: await openDatabase(database ?? { path: join(dataDir, DATABASE_FILE) }) };
}
