import { KIND_FILES, LIMITS, REFUSALS, type FileClass, type Media, type MediaKind } from '@plot/domain';
import { fileTypeFromFile } from 'file-type';
import { rename, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { newId } from '../ids';
import type { Jobs } from '../jobs/jobs';
import { Refusal } from '../refusal';
import { uploadPath } from './file-store';

const CLASS_OF_TYPE: Record<string, FileClass> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'image',
  'image/png': 'image',
  'image/webp': 'image',
};

const CLASSES = {
  pdf: { name: 'a PDF', maxBytes: LIMITS.pdfBytes, tooLarge: REFUSALS.pdfTooLarge },
  image: { name: 'a JPEG, PNG or WebP image', maxBytes: LIMITS.imageBytes, tooLarge: REFUSALS.imageTooLarge },
};

export const MAX_FILE_BYTES = Math.max(LIMITS.pdfBytes, LIMITS.imageBytes);

/** Judges an upload by its content, whatever its name or its declared type. */
export async function checkUpload(folder: string, kind?: MediaKind): Promise<{ mime: string; ext: string }> {
  const type = await fileTypeFromFile(uploadPath(folder));
  const fileClass = type && CLASS_OF_TYPE[type.mime];
  const allowed = KIND_FILES[kind ?? 'flyer'];
  const { maxBytes, tooLarge } = CLASSES[fileClass ?? allowed[0] ?? 'pdf'];
  if ((await stat(uploadPath(folder))).size > maxBytes)
    throw new Refusal('too_large', tooLarge, { field: 'file' });
  if (!fileClass || !allowed.includes(fileClass)) {
    const wanted = allowed.map((one) => CLASSES[one].name).join(' or ');
    throw new Refusal('unsupported_type', `That type of file cannot be used here. Choose ${wanted}.`, {
      field: 'file',
    });
  }
  return type;
}

/** Turns an upload into the files to keep, in the same folder. An image's original is not one of them. */
export async function prepareFiles(
  folder: string,
  kind: MediaKind,
  jobs: Jobs,
): Promise<Pick<Media, 'storageKey' | 'mimeType' | 'sizeBytes'>> {
  const { mime, ext } = await checkUpload(folder, kind);
  // Lower case, since some disks take "a" and "A" for the same name.
  const storageKey = `${newId()}${newId()}.${ext}`.toLowerCase();
  if (CLASS_OF_TYPE[mime] === 'pdf') await rename(uploadPath(folder), join(folder, storageKey));
  else await jobs.renderImage(folder, storageKey);
  return { storageKey, mimeType: mime, sizeBytes: (await stat(join(folder, storageKey))).size };
}
