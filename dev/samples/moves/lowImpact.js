export const LOW_IMPACT_MOVES = {
  'low-step-jack': {
    name: 'Low step jack',
    cue: 'Tap wide, arms below your shoulders',
    howTo: [
      'Tap one foot out to the side.',
      'Open your arms to chest height as you do.',
      'Step in, and change sides.',
    ],
    bodyParts: ['full_body', 'legs'],
    harder: 'step-jack',
  },
  'dip-to-tiptoe': {
    name: 'Dip to tiptoe',
    cue: 'Soften your knees, then rise tall',
    howTo: [
      'Sit back a few inches, arms behind you.',
      'Rise quickly onto your toes.',
      'Your feet never leave the floor.',
    ],
    bodyParts: ['legs', 'glutes'],
    harder: ['Quick dip to tiptoe', 'Pick up the pace'],
  },
  'power-march': {
    name: 'Power march',
    cue: 'Knees high, arms strong',
    howTo: [
      'March with each knee at hip height.',
      'Drive the opposite arm forward.',
      'Put each foot down quietly.',
    ],
    bodyParts: ['legs', 'core'],
    harder: ['Quick power march', 'Pick up the pace'],
  },
  'skater-step': {
    name: 'Skater step',
    cue: 'Step wide and tap behind',
    howTo: [
      'Take a wide step to the side.',
      'Tap the other foot behind you.',
      'Let your arms follow from side to side.',
    ],
    bodyParts: ['legs', 'glutes'],
    harder: 'skater-hop',
  },
  'step-back-and-reach': {
    name: 'Step back and reach',
    cue: 'Tap one foot back as you reach forward',
    howTo: [
      'Stand with your hands at your chest.',
      'Tap one foot far behind you and reach forward.',
      'Pull back in, and change legs.',
    ],
    bodyParts: ['full_body', 'legs', 'shoulders'],
    harder: ['Quick step back and reach', 'Pick up the pace'],
  },
  'low-knee-drive': {
    name: 'Low knee drive',
    cue: 'Reach forward, then pull your knee through',
    howTo: [
      'Tap one foot back and reach at chest height.',
      'Pull your elbows in as that knee comes up.',
      'Stay tall on the standing leg.',
    ],
    bodyParts: ['core', 'legs', 'glutes'],
    isOneSided: true,
    harder: 'knee-drive',
  },
};
