export const CARDIO_TEMPLATES = [
  {
    about: 'Get warm and lift your mood, with no jumping and nothing on the floor.',
    moveIds: [
      'step-jack',
      'jab-and-cross',
      'heel-curl',
      'front-kick',
      'goalpost-press',
      'knee-drive',
      'standing-side-crunch',
    ],
    minutes: {
      beginner: {
        'Five-Minute Wake-Up': 5,
        'Quiet Cardio': 15,
        'Walk It Out': 20,
        'Neighbor-Friendly Sweat': 30,
      },
      intermediate: { 'Low Impact, High Energy': 35 },
    },
    free: ['Five-Minute Wake-Up', 'Quiet Cardio'],
    travel: ['Quiet Cardio', 'Neighbor-Friendly Sweat'],
  },
  {
    about: 'Punch and kick through simple combinations at a steady beat.',
    moveIds: [
      'jab-and-cross',
      'front-kick',
      'knee-drive',
      'jumping-jack',
      'standing-side-crunch',
      'high-knees',
      'heel-curl',
    ],
    minutes: {
      beginner: { 'Kickboxing Basics': 18 },
      intermediate: { 'Jab, Cross, Kick': 25, 'Ringside Ten': 10 },
      advanced: { 'Go the Distance': 40 },
    },
  },
  {
    about: 'Springy, athletic moves that keep your heart rate up.',
    moveIds: [
      'jumping-jack',
      'skater-hop',
      'heel-curl',
      'high-knees',
      'bodyweight-squat',
      'jab-and-cross',
      'squat-jump',
    ],
    minutes: {
      beginner: { 'Find Your Bounce': 12 },
      intermediate: { 'Saturday Sweat': 30, 'Second Wind': 20 },
      advanced: { 'Endurance Engine': 45 },
    },
  },
  {
    about: 'Keep moving with light weights to build stamina and grip.',
    moveIds: [
      'dumbbell-swing',
      'step-jack',
      'farmer-march',
      'squat-to-press',
      'heel-curl',
      'bent-over-row',
      'front-kick',
    ],
    minutes: {
      beginner: { 'Carry and Go': 15 },
      intermediate: { 'Swing into It': 24, 'Cardio with Weights': 32 },
      advanced: { 'The Long Haul': 42 },
    },
  },
];
