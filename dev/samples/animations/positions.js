import { foot, fromShoulders, held, palm, pinned, pointed, swung } from './posing.js';

export const SLOW = { repeats: 1 };

export const HAND_ON_HIP = held(3, -31, { bend: -0.8 });
export const AKIMBO = held(3, -29, { bend: 0.85, flex: 15 });
export const AT_CHEST = held(19, -6);
export const AT_SHOULDER = held(15, 2);
export const KNEE_UP = swung(88, -4);

export const SQUAT = { hip: [-25, 48], lean: 36, curl: -8, nod: -18 };
export const HINGE = { hip: [-22, 85], lean: 72, curl: -6, nod: -12 };

export const ON_BACK = {
  ...fromShoulders([-52, 9], -91),
  nod: 6,
  arms: pinned(-1, 3, { tip: 90, bend: 0 }),
  legs: [foot(42), foot(46)],
};
export const BRIDGE = { ...fromShoulders([-52, 9], -122), nod: 46 };

export const ON_FRONT = { hip: [-10, 10], lean: 88, nod: -10, arms: swung(86), legs: pointed(-87) };

export const SEATED = { hip: [-36, 11], legs: swung(86, 88, 80) };

export const KNEELING_LEG = pinned(-61, 6, { tip: -68 });
export const ALL_FOURS = { hip: [-20, 47.5], lean: 80, arms: palm(26), legs: KNEELING_LEG };

export const GOALPOST = swung(78, 176);
export const OVERHEAD = swung(166, 180);
export const HANDS_TOGETHER = held(-12, -12, { bend: 0.7, flex: -50 });

export const SHALLOW_SQUAT = { hip: [-18, 78], lean: 22, curl: -4, nod: -12 };

/** A chair's back ahead of her, and her hand on it. */
export const AT_CHAIR = { chair: { at: [51, 0] } };
export const ON_CHAIR = pinned(45, 98, { tip: 80 });

/** A chair under her, and how she sits on it. */
export const IN_CHAIR = { chair: { at: [-46, 0] } };
export const SITTING = { hip: [-20, 55], arms: pinned(6, 62, { tip: 80 }), legs: foot(22) };
