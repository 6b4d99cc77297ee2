import { along, between, heading } from './geometry.js';

export const shape = (outline, color) => `<path d="${outline}" fill="${color}"/>`;

export const line = (course, color, width) =>
  `<path d="${course}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const disc = ([x, y], radius, color) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;

export const box = ([x, y], [width, height], corner, color) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${corner}" fill="${color}"/>`;

/** Parts drawn around their own origin, turned by `angle`, stretched by `scaleX` and put `at` a point. */
export const placed = ({ at = [0, 0], angle = 0, scaleX = 1 }, ...parts) =>
  `<g transform="translate(${at}) scale(${scaleX} 1) rotate(${angle})">${parts.join('')}</g>`;

/** A limb with round ends, whose radius goes from `start` through a `swell` to `finish`. */
export function taper(from, to, [start, swell, finish], color) {
  const across = heading(from, to) + 90;
  const belly = between(from, to, 0.35);
  const edge = (point, radius) => along(point, across, radius);
  const outline = `M${edge(from, start)} Q${edge(belly, swell)} ${edge(to, finish)}
    L${edge(to, -finish)} Q${edge(belly, -swell)} ${edge(from, -start)}Z`;
  return disc(from, start, color) + disc(to, finish, color) + shape(outline, color);
}
