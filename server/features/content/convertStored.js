import { existsSync } from 'node:fs';
import { NoFfmpegError } from '../media/ffmpeg.js';
import { readMp4 } from '../media/readMp4.js';
import { isConverted } from '../media/streamFiles.js';
import { examineSources, storeSources } from './mediaFiles.js';
import { changeMedia, keepWhileLinked, listMediaInUse } from './storedMedia.js';

/** The stored videos that are neither light nor converted, as sources named after a class of theirs. */
export async function findHeavyVideos(context) {
  const imported = new Set((await context.db.MediaFile.findAll()).map(({ key }) => key));
  const uses = (await listMediaInUse(context)).filter(
    ({ field, key }) => field === 'video' && imported.has(key) && !isConverted(key),
  );
  const sources = [];
  for (const [oldKey, name] of new Map(uses.map(({ key, id }) => [key, id]))) {
    const file = await context.media.locate(oldKey);
    // A missing file is for `check` to report, and ffprobe words what is wrong with an unreadable one.
    if (existsSync(file) && !(await readMp4(file).catch(() => null))?.isLight) {
      sources.push({ file, name, format: 'videos', oldKey });
    }
  }
  return sources;
}

async function switchOver(context, { oldKey, key }) {
  const { db, signals } = context;
  await db.transaction(async (transaction) => {
    await db.Class.update(
      { video: key },
      { where: { video: oldKey }, paranoid: false, transaction },
    );
    // Importing the original again must now lead to the converted video.
    await db.MediaFile.update({ key }, { where: { key: oldKey }, transaction });
    await db.MediaFile.upsert({ stamp: `replaced ${oldKey}`, key: oldKey }, { transaction });
    await keepWhileLinked(context, [oldKey], transaction);
  });
  await signals.send('contentChanged');
}

/**
 * Converts the heavy videos that 1.0 stored as they came. Each plays as before until its turn is over.
 * Resolves to the count `converted`, and a line for each video that is `broken`.
 */
export const convertStoredVideos = (context, options = {}) =>
  changeMedia(context, async () => {
    const sources = await examineSources(context, await findHeavyVideos(context), options);
    if (sources.some(({ needsFfmpeg }) => needsFfmpeg)) throw new NoFfmpegError();
    const sound = sources.filter(({ key }) => key);
    await storeSources(context, sound, {
      ...options,
      onStored: (source) => switchOver(context, source),
    });
    return {
      converted: sound.length,
      broken: sources.flatMap(({ name, fault }) => (fault ? `The video of ${name} ${fault}` : [])),
    };
  });
