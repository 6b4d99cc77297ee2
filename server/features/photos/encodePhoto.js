import { MAX_PHOTO_PIXELS, PHOTO_REFUSALS, PHOTO_SIDE } from '@fourte/rules/community/photos';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { Refusal } from '../../services/refusal.js';

const FORMATS = ['jpeg', 'png', 'webp'];

// A JPEG shrinks as it is read. The others may have to be held whole, and 16 bits a channel doubles that.
const MAX_DECODED_BYTES = 100_000_000;

// Some Samsung phones write JPEGs with a harmless flaw, which sharp refuses by default.
const LENIENTLY = { failOn: 'error' };

const WHOLE = { width: PHOTO_SIDE, height: PHOTO_SIDE, fit: 'inside', withoutEnlargement: true };
export const AVATAR_SQUARE = { width: 320, height: 320, fit: 'cover' };

// Each photo holds one of the few threads that also read video from disk.
const inTurn = pLimit(1);

// No photo is read twice, so the cache would only hold memory and deleted files.
sharp.cache(false);

function refuseAsUnreadable() {
  throw new Refusal(415, 'not_a_photo', PHOTO_REFUSALS.unreadable);
}

/** `{data, ratio}`: an upright JPEG with none of the original's tags, and its width over its height. */
export async function encodePhoto(source, size = WHOLE) {
  const { format, width, height, channels, depth } = await sharp(source, {
    ...LENIENTLY,
    limitInputPixels: false,
  })
    .metadata()
    .catch(refuseAsUnreadable);
  if (!FORMATS.includes(format)) refuseAsUnreadable();
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new Refusal(413, 'too_large', PHOTO_REFUSALS.tooManyPixels);
  }
  const decodedBytes = width * height * channels * (depth === 'uchar' ? 1 : 2);
  if (format !== 'jpeg' && decodedBytes > MAX_DECODED_BYTES) {
    throw new Refusal(413, 'too_large', PHOTO_REFUSALS.tooDeep);
  }
  const { data, info } = await inTurn(() =>
    sharp(source, LENIENTLY)
      .rotate()
      .resize(size)
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer({ resolveWithObject: true }),
  ).catch(refuseAsUnreadable);
  return { data, ratio: info.width / info.height };
}
