import { foot, fromFront, fromSide, pointed, stance, swung, tiptoe } from './posing.js';
import { AT_CHAIR, HAND_ON_HIP, ON_CHAIR, SLOW } from './positions.js';

const ARM_LOW = swung(20, -28, -25);
const ARM_WIDE = swung(74, 88, 8);
const ARM_HIGH = swung(155, 208, 25);

export const BARRE_ANIMATIONS = {
  'wide-plie': fromFront([
    { hip: [0, 84], arms: ARM_LOW, legs: stance(39, 0.9) },
    { hip: [0, 60], arms: ARM_WIDE },
  ]),
  releve: fromFront(
    [
      { arms: [ON_CHAIR, ARM_WIDE], legs: stance(5) },
      { hip: [0, 95], arms: [ON_CHAIR, ARM_HIGH], legs: tiptoe(7) },
    ],
    AT_CHAIR,
  ),
  'arabesque-lift': fromSide(
    [
      { lean: 18, curl: -20, arms: [ON_CHAIR, swung(105)], legs: [pointed(-36), foot(0)] },
      { lean: 34, curl: -40, nod: -8, arms: [ON_CHAIR, swung(116)], legs: [pointed(-78), foot(0)] },
    ],
    AT_CHAIR,
  ),
  'side-leg-sweep': fromFront(
    [
      { arms: [ARM_WIDE, ON_CHAIR], legs: [pointed(25), stance(6)] },
      { lean: -7, curl: 10, arms: [swung(98, 112, 8), ON_CHAIR], legs: [pointed(62), stance(6)] },
    ],
    { chair: { at: [-51, 0], scaleX: -1 } },
  ),
  developpe: fromSide(
    [
      { arms: [HAND_ON_HIP, swung(60, 85)], legs: [pointed(24), foot(0)] },
      { legs: [pointed(92, -45), foot(0)] },
      { lean: -5, arms: [HAND_ON_HIP, swung(140, 180, 25)], legs: [pointed(92), foot(0)] },
    ],
    { ...SLOW, signature: 2 },
  ),
  'ballet-arms': fromFront(
    [{ arms: ARM_LOW, legs: stance(5) }, { arms: ARM_HIGH }, { arms: ARM_WIDE }],
    SLOW,
  ),
  'demi-plie': fromFront([
    { hip: [0, 87], arms: ARM_LOW, legs: stance(29, 0.8) },
    { hip: [0, 79], arms: swung(58, 72, 8) },
  ]),
};
