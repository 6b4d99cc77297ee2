import { EQUIPMENT } from '@fourte/rules/vocabulary';
import { MOVES } from '../moves/index.js';
import { rotate } from './rotate.js';
import { buildTimeline } from './timeline.js';

const MOVES_PER_CIRCUIT = 3;
const MINUTES_PER_CIRCUIT = 13;
const LOWER_BODY = ['legs', 'glutes'];
const UPPER_BODY = ['arms', 'shoulders', 'back', 'chest'];
const LEVEL_NOTES = {
  beginner: 'Every move has an easier option, so go at your own pace.',
  intermediate: 'Best once the basic moves feel familiar.',
  advanced: 'Take the harder options wherever your form holds.',
};
const inWords = new Intl.ListFormat('en-US');

const slugOf = (title) => title.toLowerCase().replace(/[^a-z0-9]+/g, '-');

/** The two or three parts that the moves stress, or the full body when both halves work hard. */
function stressedParts(moves) {
  // A move's first body part counts twice.
  const mentions = moves.flatMap(({ bodyParts }) => [bodyParts[0], ...bodyParts]);
  const share = (...parts) =>
    mentions.filter((part) => parts.includes(part)).length / mentions.length;
  if (Math.min(share('full_body', ...LOWER_BODY), share('full_body', ...UPPER_BODY)) >= 0.3) {
    return ['full_body'];
  }
  return [...new Set(mentions)]
    .filter((part) => part !== 'full_body')
    .sort((first, second) => share(second) - share(first))
    .filter((part, rank) => rank < 2 || (rank === 2 && share(part) >= 0.15));
}

/** A class built from as many of `moveIds`, in order, as its length has room for. */
export function composeClass({ about, moveIds, ...lesson }) {
  const { title, level, durationMin } = lesson;
  const circuitCount = Math.ceil(
    Math.min(durationMin / MINUTES_PER_CIRCUIT, moveIds.length / MOVES_PER_CIRCUIT),
  );
  const circuits = Array.from({ length: circuitCount }, (_, index) =>
    rotate(moveIds, index * MOVES_PER_CIRCUIT, MOVES_PER_CIRCUIT),
  );
  const workMoves = [...new Set(circuits.flat())].map((moveId) => MOVES[moveId]);
  const openers = inWords.format(
    circuits[0].map((moveId) => MOVES[moveId].name.replace(/^./, (first) => first.toLowerCase())),
  );
  const id = slugOf(title);
  return {
    id,
    ...lesson,
    description: `${about} These ${durationMin} minutes take you from a warm-up into ${openers}. ${LEVEL_NOTES[level]}`,
    bodyParts: stressedParts(workMoves),
    equipment: Object.keys(EQUIPMENT).filter((item) =>
      workMoves.some(({ equipment }) => equipment.includes(item)),
    ),
    video: `videos/sample.${id}.mp4`,
    moves: buildTimeline({ ...lesson, circuits }),
    workMoves,
  };
}
