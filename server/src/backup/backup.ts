import { randomUUID } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { copyFile, link, mkdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { create } from 'tar';
import { openDatabase } from '../db/open';
import { FILES_FOLDER, syncToDisk } from '../media/file-store';
import { DATABASE_FILE, type Store } from '../store';
import { filesNamedIn, replaceRows } from './copy';

const TRIES = 5;

/** Copies one snapshot of the rows into a new SQLite file, and returns the files that it names. */
async function copyDatabase({ db }: Store, folder: string): Promise<string[]> {
  const copy = await openDatabase({ path: join(folder, DATABASE_FILE) });
  try {
    await db.snapshot((from) => copy.write((to) => replaceRows(from, to)));
    return await filesNamedIn(copy.read);
  } finally {
    await copy.close();
  }
}

/** Returns the names of the files that were not there. A hard link holds a file without copying it. */
async function holdFiles({ files }: Store, folder: string, names: string[]): Promise<string[]> {
  await mkdir(join(folder, FILES_FOLDER));
  const missing: string[] = [];
  for (const name of names) {
    const [from, to] = [files.pathOf(name), join(folder, FILES_FOLDER, name)];
    await link(from, to)
      .catch(() => copyFile(from, to))
      .catch((error: unknown) => {
        if (existsSync(from)) throw error;
        missing.push(name);
      });
  }
  return missing;
}

/** The archive gets its name only once it is whole. */
async function writeArchive(folder: string, file: string): Promise<void> {
  const partial = `${file}.${randomUUID()}.partial`;
  try {
    await pipeline(
      create({ cwd: folder, gzip: { level: 3 }, portable: true, strict: true }, [
        DATABASE_FILE,
        FILES_FOLDER,
      ]),
      createWriteStream(partial, { mode: 0o600 }),
    );
    await syncToDisk(partial, 'file');
    await rename(partial, file);
    await syncToDisk(dirname(file), 'folder');
  } finally {
    await rm(partial, { force: true });
  }
}

/**
 * Writes the data as a .tar.gz of a SQLite data folder, whichever database is in use, while servers run.
 * Returns the names of any files that the data refers to but that have been lost from the disk.
 */
export async function backUp(store: Store, file: string): Promise<string[]> {
  for (let tried = 0; tried < TRIES; tried += 1) {
    const lost = await store.files.withScratch(async (folder) => {
      const missing = await holdFiles(store, folder, await copyDatabase(store, folder));
      // A file that is no longer named was deleted after the snapshot, which must then be taken again.
      const named = new Set(await filesNamedIn(store.db.read));
      if (missing.some((name) => !named.has(name))) return undefined;
      await writeArchive(folder, file);
      return missing;
    });
    if (lost) return lost;
  }
  throw new Error('Files kept being deleted during the backup. Try again at a quieter time.');
}
