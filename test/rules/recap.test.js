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
