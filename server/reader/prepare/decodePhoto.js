import createError from 'http-errors';
import sharp from 'sharp';
import { MAX_PHOTO_PIXELS } from './limits.js';

const LONG_SIDE = 1600;

// libvips would otherwise keep recent photos in memory.
sharp.cache(false);

function refuseDamaged(cause) {
  throw createError(400, 'The photo is truncated or damaged', { cause });
}

/** The photo the right way up and at most 1600 px long, as `{ pixels, width, height }` in RGB. */
export async function decodePhoto(bytes) {
  const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata().catch(refuseDamaged);
  if (width * height > MAX_PHOTO_PIXELS) throw createError(413, 'The photo has more than 64 megapixels');
  const { data, info } = await sharp(bytes, { limitInputPixels: MAX_PHOTO_PIXELS, failOn: 'error' })
    .autoOrient()
    .resize(LONG_SIDE, LONG_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#fff' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseDamaged);
  return { pixels: data, width: info.width, height: info.height };
}
