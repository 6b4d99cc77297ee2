import { addDays, HOUR_MS, mondayOf } from '@fourte/rules/basics/days';
import { GOALS, METHOD_WORKOUTS } from '@fourte/rules/vocabulary';
import { composeClass } from '../classes/composeClass.js';
import { PACES } from '../classes/paces.js';
import { BACKDROPS } from '../classes/thumbnails.js';
import { BLOCKS } from './methodBlocks.js';
import { WORKOUT_OUTLINES } from './methodWorkouts.js';

const LATEST_RELEASED = 5;
const LIGHTER_SHARE = 0.8;
const VERSION_NAMES = { none: 'Bodyweight', bands: 'Band', dumbbells: 'Dumbbell' };
// At this hour in UTC it is Monday from Hawaii to New Zealand.
const RELEASE_HOUR = 10;

function releaseOf(blockNumber, now) {
  const latest = mondayOf(new Date(now - RELEASE_HOUR * HOUR_MS).toISOString().slice(0, 10));
  return `${addDays(latest, 14 * (blockNumber - LATEST_RELEASED))}T${RELEASE_HOUR}:00:00.000Z`;
}

function paceOf(category, { moreReps, moreRestSec, workSec, tempo }) {
  const usual = PACES[category];
  return { ...usual, moreReps, workSec, tempo, restSec: usual.restSec + moreRestSec };
}

function buildBlock(block, index, now) {
  const { title, description, whatsNew, pushUp, isLighter = false } = block;
  const blockNumber = index + 1;
  const publishedAt = releaseOf(blockNumber, now);
  const classes = [];
  const week = METHOD_WORKOUTS.map((workout, day) => {
    const { versions: outlines, category, durationMin } = WORKOUT_OUTLINES[day];
    const versions = {};
    for (const [version, { main, extras }] of Object.entries(outlines)) {
      const lesson = composeClass({
        category,
        durationMin: isLighter ? Math.round(durationMin * LIGHTER_SHARE) : durationMin,
        isLighter,
        pace: paceOf(category, block),
        pushUp,
        title: `${VERSION_NAMES[version]} ${workout.title}: ${title}`,
        level: 'beginner',
        allLevels: true,
        premium: true,
        about: `${workout.focus}: day ${day + 1} of the four-day method, block ${blockNumber}, in its ${VERSION_NAMES[version].toLowerCase()} version.`,
        moveIds: [...main, ...extras[index]],
      });
      classes.push({ ...lesson, publishedAt, backdrop: BACKDROPS[day] });
      versions[version] = lesson.id;
    }
    return { title: workout.title, restDay: false, classIds: [], versions };
  });
  const program = {
    id: `method-block-${blockNumber}`,
    title,
    description: `${description} Week two repeats week one.`,
    whatsNew,
    blockNumber,
    level: null,
    goals: Object.keys(GOALS),
    publishedAt,
    days: [...week, ...week].map((day, dayOffset) => ({ dayIndex: dayOffset + 1, ...day })),
  };
  return { program, classes };
}

/** Each block of the method as `{program, classes}`. The last is still to come at `now`. */
export const methodBlocks = (now) => BLOCKS.map((block, index) => buildBlock(block, index, now));
