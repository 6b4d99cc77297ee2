import { SLOW_TEMPO } from '../classes/paces.js';

/**
 * What sets each sample block apart. `moreReps` and `moreRestSec` are counted from a category's usual
 * pace, `workSec` is the length of a conditioning interval, and `pushUp` is that block's rung.
 */
export const BLOCKS = [
  {
    title: 'Foundations',
    description: 'Learn the main lifts and find the weights that suit you.',
    whatsNew:
      'The main lifts at a steady pace, with simple moves around them. Push-ups start at the wall.',
    moreReps: 0,
    moreRestSec: 0,
    workSec: 40,
    tempo: null,
    pushUp: 'wall-push-up',
  },
  {
    title: 'Rhythm',
    description: 'Settle into four days a week, and let the lifts become familiar.',
    whatsNew: 'Two more reps in each set, with no stop between them. Push-ups move to an incline.',
    moreReps: 2,
    moreRestSec: 0,
    workSec: 45,
    tempo: 'Smooth, with no stops',
    pushUp: 'incline-push-up',
  },
  {
    title: 'Momentum',
    description: 'Build staying power, and even out your left and right.',
    whatsNew: 'Shorter rests, and more work on one side at a time. Push-ups move to your knees.',
    moreReps: 2,
    moreRestSec: -5,
    workSec: 50,
    tempo: 'Brisk and even',
    pushUp: 'knee-push-up',
  },
  {
    title: 'Control',
    description:
      'A lighter two weeks, so that your body catches up with the work that you have done.',
    whatsNew: 'A lighter block: shorter workouts, a few slow reps, longer rests and gentler moves.',
    moreReps: -4,
    moreRestSec: 10,
    workSec: 30,
    tempo: SLOW_TEMPO,
    pushUp: 'incline-push-up',
    isLighter: true,
  },
  {
    title: 'Drive',
    description: 'Bring intent to each lift, and see how far you have come.',
    whatsNew: 'Power: fewer reps, lifted fast, with the longest rests of any block.',
    moreReps: -2,
    moreRestSec: 15,
    workSec: 30,
    tempo: 'Down with control, up fast',
    pushUp: 'knee-push-up',
  },
  {
    title: 'Summit',
    description: 'Put it all together for your strongest two weeks yet.',
    whatsNew: 'A pause in every rep, the hardest supporting moves, and push-ups from your toes.',
    moreReps: 0,
    moreRestSec: 5,
    workSec: 55,
    tempo: 'Pause at the hardest point',
    pushUp: 'push-up',
  },
];
