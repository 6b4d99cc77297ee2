import { personalClass } from '@fourte/rules/classes/personalClass';
import { historiesByExercise } from '@fourte/rules/loads/history';
import { intervalsOf } from '@fourte/rules/workouts/intervals';
import { setsOf } from '@fourte/rules/workouts/sets';
import { afterPlaying, newDraft } from '@fourte/rules/workouts/workoutDraft';
import { lessonOf } from './catalogView.js';
import { moveOf } from './content.js';

export const NOW = new Date(2027, 0, 9, 9).getTime();

export const LIFTER = {
  level: 'intermediate',
  equipment: ['dumbbells'],
  dumbbellsKg: [6, 8, 10],
  goEasyOn: [],
  units: 'metric',
  today: '2027-01-09',
};

const reps = { beginner: 10, intermediate: 12, advanced: 15 };
const lift = (moveId, round, startSec) => ({
  section: 'Circuit',
  round,
  moveId,
  startSec,
  lengthSec: 40,
  reps,
});

/** Twenty minutes: a march until 2:00, then squats at 2:10 and 4:10, and rows at 3:10 and 19:10. */
export const CIRCUIT = lessonOf(
  {
    moves: [
      { section: 'Warm-up', moveId: 'march', startSec: 0, lengthSec: 120 },
      lift('goblet-squat', 1, 130),
      lift('row', 1, 190),
      lift('goblet-squat', 2, 250),
      lift('row', 2, 1150),
    ],
  },
  [
    moveOf(),
    moveOf({ id: 'row', name: 'Row', bodyParts: ['back'], demands: [] }),
    moveOf({ id: 'march', name: 'March', equipment: [], demands: [] }),
  ],
);

/** A draft of CIRCUIT after playing each `[fromSec, toSec]`. */
export const draftAfter = (...stretches) =>
  stretches.reduce(
    (draft, [fromSec, toSec]) => ({ ...draft, ...afterPlaying(draft, { fromSec, toSec }) }),
    {
      ...newDraft('draft-1', NOW),
      classId: CIRCUIT.id,
      liveSessionId: null,
      title: CIRCUIT.title,
      parts: [{ startSec: 0, endSec: 1200 }],
    },
  );

/** What the Player follows, for a member with these earlier `logs`. */
export function guideOf(lesson, profile, draft = draftAfter(), logs = []) {
  const personal = personalClass(lesson, profile);
  const sets = setsOf(personal, draft, historiesByExercise(logs), profile);
  return { personal, sets, intervals: intervalsOf(personal, sets) };
}
