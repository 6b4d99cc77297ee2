// Points are [x, y] in centimeters, with y up from the middle of the mat. Angles are in degrees:
// 0 points down, 90 to the right and 180 up.

const DEGREE = Math.PI / 180;

export const plus = ([x, y], [dx, dy]) => [x + dx, y + dy];

export function turn([x, y], angle) {
  const [sin, cos] = [Math.sin(angle * DEGREE), Math.cos(angle * DEGREE)];
  return [x * cos - y * sin, x * sin + y * cos];
}

export const along = (from, angle, length) => plus(from, turn([0, -length], angle));

export const distance = (from, to) => Math.hypot(to[0] - from[0], to[1] - from[1]);

export const heading = (from, to) => Math.atan2(to[0] - from[0], from[1] - to[1]) / DEGREE;

export const mix = (from, to, share) => from + (to - from) * share;

export const between = (from, to, share) => from.map((value, axis) => mix(value, to[axis], share));

/** The same direction as `angle`, within half a turn of `reference`. */
export const nearest = (angle, reference) => angle + 360 * Math.round((reference - angle) / 360);
