import * as v from 'valibot';
import { BODY_PARTS, CATEGORIES, DEMANDS, EQUIPMENT, LEVELS, SIDES } from '../vocabulary.js';
import {
  flag,
  instant,
  listUpTo,
  oneOf,
  optional,
  setUpTo,
  slug,
  text,
  wholeBetween,
} from './fields.js';

const name = text(80, 'Give a name.');
const cue = text(200, 'Give a cue.');
const bodyParts = setUpTo(8, oneOf(BODY_PARTS), 'Name a body part.');
const equipment = optional(setUpTo(2, oneOf(EQUIPMENT)), []);
const reps = wholeBetween(1, 100);

export const title = text(120, 'Give a title.');
export const description = text(2000, 'Give a description.');
const mediaFile = text(300, 'Name a file.');

/** Checks that need a whole, otherwise valid record. `findProblems` yields `[path, message]` pairs. */
export const recordRules = (findProblems) =>
  v.rawCheck(({ dataset, addIssue }) => {
    if (dataset.issues) return;
    for (const [path, message] of findProblems(dataset.value)) {
      addIssue({ message, path: path.map((key) => ({ key })) });
    }
  });

export const moveSchema = v.strictObject({
  id: slug,
  name,
  cue,
  bodyParts,
  equipment,
  demands: optional(setUpTo(6, oneOf(DEMANDS)), []),
  // The easier option is also the swap, so it must make none of the move's demands.
  easier: v.strictObject({ name, cue }),
  harder: v.strictObject({ name, cue }),
});

/** One stretch of the video. Time that no step covers is rest. A step without reps is done for time. */
const stepSchema = v.strictObject({
  section: text(60, 'Name the section.'),
  round: optional(wholeBetween(1, 20)),
  moveId: slug,
  side: optional(oneOf(SIDES)),
  startSec: wholeBetween(0, 2700),
  lengthSec: wholeBetween(1, 2700),
  reps: optional(v.strictObject({ beginner: reps, intermediate: reps, advanced: reps })),
});

function* timelineProblems({ moves, durationMin }) {
  let previousEnd = 0;
  for (const [index, { startSec, lengthSec }] of moves.entries()) {
    if (startSec < previousEnd) {
      yield [['moves', index, 'startSec'], 'This starts before the move before it ends.'];
    }
    previousEnd = startSec + lengthSec;
    if (previousEnd > durationMin * 60) {
      yield [['moves', index, 'lengthSec'], 'This ends after the class does.'];
    }
  }
}

export const classSchema = v.pipe(
  v.strictObject({
    id: slug,
    title,
    description,
    category: oneOf(CATEGORIES),
    level: oneOf(LEVELS),
    // Its reps and options scale to any level, as in the method’s workouts.
    allLevels: flag(false),
    durationMin: wholeBetween(5, 45),
    bodyParts,
    equipment,
    premium: flag(true),
    publishedAt: instant,
    video: mediaFile,
    thumbnail: mediaFile,
    moves: listUpTo(300, stepSchema, 'List the moves.'),
  }),
  recordRules(timelineProblems),
);
