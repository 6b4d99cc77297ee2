import {
  foot,
  fromFront,
  fromSide,
  held,
  palm,
  pinned,
  plank,
  pointed,
  stance,
  swung,
} from './posing.js';
import {
  AKIMBO,
  ALL_FOURS,
  AT_CHAIR,
  HAND_ON_HIP,
  KNEELING_LEG,
  KNEE_UP,
  ON_BACK,
  ON_CHAIR,
  SLOW,
} from './positions.js';

const TABLETOP = swung(176, 90);

export const CORE_ANIMATIONS = {
  'forearm-plank': fromSide(
    [
      { ...plank(83.6), arms: swung(0, 89) },
      { curl: 6, nod: -6 },
    ],
    SLOW,
  ),
  'side-plank': fromFront(
    [
      {
        hip: [0, 33],
        lean: 74,
        arms: [swung(0, 89), swung(172)],
        legs: [swung(-76, -76, 50), swung(71, 71, 10)],
      },
      { arms: [swung(0, 89), swung(182)] },
    ],
    SLOW,
  ),
  'bird-dog': fromSide(
    [ALL_FOURS, { arms: [palm(26), swung(98)], legs: [pointed(-93), KNEELING_LEG] }],
    SLOW,
  ),
  'dead-bug': fromSide(
    [
      { ...ON_BACK, hip: [6, 10], arms: swung(180), legs: TABLETOP },
      { arms: [swung(180), swung(250)], legs: [swung(102), TABLETOP] },
    ],
    { alternates: true },
  ),
  'standing-side-crunch': fromFront(
    [
      { arms: [held(-5, 20), AKIMBO] },
      { hip: [-5, 89.5], lean: 14, curl: 28, legs: [swung(108, 0), stance(11)] },
    ],
    { hasArmsBehind: true },
  ),
  'wall-plank': fromSide(
    [
      { ...plank(20, foot(-30)), arms: swung(80, 178) },
      { curl: 6, nod: -6 },
    ],
    { ...SLOW, wall: 46 },
  ),
  'wall-side-lean': fromFront(
    [
      {
        hip: [1, 86],
        lean: 14,
        arms: [swung(80, 178), AKIMBO],
        legs: [stance(-12, 0), stance(26, 0)],
      },
      { hip: [-1, 86], lean: 16, nod: -4 },
    ],
    { ...SLOW, wall: 58 },
  ),
  'standing-bird-dog': fromSide(
    [
      { lean: 12, arms: [ON_CHAIR, swung(10)], legs: [swung(-4, -14, 85), foot(0)] },
      { lean: 32, nod: -10, arms: [ON_CHAIR, swung(88)], legs: [pointed(-40), foot(0)] },
    ],
    { ...SLOW, ...AT_CHAIR },
  ),
  'standing-knee-press': fromSide(
    [
      {},
      {
        lean: 4,
        curl: 10,
        arms: [HAND_ON_HIP, pinned(32, 98, { tip: 85 })],
        legs: [KNEE_UP, foot(0)],
      },
    ],
    { alternates: true },
  ),
};
