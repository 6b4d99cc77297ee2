export const HIIT_TEMPLATES = [
  {
    about: 'Short, hard efforts with both feet close to the floor.',
    moveIds: [
      'step-jack',
      'jab-and-cross',
      'knee-drive',
      'front-kick',
      'goalpost-press',
      'heel-curl',
      'standing-side-crunch',
    ],
    minutes: {
      beginner: { 'No-Jump HIIT': 12, 'Intervals for Beginners': 20 },
      intermediate: { 'Grounded Intervals': 25 },
      advanced: { 'Quiet Storm': 30 },
    },
    free: ['No-Jump HIIT'],
    travel: ['No-Jump HIIT', 'Quiet Storm'],
  },
  {
    about: 'Jump, land softly, recover and go again.',
    moveIds: [
      'squat-jump',
      'mountain-climber',
      'jumping-jack',
      'skater-hop',
      'burpee',
      'jab-and-cross',
      'high-knees',
    ],
    minutes: {
      beginner: { 'First Sparks': 10 },
      intermediate: { 'Seven-Minute Spark': 7, 'Fast and Fierce': 20 },
      advanced: { Redline: 30, 'Peak Intervals': 40 },
    },
    free: ['Seven-Minute Spark'],
  },
  {
    about: 'Fast lifts against the clock, for power and stamina together.',
    moveIds: [
      'squat-to-press',
      'dumbbell-swing',
      'mountain-climber',
      'bent-over-row',
      'skater-hop',
      'reverse-lunge',
      'burpee',
    ],
    minutes: {
      beginner: { 'Lift and Breathe': 15 },
      intermediate: { 'Dumbbell Dash': 22, 'Power Half Hour': 30 },
      advanced: { 'Iron Intervals': 36 },
    },
  },
  {
    about: 'Intervals that ask the most of your legs.',
    moveIds: [
      'skater-hop',
      'bodyweight-squat',
      'high-knees',
      'side-lunge',
      'squat-jump',
      'glute-bridge',
      'front-kick',
    ],
    minutes: {
      beginner: { 'Quick Feet': 14 },
      intermediate: { 'Spring Loaded': 18 },
      advanced: { 'Hill Day at Home': 26, 'Last Leg': 34 },
    },
  },
];
