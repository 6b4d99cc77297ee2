export { arrange } from './arrange';
export { highlight, inputColors, surfaces } from './surfaces';
export {
  breakpoints,
  colorOfWorkout,
  colors,
  DOUBLE_TAP,
  radius,
  sizes,
  spacing,
  tint,
  trainingColors,
} from './tokens';
export { scaled, text } from './typography';
