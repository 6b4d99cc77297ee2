import { between, mix, nearest, plus } from './geometry.js';
import { solveSkeleton } from './skeleton.js';

const SHORTEST_STEP = 18;
const STEP_HEIGHT = 0.16;
const PONYTAIL_LAG = 0.03;

const arc = (from, to, height, share) =>
  plus(between(from, to, share), [0, height * Math.sin(Math.PI * share)]);

/** A Hermite curve: she comes to rest in each pose, unless she is only passing through it. */
function ease(time, from, to) {
  const [leaving, arriving] = [from, to].map(({ isPassing }) => (isPassing ? 1.5 : 0));
  const remaining = 1 - time;
  return time ** 2 * (3 - 2 * time) + time * remaining * (leaving * remaining - arriving * time);
}

function blendLimb([from, to], [solvedFrom, solvedTo], share) {
  const bend = mix(solvedFrom.bend, solvedTo.bend, share);
  // Written angles may go the long way around, as in an arm circle. Solved ones never should.
  const swing = (start, finish) =>
    mix(start, from.angles && to.angles ? finish : nearest(finish, start), share);
  const tip = swing(solvedFrom.tip, solvedTo.tip);
  if (from.at && to.at) {
    const stride = Math.abs(to.at[0] - from.at[0]);
    const lift = stride < SHORTEST_STEP ? 0 : stride * STEP_HEIGHT;
    return { at: arc(from.at, to.at, lift, share), bend, tip };
  }
  if (from.offset && to.offset) {
    return { offset: between(from.offset, to.offset, share), bend, tip };
  }
  return {
    angles: solvedFrom.angles.map((angle, bone) => swing(angle, solvedTo.angles[bone])),
    lengths: between(solvedFrom.lengths, solvedTo.lengths, share),
    tip,
  };
}

function poseAt({ poses, view, repeats, isCircular, hop = 0 }, phase) {
  const spans = isCircular ? poses.length - 1 : poses.length;
  const position = ((phase * repeats) % 1) * spans;
  const pair = [0, 1].map((next) => poses[(Math.floor(position) + next) % poses.length]);
  const share = isCircular ? position % 1 : ease(position % 1, ...pair);
  const solved = pair.map((pose) => solveSkeleton(pose, view));
  const blendLimbs = (kind) =>
    [0, 1].map((index) => {
      const limbOf = (body) => body[kind][index];
      return blendLimb(pair.map(limbOf), solved.map(limbOf), share);
    });
  const [from, to] = pair;
  return {
    hip: arc(from.hip, to.hip, hop, share),
    lean: mix(from.lean, to.lean, share),
    curl: mix(from.curl, to.curl, share),
    nod: mix(from.nod, to.nod, share),
    arms: blendLimbs('arms'),
    legs: blendLimbs('legs'),
  };
}

/** The skeleton at `phase`, from 0 to 1, of an animation's loop. */
export function skeletonAt(animation, phase) {
  const [current, before] = [phase, phase + 1 - PONYTAIL_LAG].map((moment) =>
    solveSkeleton(poseAt(animation, moment), animation.view),
  );
  return { ...current, headDrift: current.head.map((value, axis) => value - before.head[axis]) };
}
