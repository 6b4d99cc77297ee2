import { createReadStream } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { readCues, toWebVtt } from '../media/captions.js';
import { convertClip, convertVideo, takeStill } from '../media/convertVideo.js';
import { probeVideo, readChapters } from '../media/probeVideo.js';
import { mayHaveChapters, readMp4 } from '../media/readMp4.js';
import { convertedKey } from '../media/streamFiles.js';
import { readText } from './readText.js';

const THUMBNAIL_PX = 1280;
const MAX_CLIP_SEC = 60;
const MAX_CAPTIONS_MB = 5;

export const readInChunks = (file, signal) =>
  createReadStream(file, { highWaterMark: 2 ** 20, signal });

/** What a light video is like, or null for any other file. This needs no ffmpeg. */
async function readIfLight(file) {
  // What can't be read as an MP4 is left to ffprobe, which also words the fault.
  const mp4 = await readMp4(file).catch(() => null);
  if (mp4?.isCutOff) throw new Error('its end is missing');
  return mp4?.isLight ? mp4 : null;
}

const toConvert = async (ffmpeg, file) => ({ ...(await probeVideo(ffmpeg, file)), converts: true });

async function inspectVideo(file, ffmpeg) {
  const light = await readIfLight(file);
  if (!light) return toConvert(ffmpeg, file);
  const chapters = (await mayHaveChapters(file)) ? await readChapters(ffmpeg, file) : [];
  return { ...light, chapters };
}

async function inspectClip(file, ffmpeg) {
  const light = await readIfLight(file);
  const clip = light && !light.hasSound ? light : await toConvert(ffmpeg, file);
  if (clip.lengthSec > MAX_CLIP_SEC) {
    throw new Error(`it runs ${Math.round(clip.lengthSec)} seconds`);
  }
  return clip;
}

const copyOr =
  (convert) =>
  (source, target, { ffmpeg, ...running }) =>
    source.facts.converts
      ? convert(ffmpeg, source.facts, target, running)
      : writeFile(target, readInChunks(source.file, running.signal));

const shrunk = (picture, pixels) =>
  sharp(picture).rotate().resize(pixels, pixels, { fit: 'inside', withoutEnlargement: true });

const writeThumbnail = (picture, target) => shrunk(picture, THUMBNAIL_PX).webp().toFile(target);

const readCaptions = async (file) => readCues(await readText(file, MAX_CAPTIONS_MB));

/**
 * How each kind of file is taken in.
 * - `inspect(file, ffmpeg)` resolves to its facts, or throws the reason why it isn't what is `wanted`.
 * - `keyOf(hash, facts)` is its place in the media folder.
 * - `write({file, facts}, target, {ffmpeg, signal, onSeconds})` makes what is stored there.
 */
export const MEDIA_FORMATS = {
  videos: {
    wanted: 'a whole MOV, MP4, MKV or WebM video',
    inspect: inspectVideo,
    keyOf: (hash, { converts }) => (converts ? convertedKey(hash) : `videos/${hash}.mp4`),
    write: copyOr(convertVideo),
  },
  clips: {
    wanted: `a whole video of up to ${MAX_CLIP_SEC} seconds`,
    inspect: inspectClip,
    keyOf: (hash) => `clips/${hash}.mp4`,
    write: copyOr(convertClip),
  },
  captions: {
    wanted: 'an SRT or WebVTT file',
    inspect: async (file) => ({ lengthSec: (await readCaptions(file)).at(-1).startSec }),
    keyOf: (hash) => `captions/${hash}.vtt`,
    write: async ({ file }, target) => writeFile(target, toWebVtt(await readCaptions(file))),
  },
  thumbnails: {
    wanted: 'a whole JPEG, PNG or WebP picture',
    // Only decoding shows a cut-off file or a HEIC one: their metadata reads well.
    inspect: (file) =>
      shrunk(file, 16)
        .raw()
        .toBuffer()
        .then(() => ({})),
    keyOf: (hash) => `thumbnails/${hash}.webp`,
    write: ({ file }, target) => writeThumbnail(file, target),
  },
  // The thumbnail of a class that was given none, from its video.
  stills: {
    wanted: 'a video that a thumbnail can be taken from',
    inspect: (file, ffmpeg) => probeVideo(ffmpeg, file),
    keyOf: (hash) => `thumbnails/${hash}.still.webp`,
    async write({ facts }, target, { ffmpeg, signal }) {
      await takeStill(ffmpeg, facts, target, { signal });
      await writeThumbnail(await readFile(target), target);
    },
  },
};

export const isStill = (key) => key.endsWith('.still.webp');
