import { foot, fromFront, fromSide, held, stance, swung } from './posing.js';
import {
  AT_CHAIR,
  AT_CHEST,
  AT_SHOULDER,
  BRIDGE,
  GOALPOST,
  HINGE,
  IN_CHAIR,
  KNEE_UP,
  ON_BACK,
  OVERHEAD,
  SHALLOW_SQUAT,
  SITTING,
  SLOW,
  SQUAT,
} from './positions.js';

const PAIR = { dumbbells: 'pair' };
const UPRIGHT = { dumbbells: 'upright' };
const STEPPED_BACK = { hip: [-4, 78], lean: 8, legs: [foot(30), foot(-74, 60)], isPassing: true };

export const DUMBBELL_ANIMATIONS = {
  'goblet-squat': fromSide([{ arms: AT_CHEST }, { ...SQUAT, arms: held(21, 4) }], UPRIGHT),
  'romanian-deadlift': fromSide(
    [{ arms: swung(8) }, { ...HINGE, lean: 80, arms: swung(-10) }],
    PAIR,
  ),
  'reverse-lunge': fromSide(
    [
      { hip: [30, 89.8], arms: swung(0), legs: foot(30) },
      STEPPED_BACK,
      { hip: [-8, 53], lean: 8, nod: -6, legs: [foot(30), foot(-74, 78)] },
      STEPPED_BACK,
    ],
    { ...PAIR, ...SLOW, signature: 2 },
  ),
  'sumo-deadlift': fromFront(
    [
      { hip: [0, 85], arms: held(-11, -51, { bend: 0.3 }), legs: stance(36, 0.6) },
      { hip: [0, 56] },
    ],
    UPRIGHT,
  ),
  'weighted-bridge': fromSide([{ ...ON_BACK, arms: held(15, -45, { tip: 110 }) }, BRIDGE], {
    dumbbells: 'level',
  }),
  'bent-over-row': fromSide(
    [{ ...HINGE, lean: 64, arms: swung(0) }, { arms: swung(-98, -4) }],
    PAIR,
  ),
  'overhead-press': fromFront([{ arms: GOALPOST }, { arms: OVERHEAD }], { ...PAIR, signature: 0 }),
  'floor-press': fromSide([{ ...ON_BACK, arms: swung(80, 180) }, { arms: swung(174, 180) }], PAIR),
  'biceps-curl': fromSide([{}, { arms: [swung(8, 132), swung(12, 122)] }], PAIR),
  'triceps-kickback': fromSide(
    [{ ...HINGE, lean: 60, arms: swung(-80, 0) }, { arms: swung(-88, -92) }],
    PAIR,
  ),
  'lateral-raise': fromFront([{ arms: swung(14) }, { arms: swung(86, 92) }], PAIR),
  'squat-to-press': fromSide(
    [
      { ...SQUAT, arms: AT_SHOULDER },
      { hip: [0, 89.8], lean: 0, curl: 0, nod: 0, arms: [held(-4, 52), held(6, 52)] },
    ],
    { ...PAIR, signature: 0 },
  ),
  'dumbbell-swing': fromSide(
    [{ arms: swung(88) }, { ...HINGE, hip: [-25, 79], lean: 64, arms: swung(-28) }],
    { ...UPRIGHT, repeats: 3, signature: 0 },
  ),
  'farmer-march': fromSide([{ arms: swung(-3) }, { legs: [KNEE_UP, foot(0)] }], {
    ...PAIR,
    alternates: true,
    repeats: 2,
  }),
  'chair-squat': fromSide(
    [{ arms: AT_CHEST }, { ...SHALLOW_SQUAT, hip: [-23, 73], lean: 27, arms: held(20, 0) }],
    { ...UPRIGHT, chair: { at: [-66, 0] } },
  ),
  'short-deadlift': fromSide(
    [{ arms: swung(8) }, { hip: [-16, 87], lean: 42, curl: -6, nod: -10, arms: swung(-6) }],
    PAIR,
  ),
  'dip-and-press': fromSide(
    [{ arms: [held(-4, 52), held(6, 52)] }, { hip: [-9, 80], lean: 8, arms: AT_SHOULDER }],
    PAIR,
  ),
  'dip-and-curl': fromSide(
    [{ arms: [swung(8, 132), swung(12, 122)] }, { hip: [-10, 79], lean: 10, arms: swung(0) }],
    { ...PAIR, signature: 0 },
  ),
  'supported-row': fromSide(
    [
      {
        hip: [-14, 85],
        lean: 58,
        nod: -10,
        arms: [swung(0), swung(62, 90)],
        legs: [foot(-32), foot(10)],
      },
      { arms: [swung(-88, -4), swung(62, 90)] },
    ],
    { ...AT_CHAIR, dumbbells: 'single' },
  ),
  'seated-press': fromSide(
    [{ ...SITTING, arms: AT_SHOULDER }, { arms: [held(-4, 52), held(6, 52)] }],
    { ...PAIR, ...IN_CHAIR },
  ),
  'front-raise': fromSide([{ arms: swung(10) }, { arms: [swung(72, 80), swung(76, 86)] }], PAIR),
  'squeeze-press': fromSide([{ arms: held(19, -10) }, { arms: held(50, -8) }], UPRIGHT),
};
