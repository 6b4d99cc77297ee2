import { listOf } from '@fourte/rules/basics/text';
import { EQUIPMENT } from '@fourte/rules/vocabulary';
import { MOVES } from '../moves/index.js';
import { slugOf } from '../slugOf.js';
import { PACES } from './paces.js';
import { rotate } from './rotate.js';
import { buildTimeline } from './timeline.js';

const MOVES_PER_CIRCUIT = 3;
const MINUTES_PER_CIRCUIT = 13;
const LOWER_BODY = ['legs', 'glutes'];
const UPPER_BODY = ['arms', 'shoulders', 'back', 'chest'];
const PUSH_UPS = { beginner: 'incline-push-up', intermediate: 'knee-push-up', advanced: 'push-up' };
const LEVEL_NOTES = {
  all: 'The reps and options follow your level.',
  beginner: 'Go at your own pace, and change any move that doesn’t suit you.',
  intermediate: 'Best once the basic moves feel familiar.',
  advanced: 'Take the harder options wherever your form holds.',
};

// It names no move, because a member may have another in its place.
function describeWork(moves, durationMin) {
  const parts = listOf(stressedParts(moves)).replace('full_body', 'whole body');
  return `${durationMin} minutes, with ${moves.length} moves for your ${parts}.`;
}

/** The two or three parts that the moves stress, the main one first, or the full body when both halves work hard. */
function stressedParts(moves) {
  // A move's first body part counts twice.
  const mentions = moves.flatMap(({ bodyParts }) => [bodyParts[0], ...bodyParts]);
  const share = (...parts) =>
    mentions.filter((part) => parts.includes(part)).length / mentions.length;
  if (Math.min(share('full_body', ...LOWER_BODY), share('full_body', ...UPPER_BODY)) >= 0.3) {
    return ['full_body'];
  }
  // The upper body's work is spread over four parts, each of which the core alone would outweigh.
  const shareOfArea = (part) =>
    share(...([LOWER_BODY, UPPER_BODY].find((area) => area.includes(part)) ?? [part]));
  return [...new Set(mentions)]
    .filter((part) => part !== 'full_body')
    .sort((first, second) => share(second) - share(first))
    .filter((part, rank) => rank < 2 || (rank === 2 && share(part) >= 0.15))
    .sort((first, second) => shareOfArea(second) - shareOfArea(first));
}

/**
 * A class built from as many of `moveIds`, in order, as its length has room for.
 * `pushUp` takes the place of "push-up" among them, and by default follows the class's level.
 */
export function composeClass({
  about,
  moveIds: listed,
  pace,
  pushUp,
  allLevels = false,
  ...lesson
}) {
  const { title, category, level, durationMin } = lesson;
  const moveIds = listed.map((id) => (id === 'push-up' ? (pushUp ?? PUSH_UPS[level]) : id));
  const circuitCount = Math.ceil(
    Math.min(durationMin / MINUTES_PER_CIRCUIT, moveIds.length / MOVES_PER_CIRCUIT),
  );
  const circuits = Array.from({ length: circuitCount }, (_, index) =>
    rotate(moveIds, index * MOVES_PER_CIRCUIT, MOVES_PER_CIRCUIT),
  );
  const workMoves = [...new Set(circuits.flat())].map((moveId) => MOVES[moveId]);
  const id = slugOf(title);
  return {
    id,
    ...lesson,
    allLevels,
    description: `${about} ${describeWork(workMoves, durationMin)} ${LEVEL_NOTES[allLevels ? 'all' : level]}`,
    bodyParts: stressedParts(workMoves),
    equipment: Object.keys(EQUIPMENT).filter((item) =>
      workMoves.some(({ equipment }) => equipment.includes(item)),
    ),
    video: `videos/sample.${id}.mp4`,
    captions: `captions/sample.${id}.vtt`,
    moves: buildTimeline({ durationMin, circuits, pace: pace ?? PACES[category] }),
    workMoves,
  };
}
