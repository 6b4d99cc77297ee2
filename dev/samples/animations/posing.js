import { along, plus, turn } from '../art/geometry.js';
import { BONES, SPINE } from '../art/skeleton.js';

// A pose is {hip, lean, curl, nod, arms, legs}. She faces right, or faces the viewer, and then each
// limb's x and angles count outward. One limb in place of a pair stands for both. A limb's `tip` is
// the angle of its hand or foot, `flex` is that angle from the forearm or shin, and `bend` says
// which way the elbow or knee goes.

const TOES = [16, -7];

/** A limb given by the angles of its two bones. */
export const swung = (upper, lower = upper, flex) => ({ angles: [upper, lower], flex });

export const pointed = (upper, lower = upper) => swung(upper, lower, 22);

/** A wrist or ankle that stays at one place in the room while she moves. */
export const pinned = (x, y, aim) => ({ at: [x, y], ...aim });

/** A wrist at this distance from its shoulder, turning with her torso. */
export const held = (x, y, aim) => ({ offset: [x, y], ...aim });

export const palm = (x) => pinned(x, 2.6, { tip: 88 });

/** A foot on the floor, with its heel lifted by an angle around its toes. */
export function foot(x, heelLift = 0) {
  const ankle = plus([x + TOES[0], 0], turn(TOES, 180 - heelLift));
  return pinned(...ankle, { tip: 90 - heelLift });
}

/** The same from the front, where a knee bends mostly toward the viewer. */
export const stance = (x, bend = 0.2) => pinned(x, 7, { tip: 90, bend });

export const tiptoe = (x, bend = 0.2) => pinned(x, 12, { tip: 50, bend });

/** The hip and lean that put her shoulders at a point. */
export const fromShoulders = (point, lean) => ({ hip: along(point, -lean, SPINE), lean });

/** One straight line from her feet to her head. */
export function plank(lean, legs = foot(-98, 78)) {
  return { hip: along(legs.at, 180 - lean, BONES.legs[0] + BONES.legs[1]), lean, legs };
}

const pairOf = (limbs) => (Array.isArray(limbs) ? limbs : [limbs, limbs]);

function otherSide({ arms, legs, ...trunk }, view) {
  const { hip, lean, curl, nod } = trunk;
  const mirrored = { hip: [-hip[0], hip[1]], lean: -lean, curl: -curl, nod: -nod };
  return {
    ...(view === 'front' ? mirrored : trunk),
    arms: arms.toReversed(),
    legs: legs.toReversed(),
  };
}

/**
 * Each pose lists what differs from the first, and the first what differs from standing. They play
 * in a circle, `repeats` times a loop, and then on the other side if she `alternates`. The pose at
 * index `signature` is the thumbnail. With `hop`, her hips rise that far between poses. With
 * `isCircular`, she moves evenly and the last pose is the first one again.
 */
const seenFrom =
  (view, standing) =>
  (changes, { alternates, repeats = alternates ? 1 : 2, ...options } = {}) => {
    const poses = changes.map((change) => {
      const pose = {
        hip: [0, 89.8],
        lean: 0,
        curl: 0,
        nod: 0,
        ...standing,
        ...changes[0],
        ...change,
      };
      return { ...pose, arms: pairOf(pose.arms), legs: pairOf(pose.legs) };
    });
    if (alternates) poses.push(...poses.map((pose) => otherSide(pose, view)));
    const repsPerLoop = alternates ? 2 * repeats : repeats;
    return { view, poses, repeats, repsPerLoop, signature: 1, ...options };
  };

export const fromSide = seenFrom('side', { arms: swung(-2, 8), legs: foot(0) });

export const fromFront = seenFrom('front', { arms: swung(11, 7), legs: stance(11) });
