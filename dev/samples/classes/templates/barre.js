export const BARRE_TEMPLATES = [
  {
    about: 'Pliés, lifts and pulses, with a chair as your barre.',
    moveIds: [
      'wide-plie',
      'releve',
      'arabesque-lift',
      'ballet-arms',
      'side-leg-sweep',
      'developpe',
      'standing-side-crunch',
    ],
    minutes: {
      beginner: { 'Barre Basics': 15, 'First Position': 25 },
      intermediate: { 'Classic Barre': 30, 'Kitchen Chair Barre': 20 },
      advanced: { 'Studio Barre': 45 },
    },
    free: ['Barre Basics'],
  },
  {
    about: 'Long lines and lifted legs, with no deep bends.',
    moveIds: ['arabesque-lift', 'releve', 'side-leg-sweep', 'developpe', 'ballet-arms'],
    minutes: {
      beginner: { 'Light on Your Feet': 10, 'Lift and Lengthen': 18 },
      intermediate: { Poise: 24 },
      advanced: { 'Balance Like a Dancer': 28 },
    },
    free: ['Light on Your Feet'],
  },
  {
    about: 'Tiny movements for your thighs and seat, until they shake.',
    moveIds: [
      'wide-plie',
      'arabesque-lift',
      'glute-bridge',
      'developpe',
      'side-lying-leg-lift',
      'releve',
      'side-leg-sweep',
    ],
    minutes: {
      beginner: { 'Seat Work': 14 },
      intermediate: { 'Embrace the Shake': 28, 'Pulse and Hold': 22 },
      advanced: { 'Thighs of a Dancer': 40 },
    },
  },
  {
    about: 'Light dumbbells join the barre work for your arms and back.',
    moveIds: [
      'lateral-raise',
      'wide-plie',
      'triceps-kickback',
      'arabesque-lift',
      'biceps-curl',
      'ballet-arms',
      'releve',
    ],
    minutes: {
      beginner: { 'Graceful Arms': 16 },
      intermediate: { 'Barre with Weights': 32, 'Swan Arms': 12 },
      advanced: { Encore: 38 },
    },
  },
];
