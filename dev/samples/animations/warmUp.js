import { foot, fromFront, fromSide, held, pinned, stance, swung, tiptoe } from './posing.js';
import { AKIMBO, HINGE, SLOW } from './positions.js';

export const WARM_UP_ANIMATIONS = {
  'march-in-place': fromSide(
    [
      { arms: swung(-5, 75) },
      { arms: [swung(-42, 35), swung(38, 125)], legs: [swung(68, -12), foot(0)] },
    ],
    { alternates: true, repeats: 3, hasFists: true },
  ),
  'arm-circles': fromSide(
    [
      { arms: [swung(0), swung(-15)] },
      { arms: [swung(225), swung(135)] },
      { arms: [swung(360), swung(345)] },
    ],
    { isCircular: true },
  ),
  'step-touch': fromFront(
    [
      { hip: [0, 84], arms: swung(42, 60), legs: stance(28) },
      {
        hip: [22, 88],
        lean: 3,
        arms: held(-11, -12, { bend: 0.7, flex: -50 }),
        legs: [stance(28), tiptoe(-14)],
      },
    ],
    { alternates: true, repeats: 2, signature: 0 },
  ),
  'good-morning': fromSide([{ arms: held(-7, 16, { bend: -0.8 }) }, HINGE], SLOW),
  'side-reach': fromFront(
    [
      { hip: [0, 88], arms: swung(22, 10), legs: stance(25) },
      { hip: [5, 87], lean: -17, curl: -30, arms: [swung(190, 228), AKIMBO] },
    ],
    { alternates: true },
  ),
  'knee-hug': fromSide(
    [{}, { lean: -3, arms: pinned(28, 112, { flex: -10 }), legs: [swung(132, -8), foot(0)] }],
    { alternates: true },
  ),
  'elbow-circles': fromSide(
    [
      { arms: swung(0, 110), isPassing: true },
      { curl: 8, arms: swung(42, 135) },
      { arms: held(14, -6, { bend: -0.5 }) },
      { curl: -8, arms: swung(-52, 70) },
    ],
    { hasFists: true },
  ),
  'side-lean': fromFront(
    [
      { hip: [0, 88], arms: AKIMBO, legs: stance(25) },
      { hip: [4, 87], lean: -13, curl: -24 },
    ],
    { alternates: true },
  ),
  'hip-sway': fromFront(
    [{ hip: [12, 82], lean: -11, curl: 10, nod: 5, arms: AKIMBO, legs: stance(26) }],
    { alternates: true, repeats: 2, signature: 0 },
  ),
};
