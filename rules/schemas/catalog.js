import * as v from 'valibot';
import { BODY_PARTS, CATEGORIES, DEMANDS, EQUIPMENT, LEVELS, SIDES, TAGS } from '../vocabulary.js';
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

const MAX_CLASS_MIN = 45;
const MAX_REPLAY_MIN = 120;
// `durationMin` is only a label, so the import checks steps against the video's real length.
const MAX_VIDEO_SEC = (MAX_REPLAY_MIN + 5) * 60;

const name = text(80, 'Give a name.');
const cue = text(200, 'Give a cue.');
const bodyParts = setUpTo(8, oneOf(BODY_PARTS), 'Name a body part.');
const equipment = optional(setUpTo(2, oneOf(EQUIPMENT)), []);
const demands = setUpTo(20, oneOf(DEMANDS));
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

const shortOption = v.strictObject({ name, cue });

/** Another move's id, or `{name, cue}` for short. */
const option = v.lazy((given) => (typeof given === 'string' ? slug : shortOption));

function* optionProblems({ id, easier, harder, swaps }) {
  const message = 'A move can’t be its own option.';
  if (easier === id) yield [['easier'], message];
  if (harder === id) yield [['harder'], message];
  if (swaps.includes(id)) yield [['swaps', swaps.indexOf(id)], message];
}

export const moveSchema = v.pipe(
  v.strictObject({
    id: slug,
    name,
    cue,
    bodyParts,
    equipment,
    demands: optional(demands, []),
    // Says of a move stored by the first release that `demands` now covers the newer demands too.
    demandsChecked: flag(false),
    easier: optional(option),
    harder: optional(option),
    swaps: optional(setUpTo(8, slug), []),
    clip: optional(mediaFile),
    howTo: optional(listUpTo(8, text(200, 'Write the point.')), []),
  }),
  recordRules(optionProblems),
);

/** One stretch of the video. Time that no step covers is rest. A step without reps is done for time. */
const stepSchema = v.strictObject({
  section: text(60, 'Name the section.'),
  round: optional(wholeBetween(1, 20)),
  moveId: slug,
  side: optional(oneOf(SIDES)),
  startSec: wholeBetween(0, MAX_VIDEO_SEC),
  lengthSec: wholeBetween(1, MAX_VIDEO_SEC),
  reps: optional(v.strictObject({ beginner: reps, intermediate: reps, advanced: reps })),
  tempo: optional(text(60)),
});

function* timelineProblems({ moves }) {
  let previousEnd = 0;
  for (const [index, { startSec, lengthSec }] of moves.entries()) {
    if (startSec < previousEnd) {
      yield [['moves', index, 'startSec'], 'This starts before the move before it ends.'];
    }
    previousEnd = startSec + lengthSec;
  }
}

function* classProblems(lesson) {
  if (lesson.moves.length > 0) {
    const message = 'This is for a class without timed moves. Here the moves say it.';
    if (lesson.demands) yield [['demands'], message];
    if (lesson.exercises.length > 0) yield [['exercises'], message];
  }
  yield* timelineProblems(lesson);
}

const classLasting = (durationMin) =>
  v.pipe(
    v.strictObject({
      id: slug,
      title,
      description,
      category: oneOf(CATEGORIES),
      level: oneOf(LEVELS),
      // Its reps and options scale to any level, as in the method’s workouts.
      allLevels: flag(false),
      durationMin,
      isReplay: flag(false),
      // Easy by design, as in a recovery block: her loads neither rise in it nor fall after it.
      isLighter: flag(false),
      bodyParts,
      equipment,
      tags: optional(setUpTo(10, oneOf(TAGS)), []),
      premium: flag(true),
      publishedAt: instant,
      video: mediaFile,
      thumbnail: optional(mediaFile),
      captions: optional(mediaFile),
      moves: optional(listUpTo(300, stepSchema), []),
      // A class without timed moves may give these two. Demands that are left out are unknown.
      demands: optional(demands),
      exercises: optional(setUpTo(60, slug), []),
    }),
    recordRules(classProblems),
  );

const onDemandClass = classLasting(
  wholeBetween(
    5,
    MAX_CLASS_MIN,
    `Enter a whole number from 5 to ${MAX_CLASS_MIN}. With "isReplay": true, it may be ${MAX_REPLAY_MIN}.`,
  ),
);
const replayClass = classLasting(wholeBetween(5, MAX_REPLAY_MIN));

// `checkFully` reads the names of a record's fields from `entries`.
export const classSchema = {
  ...v.lazy((record) => (record?.isReplay === true ? replayClass : onDemandClass)),
  entries: onDemandClass.entries,
};
