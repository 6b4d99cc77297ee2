import { byEquipment, day, REST } from './days.js';
import { LIFE_STAGE_PROGRAMS } from './lifeStages.js';

const PROGRAMS = [
  {
    id: 'glute-challenge',
    title: '21-Day Glute Challenge',
    description:
      'Three weeks of short workouts for stronger glutes: wake them up, add resistance, then finish strong. Two days a week are for rest.',
    level: null,
    goals: ['tone', 'strength'],
    days: [
      day('Wake them up', 'glute-wake-up'),
      byEquipment('Squat and hinge', 'living-room-legs', 'loop-and-lift', 'glute-groundwork'),
      day('Hips from every side', 'happy-hips'),
      REST,
      day('At the barre', 'seat-work'),
      day('Slow burn', 'slow-burn-glutes'),
      REST,
      day('Bridges', 'bridge-and-kick'),
      byEquipment('A little more', 'living-room-legs', 'loop-and-lift', 'glute-groundwork'),
      day('Work and unwind', 'ten-minute-glutes', 'bedtime-unwind'),
      REST,
      day('Long lines', 'lift-and-lengthen'),
      byEquipment('Turn it up', 'glutes-on-the-mat', 'banded-glutes', 'lift-and-squeeze'),
      REST,
      day('See how far you’ve come', 'glute-wake-up'),
      byEquipment('Your strongest day', 'single-leg-strength', 'banded-glutes', 'hinge-and-lift'),
      day('Small and exact', 'slow-burn-glutes'),
      REST,
      day('Pulses', 'pulse-and-hold'),
      REST,
      byEquipment('The finale', 'glutes-on-the-mat', 'banded-glutes', 'lift-and-squeeze'),
    ],
  },
  {
    id: 'beginner-start',
    title: 'Beginner Start',
    description:
      'New to working out, or coming back after a break? Two gentle weeks teach you the basic moves, with plenty of rest between them.',
    level: 'beginner',
    goals: ['lose_fat', 'tone', 'strength'],
    days: [
      day('Just get moving', 'quiet-cardio'),
      REST,
      byEquipment('Meet your legs', 'living-room-legs', 'meet-your-band', 'legs-in-twelve'),
      REST,
      day('Core and calm', 'core-foundations', 'bedtime-unwind'),
      byEquipment('Stand tall', 'stand-taller', 'band-posture-fix', 'first-upper-body-lifts'),
      REST,
      day('A little longer', 'walk-it-out'),
      REST,
      byEquipment('Learn to squat', 'living-room-legs', 'loop-and-lift', 'squat-school'),
      REST,
      day('Wake up and flow', 'five-minute-wake-up', 'gentle-morning-yoga'),
      REST,
      byEquipment('All together', 'head-to-toe-express', 'suitcase-workout', 'strong-from-scratch'),
    ],
  },
  {
    id: 'core-program',
    title: 'Strong Core in 14 Days',
    description:
      'Start with breath and control, then build to planks and Pilates classics. All you need is a mat.',
    level: 'intermediate',
    goals: ['tone', 'strength'],
    days: [
      day('Find your deep core', 'deep-core-reset'),
      day('Planks and posture', 'plank-primer', 'long-spine'),
      REST,
      day('The Pilates way', 'meet-the-mat'),
      day('Hold steady', 'steady-center'),
      day('Breathe and lengthen', 'gentle-morning-yoga'),
      REST,
      day('Every side', 'core-all-around'),
      day('Work and unwind', 'abs-after-work', 'bedtime-unwind'),
      REST,
      day('Your powerhouse', 'powerhouse'),
      day('Long holds', 'strong-and-still'),
      REST,
      day('The whole mat', 'classical-mat'),
    ],
  },
];

export const guidedPrograms = (publishedAt) =>
  [...PROGRAMS, ...LIFE_STAGE_PROGRAMS].map(({ days, ...program }) => ({
    ...program,
    blockNumber: null,
    publishedAt,
    days: days.map((entry, index) => ({ dayIndex: index + 1, ...entry })),
  }));
