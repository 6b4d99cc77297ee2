import { BAND_ANIMATIONS } from './band.js';
import { BARRE_ANIMATIONS } from './barre.js';
import { BODYWEIGHT_ANIMATIONS } from './bodyweight.js';
import { CARDIO_ANIMATIONS } from './cardio.js';
import { CORE_ANIMATIONS } from './core.js';
import { DUMBBELL_ANIMATIONS } from './dumbbell.js';
import { LOW_IMPACT_ANIMATIONS } from './lowImpact.js';
import { PELVIC_FLOOR_ANIMATIONS } from './pelvicFloor.js';
import { PILATES_ANIMATIONS } from './pilates.js';
import { fromFront, stance } from './posing.js';
import { AKIMBO } from './positions.js';
import { STRETCH_ANIMATIONS } from './stretch.js';
import { SUPPORTED_ANIMATIONS } from './supported.js';
import { WARM_UP_ANIMATIONS } from './warmUp.js';
import { YOGA_ANIMATIONS } from './yoga.js';

/** An animation for each move's id, and one for the rests between them. */
export const ANIMATIONS = {
  ...WARM_UP_ANIMATIONS,
  ...DUMBBELL_ANIMATIONS,
  ...BAND_ANIMATIONS,
  ...BODYWEIGHT_ANIMATIONS,
  ...SUPPORTED_ANIMATIONS,
  ...CORE_ANIMATIONS,
  ...PELVIC_FLOOR_ANIMATIONS,
  ...CARDIO_ANIMATIONS,
  ...LOW_IMPACT_ANIMATIONS,
  ...PILATES_ANIMATIONS,
  ...BARRE_ANIMATIONS,
  ...YOGA_ANIMATIONS,
  ...STRETCH_ANIMATIONS,
  rest: fromFront([{ hip: [3, 89], lean: -2, nod: 3, arms: AKIMBO, legs: stance(15) }], {
    alternates: true,
  }),
};
