export const PILATES_TEMPLATES = [
  {
    about: 'The classic mat sequence, led by your breath.',
    moveIds: [
      'the-hundred',
      'roll-up',
      'single-leg-stretch',
      'spine-stretch',
      'swimming',
      'toe-tap',
      'side-lying-leg-lift',
    ],
    minutes: {
      beginner: { 'Meet the Mat': 15, 'Pilates Principles': 25 },
      intermediate: { 'Classical Mat': 30 },
      advanced: { 'The Complete Mat': 45 },
    },
    free: ['Meet the Mat'],
  },
  {
    about: 'Small, exact movements for your hips and glutes.',
    moveIds: [
      'glute-bridge',
      'side-lying-leg-lift',
      'donkey-kick',
      'swimming',
      'toe-tap',
      'bird-dog',
      'single-leg-deadlift',
    ],
    minutes: {
      beginner: { 'Slow Burn Glutes': 20, 'Happy Hips': 12 },
      intermediate: { 'Side Series': 28 },
      advanced: { 'Pilates Glute Lab': 35 },
    },
  },
  {
    about: 'Curl, hold and lengthen from a strong center.',
    moveIds: [
      'single-leg-stretch',
      'teaser',
      'swimming',
      'the-hundred',
      'side-plank',
      'roll-up',
      'forearm-plank',
    ],
    minutes: {
      intermediate: { Powerhouse: 18, 'Ten-Minute Center': 10 },
      advanced: { 'Road to Teaser': 24, 'Precision Core': 32 },
    },
  },
  {
    about: 'Pilates control and posture, all on your feet.',
    moveIds: [
      'standing-side-crunch',
      'hinged-y-raise',
      'single-leg-deadlift',
      'developpe',
      'calf-raise',
      'goalpost-press',
      'side-leg-sweep',
    ],
    minutes: {
      beginner: { 'Standing Pilates Flow': 15, 'Pilates for Posture': 20, 'Long Spine': 8 },
      intermediate: { 'Balance and Control': 26 },
      advanced: { 'Tall and Centered': 36 },
    },
    free: ['Standing Pilates Flow'],
  },
];
