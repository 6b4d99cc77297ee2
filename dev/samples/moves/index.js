import { BAND_MOVES } from './band.js';
import { BARRE_MOVES } from './barre.js';
import { BODYWEIGHT_MOVES } from './bodyweight.js';
import { CARDIO_MOVES } from './cardio.js';
import { CORE_MOVES } from './core.js';
import { DUMBBELL_MOVES } from './dumbbell.js';
import { PILATES_MOVES } from './pilates.js';
import { STRETCH_MOVES } from './stretch.js';
import { WARM_UP_MOVES } from './warmUp.js';
import { YOGA_MOVES } from './yoga.js';

const needing = (equipment, ...groups) =>
  groups.flatMap(Object.entries).map(([id, move]) => [id, { id, equipment, demands: [], ...move }]);

/**
 * Every sample move by id. `bodyParts` starts with the one that works hardest. `baseReps` is a
 * beginner's target, and a move without it is done for time.
 */
export const MOVES = Object.fromEntries([
  ...needing(['dumbbells'], DUMBBELL_MOVES),
  ...needing(['bands'], BAND_MOVES),
  ...needing([], BODYWEIGHT_MOVES, CORE_MOVES, CARDIO_MOVES, PILATES_MOVES, BARRE_MOVES),
  ...needing([], YOGA_MOVES, WARM_UP_MOVES, STRETCH_MOVES),
]);

const toOption = ([name, cue]) => ({ name, cue });

export const moveRecords = () =>
  Object.values(MOVES).map(({ baseReps, isOneSided, easier, harder, ...move }) => ({
    ...move,
    easier: toOption(easier),
    harder: toOption(harder),
  }));
