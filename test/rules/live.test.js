import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@fourte/rules/basics/days';
import { describeWait, liveStateAt } from '@fourte/rules/live/live';
import { liveAlertTime } from '@fourte/rules/live/reminders';
import fc from 'fast-check';

const barre = { startsAt: '2027-01-07T18:00:00.000Z', durationMin: 30 };
const at = (time) => Date.parse(`2027-01-07T${time}Z`);

test('a class is live from its start until 15 minutes past its length', () => {
  const times = ['17:59:59.999', '18:00:00', '18:44:59.999', '18:45:00'];
  assert.deepEqual(
    times.map((time) => liveStateAt(barre, at(time))),
    ['scheduled', 'live', 'live', 'ended'],
  );
});

test('a wait reads in minutes, hours or days, and never as zero', () => {
  const waits = [1, HOUR_MS - 1, 2 * HOUR_MS + 14 * MINUTE_MS, 30 * HOUR_MS, 3 * DAY_MS];
  assert.deepEqual(waits.map(describeWait), ['1 min', '1 h', '2 h 14 min', '30 h', '3 days']);
});

test('the alert comes 15 minutes early, or at the start if she asks after that', () => {
  assert.equal(liveAlertTime(barre, at('09:00:00')), at('17:45:00'));
  assert.equal(liveAlertTime(barre, at('17:50:00')), at('18:00:00'));
});

test('whenever she asks, the alert is still ahead and never after the start', () => {
  const start = at('18:00:00');
  const isInTime = (minutesEarly) => {
    const askedAt = start - minutesEarly * MINUTE_MS;
    const alertAt = liveAlertTime(barre, askedAt);
    return askedAt < alertAt && alertAt <= start;
  };
  fc.assert(fc.property(fc.integer({ min: 1, max: 40 }), isInTime), { seed: 7 });
});
