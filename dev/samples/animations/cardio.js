import {
  foot,
  fromFront,
  fromSide,
  held,
  palm,
  pinned,
  plank,
  stance,
  swung,
  tiptoe,
} from './posing.js';
import { SQUAT } from './positions.js';

const GUARD = held(19, 5);
const CROUCH = { hip: [-8, 42], lean: 78, curl: 20, nod: -30, arms: palm(40), legs: foot(0, 25) };
const RISING = {
  hip: [0, 86],
  lean: 8,
  curl: 0,
  nod: 0,
  arms: swung(30, 55),
  legs: foot(0),
  isPassing: true,
};
const HOPPING = {
  hip: [-8, 62],
  lean: 100,
  curl: 0,
  legs: pinned(-52, 32, { tip: 10 }),
  isPassing: true,
};
const AIRBORNE = { hip: [3, 108], lean: 0, curl: 0, nod: 0, legs: pinned(2, 25.5, { tip: 40 }) };

export const CARDIO_ANIMATIONS = {
  'jumping-jack': fromFront(
    [
      { hip: [0, 87], legs: stance(9) },
      { hip: [0, 82], arms: swung(146, 168), legs: stance(40) },
    ],
    { repeats: 5, hop: 8 },
  ),
  'squat-jump': fromSide(
    [{ ...SQUAT, arms: swung(50, 130) }, RISING, { ...AIRBORNE, arms: swung(-38, -30) }, RISING],
    { repeats: 4, signature: 2 },
  ),
  'high-knees': fromSide(
    [
      {
        hip: [2, 95],
        lean: -3,
        arms: [swung(-48, 40), swung(42, 135)],
        legs: [swung(100, -5), foot(-4, 28)],
      },
    ],
    { alternates: true, repeats: 6, hop: 5, hasFists: true, signature: 0 },
  ),
  'skater-hop': fromFront(
    [
      {
        hip: [26, 74],
        lean: 6,
        nod: -6,
        arms: [swung(78, 88), swung(-42, -66)],
        legs: [stance(28), pinned(-68, 22, { tip: -20, bend: 0.4 })],
      },
    ],
    { alternates: true, repeats: 3, hop: 18, signature: 0 },
  ),
  'mountain-climber': fromSide(
    [
      {
        hip: [-8, 55],
        lean: 91,
        nod: -10,
        arms: palm(40),
        legs: [pinned(-20, 22, { tip: -10 }), plank(73).legs],
      },
    ],
    { alternates: true, repeats: 4, hop: 1, signature: 0 },
  ),
  burpee: fromSide(
    [
      CROUCH,
      HOPPING,
      { ...plank(73), curl: 0, nod: 0 },
      HOPPING,
      CROUCH,
      RISING,
      { ...AIRBORNE, arms: swung(140, 155) },
      RISING,
    ],
    { signature: 6 },
  ),
  'jab-and-cross': fromSide(
    [
      { hip: [-6, 81], lean: 5, arms: GUARD, legs: [foot(-50, 25), foot(22)] },
      { hip: [-2, 81], lean: 10, nod: -6, arms: [GUARD, held(51, 13)] },
      {},
      {
        hip: [2, 81],
        lean: 14,
        nod: -8,
        arms: [held(50, 16), GUARD],
        legs: [foot(-50, 45), foot(22)],
      },
    ],
    { repeats: 3, hasFists: true, signature: 3 },
  ),
  'knee-drive': fromSide(
    [
      { hip: [-6, 80], lean: 26, arms: swung(140, 146), legs: [foot(-66, 55), foot(8)] },
      {
        hip: [4, 89],
        lean: 6,
        curl: 20,
        nod: -10,
        arms: swung(20, 95),
        legs: [swung(104, -10), foot(8)],
      },
    ],
    { repeats: 4, hasFists: true },
  ),
  'step-jack': fromFront(
    [{ hip: [0, 88] }, { hip: [2, 81], arms: swung(132, 150), legs: [tiptoe(52), stance(11)] }],
    { alternates: true, repeats: 2 },
  ),
  'front-kick': fromSide(
    [
      { arms: [GUARD, held(25, 6)] },
      { lean: -5, legs: [swung(92, -5), foot(0)] },
      { lean: -14, nod: 12, legs: [swung(88, 86, 85), foot(0)] },
      { lean: -5, legs: [swung(85, -5), foot(0)] },
    ],
    { alternates: true, repeats: 2, hasFists: true, signature: 2 },
  ),
  'heel-curl': fromSide(
    [
      { hip: [0, 88], arms: swung(70, 85) },
      { hip: [0, 89], lean: 6, arms: swung(-45, 60), legs: [swung(-10, -128), foot(0)] },
    ],
    { alternates: true, repeats: 2, hasFists: true },
  ),
};
