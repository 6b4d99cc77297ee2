import { along } from '../art/geometry.js';
import { BONES } from '../art/skeleton.js';
import {
  foot,
  fromFront,
  fromSide,
  palm,
  pinned,
  plank,
  pointed,
  stance,
  swung,
} from './posing.js';
import { AKIMBO, AT_CHAIR, HAND_ON_HIP, ON_CHAIR, SHALLOW_SQUAT } from './positions.js';

const TOES_ON_MAT = foot(-84, 55);

/** One straight line from her knees to her head, with her feet lifted. */
const fromKnees = (lean) => ({
  hip: along([-40, 6.5], 180 - lean, BONES.legs[0]),
  lean,
  legs: pointed(-lean, -112),
});

/** The gentler forms of the bodyweight moves: smaller, upright, or with a wall or chair. */
export const SUPPORTED_ANIMATIONS = {
  'quarter-squat': fromSide([{}, { ...SHALLOW_SQUAT, arms: [swung(74), swung(80)] }]),
  'split-stance-dip': fromSide(
    [
      {
        hip: [0, 85],
        lean: 4,
        arms: [HAND_ON_HIP, pinned(42, 99, { tip: 80 })],
        legs: [foot(20), foot(-42, 35)],
      },
      { hip: [0, 76], legs: [foot(20), foot(-42, 50)] },
    ],
    AT_CHAIR,
  ),
  'side-shift': fromFront([
    { hip: [0, 85], arms: AKIMBO, legs: stance(35, 0.5) },
    { hip: [17, 77], lean: -2 },
  ]),
  'standing-glute-squeeze': fromSide([
    { hip: [2, 89.8], arms: HAND_ON_HIP },
    { hip: [-14, 87], lean: 32, curl: -6, nod: -10 },
  ]),
  'kickstand-deadlift': fromSide([
    { hip: [-2, 89], legs: [foot(0), foot(-34, 50)] },
    { hip: [-18, 85], lean: 62, curl: -6, nod: -12, arms: swung(0) },
  ]),
  'standing-kickback': fromSide(
    [
      { lean: 12, arms: ON_CHAIR, legs: [swung(-4, -14, 85), foot(0)] },
      { lean: 20, nod: -10, legs: [swung(-40, -42, 80), foot(0)] },
    ],
    AT_CHAIR,
  ),
  'standing-side-lift': fromFront(
    [
      { arms: [AKIMBO, ON_CHAIR] },
      { hip: [-6, 89.5], lean: -5, legs: [swung(38, 38, 85), stance(11)] },
    ],
    { chair: { at: [-51, 0], scaleX: -1 } },
  ),
  'wall-push-up': fromSide(
    [{ ...plank(11, foot(-30)), arms: pinned(46, 126, { tip: 178 }) }, plank(24, foot(-30, 8))],
    { wall: 49, signature: 0 },
  ),
  'incline-push-up': fromSide(
    [{ ...plank(53, TOES_ON_MAT), arms: pinned(54, 48.5, { tip: 88 }) }, plank(64, TOES_ON_MAT)],
    { chair: { at: [92, 0], scaleX: -1 }, wall: 96, signature: 0 },
  ),
  'knee-push-up': fromSide([{ ...fromKnees(57), arms: palm(38) }, fromKnees(79)], { signature: 0 }),
  'chest-squeeze': fromFront([{ arms: swung(60, 172) }, { arms: swung(-22, 184) }], {
    hasFists: true,
  }),
  'arm-press-back': fromSide(
    [{ hip: [-4, 89], lean: 10, arms: swung(-36, 60) }, { arms: swung(-46, -50) }],
    { hasFists: true },
  ),
  'arm-float': fromFront([{ arms: swung(14) }, { arms: swung(74, 80) }]),
  'standing-back-squeeze': fromSide(
    [{ arms: swung(68, 76) }, { curl: -10, arms: swung(-48, 72) }],
    { hasFists: true },
  ),
};
