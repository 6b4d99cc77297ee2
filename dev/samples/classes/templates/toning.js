export const TONING_TEMPLATES = [
  {
    about: 'Wake up your glutes with high reps on the mat.',
    moveIds: [
      'glute-bridge',
      'donkey-kick',
      'side-lying-leg-lift',
      'bodyweight-squat',
      'single-leg-deadlift',
      'back-extension',
      'side-lunge',
    ],
    minutes: {
      beginner: { 'Glute Wake-Up': 15, 'Bridge and Kick': 20, 'Ten-Minute Glutes': 10 },
      intermediate: { 'Glutes on the Mat': 25 },
      advanced: { 'Glute Finale': 30 },
    },
    free: ['Glute Wake-Up'],
  },
  {
    about: 'Train your middle to hold steady while your arms and legs move.',
    moveIds: [
      'dead-bug',
      'bird-dog',
      'glute-bridge',
      'standing-side-crunch',
      'toe-tap',
      'knee-drive',
      'spine-stretch',
    ],
    minutes: {
      beginner: { 'Core Foundations': 10, 'Deep Core Reset': 15 },
      intermediate: { 'Steady Center': 22 },
    },
    free: ['Core Foundations'],
  },
  {
    about: 'Planks from every side, with work for your back to balance them.',
    moveIds: [
      'forearm-plank',
      'dead-bug',
      'side-plank',
      'back-extension',
      'mountain-climber',
      'single-leg-stretch',
      'bird-dog',
    ],
    minutes: {
      beginner: { 'Plank Primer': 8 },
      intermediate: { 'Core All Around': 18, 'Abs After Work': 12 },
      advanced: { 'Core of Steel': 28 },
    },
  },
  {
    about: 'Undo a day of sitting with standing work for your back, arms and middle.',
    moveIds: [
      'goalpost-press',
      'hinged-y-raise',
      'standing-side-crunch',
      'ballet-arms',
      'jab-and-cross',
    ],
    minutes: {
      beginner: { 'Desk Break': 7, 'Stand Taller': 14, 'Weightless Arms': 18 },
      intermediate: { 'Shoulders Back': 20 },
      advanced: { 'Arm Endurance': 25 },
    },
  },
];
