import { foot, fromFront, fromSide, held, pinned, stance, swung } from './posing.js';
import {
  AKIMBO,
  AT_SHOULDER,
  HAND_ON_HIP,
  HINGE,
  IN_CHAIR,
  OVERHEAD,
  SEATED,
  SITTING,
  SQUAT,
} from './positions.js';

const gripping = (band) => ({ band, hasFists: true });

export const BAND_ANIMATIONS = {
  'band-squat': fromSide([{ arms: AT_SHOULDER }, SQUAT], gripping('underFeet')),
  'band-deadlift': fromSide(
    [{ arms: swung(10) }, { ...HINGE, lean: 62, arms: swung(0) }],
    gripping('underFeet'),
  ),
  'lateral-band-walk': fromFront(
    [
      { hip: [-17, 78], arms: AKIMBO, legs: [stance(-3), stance(32)] },
      { hip: [0, 72], legs: stance(32) },
    ],
    { band: 'aroundThighs', alternates: true, repeats: 2 },
  ),
  'band-kickback': fromSide(
    [
      { lean: 6, arms: HAND_ON_HIP, legs: [swung(-4, -14, 85), foot(0)] },
      { lean: 18, nod: -10, legs: [swung(-38, -40, 80), foot(0)] },
    ],
    { band: 'aroundAnkles' },
  ),
  'band-side-lift': fromFront(
    [{ arms: AKIMBO }, { hip: [-6, 89.5], lean: -6, legs: [swung(34, 34, 85), stance(11)] }],
    { band: 'aroundAnkles' },
  ),
  'seated-band-row': fromSide(
    [
      { ...SEATED, lean: 6, arms: swung(66, 72) },
      { lean: -5, arms: swung(-38, 80) },
    ],
    gripping('underFeet'),
  ),
  'band-pull-apart': fromFront(
    [
      { arms: held(8, -11, { bend: -0.2, tip: 90 }) },
      { arms: held(51, -11, { bend: -0.2, tip: 90 }) },
    ],
    gripping('betweenHands'),
  ),
  'band-chest-press': fromSide(
    [
      { hip: [-6, 86], lean: 5, arms: held(14, -12), legs: [foot(10), foot(-30)] },
      { arms: held(52, 0) },
    ],
    gripping('behindBack'),
  ),
  'band-overhead-press': fromFront(
    [{ arms: swung(48, 172), legs: stance(15) }, { arms: OVERHEAD }],
    { ...gripping('underFeet'), signature: 0 },
  ),
  'band-curl': fromSide([{ arms: swung(4, 22) }, { arms: swung(8, 130) }], gripping('underFeet')),
  'chair-band-row': fromSide(
    [
      { ...SITTING, lean: 10, arms: swung(40, 44), legs: pinned(42, 9, { tip: 125 }) },
      { lean: 0, arms: swung(-42, 62) },
    ],
    { ...gripping('underFeet'), ...IN_CHAIR },
  ),
  'band-front-raise': fromSide(
    [{ arms: swung(12) }, { arms: swung(74, 82) }],
    gripping('underFeet'),
  ),
};
