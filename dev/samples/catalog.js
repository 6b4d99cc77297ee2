import { DAY_MS } from '@fourte/rules/basics/days';
import { libraryClasses } from './classes/library.js';
import { BACKDROPS, withThumbnails } from './classes/thumbnails.js';
import { moveRecords } from './moves/index.js';
import { guidedPrograms } from './programs/guided.js';
import { methodBlocks } from './programs/method.js';

const DAYS_BETWEEN_CLASSES = 2;

/** The samples as they were filmed: every class has its steps, also one that is published without them. */
export function filmedSamples(now) {
  const daysAgo = (days) => new Date((Math.floor(now / DAY_MS) - days) * DAY_MS).toISOString();
  const library = libraryClasses().map((lesson, index, all) => ({
    ...lesson,
    publishedAt: daysAgo((all.length - index) * DAYS_BETWEEN_CLASSES),
    backdrop: BACKDROPS[index % BACKDROPS.length],
  }));
  const blocks = methodBlocks(now);
  return {
    classes: withThumbnails([...library, ...blocks.flatMap(({ classes }) => classes)]),
    programs: [
      ...blocks.map(({ program }) => program),
      ...guidedPrograms(library.at(-1).publishedAt),
    ],
  };
}

/** The sample moves, classes and programs, as records to import. Only their dates depend on `now`. */
export function sampleCatalog(now) {
  const { classes, programs } = filmedSamples(now);
  return {
    moves: moveRecords(),
    classes: classes.map(({ published, ...lesson }) => ({ ...lesson, ...published })),
    programs,
  };
}
