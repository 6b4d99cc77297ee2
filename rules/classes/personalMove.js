import { isPregnant } from '../profile/lifeStage.js';
import { isLowDay } from '../workouts/logAnswers.js';
import { avoidedDemands } from './demands.js';
import { asLinkedMove, extraEquipment, rungsFrom } from './linkedMoves.js';

export const REST = {
  id: 'rest',
  name: 'Rest',
  cue: 'Breathe, sip some water and stay loose',
  bodyParts: [],
  equipment: [],
  demands: [],
  unknownDemands: [],
  howTo: [],
  clipUrl: null,
};

const SWAP_REASONS = {
  jumping: 'to keep your feet on the ground',
  deep_knee_bend: 'to go easy on your knees',
  weight_on_wrists: 'to keep weight off your wrists',
  lying_on_back: 'to keep you off your back',
  lying_on_front: 'to keep you off your stomach',
  abdominal_pressure: 'to go easy on your belly and pelvic floor',
  kneeling: 'to keep you off your knees',
  floor: 'to keep you off the floor',
  loaded_bending: 'to go easy on your back',
  swings: 'to keep the movement steady',
  overhead: 'to go easy on your shoulders',
  dips: 'to go easy on your shoulders',
};

/** The ways to do a filmed move that are open to her, as `{kind, move}`: easiest to hardest, then the swaps. */
function optionsFor(filmed, avoided, profile) {
  const isFreeOf = (demands) => !demands.some((demand) => avoided.includes(demand));
  const owns = (equipment) => equipment.every((item) => profile.equipment.includes(item));
  const mayGoHarder = !isPregnant(profile);
  const rungs = (kind) =>
    rungsFrom(filmed, kind).filter((option) => owns(extraEquipment(option, filmed)));

  const movesByKind = {
    easier: rungs('easier').reverse(),
    filmed: [filmed],
    harder: rungs('harder').filter((option) => mayGoHarder && isFreeOf(option.unknownDemands)),
    swap: (filmed.swaps ?? []).filter((option) => owns(option.equipment)),
  };
  return Object.entries(movesByKind).flatMap(([kind, moves]) =>
    moves.filter((move) => isFreeOf(move.demands)).map((move) => ({ kind, move })),
  );
}

function pickMove(filmed, options, avoided, profile) {
  const ofKind = (wanted) => options.filter(({ kind }) => kind === wanted).map(({ move }) => move);
  const easier = ofKind('easier').at(-1);
  const avoidedDemand = filmed.demands.find((demand) => avoided.includes(demand));
  const chosen = options.find(({ move }) => move.id === profile.moveChoices?.[filmed.id]);
  // What she chose on a better day gives way, unless it was a way to spare herself.
  const easesOff =
    isLowDay(profile) &&
    !profile.movesChosenToday?.includes(filmed.id) &&
    !['easier', 'swap'].includes(chosen?.kind);

  if (!chosen && profile.moveChoices?.[filmed.id] === REST.id) {
    return { move: REST, change: 'rest', note: `You chose to sit out ${filmed.name}.` };
  }
  if (chosen && chosen.move !== filmed && !easesOff) {
    return { move: chosen.move, change: 'chosen', note: `Your choice, instead of ${filmed.name}.` };
  }
  if (avoidedDemand) {
    const swap = ofKind('swap')[0] ?? easier;
    const reason = SWAP_REASONS[avoidedDemand];
    return swap
      ? { move: swap, change: 'swap', note: `Instead of ${filmed.name}, ${reason}.` }
      : { move: REST, change: 'rest', note: `Sit this one out, ${reason}.` };
  }
  if (easesOff && easier) {
    return { move: easier, change: 'eased', note: `Easier for today, instead of ${filmed.name}.` };
  }
  return { move: filmed, change: null, note: null };
}

/**
 * What she does when the video shows a move.
 *
 * @returns Her `move`; the `filmed` one; the `change` between them (null, 'chosen', 'swap', 'eased'
 *   or 'rest') with a `note` that says why; the `options` that she can change to; and the next
 *   `harder` move from hers, or null.
 */
export function personalMove(filmedMove, profile) {
  const filmed = asLinkedMove(filmedMove);
  const avoided = avoidedDemands(profile);
  const open = optionsFor(filmed, avoided, profile);
  const picked = pickMove(filmed, open, avoided, profile);
  // One move can be both the easier option and a swap.
  const options = open.filter(
    (option) => option === open.find(({ move }) => move.id === option.move.id),
  );
  const ladder = options.filter(({ kind }) => kind !== 'swap').map(({ move }) => move);
  const rung = ladder.findIndex(({ id }) => id === picked.move.id);
  const harder = rung === -1 || isPregnant(profile) ? null : (ladder[rung + 1] ?? null);
  return { ...picked, filmed, options, harder };
}
