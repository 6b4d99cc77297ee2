import sharp from 'sharp';
import { ANIMATIONS } from './animations/index.js';
import { ROOMS } from './art/colors.js';
import { drawFigure } from './art/figure.js';
import { solveSkeleton } from './art/skeleton.js';

const PORTRAIT_SIDE = 52;

export const SAMPLE_INSTRUCTOR = {
  name: 'Nora Vale',
  about: 'Coaches you through every class',
  photo: 'thumbnails/sample.instructor.webp',
};

/** The head and shoulders of the figure who teaches the sample classes, as a sharp image. */
export function drawPortrait() {
  const standing = ANIMATIONS['deep-breath'];
  const skeleton = solveSkeleton(standing.poses[0], standing.view);
  const [x, y] = skeleton.head;
  const viewBox = [x - PORTRAIT_SIDE / 2, -y - 0.42 * PORTRAIT_SIDE, PORTRAIT_SIDE, PORTRAIT_SIDE];
  const svg = `<svg width="320" height="320" viewBox="${viewBox.join(' ')}">
    <g transform="scale(1 -1)">${drawFigure(skeleton, standing)}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: ROOMS.violet.mat });
}
