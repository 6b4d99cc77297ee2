import { placed } from '../../art/shapes.js';

// Ways to lay out pieces of food. A piece is SVG that is drawn around its own middle.

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** From -1 to 1. It looks random, and is the same every time. */
const wobble = (seed) => (Math.sin(seed * 127.1) * 43758.5453) % 1;

export const put = (piece, x, y, angle = 0, size = 1) =>
  placed({ at: [x, y], angle }, `<g transform="scale(${size})">${[piece].flat().join('')}</g>`);

const times = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join('');

const takeTurns = (pieces, index) =>
  Array.isArray(pieces) ? pieces[index % pieces.length] : pieces;

/** Pieces spread evenly over an oval, as seeds are in a sunflower, with the middle ones on top. */
export const heap = (pieces, count, [x, y, width, height = width]) =>
  times(count, (index) => {
    const reach = Math.sqrt((count - index - 0.5) / count);
    const turn = index * GOLDEN_ANGLE + count + wobble(index + count) / Math.sqrt(count);
    const [across, down] = [Math.cos(turn) * reach * width, Math.sin(turn) * reach * height];
    return put(takeTurns(pieces, index), x + across, y + down, 180 * wobble(index + x + 1));
  });

/** Pieces in a line, each `[x, y, angle]` a step from `first` to `last`. */
export const row = (pieces, count, first, last) =>
  times(count, (index) =>
    put(
      takeTurns(pieces, index),
      ...first.map((value, axis) => value + ((last[axis] - value) * index) / (count - 1)),
    ),
  );

/** Pieces around the middle, each turned to face it, over the angles `from` and `to`. */
export const ring = (pieces, count, radius, [from, to] = [0, 360 - 360 / count]) =>
  times(count, (index) =>
    put(
      put(takeTurns(pieces, index), 0, -radius),
      0,
      0,
      from + ((to - from) * index) / (count - 1),
    ),
  );

export const oval = (width, height, color, x = 0, y = 0) =>
  `<ellipse cx="${x}" cy="${y}" rx="${width}" ry="${height}" fill="${color}"/>`;

/** A rounded, uneven patch, such as a spoonful of sauce. */
export function blob(radius, color, unevenness = 0.14) {
  const corners = Array.from({ length: 10 }, (_, index) => {
    const reach = radius * (1.05 + unevenness * wobble(index + radius));
    return [Math.cos((index * Math.PI) / 5) * reach, Math.sin((index * Math.PI) / 5) * reach];
  });
  const middleAfter = (index) =>
    corners[index].map((value, axis) => (value + corners[(index + 1) % 10][axis]) / 2);
  const curves = corners.map((corner, index) => `Q${corner} ${middleAfter(index)}`);
  return `<path d="M${middleAfter(9)} ${curves.join(' ')}Z" fill="${color}"/>`;
}

/** A piece over a dark copy of its outline, which lifts it from what it lies on. */
export function raised(outline, ...details) {
  const edge = outline.replace(
    /fill="[^"]+"/g,
    'fill="#2B1613" stroke="#2B1613" stroke-width="2.4" stroke-linejoin="round"',
  );
  return `<g opacity="0.16">${edge}</g>${outline}${details.join('')}`;
}
