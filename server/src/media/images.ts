import { LIMITS, RENDITIONS, type Rendition } from '@plot/domain';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { Refusal } from '../refusal';
import { fileNameOf, uploadPath } from './file-store';

// Its cache would hold the upload open after it has been read.
sharp.cache(false);

function fit(image: Sharp, size: Rendition): Sharp {
  const side = RENDITIONS[size];
  return image.resize(side, side, { fit: 'inside', withoutEnlargement: true });
}

async function render(path: string): Promise<Record<Rendition, Buffer>> {
  const { width, height, format } = await sharp(path, { limitInputPixels: false }).metadata();
  if (width * height > LIMITS.imagePixels) {
    const megapixels = LIMITS.imagePixels / 1e6;
    throw new Refusal(
      'too_large',
      `That image is too large. An image can be up to ${megapixels} megapixels.`,
    );
  }
  // Many phones write JPEGs that draw a warning, so only errors are refused.
  const upright = sharp(path, { autoOrient: true, failOn: 'error' });
  const large = await fit(upright, 'large')
    .toFormat(format, format === 'png' ? {} : { quality: 88 })
    .toBuffer();
  return { large, small: await fit(sharp(large), 'small').webp({ quality: 78 }).toBuffer() };
}

/**
 * Writes the renditions of an uploaded image beside it: upright and without metadata, so without the place
 * where it was taken. The large one keeps the format, and the small one is WebP.
 */
export async function renderImage(folder: string, storageKey: string): Promise<void> {
  const renditions = await render(uploadPath(folder)).catch((error: unknown) => {
    if (error instanceof Refusal) throw error;
    throw new Refusal(
      'unsupported_type',
      'That image is damaged and cannot be opened. Save it again, or choose another.',
    );
  });
  for (const size of ['small', 'large'] as const)
    await writeFile(join(folder, fileNameOf(storageKey, size)), renditions[size]);
}
