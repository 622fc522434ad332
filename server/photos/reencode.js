import { LIMITS } from '@forewhisker/schema';
import pLimit from 'p-limit';
import sharp from 'sharp';

import { ApiError } from '../errors.js';

const LONGEST_SIDE = 2048;
const JPEG_QUALITY = 82;

// Memory follows an image's width, so a thin strip needs a limit too. A phone's panorama fits.
const LONGEST_INPUT_SIDE = 25_000;
const TOO_LARGE = `This photo is over ${LIMITS.uploadPixels / 1e6} megapixels or ${LONGEST_INPUT_SIDE.toLocaleString('en')} pixels long. Choose a smaller one.`;

// Checked before sharp sees the bytes, since it would also parse SVG, TIFF and more.
const JPEG_PNG_OR_WEBP = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;

// A progressive or interlaced image is decoded whole, which near the limit takes hundreds of MB.
const inTurn = pLimit(1);

// No image is read twice, so a cache would only keep owners' originals in memory.
sharp.cache(false);

function refuseAsUnreadable() {
  const message = 'This file could not be read as a photo. Choose a JPEG, PNG or WebP picture.';
  throw new ApiError(415, 'not_an_image', message);
}

/** An upright JPEG of modest size, with none of the original's tags. */
export async function reencode(file) {
  if (!JPEG_PNG_OR_WEBP.test(file.toString('latin1', 0, 12))) refuseAsUnreadable();

  // Some cameras write JPEGs that decode well but raise warnings, which sharp refuses by default.
  const image = sharp(file, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(refuseAsUnreadable);
  if (width * height > LIMITS.uploadPixels || Math.max(width, height) > LONGEST_INPUT_SIDE) {
    throw new ApiError(413, 'photo_too_large', TOO_LARGE);
  }

  image
    .autoOrient()
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .timeout({ seconds: 30 });
  return inTurn(() => image.toBuffer()).catch(refuseAsUnreadable);
}
