import { along, between, distance, heading, plus, turn } from './geometry.js';

export const SPINE = 46;
export const BONES = { arms: [28, 25], legs: [42, 41] };

const ROOTS = { arms: [15, SPINE], legs: [8, 0] };
const USUAL_BEND = { arms: -1, legs: 1 };
const RELAXED_FLEX = { arms: 0, legs: 60 };

/** Where a point of the torso lies, given as [across, up] from the hip of a straight spine. */
export function onTorso({ hip, lean, curl }, [across, up]) {
  const onSpine = Math.min(Math.max(up, 0), SPINE);
  const tiltAt = (height) => lean + curl * (height / SPINE - 0.5);
  const center = along(hip, 180 - tiltAt(onSpine / 2), onSpine);
  return plus(center, turn([across, up - onSpine], -tiltAt(onSpine)));
}

/** The elbow or knee, taking the two bones as nearly equal. A `bend` of 0 points it at the viewer. */
function jointBetween(root, end, [upper, lower], bend) {
  const span = distance(root, end);
  const toJoint = (span * upper) / (upper + lower);
  const aside = Math.sqrt(Math.max(0, upper * lower - toJoint * (span - toJoint)));
  return along(between(root, end, toJoint / span), heading(root, end) + 90, aside * bend);
}

function solveLimb(pose, kind, index, view) {
  const { angles, at, offset, bend = USUAL_BEND[kind], ...tipAim } = pose[kind][index];
  const { tip, flex = RELAXED_FLEX[kind] } = tipAim;
  const outward = view === 'front' && index === 1 ? -1 : 1;
  const out = ([x, y]) => [x * outward, y];
  const [halfWidth, height] = ROOTS[kind];
  const root = onTorso(pose, out([view === 'front' ? halfWidth : 0, height]));
  let joint, end;
  if (angles) {
    const [upper, lower] = pose[kind][index].lengths ?? BONES[kind];
    joint = along(root, angles[0] * outward, upper);
    end = along(joint, angles[1] * outward, lower);
  } else {
    end = at ? out(at) : plus(root, turn(out(offset), -pose.lean));
    joint = jointBetween(root, end, BONES[kind], bend * outward);
  }
  const solved = angles ?? [heading(root, joint) * outward, heading(joint, end) * outward];
  const lengths = [distance(root, joint), distance(joint, end)];
  return { root, joint, end, outward, angles: solved, lengths, bend, tip: tip ?? solved[1] + flex };
}

/** A pose with the place of each joint worked out. */
export function solveSkeleton(pose, view) {
  const neck = onTorso(pose, [0, SPINE + 5]);
  const headTilt = pose.lean + pose.curl / 2 + pose.nod;
  const solve = (kind) => [0, 1].map((index) => solveLimb(pose, kind, index, view));
  const head = along(neck, 180 - headTilt, 15);
  return { pose, view, neck, head, headTilt, arms: solve('arms'), legs: solve('legs') };
}
