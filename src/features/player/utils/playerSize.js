import { clamp } from '@fourte/rules/basics/numbers';
import { spacing } from '@/shared/theme';

// Shapes of the picture. It may lose its sides to grow taller, since the instructor is in the middle.
const WIDESCREEN = 16 / 9;
const TALLEST = 1.3;

// Heights at scale 1: what grows with the type, and the header, scrub bar and buttons, which don't.
const GUIDE_HEIGHT = 272;
const CONTROLS_HEIGHT = 176;

const fitFor = (shape) => (shape > 0.9 * TALLEST && shape < 1.1 * WIDESCREEN ? 'cover' : 'contain');

function uprightSize(width, height) {
  const scale = Math.max(1, Math.min(width / 350, height / 730));
  const freeHeight = height - CONTROLS_HEIGHT - GUIDE_HEIGHT * scale;
  const stageHeight = clamp(freeHeight, width / 2.4, width / TALLEST);
  const gap = spacing.sm * scale + clamp((freeHeight - stageHeight) / 8, 0, spacing.sm);
  return { scale, gap, stageHeight, contentFit: fitFor(width / stageHeight) };
}

function sidewaysSize(width, height) {
  const freeHeight = height - CONTROLS_HEIGHT;
  const panelWidth = Math.max(340, 0.36 * width, width - spacing.md - freeHeight * WIDESCREEN);
  const isRoomy = height >= 640;
  const scale = Math.max(1, Math.min(panelWidth / 370, height / (isRoomy ? 600 : 350)));
  const contentFit = fitFor((width - spacing.md - panelWidth) / freeHeight);
  return { scale, gap: spacing.sm * scale, panelWidth, isRoomy, contentFit };
}

/**
 * How the Player shares out a screen of this size. `scale` multiplies the guide's type,
 * so that it reads from the mat on a tablet or a TV.
 */
export function playerSize({ width, height }, isFilled) {
  const isSideways = width > height;
  if (!isFilled) return { isSideways, ...(isSideways ? sidewaysSize : uprightSize)(width, height) };
  const scale = isSideways ? Math.min(width / 780, height / 390) : width / 440;
  return { isSideways, isFilled, scale, contentFit: 'contain' };
}
