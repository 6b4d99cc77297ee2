import * as v from 'valibot';
import { GOALS, LEVELS, METHOD_WORKOUTS } from '../vocabulary.js';
import { description, recordRules, title } from './catalog.js';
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

/** The life stages that a program can be made for. Each is the `tag` that `lifeStageOf` gives. */
const PROGRAM_STAGES = { pregnancy: true, postnatal: true, menopause: true };

const programDaySchema = v.strictObject({
  dayIndex: wholeBetween(1, 366),
  restDay: flag(false),
  title: optional(title),
  // Three of the longest classes still fit in a week of under three hours.
  classIds: optional(listUpTo(3, slug), []),
  // The same workout for each kind of equipment, in place of `classIds`. Any one completes the day.
  versions: optional(v.strictObject({ none: slug, bands: slug, dumbbells: slug })),
});

function* dayProblems({ days, blockNumber }) {
  for (const [index, { dayIndex, restDay, classIds, versions }] of days.entries()) {
    if (dayIndex !== index + 1) {
      yield [['days', index, 'dayIndex'], `Days count up from 1, so this is day ${index + 1}.`];
    }
    if ([restDay, classIds.length, versions].filter(Boolean).length !== 1) {
      yield [['days', index], 'Give exactly one of restDay, classIds and versions.'];
    }
  }
  if (days.every(({ restDay }) => restDay)) yield [['days'], 'A program needs a training day.'];

  if (
    blockNumber &&
    (days.length !== 2 * METHOD_WORKOUTS.length || !days.every((day) => day.versions && day.title))
  ) {
    yield [['days'], 'A method block is eight days, four a week, each with a title and versions.'];
  }
}

export const programSchema = v.pipe(
  v.strictObject({
    id: slug,
    title,
    description,
    // Set on the blocks of the four-day method, and on nothing else.
    blockNumber: optional(wholeBetween(1, 10_000)),
    // One line on what sets a block apart from the one before it.
    whatsNew: optional(text(300, 'Say what is new, or leave this out.')),
    lifeStage: optional(oneOf(PROGRAM_STAGES)),
    level: optional(oneOf(LEVELS)),
    goals: optional(setUpTo(3, oneOf(GOALS)), []),
    publishedAt: instant,
    days: listUpTo(366, programDaySchema, 'List the days.'),
  }),
  recordRules(dayProblems),
);
