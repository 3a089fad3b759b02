import { mediaCreateSchema, type Media } from '@plot/domain';
import type { FastifyRequest } from 'fastify';
import { open } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import type { Jobs } from '../jobs/jobs';
import { checked, Refusal } from '../refusal';
import type { Store } from '../store';
import { uploadPath } from './file-store';
import { checkUpload, MAX_FILE_BYTES } from './files';
import { addMedia } from './service';

// The parser drops what is past its limit, so it must let through enough to see that the file is too large.
const LIMITS = { fileSize: MAX_FILE_BYTES + 1, files: 1, fields: 10, fieldSize: 4096 };

/** Returns false, without waiting for the rest, as soon as the file is over the largest limit. */
async function saveWithinLimit(file: Readable, path: string): Promise<boolean> {
  const handle = await open(path, 'w');
  try {
    let size = 0;
    for await (const chunk of file as AsyncIterable<Buffer>) {
      await handle.appendFile(chunk);
      size += chunk.length;
      if (size > MAX_FILE_BYTES) return false;
    }
    return true;
  } finally {
    await handle.close();
  }
}

async function readForm(
  request: FastifyRequest,
  folder: string,
): Promise<{ fields: object; hasFile: boolean }> {
  const fields: Record<string, unknown> = {};
  let hasFile = false;
  try {
    for await (const part of request.parts({ limits: LIMITS })) {
      if (part.type === 'field') {
        // A form sends a field that was left blank as empty text.
        if (part.value !== '') fields[part.fieldname] = part.value;
        continue;
      }
      hasFile = true;
      if (!(await saveWithinLimit(part.file, uploadPath(folder)))) {
        await checkUpload(folder, mediaCreateSchema.shape.kind.safeParse(fields.kind).data);
      }
    }
    return { fields, hasFile };
  } catch (error) {
    // Lets the client finish sending, so that it gets to read the answer.
    request.raw.unpipe().resume();
    if (error instanceof Refusal || (error as NodeJS.ErrnoException).syscall) throw error;
    throw new Refusal('bad_request', 'The upload could not be read. Send one file at a time, and try again.');
  }
}

/** Stores the media item in a multipart request. A refused or broken upload leaves no file. */
export function receiveUpload(store: Store, jobs: Jobs, request: FastifyRequest): Promise<Media> {
  if (!request.isMultipart()) throw new Refusal('unsupported_type', 'Send media as a multipart form');
  return store.files.withScratch(async (folder) => {
    const { fields, hasFile } = await readForm(request, folder);
    return addMedia(store, jobs, checked(mediaCreateSchema, fields), hasFile ? folder : undefined);
  });
}
