/**
 * The sample outline for each of METHOD_WORKOUTS. A version's `main` lifts open it in every block, so
 * that her loads carry over. Its `extras` hold the second circuit of each block in turn.
 */
export const WORKOUT_OUTLINES = [
  {
    category: 'strength',
    durationMin: 35,
    versions: {
      none: {
        main: ['bodyweight-squat', 'single-leg-deadlift', 'glute-bridge'],
        extras: [
          ['split-stance-dip', 'calf-raise', 'standing-glute-squeeze'],
          ['side-shift', 'donkey-kick', 'calf-raise'],
          ['split-squat', 'side-lying-leg-lift', 'calf-raise'],
          ['standing-kickback', 'quarter-squat', 'heel-slide'],
          ['split-squat', 'dip-to-tiptoe', 'back-extension'],
          ['split-squat', 'side-lunge', 'back-extension'],
        ],
      },
      bands: {
        main: ['band-squat', 'band-deadlift', 'lateral-band-walk'],
        extras: [
          ['glute-bridge', 'split-stance-dip', 'calf-raise'],
          ['band-kickback', 'glute-bridge', 'calf-raise'],
          ['split-squat', 'band-side-lift', 'glute-bridge'],
          ['standing-side-lift', 'glute-bridge', 'heel-slide'],
          ['band-kickback', 'dip-to-tiptoe', 'side-lunge'],
          ['split-squat', 'band-kickback', 'back-extension'],
        ],
      },
      dumbbells: {
        main: ['goblet-squat', 'romanian-deadlift', 'reverse-lunge'],
        extras: [
          ['weighted-bridge', 'calf-raise', 'side-shift'],
          ['weighted-bridge', 'sumo-deadlift', 'calf-raise'],
          ['side-lunge', 'donkey-kick', 'weighted-bridge'],
          ['glute-bridge', 'calf-raise', 'heel-slide'],
          ['sumo-deadlift', 'weighted-bridge', 'dip-to-tiptoe'],
          ['sumo-deadlift', 'single-leg-deadlift', 'weighted-bridge'],
        ],
      },
    },
  },
  {
    category: 'strength',
    durationMin: 30,
    versions: {
      none: {
        main: ['push-up', 'hinged-y-raise', 'chair-dip'],
        extras: [
          ['goalpost-press', 'dead-bug', 'wall-plank'],
          ['back-extension', 'toe-tap', 'goalpost-press'],
          ['bird-dog', 'standing-side-crunch', 'back-extension'],
          ['arm-float', 'heel-slide', 'wall-plank'],
          ['back-extension', 'mountain-climber', 'dead-bug'],
          ['side-plank', 'back-extension', 'forearm-plank'],
        ],
      },
      bands: {
        main: ['seated-band-row', 'band-chest-press', 'band-overhead-press'],
        extras: [
          ['band-curl', 'dead-bug', 'wall-plank'],
          ['band-pull-apart', 'band-curl', 'toe-tap'],
          ['bird-dog', 'band-pull-apart', 'standing-side-crunch'],
          ['band-pull-apart', 'heel-slide', 'wall-plank'],
          ['push-up', 'band-front-raise', 'dead-bug'],
          ['push-up', 'side-plank', 'band-curl'],
        ],
      },
      dumbbells: {
        main: ['overhead-press', 'bent-over-row', 'floor-press'],
        extras: [
          ['biceps-curl', 'dead-bug', 'push-up'],
          ['biceps-curl', 'triceps-kickback', 'toe-tap'],
          ['bird-dog', 'lateral-raise', 'standing-side-crunch'],
          ['biceps-curl', 'heel-slide', 'wall-plank'],
          ['push-up', 'triceps-kickback', 'forearm-plank'],
          ['push-up', 'side-plank', 'front-raise'],
        ],
      },
    },
  },
  {
    category: 'cardio',
    durationMin: 28,
    versions: {
      none: {
        main: ['step-jack', 'jab-and-cross', 'knee-drive'],
        extras: [
          ['heel-curl', 'power-march', 'skater-step'],
          ['front-kick', 'skater-step', 'goalpost-press'],
          ['skater-hop', 'front-kick', 'standing-side-crunch'],
          ['heel-curl', 'step-back-and-reach', 'arm-float'],
          ['squat-jump', 'high-knees', 'front-kick'],
          ['burpee', 'skater-hop', 'jumping-jack'],
        ],
      },
      bands: {
        main: ['lateral-band-walk', 'band-chest-press', 'step-jack'],
        extras: [
          ['band-pull-apart', 'power-march', 'heel-curl'],
          ['band-squat', 'jab-and-cross', 'skater-step'],
          ['band-deadlift', 'knee-drive', 'front-kick'],
          ['band-pull-apart', 'heel-curl', 'step-back-and-reach'],
          ['band-squat', 'high-knees', 'jab-and-cross'],
          ['band-deadlift', 'mountain-climber', 'skater-hop'],
        ],
      },
      dumbbells: {
        main: ['dumbbell-swing', 'step-jack', 'farmer-march'],
        extras: [
          ['dip-and-curl', 'jab-and-cross', 'heel-curl'],
          ['dip-and-press', 'front-kick', 'skater-step'],
          ['reverse-lunge', 'jab-and-cross', 'knee-drive'],
          ['dip-and-curl', 'heel-curl', 'step-back-and-reach'],
          ['squat-to-press', 'high-knees', 'jab-and-cross'],
          ['squat-to-press', 'mountain-climber', 'skater-hop'],
        ],
      },
    },
  },
  {
    category: 'sculpt',
    durationMin: 40,
    versions: {
      none: {
        main: ['split-squat', 'push-up', 'glute-bridge'],
        extras: [
          ['hinged-y-raise', 'bodyweight-squat', 'standing-bird-dog'],
          ['chair-dip', 'side-shift', 'hinged-y-raise'],
          ['side-lunge', 'bird-dog', 'goalpost-press'],
          ['kickstand-deadlift', 'arm-float', 'standing-knee-press'],
          ['bodyweight-squat', 'chair-dip', 'side-plank'],
          ['single-leg-deadlift', 'chair-dip', 'side-plank'],
        ],
      },
      bands: {
        main: ['band-deadlift', 'seated-band-row', 'band-squat'],
        extras: [
          ['band-chest-press', 'band-curl', 'standing-bird-dog'],
          ['band-chest-press', 'band-kickback', 'band-front-raise'],
          ['band-side-lift', 'band-overhead-press', 'bird-dog'],
          ['band-curl', 'standing-kickback', 'standing-knee-press'],
          ['band-overhead-press', 'band-kickback', 'forearm-plank'],
          ['band-chest-press', 'side-lunge', 'side-plank'],
        ],
      },
      dumbbells: {
        main: ['squat-to-press', 'bent-over-row', 'sumo-deadlift'],
        extras: [
          ['lateral-raise', 'floor-press', 'standing-bird-dog'],
          ['lateral-raise', 'reverse-lunge', 'push-up'],
          ['kickstand-deadlift', 'push-up', 'bird-dog'],
          ['squeeze-press', 'standing-kickback', 'standing-knee-press'],
          ['floor-press', 'reverse-lunge', 'lateral-raise'],
          ['reverse-lunge', 'floor-press', 'side-plank'],
        ],
      },
    },
  },
];
