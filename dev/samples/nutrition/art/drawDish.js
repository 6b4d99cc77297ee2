import { mealOf } from '@fourte/rules/nutrition/nutrition';
import sharp from 'sharp';
import { ROOMS } from '../../art/colors.js';
import { DISHES } from './dishes.js';
import { table } from './tableware.js';

const COLORS_BY_MEAL = {
  // Lighter than the amber room, on which toast and oats would vanish.
  breakfast: { trim: '#C98A4B', arch: '#E0A35E', mat: '#FFE0B5' },
  lunch: ROOMS.mint,
  dinner: ROOMS.rose,
  snack: ROOMS.violet,
};

/** A 4:3 picture of a sample recipe, as a sharp image. The dish stays whole in a square crop. */
export function drawDish(recipe) {
  const svg = `<svg width="960" height="720" viewBox="-200 -150 400 300">
    ${table(COLORS_BY_MEAL[mealOf(recipe)])}
    <g transform="scale(0.94)">${DISHES[recipe.id].join('')}</g>
  </svg>`;
  return sharp(Buffer.from(svg));
}
