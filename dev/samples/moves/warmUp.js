export const WARM_UP_MOVES = {
  'march-in-place': {
    name: 'March in place',
    cue: 'Stand tall and swing your arms',
    bodyParts: ['legs'],
    easier: ['Heel lifts', 'Keep your toes on the floor'],
    harder: ['High march', 'Lift each knee to hip height'],
  },
  'arm-circles': {
    name: 'Arm circles',
    cue: 'Big, slow circles from the shoulder',
    bodyParts: ['shoulders'],
    easier: ['Shoulder rolls', 'Let your arms hang'],
    harder: ['Circles on tiptoe', 'Rise as your arms pass overhead'],
  },
  'step-touch': {
    name: 'Step touch',
    cue: 'Step wide, tap in, stay light',
    bodyParts: ['legs'],
    easier: ['Side tap', 'Stay in place and tap one foot out'],
    harder: ['Low step touch', 'Stay low and step wider'],
  },
  'good-morning': {
    name: 'Good morning',
    cue: 'Hips back, spine long',
    bodyParts: ['glutes', 'back'],
    easier: ['Supported hinge', 'Slide your hands down your thighs'],
    harder: ['Long-arm hinge', 'Reach your arms past your ears'],
  },
  'side-reach': {
    name: 'Side reach',
    cue: 'Reach up and over, hips still',
    bodyParts: ['core', 'shoulders'],
    easier: ['Side lean', 'Keep your hands on your hips'],
    harder: ['Two-arm side reach', 'Take both arms over'],
  },
  'knee-hug': {
    name: 'Knee hug',
    cue: 'Draw one knee in, then the other',
    bodyParts: ['glutes', 'legs'],
    easier: ['Low knee lift', 'Keep a hand on the wall'],
    harder: ['Knee hug on tiptoe', 'Rise as the knee comes in'],
  },
};
