import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';

/** Bytes that pass for a PDF, of an exact size. */
export function pdfOf(size = 1000) {
  return Buffer.concat([Buffer.from('%PDF-1.4\n'), Buffer.alloc(size, ' ')], size);
}

export function picture(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: '#1e63b5' } });
}

/** What a data folder holds besides its database. */
export function storedFiles(dataDir: string) {
  return ['files', 'scratch'].flatMap((folder) =>
    readdirSync(join(dataDir, folder)).map((name) => `${folder}/${name}`),
  );
}
