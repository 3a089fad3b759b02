import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import sharp from 'sharp';
import { form, type Client } from './client';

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

/** Sends the first half of a brochure, and leaves the caller to `finish` it or `abort` it. */
export async function startUpload({ url, token }: Client, file: Buffer) {
  const encoded = new Response(form({ kind: 'brochure' }, file));
  const body = Buffer.from(await encoded.arrayBuffer());
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': encoded.headers.get('content-type') ?? '',
  };
  const upload = request(`${url}/media`, { method: 'POST', headers });
  const status = new Promise((resolve) => {
    upload.on('response', (response) => resolve(response.resume().statusCode)).on('error', resolve);
  });
  upload.write(body.subarray(0, file.length / 2));
  return {
    abort: () => upload.destroy(),
    finish: () => (upload.end(body.subarray(file.length / 2)), status),
  };
}
