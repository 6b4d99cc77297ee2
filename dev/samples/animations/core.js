import { fromFront, fromSide, held, palm, plank, pointed, stance, swung } from './posing.js';
import { AKIMBO, ALL_FOURS, KNEELING_LEG, ON_BACK, SLOW } from './positions.js';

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
};
