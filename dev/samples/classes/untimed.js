import { sectionsOf } from '@fourte/rules/classes/timeline';
import { composeClass } from './composeClass.js';

const FILMED = { level: 'beginner', allLevels: true, premium: true };

/**
 * Classes as an instructor publishes them straight from the camera, with no timings. The replay
 * lists its demands and exercises, and the other says nothing about what is in it.
 */
export function untimedClasses() {
  const replay = composeClass({
    ...FILMED,
    title: 'Strong Together Replay',
    category: 'strength',
    durationMin: 26,
    isReplay: true,
    moveIds: [
      'goblet-squat',
      'bent-over-row',
      'jumping-jack',
      'romanian-deadlift',
      'floor-press',
      'dead-bug',
    ],
  });
  const breather = composeClass({
    ...FILMED,
    title: 'Kitchen Cardio Party',
    category: 'cardio',
    durationMin: 12,
    moveIds: ['heel-curl', 'skater-hop', 'jab-and-cross'],
  });
  return [
    {
      ...replay,
      description: 'A live class as it happened: two full-body circuits with dumbbells.',
      published: {
        moves: [],
        demands: [...new Set(replay.workMoves.flatMap(({ demands }) => demands))],
        exercises: replay.workMoves.filter(({ baseReps }) => baseReps).map(({ id }) => id),
      },
    },
    {
      ...breather,
      description: 'Filmed on a whim, in one take. Press play and follow along.',
      published: { moves: [] },
    },
  ];
}

/** The chapter marks in a sample's video. Only the replay has any. */
export function chaptersOf({ id, isReplay }) {
  if (!isReplay) return [];
  const filmed = untimedClasses().find((lesson) => lesson.id === id);
  return sectionsOf(filmed).map(({ name, startSec }) => ({ name, startSec }));
}
