import { countOf } from '../basics/text.js';
import { formatLoad, WEIGHT_UNITS } from '../basics/units.js';
import { SIDES } from '../vocabulary.js';

// All that the Player shows and says of an interval.

const SPOKEN_UNITS = { metric: 'kilo', imperial: 'pound' };

const BADGES = {
  swap: 'Adapted for you',
  rest: 'Adapted for you',
  eased: 'Easier today',
  chosen: 'Your choice',
};

/** "Pick up 12 kg", when her next move needs other dumbbells than her last. */
function describePickUp({ kg, previous }, units) {
  return kg > 0 && kg !== previous?.kg && `Pick up ${WEIGHT_UNITS[units].format(kg)}`;
}

function placeOf(interval, units) {
  const { kind, step, rounds, previous } = interval;
  if (kind === 'rest') {
    return [previous ? 'Rest' : 'Get ready', describePickUp(interval, units) || 'Up next'];
  }
  return [step.section, rounds > 1 && step.round && `Round ${step.round} of ${rounds}`];
}

// Why her move was changed leads only while it is new to her. After that it would hide a suggested weight, or a warning of pain.
function notesOn({ note, move }, advice) {
  const leading = advice?.change === 'first' ? [note, advice.reason] : [advice?.reason, note];
  return [...leading, move.cue].filter(Boolean);
}

const describeWeight = (kg, units) => (kg > 0 ? WEIGHT_UNITS[units].format(kg) : undefined);

export const describeSet = ({ advice, load }, units) =>
  advice?.instruction ?? formatLoad(load, units);

/**
 * Where she is (`place`), her move's `name`, `side` and `tempo`, her `load`, a `badge` for the picture,
 * and `notes` on it, the weightiest first.
 */
export function describeInterval(interval, units) {
  const { kind, step, set, kg } = interval;
  if (!step) return { place: 'Now', name: interval.name, notes: [] };
  return {
    place: placeOf(interval, units).filter(Boolean).join(' · '),
    name: step.move.name,
    side: SIDES[step.side],
    tempo: set && step.tempo,
    load: set ? describeSet(set, units) : describeWeight(kg, units),
    badge: kind === 'rest' ? 'Up next' : BADGES[step.change],
    notes: notesOn(step, set?.advice),
  };
}

function speakLoad(kg, set, units) {
  const weight = kg > 0 && countOf(WEIGHT_UNITS[units].show(kg), SPOKEN_UNITS[units]);
  return [
    weight,
    set?.load.reps && countOf(set.load.reps, 'rep'),
    set?.advice?.isSlower && 'slowly',
  ];
}

/** What the voice says of an interval's move, or null. Over an instructor's own voice, it says only what is hers. */
export function speechFor({ kind, step, set, kg, previous }, { units, hasSound }) {
  if (!step) return null;
  const load = speakLoad(kg, set, units);
  const sentence = (...words) => `${words.filter(Boolean).join(', ')}.`;
  const move =
    step.change === 'rest'
      ? 'Sit this one out.'
      : sentence(step.move.name, SIDES[step.side]?.toLowerCase(), ...load);

  if (hasSound) {
    if (step.change) return `For you: ${move}`;
    return load.some(Boolean) ? `For you: ${sentence(...load)}` : null;
  }
  if (kind === 'work') return move;
  return previous ? `Rest. Next: ${move}` : `First: ${move}`;
}
