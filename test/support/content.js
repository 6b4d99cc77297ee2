// A catalog small enough to read, for tests that need to know exactly what is in it.

export function moveOf(fields) {
  return {
    id: 'goblet-squat',
    name: 'Goblet squat',
    cue: 'Chest tall, heels down',
    bodyParts: ['legs'],
    equipment: ['dumbbells'],
    demands: ['deep_knee_bend'],
    easier: { name: 'Chair squat', cue: 'Sit back to a chair' },
    harder: { name: 'Pause squat', cue: 'Hold two counts' },
    ...fields,
  };
}

export function classOf(fields) {
  return {
    id: 'squat-school',
    title: 'Squat School',
    description: 'Learn the squat.',
    category: 'strength',
    level: 'beginner',
    durationMin: 20,
    bodyParts: ['legs'],
    equipment: ['dumbbells'],
    premium: true,
    publishedAt: '2026-01-05T00:00:00.000Z',
    video: 'videos/squat-school.mp4',
    thumbnail: 'thumbnails/squat-school.webp',
    moves: [
      {
        section: 'Circuit',
        moveId: 'goblet-squat',
        startSec: 0,
        lengthSec: 40,
        reps: { beginner: 10, intermediate: 12, advanced: 15 },
      },
    ],
    ...fields,
  };
}
