import { foot, fromFront, fromSide, pinned, stance, swung, tiptoe } from './posing.js';
import { AT_CHEST, SHALLOW_SQUAT } from './positions.js';

export const LOW_IMPACT_ANIMATIONS = {
  'low-step-jack': fromFront(
    [{ hip: [0, 88] }, { hip: [2, 82], arms: swung(68, 76), legs: [tiptoe(50), stance(11)] }],
    { alternates: true, repeats: 2 },
  ),
  'dip-to-tiptoe': fromSide(
    [
      { ...SHALLOW_SQUAT, arms: swung(-38, -28) },
      { hip: [7, 98.4], lean: 0, curl: 0, nod: 0, arms: swung(45, 110), legs: foot(0, 40) },
    ],
    { repeats: 3 },
  ),
  'power-march': fromSide(
    [
      { arms: swung(-5, 80) },
      { lean: -3, arms: [swung(-55, 30), swung(58, 145)], legs: [swung(96, -4), foot(0)] },
    ],
    { alternates: true, repeats: 4, hasFists: true },
  ),
  'skater-step': fromFront(
    [
      {
        hip: [24, 81],
        lean: 4,
        nod: -4,
        arms: [swung(60, 70), swung(-34, -58)],
        legs: [stance(26), pinned(-50, 13, { tip: -10, bend: 0.3 })],
      },
      { hip: [0, 85], lean: 0, nod: 0, arms: swung(14, 8), legs: stance(26), isPassing: true },
    ],
    { alternates: true, repeats: 2, signature: 0 },
  ),
  'step-back-and-reach': fromSide(
    [
      { hip: [10, 89], arms: AT_CHEST, legs: foot(10) },
      { hip: [-2, 82], lean: 14, nod: -8, arms: swung(76, 80), legs: [foot(-60, 55), foot(10)] },
    ],
    { alternates: true, repeats: 2 },
  ),
  'low-knee-drive': fromSide(
    [
      { hip: [-2, 84], lean: 16, arms: swung(72, 78), legs: [foot(-54, 55), foot(8)] },
      { hip: [5, 89], lean: 2, arms: swung(-25, 75), legs: [swung(78, -10), foot(8)] },
    ],
    { repeats: 4, hasFists: true },
  ),
};
