export const BAND_TEMPLATES = [
  {
    about: 'A band keeps your glutes working through every inch.',
    moveIds: [
      'lateral-band-walk',
      'band-deadlift',
      'band-kickback',
      'band-squat',
      'band-side-lift',
      'glute-bridge',
      'calf-raise',
    ],
    minutes: {
      beginner: { 'Meet Your Band': 10, 'Loop and Lift': 20 },
      intermediate: { 'Banded Glutes': 25, 'Side Steps': 15 },
      advanced: { 'Band Leg Burner': 40 },
    },
    free: ['Meet Your Band'],
  },
  {
    about: 'Rows, presses and pulls for an upper body that stands tall.',
    moveIds: [
      'seated-band-row',
      'band-chest-press',
      'band-pull-apart',
      'band-overhead-press',
      'band-curl',
      'dead-bug',
      'hinged-y-raise',
    ],
    minutes: {
      beginner: { 'Band Posture Fix': 12, 'Stretchy Strong Arms': 18 },
      intermediate: { 'Row and Press': 30 },
      advanced: { 'Upper-Body Tension': 35 },
    },
    free: ['Band Posture Fix'],
  },
  {
    about: 'A whole workout from one thing that fits in your bag.',
    moveIds: [
      'band-squat',
      'seated-band-row',
      'band-deadlift',
      'band-chest-press',
      'lateral-band-walk',
      'band-overhead-press',
      'band-curl',
    ],
    minutes: {
      beginner: { 'Suitcase Workout': 20 },
      intermediate: { 'One Band, Whole Body': 30, 'Carry-On Strength': 24 },
      advanced: { 'Total Tension': 45 },
    },
    travel: ['Suitcase Workout', 'Carry-On Strength'],
  },
  {
    about: 'Band strength and easy cardio take turns.',
    moveIds: [
      'lateral-band-walk',
      'jab-and-cross',
      'band-pull-apart',
      'step-jack',
      'band-deadlift',
      'front-kick',
      'band-chest-press',
    ],
    minutes: {
      beginner: { 'Snap to It': 15 },
      intermediate: { 'Band and Beat': 22 },
      advanced: { 'Elastic Energy': 32, 'Resistance Rush': 14 },
    },
  },
];
