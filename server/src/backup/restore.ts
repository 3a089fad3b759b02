import { createReadStream, existsSync } from 'node:fs';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { extract } from 'tar';
import { openDatabase } from '../db/open';
import type { Database } from '../db/tables';
import { FILES_FOLDER } from '../media/file-store';
import { DATABASE_FILE, type Store } from '../store';
import { hasUsers } from '../users/service';
import { filesNamedIn, replaceRows } from './copy';

const FILE_NAME = /^\w[\w.]*$/;

async function unpack(file: string, folder: string): Promise<void> {
  const notABackup = `${file} is damaged, or is not a backup.`;
  try {
    // Reading it through first checks the archive to its last byte, which tar does not.
    await pipeline(createReadStream(file), createGunzip(), new PassThrough().resume());
    extract({
      file,
      cwd: folder,
      sync: true,
      strict: true,
      preserveOwner: false,
      filter: (_path, entry) => 'type' in entry && entry.type === 'File',
    });
  } catch (cause) {
    throw (cause as NodeJS.ErrnoException).syscall ? cause : new Error(notABackup, { cause });
  }
  if (!existsSync(join(folder, DATABASE_FILE))) throw new Error(notABackup);
}

async function replaceData({ db, files }: Store, backup: Database, backupFiles: string): Promise<void> {
  const wanted = new Set(await filesNamedIn(backup.read));
  if (!(await hasUsers(backup)) || [...wanted].some((name) => !FILE_NAME.test(name))) {
    throw new Error('That file is not a backup of this product.');
  }
  const inBackup = [...wanted].filter((name) => existsSync(join(backupFiles, name)));
  const before = await files.adopt(backupFiles, inBackup, () =>
    db.write(async (tx) => {
      const named = await filesNamedIn(tx);
      await replaceRows(backup.read, tx);
      return named;
    }),
  );
  await files.remove(before.filter((name) => !wanted.has(name)));
}

/**
 * Replaces the data with a backup's. Its files are added beside the old ones, and the rows change in one
 * transaction, so until that commits the old data is whole.
 */
export async function restore(store: Store, file: string, overwrite: boolean): Promise<void> {
  if (!overwrite && (await hasUsers(store.db))) {
    throw new Error('There is data here already. Add --overwrite to replace it with the backup.');
  }
  await store.files.withScratch(async (folder) => {
    await unpack(file, folder);
    const backup = await openDatabase({ path: join(folder, DATABASE_FILE) }, file);
    try {
      await replaceData(store, backup, join(folder, FILES_FOLDER));
    } finally {
      await backup.close();
    }
  });
}
