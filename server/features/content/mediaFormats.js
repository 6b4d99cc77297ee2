import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { FilePathSource, Input, MP4 } from 'mediabunny';
import sharp from 'sharp';

// H.264's Baseline, Main and High profiles. Phones and TVs can't decode the 10-bit and 4:4:4 ones.
const PLAYS_EVERYWHERE = /^avc[13]\.(42|4d|64)/i;
const THUMBNAIL_PX = 1280;

export const readInChunks = (file, signal) =>
  createReadStream(file, { highWaterMark: 2 ** 20, signal });

async function inspectVideo(file) {
  const input = new Input({ source: new FilePathSource(file), formats: [MP4] });
  try {
    const picture = await input.getPrimaryVideoTrack();
    const sound = await input.getPrimaryAudioTrack();
    if (!picture) throw new Error('it has no picture');
    if (!PLAYS_EVERYWHERE.test(await picture.getCodecParameterString())) {
      throw new Error('its picture isn’t 8-bit 4:2:0 H.264');
    }
    if (sound && (await sound.getCodec()) !== 'aac') throw new Error('its sound isn’t AAC');
    // This counts only the frames that are there, where the metadata of a cut-off copy has them all.
    const seconds = await picture.computeDuration();
    if (!seconds || (await picture.getDurationFromMetadata()) > seconds + 1) {
      throw new Error('its end is missing');
    }
    return { seconds };
  } finally {
    input.dispose();
  }
}

const shrunk = (file, pixels) =>
  sharp(file).rotate().resize(pixels, pixels, { fit: 'inside', withoutEnlargement: true });

/**
 * How the files of each media folder are taken in. `inspect(file)` throws the reason why a file isn't
 * what is `wanted`, and `convert(file)` gives the bytes to store.
 */
export const MEDIA_FORMATS = {
  videos: {
    wanted: 'an MP4 that phones and TVs can play',
    extension: 'mp4',
    inspect: inspectVideo,
    convert: readInChunks,
  },
  thumbnails: {
    wanted: 'a whole JPEG, PNG or WebP picture',
    extension: 'webp',
    // Only decoding shows a cut-off file or a HEIC one: their metadata reads well.
    inspect: (file) => shrunk(file, 16).raw().toBuffer(),
    convert: (file) => shrunk(file, THUMBNAIL_PX).webp().toBuffer(),
  },
};

/** Flushed, so that a power cut can't leave a stored class without its bytes. */
export async function writeConverted({ file, format }, target, signal) {
  await writeFile(target, await MEDIA_FORMATS[format].convert(file), { flush: true, signal });
}
