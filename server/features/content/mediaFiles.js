import { createHash } from 'node:crypto';
import { appendFile, readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS } from '@fourte/rules/basics/days';
import { sumOf } from '@fourte/rules/basics/numbers';
import pLimit from 'p-limit';
import { itemOf } from '../../services/mediaLinks.js';
import { SetupError } from '../../settings.js';
import { createFfmpeg, FfmpegError, NoFfmpegError } from '../media/ffmpeg.js';
import { MEDIA_FORMATS, readInChunks } from './mediaFormats.js';

// A source is a file to take in: `{file, name, format}`. The media_files table lists every source
// that an import has begun to store, by a stamp of its path, size and times. So an unchanged source is
// never read twice, and nothing but this database's own files is ever removed.

const FILES_AT_ONCE = 4;
// How long the finished conversions of a stopped import wait for it to be run again.
const RESUME_MS = 30 * DAY_MS;

async function forEachSource(sources, step, { onProgress, signal }, work) {
  let done = 0;
  let failure;
  // A failure waits for the work under way, which would otherwise go on writing after the cleanup.
  const results = await pLimit(FILES_AT_ONCE).map(sources, async (source) => {
    if (failure || signal?.aborted) return null;
    try {
      const result = await work(source);
      done += 1;
      onProgress?.({ step, done, total: sources.length });
      return result;
    } catch (error) {
      failure ??= error;
      return null;
    }
  });
  signal?.throwIfAborted();
  if (failure) throw failure;
  return results;
}

// A key comes from the content, so that links can be cached for ever.
async function hashOf(file, signal) {
  const hash = createHash('sha256');
  for await (const chunk of readInChunks(file, signal)) hash.update(chunk);
  return hash.digest('hex').slice(0, 32);
}

/**
 * Reads each source, and writes nothing. A sound one gains its `key`, its `facts` and `isStored`.
 * Any other gains a `fault`, or `needsFfmpeg`.
 */
export async function examineSources({ db, media, settings }, sources, options) {
  const ffmpeg = createFfmpeg(settings);
  const known = new Map((await db.MediaFile.findAll({ raw: true })).map((row) => [row.stamp, row]));
  // A video is also the source of its thumbnail.
  const hashes = new Map();

  return forEachSource(sources, 'Checking', options, async (source) => {
    const { file, format } = source;
    const { size, mtimeMs, ctimeMs } = await stat(file);
    const stamp = [format, size, mtimeMs, ctimeMs, file].join(' ');
    const row = known.get(stamp);
    if (row && (await media.has(row.key))) {
      return { ...source, key: row.key, facts: { lengthSec: row.seconds }, isStored: true };
    }

    const { inspect, keyOf, wanted } = MEDIA_FORMATS[format];
    try {
      const facts = await inspect(file, ffmpeg);
      if (!hashes.has(file)) hashes.set(file, hashOf(file, options.signal));
      const key = keyOf(await hashes.get(file), facts);
      return { ...source, key, facts, isStored: await media.has(key), newStamp: stamp };
    } catch (error) {
      if (error instanceof NoFfmpegError) return { ...source, needsFfmpeg: true };
      return { ...source, fault: `isn’t ${wanted} (${error.message.split('\n')[0]}).` };
    }
  });
}

async function register({ db, now }, { format, key, facts, newStamp }) {
  const { lengthSec, hasSound, chapters, converts } = facts;
  const keepUntil = converts ? new Date(now() + RESUME_MS) : null;
  await db.MediaFile.upsert({ stamp: newStamp, key, seconds: lengthSec, keepUntil });
  if (format === 'videos') await db.Video.upsert({ key, lengthSec, hasSound, chapters });
}

/** Puts a file, or all in a folder, on the disk, so that a power cut can't leave a class without its bytes. */
async function flush(target) {
  if ((await stat(target)).isDirectory()) {
    const names = await readdir(target);
    await pLimit(FILES_AT_ONCE).map(names, (name) => flush(path.join(target, name)));
  } else {
    await appendFile(target, '', { flush: true });
  }
}

async function store(context, source, running) {
  if (source.newStamp) await register(context, source);
  // Two sources can have the same content.
  if (await context.media.has(source.key)) return;
  const tools = { ...running, ffmpeg: createFfmpeg(context.settings) };
  try {
    await context.media.save(itemOf(source.key), async (draft) => {
      await MEDIA_FORMATS[source.format].write(source, draft, tools);
      await flush(draft);
    });
  } catch (error) {
    if (!(error instanceof FfmpegError)) throw error;
    throw new SetupError(`${source.name} couldn’t be converted (${error.message}).`, {
      cause: error,
    });
  }
}

/** Returns `(source) => onSeconds`, which reports progress through all of `sources` and the time left. */
function trackConverting(sources, onProgress) {
  const lengthOf = (some) => sumOf(some, ({ facts }) => facts.lengthSec);
  const startedAt = performance.now();
  return (source) => (seconds) => {
    const done = sources.indexOf(source);
    const share = Math.min(1, seconds / source.facts.lengthSec);
    const converted = lengthOf(sources.slice(0, done)) + share * source.facts.lengthSec;
    if (!converted) return;
    const pace = (performance.now() - startedAt) / 1000 / converted;
    const secondsLeft = pace * (lengthOf(sources) - converted);
    onProgress?.({
      step: 'Converting',
      done,
      total: sources.length,
      name: source.name,
      share,
      secondsLeft,
    });
  };
}

/** Puts examined sources in the media folder. `options.onStored` hears of each. */
export async function storeSources(context, sources, options) {
  const { onProgress, onStored, signal } = options;
  async function storeOne(source, onSeconds) {
    await store(context, source, { signal, onSeconds });
    await onStored?.(source);
  }
  const isSlow = ({ facts, isStored }) => facts.converts && !isStored;
  await forEachSource(
    sources.filter((source) => !isSlow(source)),
    'Storing',
    options,
    storeOne,
  );

  // One at a time, since ffmpeg uses every core.
  const slow = sources.filter(isSlow);
  const progressOf = trackConverting(slow, onProgress);
  for (const source of slow) {
    await storeOne(source, progressOf(source));
    signal?.throwIfAborted();
  }
}
