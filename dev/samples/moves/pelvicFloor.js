export const PELVIC_FLOOR_MOVES = {
  'rib-breath': {
    name: 'Rib breath',
    cue: 'Breathe wide into your hands',
    howTo: [
      'Rest your hands on your lower ribs.',
      'Breathe in, and let your ribs and belly widen.',
      'Breathe out slowly and feel them settle.',
    ],
    bodyParts: ['full_body', 'core'],
  },
  'pelvic-floor-lift': {
    name: 'Pelvic floor lift',
    cue: 'Lift as you breathe out, then let go fully',
    howTo: [
      'Sit tall, with your glutes and jaw relaxed.',
      'Breathe out, and lift as if to hold back gas and urine.',
      'Let go completely before the next one.',
    ],
    bodyParts: ['core'],
  },
  'quick-squeezes': {
    name: 'Quick pelvic floor squeezes',
    cue: 'Squeeze for one count, release for one',
    howTo: [
      'Sit tall and breathe as usual.',
      'Lift your pelvic floor quickly, then let it go.',
      'Rest after ten, or when the release gets lazy.',
    ],
    bodyParts: ['core'],
    easier: 'pelvic-floor-lift',
  },
  'pelvic-tilt': {
    name: 'Pelvic tilt',
    cue: 'Breathe out and ease your low back down',
    howTo: [
      'Lie with your knees bent.',
      'Breathe out and tip your hips, so that your low back meets the mat.',
      'Breathe in and let it go.',
    ],
    bodyParts: ['core', 'back'],
    demands: ['lying_on_back'],
    swaps: ['seated-cat-and-cow'],
  },
  'heel-slide': {
    name: 'Heel slide',
    cue: 'Slide one heel away, hips still',
    howTo: [
      'Lie with your knees bent.',
      'Breathe out and slide one heel along the mat.',
      'Draw it back in, and change legs.',
    ],
    bodyParts: ['core'],
    demands: ['lying_on_back'],
    baseReps: 10,
    swaps: ['seated-march'],
    harder: 'toe-tap',
  },
};
