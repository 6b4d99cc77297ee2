import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, localDay, mondayOf } from '@fourte/rules/basics/days';
import { byWhenDone, weeklyMinutes, weekStreak } from '@fourte/rules/workouts/activity';
import { logOf } from '../support/records.js';

const on = (...days) => days.map((day) => logOf({ day }));

test('a log whose day she corrected takes its place by that day', () => {
  const [monday, friday] = on('2027-01-04', '2027-01-08');
  const corrected = { ...friday, day: '2027-01-02' };
  assert.deepEqual([monday, corrected].sort(byWhenDone), [corrected, monday]);
});

test('a week runs from Monday to Sunday, wherever she travels', () => {
  const logs = [
    logOf({ day: '2027-01-04', minutes: 20 }),
    logOf({ day: '2027-01-10', minutes: 30 }),
  ];
  for (const zone of ['Pacific/Kiritimati', 'America/Los_Angeles', 'UTC']) {
    process.env.TZ = zone;
    assert.equal(weeklyMinutes(logs, '2027-01-10'), 50);
    assert.equal(weeklyMinutes(logs, '2027-01-11'), 0);
    assert.equal(addDays('2027-03-13', 2), '2027-03-15');
    assert.equal(mondayOf('2027-01-03'), '2026-12-28');
  }
});

test('her day is the one on her own calendar', () => {
  process.env.TZ = 'America/Los_Angeles';
  assert.equal(localDay('2027-01-11T05:00:00Z'), '2027-01-10');
});

test('the streak counts weeks, and neither rest days nor the unfinished week break it', () => {
  assert.equal(weekStreak([], '2027-01-07'), 0);
  assert.equal(weekStreak(on('2026-12-21', '2027-01-03'), '2027-01-10'), 2);
  assert.equal(weekStreak(on('2026-12-21', '2027-01-03', '2027-01-05'), '2027-01-07'), 3);
  assert.equal(weekStreak(on('2026-12-21', '2027-01-05'), '2027-01-07'), 1);
  assert.equal(weekStreak(on('2026-12-21', '2027-01-03'), '2027-01-11'), 0);
});
