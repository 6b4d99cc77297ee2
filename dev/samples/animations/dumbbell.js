import { foot, fromFront, fromSide, held, stance, swung } from './posing.js';
import {
  AT_CHEST,
  AT_SHOULDER,
  BRIDGE,
  GOALPOST,
  HINGE,
  KNEE_UP,
  ON_BACK,
  OVERHEAD,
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
};
