import { open, stat } from 'node:fs/promises';
import { FilePathSource, Input, MP4 } from 'mediabunny';

// H.264's Baseline, Main and High profiles. Phones and TVs can't decode the 10-bit and 4:4:4 ones.
const PLAYS_EVERYWHERE = /^avc[13]\.(42|4d|64)/i;
const LOCATION_TAG = /xyz|loci|location/i;
const LIGHT = { longSide: 1280, shortSide: 720, frameRate: 30.5, bitsPerSec: 1e6 };

async function isLight(input, { picture, sound, bitsPerSec }) {
  const sides = [await picture.getDisplayWidth(), await picture.getDisplayHeight()];
  const { raw: tags = {} } = await input.getMetadataTags();
  return (
    bitsPerSec <= LIGHT.bitsPerSec &&
    Math.max(...sides) <= LIGHT.longSide &&
    Math.min(...sides) <= LIGHT.shortSide &&
    PLAYS_EVERYWHERE.test(await picture.getCodecParameterString()) &&
    (!sound || (await sound.getCodec()) === 'aac') &&
    (await picture.computePacketStats()).averagePacketRate <= LIGHT.frameRate &&
    !Object.keys(tags).some((name) => LOCATION_TAG.test(name))
  );
}

// Chapters are a list in the index, or a track that the index refers to.
const CHAPTER_BOXES = ['chpl', 'chap'];

/** False only if an MP4 surely has no chapters, which saves starting ffprobe to ask. */
export async function mayHaveChapters(file) {
  const handle = await open(file);
  const read = async (position, length) =>
    (await handle.read(Buffer.alloc(length), 0, length, position)).buffer;
  try {
    const { size } = await handle.stat();
    // An MP4 is a row of boxes, each starting with its length and its name. "moov" is the index.
    for (let start = 0; start < size;) {
      const head = await read(start, 8);
      const length = head.readUInt32BE();
      if (length < 8 || start + length > size) break;
      if (head.toString('latin1', 4) === 'moov') {
        const index = await read(start, length);
        return CHAPTER_BOXES.some((name) => index.includes(name));
      }
      start += length;
    }
    return true;
  } finally {
    await handle.close();
  }
}

/**
 * Reads an MP4 without ffmpeg, and throws if the file is anything else. It `isLight` if it can be
 * served as it is: it plays everywhere, on a slow link too, and doesn't tell where it was filmed.
 */
export async function readMp4(file) {
  const { size } = await stat(file);
  const input = new Input({ source: new FilePathSource(file), formats: [MP4] });
  try {
    const picture = await input.getPrimaryVideoTrack();
    const sound = await input.getPrimaryAudioTrack();
    if (!picture) throw new Error('it has no picture');
    // This counts only the frames that are there, where the metadata of a cut-off copy has them all.
    const lengthSec = await picture.computeDuration();
    return {
      lengthSec,
      hasSound: Boolean(sound),
      isCutOff: !lengthSec || (await picture.getDurationFromMetadata()) > lengthSec + 1,
      isLight: await isLight(input, { picture, sound, bitsPerSec: (size * 8) / lengthSec }),
    };
  } finally {
    input.dispose();
  }
}
