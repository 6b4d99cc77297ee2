import { foot, fromFront, fromSide, held, palm, pinned, stance, swung } from './posing.js';
import {
  ALL_FOURS,
  AT_CHAIR,
  AT_CHEST,
  HANDS_TOGETHER,
  IN_CHAIR,
  ON_FRONT,
  SHALLOW_SQUAT,
  SITTING,
  SLOW,
} from './positions.js';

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
  'chair-fold': fromSide(
    [
      { hip: [-22, 87], lean: 66, arms: swung(70, 90), legs: foot(-12) },
      { hip: [-25, 86], lean: 72, curl: -8, nod: 6, arms: swung(81, 90) },
    ],
    { ...SLOW, ...AT_CHAIR },
  ),
  'kickstand-tree': fromFront(
    [
      { arms: HANDS_TOGETHER, legs: [pinned(7, 16, { tip: 30 }), stance(4)] },
      { lean: 1.5, curl: 3 },
    ],
    SLOW,
  ),
  'high-chair-pose': fromSide(
    [
      { ...SHALLOW_SQUAT, arms: AT_CHEST },
      { hip: [-20, 75], lean: 25 },
    ],
    SLOW,
  ),
  'standing-backbend': fromSide(
    [{ arms: held(-9, -36) }, { hip: [4, 89.5], lean: -7, curl: -24, nod: -6 }],
    SLOW,
  ),
  'seated-cat-and-cow': fromSide(
    [
      { ...SITTING, lean: 12, curl: -36, nod: -10, arms: pinned(14, 60, { tip: 70 }) },
      { lean: 4, curl: 52, nod: 18 },
    ],
    { ...SLOW, ...IN_CHAIR },
  ),
};
