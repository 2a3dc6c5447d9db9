import sharp from 'sharp';
import {createViolationError} from '../http/errors';

const MAX_PIXEL_COUNT = 50_000_000;
const PHOTO_SIZE = 512;

// Uploads are untrusted, so every other decoder, such as the one for SVG, stays off.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
// No upload is decoded twice, so a cache would only hold memory.
sharp.cache(false);

let lastConversion: Promise<unknown> = Promise.resolve();

function throwUnreadableError(): never {
  const message = 'photo is not a complete JPEG, PNG or WebP image';
  throw createViolationError([{code: 'photo_unreadable', field: 'photo', message}]);
}

/** sharp writes no metadata unless it is asked to. */
function encodeJpeg(upload: Buffer): Promise<Buffer> {
  // By default a decoder warning fails too, and some phone cameras cause one in every picture.
  return sharp(upload, {failOn: 'error'})
    .autoOrient()
    .resize(PHOTO_SIZE, PHOTO_SIZE)
    .flatten({background: 'white'})
    .jpeg()
    .toBuffer();
}

/** Returns an upright, square JPEG. The format comes from the bytes, never from a name or MIME type. */
export async function convertPhoto(upload: Buffer): Promise<Buffer> {
  // This reads only the header, so an oversized image is refused before it is decoded.
  const {width, height} = await sharp(upload, {limitInputPixels: false})
    .metadata()
    .catch(throwUnreadableError);
  if (width * height > MAX_PIXEL_COUNT) {
    const message = `photo of ${width}x${height} pixels exceeds ${MAX_PIXEL_COUNT} pixels`;
    throw createViolationError([{code: 'photo_too_large', field: 'photo', message}]);
  }

  // One conversion at a time bounds the memory, and leaves the thread pool to password hashing.
  const conversion = lastConversion.then(() => encodeJpeg(upload));
  lastConversion = Promise.allSettled([conversion]);
  return conversion.catch(throwUnreadableError);
}
