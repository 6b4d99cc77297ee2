import assert from 'node:assert/strict';
import { test } from 'node:test';
import { daysWithProgress } from '@fourte/rules/programs/progress';
import { recapEnrollment } from '@fourte/rules/programs/recap';
import { did, programOf } from '../support/programs.js';

test('a program’s recap counts a day of two classes as one workout, as its grid does', () => {
  const logs = [did('a', 4), did('b', 4), did('c', 6)].map((log) => ({ ...log, id: log.classId }));
  const days = daysWithProgress(programOf('short', ['ab', '', 'c']), logs);
  assert.deepEqual(recapEnrollment({ days }, logs), { workouts: 2, minutes: 60, risenLifts: [] });
});

test('a heavier timed set is a stronger lift, and is never compared with a counted one', () => {
  function risesAfter(...loads) {
    const logs = loads.map((load, index) =>
      did('a', 4 + index, { id: index + 1, loads: [{ exercise: 'swing', ...load }] }),
    );
    const days = daysWithProgress(programOf('short', ['a', 'a']), logs);
    return recapEnrollment({ days }, logs).risenLifts.map(({ from, to }) => [from.kg, to.kg]);
  }
  const timed = (kg) => ({ kg, reps: 0, seconds: 40 });
  assert.deepEqual(risesAfter(timed(6), timed(8)), [[6, 8]]);
  assert.deepEqual(risesAfter(timed(6), { kg: 6, reps: 12 }), []);
});
