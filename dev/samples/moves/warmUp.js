export const WARM_UP_MOVES = {
  'march-in-place': {
    name: 'March in place',
    cue: 'Stand tall and swing your arms',
    howTo: [
      'Lift one foot and then the other.',
      'Let your arms swing.',
      'Start easy, and pick up the pace as you warm.',
    ],
    bodyParts: ['legs'],
  },
  'arm-circles': {
    name: 'Arm circles',
    cue: 'Big, slow circles from the shoulder',
    howTo: [
      'Stand tall with long arms.',
      'Circle forward, up and back.',
      'Change direction halfway.',
    ],
    bodyParts: ['shoulders'],
    demands: ['overhead'],
    swaps: ['elbow-circles'],
  },
  'elbow-circles': {
    name: 'Elbow circles',
    cue: 'Small, easy circles from the shoulder',
    howTo: [
      'Bend your arms and let your shoulders drop.',
      'Draw low circles with your elbows.',
      'Change direction halfway.',
    ],
    bodyParts: ['shoulders', 'arms'],
  },
  'step-touch': {
    name: 'Step touch',
    cue: 'Step wide, tap in, stay light',
    howTo: ['Step to the side.', 'Tap the other foot in beside it.', 'Keep your knees soft.'],
    bodyParts: ['legs', 'glutes'],
  },
  'good-morning': {
    name: 'Good morning',
    cue: 'Hips back, spine long',
    howTo: [
      'Rest your fingertips behind your head.',
      'Push your hips back, knees soft.',
      'Stand up by squeezing your glutes.',
    ],
    bodyParts: ['glutes', 'back'],
  },
  'side-reach': {
    name: 'Side reach',
    cue: 'Reach up and over, hips still',
    howTo: [
      'Stand with your feet apart.',
      'Reach one arm up and over.',
      'Come through the middle and change sides.',
    ],
    bodyParts: ['core', 'shoulders'],
    demands: ['overhead'],
    swaps: ['side-lean'],
  },
  'side-lean': {
    name: 'Side lean',
    cue: 'Hands on your hips, lean and lengthen',
    howTo: [
      'Stand with your feet apart and your hands on your hips.',
      'Lean gently to one side.',
      'Come through the middle and change sides.',
    ],
    bodyParts: ['core'],
  },
  'knee-hug': {
    name: 'Knee hug',
    cue: 'Draw one knee in, then the other',
    howTo: [
      'Stand tall, near a wall if you like.',
      'Draw one knee up as far as is comfortable.',
      'Put it down softly and change legs.',
    ],
    bodyParts: ['glutes', 'legs'],
  },
  'hip-sway': {
    name: 'Hip sway',
    cue: 'Soft knees, let your hips travel',
    howTo: [
      'Stand wide with your hands on your hips.',
      'Glide your hips from side to side.',
      'Keep your shoulders quiet.',
    ],
    bodyParts: ['glutes', 'core'],
  },
};
