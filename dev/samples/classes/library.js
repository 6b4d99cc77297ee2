import { composeClass } from './composeClass.js';
import { PACES } from './paces.js';
import { rotate } from './rotate.js';
import { BAND_TEMPLATES } from './templates/band.js';
import { BARRE_TEMPLATES } from './templates/barre.js';
import { CARDIO_TEMPLATES } from './templates/cardio.js';
import { COLLECTION_TEMPLATES } from './templates/collections.js';
import { HIIT_TEMPLATES } from './templates/hiit.js';
import { PILATES_TEMPLATES } from './templates/pilates.js';
import { SCULPT_TEMPLATES } from './templates/sculpt.js';
import { STRENGTH_TEMPLATES } from './templates/strength.js';
import { TONING_TEMPLATES } from './templates/toning.js';
import { YOGA_TEMPLATES } from './templates/yoga.js';
import { untimedClasses } from './untimed.js';

const TEMPLATES = {
  strength: STRENGTH_TEMPLATES,
  cardio: CARDIO_TEMPLATES,
  pilates: PILATES_TEMPLATES,
  sculpt: SCULPT_TEMPLATES,
  yoga: YOGA_TEMPLATES,
  band: BAND_TEMPLATES,
  hiit: HIIT_TEMPLATES,
  barre: BARRE_TEMPLATES,
  toning: TONING_TEMPLATES,
};
// Stepping through a category by this much mixes its templates and levels.
const STRIDE = 7;

/** Each class of a template starts one move further into its list. */
const classesFrom = ({ moveIds, minutes, pace, free = [], travel = [], tags = [], ...shared }) =>
  Object.entries(minutes)
    .flatMap(([level, byTitle]) =>
      Object.entries(byTitle).map(([title, durationMin]) => ({ title, level, durationMin })),
    )
    .map((lesson, index) =>
      composeClass({
        ...lesson,
        ...shared,
        pace: PACES[pace],
        tags: travel.includes(lesson.title) ? [...tags, 'travel'] : tags,
        premium: !free.includes(lesson.title),
        moveIds: rotate(moveIds, index),
      }),
    );

const categoriesInTurn = () =>
  Object.entries(TEMPLATES)
    .flatMap(([category, templates]) =>
      templates
        .flatMap((template) => classesFrom({ ...template, category }))
        .map((lesson, index, all) => ({ lesson, turn: (index * STRIDE) % all.length })),
    )
    .sort((first, second) => first.turn - second.turn)
    .map(({ lesson }) => lesson);

/** The classes outside the method, oldest first. */
export const libraryClasses = () => [
  ...untimedClasses(),
  ...COLLECTION_TEMPLATES.flatMap(classesFrom),
  ...categoriesInTurn(),
];
