import { addDays, HOUR_MS, mondayOf } from '@fourte/rules/basics/days';
import { GOALS, METHOD_WORKOUTS } from '@fourte/rules/vocabulary';
import { composeClass } from '../classes/composeClass.js';
import { rotate } from '../classes/rotate.js';
import { BACKDROPS } from '../classes/thumbnails.js';
import { WORKOUT_OUTLINES } from './methodWorkouts.js';

const BLOCKS = {
  Foundations: 'Learn the main lifts and find the weights that suit you.',
  Rhythm: 'Settle into four days a week, and let the lifts become familiar.',
  Momentum: 'Keep the main lifts moving up, with new work around them.',
  Control: 'Own every inch of each rep, above all on the way down.',
  Drive: 'Bring intent to each lift, and see how far you have come.',
  Summit: 'Put it all together for your strongest two weeks yet.',
};
const LATEST_RELEASED = 5;
const VERSION_NAMES = { none: 'Bodyweight', bands: 'Band', dumbbells: 'Dumbbell' };
// At this hour in UTC it is Monday from Hawaii to New Zealand.
const RELEASE_HOUR = 10;

function releaseOf(blockNumber, now) {
  const latest = mondayOf(new Date(now - RELEASE_HOUR * HOUR_MS).toISOString().slice(0, 10));
  return `${addDays(latest, 14 * (blockNumber - LATEST_RELEASED))}T${RELEASE_HOUR}:00:00.000Z`;
}

function buildBlock([title, description], index, now) {
  const blockNumber = index + 1;
  const publishedAt = releaseOf(blockNumber, now);
  const classes = [];
  const week = METHOD_WORKOUTS.map((workout, day) => {
    const { versions: outlines, ...shape } = WORKOUT_OUTLINES[day];
    const versions = {};
    for (const [version, { main, extras }] of Object.entries(outlines)) {
      const lesson = composeClass({
        ...shape,
        title: `${VERSION_NAMES[version]} ${workout.title}: ${title}`,
        level: 'beginner',
        allLevels: true,
        premium: true,
        about: `${workout.focus}: day ${day + 1} of the four-day method, block ${blockNumber}.`,
        moveIds: [...main, ...rotate(extras, index)],
      });
      classes.push({ ...lesson, publishedAt, backdrop: BACKDROPS[day] });
      versions[version] = lesson.id;
    }
    return { title: workout.title, restDay: false, classIds: [], versions };
  });
  const program = {
    id: `method-block-${blockNumber}`,
    title,
    description: `${description} Week two repeats week one, a little heavier.`,
    blockNumber,
    level: null,
    goals: Object.keys(GOALS),
    publishedAt,
    days: [...week, ...week].map((day, dayOffset) => ({ dayIndex: dayOffset + 1, ...day })),
  };
  return { program, classes };
}

/** Each block of the method as `{program, classes}`. The last is still to come at `now`. */
export const methodBlocks = (now) =>
  Object.entries(BLOCKS).map((block, index) => buildBlock(block, index, now));
