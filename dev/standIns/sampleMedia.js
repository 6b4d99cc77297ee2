import { readFile, writeFile } from 'node:fs/promises';
import { createMediaFolder } from '@fourte/server/services/mediaFolder';
import { Mp4OutputFormat } from 'mediabunny';
import { ANIMATIONS } from '../samples/animations/index.js';
import { drawThumbnail } from '../samples/art/picture.js';
import { captionsOf } from '../samples/captions.js';
import { filmedSamples } from '../samples/catalog.js';
import { readThumbnailKey } from '../samples/classes/thumbnails.js';
import { drawPortrait, SAMPLE_INSTRUCTOR } from '../samples/instructor.js';
import { joinLoops, loopFile, loopsOf } from '../samples/loops.js';
import { clipKey, MOVES } from '../samples/moves/index.js';
import { drawDish } from '../samples/nutrition/art/drawDish.js';
import { sampleNutrition } from '../samples/nutrition.js';

const makeVideo = (lesson) =>
  joinLoops(loopsOf(lesson), { format: new Mp4OutputFormat({ fastStart: 'in-memory' }) });

const toWebp = (image) => image.webp({ quality: 88, effort: 2 }).toBuffer();

function makeThumbnail({ thumbnail }) {
  const { moveId, backdrop, staging } = readThumbnailKey(thumbnail);
  return toWebp(drawThumbnail(ANIMATIONS[moveId], backdrop, staging));
}

/**
 * A media folder that makes each sample video, thumbnail, caption file and clip when it is first asked for.
 * It does so afresh in each run of the server, so that no file outlives a change to the samples.
 */
export function createSampleMedia(folder) {
  const media = createMediaFolder(folder);
  const makers = new Map();
  for (const lesson of filmedSamples(Date.now()).classes) {
    makers.set(lesson.video, () => makeVideo(lesson));
    makers.set(lesson.thumbnail, () => makeThumbnail(lesson));
    makers.set(lesson.captions, () => captionsOf(lesson));
  }
  for (const id of Object.keys(MOVES)) makers.set(clipKey(id), () => readFile(loopFile(id)));
  for (const recipe of sampleNutrition(Date.now()).recipes) {
    makers.set(recipe.photo, () => toWebp(drawDish(recipe)));
  }
  makers.set(SAMPLE_INSTRUCTOR.photo, () => toWebp(drawPortrait()));
  const made = new Map();

  async function make(key) {
    try {
      await media.save(key, async (file) => writeFile(file, await makers.get(key)()));
    } catch (error) {
      made.delete(key);
      throw error;
    }
  }

  return {
    ...media,
    has: async (key) => makers.has(key) || media.has(key),
    async locate(key) {
      if (makers.has(key) && !made.has(key)) made.set(key, make(key));
      await made.get(key);
      return media.locate(key);
    },
  };
}
