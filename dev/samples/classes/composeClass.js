import { EQUIPMENT } from '@fourte/rules/vocabulary';
import { MOVES } from '../moves/index.js';
import { rotate } from './rotate.js';
import { buildTimeline } from './timeline.js';

const MOVES_PER_CIRCUIT = 3;
const MINUTES_PER_CIRCUIT = 13;
const LOWER_BODY = ['legs', 'glutes'];
const UPPER_BODY = ['arms', 'shoulders', 'back', 'chest'];
const LEVEL_NOTES = {
  all: 'The reps and options follow your level.',
  beginner: 'Every move has an easier option, so go at your own pace.',
  intermediate: 'Best once the basic moves feel familiar.',
  advanced: 'Take the harder options wherever your form holds.',
};

const slugOf = (title) => title.toLowerCase().replace(/[^a-z0-9]+/g, '-');

const midSentence = ({ name }) => name.replace(/^(?!Romanian)./, (first) => first.toLowerCase());

function describeWork(moves) {
  const [first, second] = moves.map(midSentence);
  return `After the warm-up come ${moves.length} moves, starting with ${first} and ${second}.`;
}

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
export function composeClass({ about, moveIds, allLevels = false, ...lesson }) {
  const { title, level, durationMin } = lesson;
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
    description: `${about} ${describeWork(workMoves)} ${LEVEL_NOTES[allLevels ? 'all' : level]}`,
    bodyParts: stressedParts(workMoves),
    equipment: Object.keys(EQUIPMENT).filter((item) =>
      workMoves.some(({ equipment }) => equipment.includes(item)),
    ),
    video: `videos/sample.${id}.mp4`,
    moves: buildTimeline({ ...lesson, circuits }),
    workMoves,
  };
}
