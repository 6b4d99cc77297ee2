export const colors = {
  background: '#120E14',
  surface: '#1C171F',
  raised: '#27202B',
  border: '#382F3D',
  text: '#FAF5F7',
  textSecondary: '#B5A9B8',
  onColor: '#1A0F14',
  accent: '#FF7A85',
  lilac: '#B79CFF',
  warm: '#FFB86B',
  success: '#6FD8B5',
  danger: '#FF9AA2',
  scrim: '#0A070BB8',
  clear: 'transparent',
};

/** The colors of the four training days, in order. */
export const trainingColors = [colors.accent, colors.lilac, colors.warm, colors.success];

/** The color of a program's day, counted from 1. A workout outside any program has the first. */
export const colorOfWorkout = (dayIndex) =>
  trainingColors[((dayIndex ?? 1) - 1) % trainingColors.length];

/** A wash of a color, faint enough that any text on it keeps its contrast. */
export const tint = (color) => `${color}1A`;

export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 };

export const radius = { sm: 10, md: 14, lg: 20, pill: 999 };

export const sizes = {
  target: 44,
  button: 54,
  icon: 20,
  rowGap: 12,
  columnGap: 16,
  // The widest that a form, a column of reading and a whole page may grow.
  form: 520,
  reading: 760,
  page: 1180,
};

/** Two widths, and the height under which a phone is on its side. */
export const breakpoints = { tablet: 700, desktop: 1100, short: 500 };

/** How soon after a tap, and how near it, another one is taken for a slip of the finger. */
export const DOUBLE_TAP = { withinMs: 500, radius: 24 };
