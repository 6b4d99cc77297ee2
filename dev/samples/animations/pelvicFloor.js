import { foot, fromFront, fromSide, held, pinned, swung } from './posing.js';
import { IN_CHAIR, ON_BACK, SITTING, SLOW } from './positions.js';

const ON_LOW_BELLY = held(9, -34, { flex: 10 });

// The work can't be seen, so her free hand shows it: it rises with each lift and falls with each release.
const LIFT_AND_RELEASE = [
  { ...SITTING, curl: 4, arms: [swung(14, 70, 20), ON_LOW_BELLY] },
  { curl: -6, arms: [swung(24, 122, -32), ON_LOW_BELLY] },
];

const heelAt = (x, tip) => ({ legs: [pinned(x, 7, { tip }), foot(42)] });
const SLIDING = { ...heelAt(59, 120), isPassing: true };

export const PELVIC_FLOOR_ANIMATIONS = {
  'rib-breath': fromFront(
    [
      { nod: 2, arms: held(-3, -21, { bend: 0.7, flex: -10 }) },
      { nod: -2, arms: held(4, -19, { bend: 0.9, flex: -10 }) },
    ],
    SLOW,
  ),
  'pelvic-floor-lift': fromSide(LIFT_AND_RELEASE, { ...SLOW, ...IN_CHAIR }),
  'quick-squeezes': fromSide(LIFT_AND_RELEASE, { ...IN_CHAIR, signature: 0 }),
  'pelvic-tilt': fromSide(
    [
      { ...ON_BACK, curl: -22, nod: 18 },
      { hip: [-6, 14], lean: -96, curl: 14, nod: 4 },
    ],
    SLOW,
  ),
  'heel-slide': fromSide([{ ...ON_BACK, legs: foot(42) }, SLIDING, heelAt(76, 160), SLIDING], {
    alternates: true,
    signature: 2,
  }),
};
