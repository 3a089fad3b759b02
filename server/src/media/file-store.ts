import type { Media, Rendition } from '@plot/domain';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { logFault } from '../log';
import { DAY } from '../time';

export const FILES_FOLDER = 'files';

type Stored = Pick<Media, 'storageKey' | 'mimeType'>;

export function isImage(media: Pick<Media, 'mimeType'>): boolean {
  return media.mimeType?.startsWith('image/') ?? false;
}

export function fileNameOf(storageKey: string, size: Rendition): string {
  return size === 'small' ? `${storageKey}.small` : storageKey;
}

/** Where an upload's bytes wait in their scratch folder. */
export function uploadPath(folder: string): string {
  return join(folder, 'upload');
}

/** The files that a media item owns: two for an image, one for a PDF, none for a video. */
export function fileNamesOf(media: Stored): string[] {
  const { storageKey } = media;
  if (!storageKey) return [];
  return isImage(media) ? [storageKey, fileNameOf(storageKey, 'small')] : [storageKey];
}

/** Waits until a file's bytes, or a folder's entries, are on the disk. */
export async function syncToDisk(path: string, kind: 'file' | 'folder'): Promise<void> {
  // Windows cannot sync a folder.
  if (kind === 'folder' && process.platform === 'win32') return;
  const handle = await open(path, kind === 'file' ? 'r+' : 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** The uploaded files. A file is made whole in a scratch folder, moved in, and never changed. */
export class FileStore {
  private constructor(
    private readonly filesDir: string,
    private readonly scratchDir: string,
  ) {}

  static async open(dataDir: string): Promise<FileStore> {
    const store = new FileStore(join(dataDir, FILES_FOLDER), join(dataDir, 'scratch'));
    await mkdir(store.filesDir, { recursive: true });
    await mkdir(store.scratchDir, { recursive: true });
    // Clears what a crash left. Anything younger may be another server's upload.
    for (const name of await readdir(store.scratchDir)) {
      const path = join(store.scratchDir, name);
      const modified = (await stat(path).catch(() => undefined))?.mtimeMs ?? Date.now();
      if (Date.now() - modified > DAY) await rm(path, { recursive: true, force: true });
    }
    return store;
  }

  pathOf(name: string): string {
    return join(this.filesDir, name);
  }

  /** Lends `work` an empty folder on the same disk as the files. */
  async withScratch<T>(work: (folder: string) => Promise<T>): Promise<T> {
    const folder = await mkdtemp(join(this.scratchDir, 'job-'));
    try {
      return await work(folder);
    } finally {
      await rm(folder, { recursive: true, force: true });
    }
  }

  /** Moves files in from `folder`, durably, then runs `record`. If anything fails, the new ones go again. */
  async adopt<T>(folder: string, names: readonly string[], record: () => Promise<T>): Promise<T> {
    const added = names.filter((name) => !existsSync(this.pathOf(name)));
    try {
      for (const name of names) {
        await syncToDisk(join(folder, name), 'file');
        await rename(join(folder, name), this.pathOf(name));
      }
      await syncToDisk(this.filesDir, 'folder');
      return await record();
    } catch (error) {
      await this.remove(added);
      throw error;
    }
  }

  /** For files that no row names. One that cannot be removed is out of reach anyway, so it is only logged. */
  async remove(names: readonly string[]): Promise<void> {
    for (const name of names) {
      await rm(this.pathOf(name), { force: true }).catch((error: unknown) =>
        logFault('removing a file', error),
      );
    }
  }
}
