export const STRENGTH_TEMPLATES = [
  {
    about: 'Learn to squat and hinge with weight, and build legs that carry you through the day.',
    moveIds: [
      'goblet-squat',
      'romanian-deadlift',
      'calf-raise',
      'reverse-lunge',
      'sumo-deadlift',
      'weighted-bridge',
      'side-lunge',
    ],
    minutes: {
      beginner: { 'Squat School': 20, 'Legs in Twelve': 12 },
      intermediate: { 'Hinge and Lift': 30 },
      advanced: { 'Heavy Leg Day': 45 },
    },
  },
  {
    about: 'Push and pull your way to a strong back and shoulders.',
    moveIds: [
      'bent-over-row',
      'overhead-press',
      'floor-press',
      'biceps-curl',
      'lateral-raise',
      'triceps-kickback',
      'push-up',
    ],
    minutes: {
      beginner: { 'First Upper-Body Lifts': 15 },
      intermediate: { 'Push, Pull, Repeat': 25 },
      advanced: { 'Upper-Body Power': 40 },
    },
    free: ['First Upper-Body Lifts'],
  },
  {
    about: 'The big lifts in one session, from head to toe.',
    moveIds: [
      'squat-to-press',
      'bent-over-row',
      'romanian-deadlift',
      'floor-press',
      'goblet-squat',
      'overhead-press',
      'farmer-march',
    ],
    minutes: {
      beginner: { 'Strong from Scratch': 25 },
      intermediate: { 'The Big Lifts': 35 },
      advanced: { 'Total Strength': 45 },
    },
  },
  {
    about: 'Your own weight is all the resistance that your legs need today.',
    moveIds: [
      'bodyweight-squat',
      'glute-bridge',
      'single-leg-deadlift',
      'split-squat',
      'calf-raise',
      'side-lunge',
      'donkey-kick',
    ],
    minutes: {
      beginner: { 'Living Room Legs': 15 },
      intermediate: { 'Single-Leg Strength': 28 },
      advanced: { 'Legs Without Limits': 35 },
    },
    free: ['Living Room Legs'],
  },
  {
    about: 'Build pressing strength and a steady middle with only a mat and a chair.',
    moveIds: [
      'push-up',
      'hinged-y-raise',
      'dead-bug',
      'chair-dip',
      'goalpost-press',
      'forearm-plank',
      'back-extension',
    ],
    minutes: {
      beginner: { 'Your First Push-Up': 15, 'Upper Body Anywhere': 20 },
      intermediate: { 'Press and Hold': 24 },
      advanced: { 'Push-Up Peak': 30 },
    },
  },
];
