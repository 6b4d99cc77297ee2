import { foot, fromFront, fromSide, pinned, pointed, swung } from './posing.js';
import { HAND_ON_HIP, IN_CHAIR, ON_BACK, ON_FRONT, SEATED, SITTING, SLOW } from './positions.js';

const CURLED_UP = { hip: [-6, 11], lean: -72, curl: 40, nod: 18 };
const LYING_LONG = { hip: [0, 11], lean: -92, nod: 6, arms: swung(255), legs: pointed(87) };
const HALFWAY_UP = { lean: -48, curl: 55, nod: 15, arms: swung(105), isPassing: true };
const TABLETOP = pointed(176, 92);

export const PILATES_ANIMATIONS = {
  'the-hundred': fromSide(
    [{ ...CURLED_UP, arms: swung(82), legs: [pointed(128), pointed(130)] }, { arms: swung(96) }],
    { repeats: 8 },
  ),
  'roll-up': fromSide(
    [LYING_LONG, HALFWAY_UP, { lean: 30, curl: 55, nod: 10, arms: swung(88) }, HALFWAY_UP],
    SLOW,
  ),
  'single-leg-stretch': fromSide(
    [{ ...CURLED_UP, arms: pinned(-10, 50), legs: [pointed(202, 92), pointed(112)] }],
    { alternates: true, repeats: 2, signature: 0 },
  ),
  'toe-tap': fromSide([{ ...ON_BACK, legs: TABLETOP }, { legs: [pointed(142, 32), TABLETOP] }], {
    alternates: true,
  }),
  teaser: fromSide(
    [
      { ...LYING_LONG, legs: pointed(105) },
      { lean: -32, curl: 10, nod: 20, arms: swung(118), legs: pointed(136) },
    ],
    SLOW,
  ),
  swimming: fromSide(
    [
      {
        ...ON_FRONT,
        lean: 77,
        curl: -22,
        nod: 0,
        arms: [swung(88), swung(116)],
        legs: [pointed(-108), pointed(-93)],
      },
    ],
    { alternates: true, repeats: 5, signature: 0 },
  ),
  'side-lying-leg-lift': fromFront([
    {
      hip: [6, 17],
      lean: 56,
      curl: -44,
      nod: -10,
      arms: [swung(8, 89), pinned(-8, 39, { bend: 0.8 })],
      legs: [swung(-87, -87, 20), pointed(81)],
    },
    { legs: [swung(-87, -87, 20), pointed(122)] },
  ]),
  'spine-stretch': fromSide(
    [
      { ...SEATED, arms: swung(90) },
      { lean: 32, curl: 55, nod: 10, arms: swung(82) },
    ],
    SLOW,
  ),
  'standing-hundred': fromSide([{ arms: swung(-12) }, { arms: swung(-32) }], { repeats: 8 }),
  'standing-roll-down': fromSide(
    [{}, { hip: [-10, 87], lean: 44, curl: 62, nod: 14, arms: swung(-6) }],
    SLOW,
  ),
  'seated-march': fromSide(
    [{ ...SITTING, arms: HAND_ON_HIP }, { legs: [swung(116, 8), foot(22)] }],
    { ...IN_CHAIR, alternates: true },
  ),
  'seated-leg-reach': fromSide(
    [
      { ...SITTING, arms: swung(76) },
      { lean: -6, legs: [pointed(92), foot(22)] },
    ],
    { ...IN_CHAIR, alternates: true },
  ),
};
