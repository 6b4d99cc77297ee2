import { foot, fromFront, fromSide, palm, pinned, stance, swung } from './posing.js';
import { ALL_FOURS, ON_FRONT, SLOW } from './positions.js';

export const YOGA_ANIMATIONS = {
  'downward-dog': fromSide(
    [
      { hip: [-10, 78], lean: 138, curl: -4, arms: palm(54), legs: foot(-62, 18) },
      { hip: [-13, 74.5], lean: 139, curl: -10, nod: 8, legs: foot(-62, 4) },
    ],
    SLOW,
  ),
  'warrior-two': fromFront(
    [
      { hip: [2, 68], arms: swung(88), legs: [stance(52, 1), stance(62)] },
      { hip: [7, 63], arms: swung(91) },
    ],
    SLOW,
  ),
  triangle: fromFront(
    [
      {
        hip: [-6, 76],
        lean: 62,
        curl: 40,
        arms: [pinned(38, 30, { bend: 0 }), swung(174)],
        legs: [stance(48, 0), stance(48, 0)],
      },
      { lean: 66, arms: [pinned(39, 27, { bend: 0 }), swung(181)] },
    ],
    SLOW,
  ),
  'tree-pose': fromFront(
    [
      { arms: swung(166, 222, -38), legs: [pinned(5, 62, { tip: -5 }), stance(4)] },
      { lean: 1.5, curl: 3, arms: swung(170, 218, -36) },
    ],
    SLOW,
  ),
  'chair-pose': fromSide(
    [
      { hip: [-22, 66], lean: 32, curl: -12, nod: -10, arms: [swung(128), swung(134)] },
      { hip: [-25, 60], lean: 36 },
    ],
    SLOW,
  ),
  'low-lunge': fromSide(
    [
      {
        hip: [-2, 42],
        curl: -12,
        arms: [swung(196), swung(180)],
        legs: [foot(42), pinned(-64, 6, { tip: -68 })],
      },
      { hip: [3, 38.5], lean: -5, curl: -24, arms: [swung(206), swung(190)] },
    ],
    SLOW,
  ),
  cobra: fromSide(
    [
      { ...ON_FRONT, hip: [8, 10], lean: 62, curl: -44, arms: palm(54) },
      { lean: 48, curl: -64 },
    ],
    SLOW,
  ),
  'cat-and-cow': fromSide(
    [
      { ...ALL_FOURS, curl: -48, nod: -18 },
      { curl: 62, nod: 22 },
    ],
    SLOW,
  ),
};
