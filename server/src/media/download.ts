import type { Rendition } from '@plot/domain';
import type { FastifyReply } from 'fastify';
import { open } from 'node:fs/promises';
import { extname } from 'node:path';
import { notFound } from '../refusal';
import { fileNameOf, isImage, type FileStore } from './file-store';
import type { VisibleMedia } from './service';

/** The title as a file name, in the RFC 8187 form that takes any script. */
function disposition(title: string, extension: string): string {
  const safe = title.replace(/[\p{Cc}"*/:<>?\\|]/gu, ' ');
  const name = safe.toLowerCase().endsWith(extension) ? safe : safe + extension;
  const encoded = encodeURIComponent(name).replace(/['()]/g, (mark) => `%${mark.charCodeAt(0).toString(16)}`);
  return `inline; filename*=UTF-8''${encoded}`;
}

export async function sendMediaFile(
  reply: FastifyReply,
  files: FileStore,
  media: VisibleMedia,
  size: Rendition,
): Promise<FastifyReply> {
  if (!media.storageKey) throw notFound('file');
  const small = size === 'small' && isImage(media);
  const name = fileNameOf(media.storageKey, small ? 'small' : 'large');
  reply.header('referrer-policy', 'no-referrer');
  if (media.isPublic) {
    // A browser may keep a public file, but asks each time, in case the venture has been made private.
    const tag = `"${name}"`;
    reply.header('cache-control', 'private, no-cache').header('etag', tag);
    if (reply.request.headers['if-none-match']?.includes(tag)) return reply.code(304).send();
  }
  const file = await open(files.pathOf(name)).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? notFound('file') : error;
  });
  return reply
    .header('content-type', small ? 'image/webp' : media.mimeType)
    .header('content-length', (await file.stat()).size)
    .header('content-disposition', disposition(media.title, small ? '.webp' : extname(name)))
    .send(file.createReadStream());
}
