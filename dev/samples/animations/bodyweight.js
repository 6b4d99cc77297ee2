import {
  foot,
  fromFront,
  fromSide,
  palm,
  pinned,
  plank,
  pointed,
  stance,
  swung,
} from './posing.js';
import {
  ALL_FOURS,
  BRIDGE,
  GOALPOST,
  HANDS_TOGETHER,
  HAND_ON_HIP,
  HINGE,
  KNEELING_LEG,
  ON_BACK,
  ON_FRONT,
  SLOW,
  SQUAT,
} from './positions.js';

export const BODYWEIGHT_ANIMATIONS = {
  'bodyweight-squat': fromSide([{}, { ...SQUAT, arms: [swung(88), swung(93)] }]),
  'split-squat': fromSide([
    { hip: [-4, 80], lean: 3, arms: HAND_ON_HIP, legs: [foot(32), foot(-70, 50)] },
    { hip: [-6, 52], legs: [foot(32), foot(-70, 78)] },
  ]),
  'side-lunge': fromFront([
    { hip: [0, 80], arms: HANDS_TOGETHER, legs: stance(47, 0.5) },
    { hip: [26, 58], lean: -4, nod: 4 },
  ]),
  'glute-bridge': fromSide([ON_BACK, BRIDGE]),
  'single-leg-deadlift': fromSide(
    [
      { legs: [foot(0), swung(-6, -28)] },
      { hip: [-6, 88.5], lean: 80, nod: -12, arms: swung(0), legs: [foot(0), swung(-82)] },
    ],
    SLOW,
  ),
  'donkey-kick': fromSide([ALL_FOURS, { curl: -8, legs: [swung(-98, -178, 85), KNEELING_LEG] }]),
  'calf-raise': fromSide([{ arms: HAND_ON_HIP }, { hip: [7, 98.4], legs: foot(0, 40) }]),
  'push-up': fromSide([{ ...plank(73), arms: palm(40) }, plank(85)], { signature: 0 }),
  'chair-dip': fromSide(
    [
      {
        hip: [-8, 54],
        lean: -8,
        nod: 8,
        arms: pinned(-26, 48.5, { tip: 85 }),
        legs: [foot(48), foot(52)],
      },
      { hip: [-6, 32], lean: -4 },
    ],
    { chair: { at: [-62, 0] } },
  ),
  'goalpost-press': fromFront([{ arms: GOALPOST }, { arms: swung(155, 168) }], { signature: 0 }),
  'hinged-y-raise': fromSide([
    { ...HINGE, lean: 56, arms: swung(4) },
    { arms: [swung(138), swung(128)] },
  ]),
  'back-extension': fromSide([
    { ...ON_FRONT, arms: swung(-82) },
    { lean: 70, curl: -30, nod: 0, arms: swung(-98), legs: pointed(-103) },
  ]),
};
