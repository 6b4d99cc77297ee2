import { slugOf } from '../slugOf.js';
import { BAND_MOVES } from './band.js';
import { BARRE_MOVES } from './barre.js';
import { BODYWEIGHT_LOWER_MOVES } from './bodyweightLower.js';
import { BODYWEIGHT_UPPER_MOVES } from './bodyweightUpper.js';
import { CARDIO_MOVES } from './cardio.js';
import { CORE_MOVES } from './core.js';
import { DUMBBELL_LOWER_MOVES } from './dumbbellLower.js';
import { DUMBBELL_UPPER_MOVES } from './dumbbellUpper.js';
import { LOW_IMPACT_MOVES } from './lowImpact.js';
import { PELVIC_FLOOR_MOVES } from './pelvicFloor.js';
import { PILATES_MOVES } from './pilates.js';
import { STRETCH_MOVES } from './stretch.js';
import { WARM_UP_MOVES } from './warmUp.js';
import { YOGA_MOVES } from './yoga.js';

const needing = (equipment, ...groups) =>
  groups.flatMap(Object.entries).map(([id, move]) => [id, { id, equipment, demands: [], ...move }]);

/**
 * Every drawn move by id. `bodyParts` starts with the one that works hardest. `baseReps` is a
 * beginner's target, and a move without it is done for time. `easier` and `harder` name another
 * move, or are `[name, cue]` for the same move at another pace.
 */
export const MOVES = Object.fromEntries([
  ...needing(['dumbbells'], DUMBBELL_LOWER_MOVES, DUMBBELL_UPPER_MOVES),
  ...needing(['bands'], BAND_MOVES),
  ...needing([], BODYWEIGHT_LOWER_MOVES, BODYWEIGHT_UPPER_MOVES, CORE_MOVES, PELVIC_FLOOR_MOVES),
  ...needing([], CARDIO_MOVES, LOW_IMPACT_MOVES, PILATES_MOVES, BARRE_MOVES),
  ...needing([], YOGA_MOVES, WARM_UP_MOVES, STRETCH_MOVES),
]);

export const clipKey = (moveId) => `clips/sample.${moveId}.mp4`;

const idOf = (option) => (Array.isArray(option) ? slugOf(option[0]) : option);

/** The moves to import. A change of pace is a move of its own, with the demands and clip of its original. */
export const moveRecords = () =>
  Object.values(MOVES).flatMap(({ baseReps, isOneSided, easier, harder, swaps, ...move }) => {
    const shared = { ...move, clip: clipKey(move.id) };
    const paces = [easier, harder]
      .filter(Array.isArray)
      .map(([name, cue]) => ({ ...shared, id: slugOf(name), name, cue }));
    return [{ ...shared, swaps, easier: idOf(easier), harder: idOf(harder) }, ...paces];
  });
