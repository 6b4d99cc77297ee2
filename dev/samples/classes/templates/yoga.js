export const YOGA_TEMPLATES = [
  {
    about: 'Move slowly with your breath, and give your back some room.',
    moveIds: [
      'cat-and-cow',
      'downward-dog',
      'low-lunge',
      'cobra',
      'spine-stretch',
      'triangle',
      'glute-bridge',
    ],
    minutes: {
      beginner: { 'Gentle Morning Yoga': 15, 'Bedtime Unwind': 10, 'Slow Sunday': 30 },
      intermediate: { 'Room to Breathe': 25 },
      advanced: { 'The Long Exhale': 40 },
    },
    free: ['Gentle Morning Yoga'],
  },
  {
    about: 'Standing poses that build steady legs and a quiet mind.',
    moveIds: ['warrior-two', 'triangle', 'tree-pose'],
    minutes: {
      beginner: { 'Find Your Balance': 12, 'Three Standing Poses': 8 },
      intermediate: { Rooted: 14 },
    },
    free: ['Find Your Balance'],
  },
  {
    about: 'A flowing practice that builds heat, one pose into the next.',
    moveIds: [
      'chair-pose',
      'downward-dog',
      'warrior-two',
      'triangle',
      'low-lunge',
      'cobra',
      'tree-pose',
    ],
    minutes: {
      beginner: { 'First Flow': 20 },
      intermediate: { 'Sunrise Flow': 30, 'Warrior Path': 35, 'Midday Reset': 15 },
      advanced: { 'Fire and Focus': 45 },
    },
  },
  {
    about: 'Long holds and planks bring strength work to the yoga mat.',
    moveIds: [
      'downward-dog',
      'forearm-plank',
      'chair-pose',
      'side-plank',
      'warrior-two',
      'cobra',
      'bird-dog',
    ],
    minutes: {
      beginner: { 'Yoga for Strength': 22 },
      intermediate: { 'Strong and Still': 28 },
      advanced: { 'Power Yoga': 38, 'Hold Your Ground': 20 },
    },
  },
];
