import { LIMITS, RENDITIONS, type Rendition } from '@plot/domain';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { Refusal } from '../refusal';

// One image at a time, with nothing cached, bounds the memory that uploads take.
sharp.cache(false);
const inTurn = pLimit(1);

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
 * An image upright and without metadata, so without the place where it was taken. The large rendition keeps
 * the format, and the small one is WebP.
 */
export function renditionsOf(path: string): Promise<Record<Rendition, Buffer>> {
  return inTurn(render, path).catch((error: unknown) => {
    if (error instanceof Refusal) throw error;
    throw new Refusal(
      'unsupported_type',
      'That image is damaged and cannot be opened. Save it again, or choose another.',
    );
  });
}
