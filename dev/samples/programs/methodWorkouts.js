/**
 * The sample outline for each of METHOD_WORKOUTS. A version's `main` lifts open it in every block, so
 * that her loads carry over, and its `extras` change places from block to block.
 */
export const WORKOUT_OUTLINES = [
  {
    category: 'strength',
    durationMin: 35,
    versions: {
      none: {
        main: ['bodyweight-squat', 'single-leg-deadlift', 'glute-bridge'],
        extras: ['split-squat', 'donkey-kick', 'calf-raise', 'side-lunge', 'back-extension'],
      },
      bands: {
        main: ['band-squat', 'band-deadlift', 'lateral-band-walk'],
        extras: ['band-kickback', 'split-squat', 'glute-bridge', 'band-side-lift', 'calf-raise'],
      },
      dumbbells: {
        main: ['goblet-squat', 'romanian-deadlift', 'reverse-lunge'],
        extras: ['weighted-bridge', 'side-lunge', 'calf-raise', 'sumo-deadlift', 'donkey-kick'],
      },
    },
  },
  {
    category: 'strength',
    durationMin: 30,
    versions: {
      none: {
        main: ['push-up', 'hinged-y-raise', 'chair-dip'],
        extras: ['goalpost-press', 'dead-bug', 'back-extension', 'forearm-plank', 'bird-dog'],
      },
      bands: {
        main: ['seated-band-row', 'band-chest-press', 'band-overhead-press'],
        extras: ['band-pull-apart', 'dead-bug', 'band-curl', 'forearm-plank', 'bird-dog'],
      },
      dumbbells: {
        main: ['overhead-press', 'bent-over-row', 'floor-press'],
        extras: ['biceps-curl', 'dead-bug', 'triceps-kickback', 'forearm-plank', 'bird-dog'],
      },
    },
  },
  {
    category: 'cardio',
    durationMin: 28,
    versions: {
      none: {
        main: ['step-jack', 'jab-and-cross', 'knee-drive'],
        extras: ['skater-hop', 'front-kick', 'goalpost-press', 'jumping-jack', 'heel-curl'],
      },
      bands: {
        main: ['lateral-band-walk', 'band-chest-press', 'step-jack'],
        extras: ['band-deadlift', 'jab-and-cross', 'band-squat', 'band-pull-apart', 'high-knees'],
      },
      dumbbells: {
        main: ['dumbbell-swing', 'step-jack', 'farmer-march'],
        extras: ['squat-to-press', 'jab-and-cross', 'reverse-lunge', 'bent-over-row', 'front-kick'],
      },
    },
  },
  {
    category: 'sculpt',
    durationMin: 40,
    versions: {
      none: {
        main: ['split-squat', 'push-up', 'glute-bridge'],
        extras: ['hinged-y-raise', 'side-lunge', 'chair-dip', 'bodyweight-squat', 'side-plank'],
      },
      bands: {
        main: ['band-deadlift', 'seated-band-row', 'band-squat'],
        extras: ['band-chest-press', 'band-kickback', 'band-curl', 'band-side-lift', 'side-plank'],
      },
      dumbbells: {
        main: ['squat-to-press', 'bent-over-row', 'sumo-deadlift'],
        extras: ['lateral-raise', 'reverse-lunge', 'floor-press', 'weighted-bridge', 'side-plank'],
      },
    },
  },
];
