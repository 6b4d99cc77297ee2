import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@fourte/rules/basics/days';
import { lockOf, readMeter } from '@fourte/rules/plans/license';
import fc from 'fast-check';

const YEAR_MS = 365 * DAY_MS;

const onDay = (day) => Date.UTC(2027, 0, 1) + day * DAY_MS;
const until = (day) => ({ active: true, licenseExpiresAt: new Date(onDay(day)).toISOString() });
const between = (min, max) => fc.integer({ min, max });

/** A device that was last online on day 0. `look(now)` gives its download's lock. */
function offlineDevice() {
  let meter;
  return {
    look(now, entitlement = until(30)) {
      meter = readMeter(meter, entitlement, now);
      return lockOf(until(30), entitlement, meter);
    },
    play: (minutes) => (meter = { ...meter, playedSec: meter.playedSec + minutes * 60 }),
  };
}

function locksOn(...days) {
  const device = offlineDevice();
  return days.map((day) => device.look(onDay(day)));
}

test('a download plays for 30 days from the last online check, whichever that was', () => {
  const lockAt = (entitlement, now) =>
    lockOf(until(30), entitlement, readMeter(undefined, entitlement, now));
  assert.equal(lockAt(undefined, onDay(30) - 1), null);
  assert.equal(lockAt(undefined, onDay(30)), 'expired');
  assert.equal(lockAt(until(25), onDay(29)), null);
  assert.equal(lockAt(until(50), onDay(49)), null);
  assert.equal(lockAt(until(50), onDay(50)), 'expired');
});

test('a lapse locks it at once, whatever its license says', () => {
  assert.equal(offlineDevice().look(onDay(1), { active: false, licenseExpiresAt: null }), 'lapsed');
});

test('a license that has ended stays ended, and a clock that was set back goes on counting', () => {
  assert.deepEqual(locksOn(31, 1, 400, 2), Array(4).fill('expired'));
  assert.deepEqual(locksOn(27, 28, 0, 2, 3), [null, null, null, null, 'expired']);
});

test('a wrong year costs her nothing once it is put right', () => {
  assert.deepEqual(locksOn(2, 367, 2, 29, 30), [null, 'expired', null, null, 'expired']);
  assert.deepEqual(locksOn(2, -9000, -400, 2, 29, 30), [...Array(5).fill(null), 'expired']);
});

test('with a clock that is corrected, or briefly wrong, it still ends on day 30 and no sooner', () => {
  const error = fc.oneof(
    between(-26 * HOUR_MS, 26 * HOUR_MS),
    between(-60 * DAY_MS, 30 * DAY_MS),
    between(-57, 20).map((years) => years * YEAR_MS),
  );
  const launch = fc.record({
    gapMs: between(HOUR_MS, 6 * DAY_MS),
    driftMs: between(-2 * MINUTE_MS, 0),
    errorMs: error,
    wrongHours: between(0, 20),
  });
  const property = fc.property(fc.array(launch, { maxLength: 9 }), (launches) => {
    const device = offlineDevice();
    let now = onDay(0);
    for (const { gapMs, driftMs, errorMs, wrongHours } of launches) {
      const fixedAt = now + gapMs + wrongHours * HOUR_MS;
      // A wrong date in the months after the license's end can't be told from the true one.
      if (fixedAt >= onDay(30) || (fixedAt + errorMs >= onDay(30) && errorMs < YEAR_MS)) continue;
      for (now += gapMs; now < fixedAt; now += HOUR_MS) device.look(now + errorMs);
      assert.deepEqual([device.look(now), device.look(now + driftMs)], [null, null]);
    }
    assert.deepEqual([device.look(onDay(30) - 1), device.look(onDay(30))], [null, 'expired']);
  });
  fc.assert(property, { seed: 19, numRuns: 1000 });
});

/** How many half-hour classes play, and the lock after them, if she sets the clock before each launch. */
function classesWon(clockAt) {
  const device = offlineDevice();
  let now = onDay(0);
  for (let classes = 0; classes <= 1000; classes += 1) {
    now = clockAt(now, classes);
    const lock = device.look(now);
    if (lock) return { classes, lock, device };
    device.play(30);
    now += 30 * MINUTE_MS;
    device.look(now);
  }
  return { classes: Infinity };
}

test('the same date at every launch ends it after 10 classes, and a clock held still after 60 hours', () => {
  const outcomes = [() => onDay(1), (lastShown) => lastShown].map(classesWon);
  assert.deepEqual(
    outcomes.map(({ classes, lock }) => `${classes} ${lock}`),
    ['10 setBack', '120 overplayed'],
  );
});

test('whatever she sets the clock to, the license ends, and only an online check renews it', () => {
  const move = fc.oneof(between(-5 * MINUTE_MS, HOUR_MS), between(-40 * DAY_MS, 40 * DAY_MS));
  const property = fc.property(fc.array(move, { minLength: 1 }), (moves) => {
    const { classes, device } = classesWon((shown, count) => shown + moves[count % moves.length]);
    assert.ok(classes <= 120);
    for (const offset of moves) assert.ok(device.look(onDay(0) + offset));
    assert.equal(device.look(onDay(500), until(530)), null);
  });
  fc.assert(property, { seed: 19, numRuns: 300 });
});
