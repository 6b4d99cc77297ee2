import { foot, fromFront, fromSide, held, palm, pinned, pointed, swung } from './posing.js';
import { HAND_ON_HIP, SLOW } from './positions.js';

export const STRETCH_ANIMATIONS = {
  'hamstring-stretch': fromSide(
    [
      {
        hip: [-22, 80],
        lean: 48,
        nod: -10,
        arms: pinned(6, 60),
        legs: [pinned(20, 8, { tip: 130 }), foot(-14)],
      },
      { hip: [-23, 79], lean: 60 },
    ],
    SLOW,
  ),
  'quad-stretch': fromSide(
    [
      { lean: 4, arms: [pinned(-22, 90), swung(95)], legs: [pointed(-4, -152), foot(0)] },
      { lean: 2, arms: [pinned(-25, 91), swung(104)], legs: [pointed(-12, -157), foot(0)] },
    ],
    SLOW,
  ),
  'calf-stretch': fromSide(
    [
      { hip: [-10, 79], lean: 20, arms: pinned(46, 96, { tip: 80 }), legs: [foot(-51), foot(10)] },
      { hip: [-5, 76], lean: 26, nod: -10 },
    ],
    { ...SLOW, chair: { at: [52, 0] } },
  ),
  'chest-opener': fromSide(
    [{ arms: swung(-22, -14) }, { lean: -2, curl: -22, nod: -10, arms: swung(-48) }],
    SLOW,
  ),
  'triceps-stretch': fromFront(
    [
      { arms: [swung(182, 322), held(-19, 30, { bend: -0.9 })] },
      { lean: -4, curl: -10, arms: [swung(194, 335), held(-16, 31, { bend: -0.9 })] },
    ],
    { ...SLOW, hasArmsBehind: true },
  ),
  'childs-pose': fromSide(
    [
      {
        hip: [-42, 29],
        lean: 98,
        curl: 36,
        nod: -4,
        arms: palm(52),
        legs: pinned(-48, 5, { tip: -70 }),
      },
      { hip: [-43, 27], lean: 99, nod: -10 },
    ],
    SLOW,
  ),
  'deep-breath': fromFront([{}, { arms: swung(142, 158) }], SLOW),
  'standing-hip-stretch': fromSide(
    [
      { hip: [-2, 84], arms: HAND_ON_HIP, legs: [foot(-52, 45), foot(20)] },
      { hip: [3, 81], lean: -4, curl: -8 },
    ],
    SLOW,
  ),
  'cross-body-stretch': fromFront(
    [
      { arms: [swung(-76, -86), swung(-6, 170)] },
      { nod: 5, arms: [swung(-82, -90), swung(4, 174)] },
    ],
    SLOW,
  ),
  'neck-release': fromFront([{}, { curl: 3, nod: 26 }], { alternates: true }),
};
