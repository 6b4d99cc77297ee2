import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@fourte/rules/basics/days';
import { admitDownload, lockOf, readLicenseClock, roomUsed } from '@fourte/rules/plans/downloads';
import fc from 'fast-check';

const GB = 1e9;

const downloadOf = (classId, bytes, state = 'stored') => ({ classId, bytes, state });
const shortageOf = (downloads, bytes, freeBytes = Infinity) =>
  admitDownload(downloads, { classId: 'next', bytes }, freeBytes).shortage;

test('the twentieth class is the last, counting those under way but not those that failed', () => {
  const nineteen = Array.from({ length: 19 }, (_, index) => downloadOf(`class-${index}`, 1));
  assert.equal(shortageOf(nineteen, 1), null);
  assert.equal(shortageOf([...nineteen, downloadOf('other', 1, 'failed')], 1), null);
  assert.equal(shortageOf([...nineteen, downloadOf('other', 1, 'pending')], 1), 'tooMany');
});

test('5 GB fits, and one byte more does not', () => {
  const downloads = [downloadOf('one', 3 * GB), downloadOf('two', GB, 'pending')];
  assert.equal(shortageOf(downloads, GB), null);
  assert.equal(shortageOf(downloads, GB + 1), 'tooLarge');
});

test('the disk must also have room for what is still to arrive', () => {
  const downloads = [downloadOf('one', 2 * GB), downloadOf('two', GB, 'pending')];
  assert.equal(shortageOf(downloads, GB, 2 * GB), null);
  assert.equal(shortageOf(downloads, GB, 2 * GB - 1), 'deviceFull');
});

test('whatever she asks for and whatever fails, the caps hold and no class is listed twice', () => {
  const request = fc.record({
    classId: fc.nat(40).map(String),
    bytes: fc.integer({ min: 1, max: 0.6 * GB }),
    outcome: fc.constantFrom('pending', 'stored', 'failed'),
  });
  const property = fc.property(fc.array(request, { minLength: 60 }), (requests) => {
    let downloads = [];
    for (const { outcome, ...wanted } of requests) {
      const admitted = admitDownload(downloads, wanted, Infinity);
      const listed = admitted.downloads.filter(({ classId }) => classId === wanted.classId);
      if (admitted.shortage) assert.equal(admitted.downloads, downloads);
      else assert.deepEqual([listed.length, roomUsed(listed).count], [1, 1]);
      if (admitted.downloads !== downloads) listed[0].state = outcome;
      ({ downloads } = admitted);
      const { count, bytes } = roomUsed(downloads);
      assert.ok(count <= 20 && bytes <= 5 * GB);
    }
  });
  fc.assert(property, { seed: 5 });
});

const onDay = (day) => Date.UTC(2027, 0, 1) + day * DAY_MS;
const licenseUntil = (day) => ({ licenseExpiresAt: new Date(onDay(day)).toISOString() });

test('a download plays for 30 days from the last online check, whichever that was', () => {
  const download = licenseUntil(30);
  assert.equal(lockOf(download, undefined, onDay(30) - 1), null);
  assert.equal(lockOf(download, undefined, onDay(30)), 'expired');
  assert.equal(lockOf(download, { active: true, ...licenseUntil(25) }, onDay(29)), null);
  assert.equal(lockOf(download, { active: true, ...licenseUntil(50) }, onDay(49)), null);
  assert.equal(lockOf(download, { active: true, ...licenseUntil(50) }, onDay(50)), 'expired');
});

test('a lapse locks it at once, whatever its license says', () => {
  const lapsed = { active: false, licenseExpiresAt: null };
  assert.equal(lockOf(licenseUntil(30), lapsed, onDay(1)), 'lapsed');
});

test('a license runs on through any setting back of the clock, until a check renews it', () => {
  const entitlement = { licenseExpiresAt: '2027-02-03T09:00:00Z' };
  const property = fc.property(fc.array(fc.integer({ min: -400, max: 40 })), (steps) => {
    let now = 0;
    let reading = readLicenseClock(undefined, entitlement, now);
    for (const days of steps) {
      const before = reading.time;
      now += days * DAY_MS;
      reading = readLicenseClock(reading, entitlement, now);
      assert.equal(reading.time, before + Math.max(0, days) * DAY_MS);
    }
    const renewed = { licenseExpiresAt: '2027-03-03T09:00:00Z' };
    assert.equal(readLicenseClock(reading, renewed, now).time, now);
  });
  fc.assert(property, { seed: 19 });
});
