import assert from 'node:assert/strict';
import { test } from 'node:test';
import { admitDownload, isSameCut, roomUsed } from '@fourte/rules/plans/downloads';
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

test('a download takes new captions only while its class has the same cut', () => {
  const stepsAt = (...starts) => starts.map((startSec) => ({ startSec }));
  const lesson = { durationMin: 5, lengthSec: 300.04, moves: stepsAt(0, 40, 80) };
  const kept = [
    [{ lengthSec: 300 }, true],
    [{ ...lesson, lengthSec: 310 }, false],
    [{ durationMin: 5, moves: stepsAt(0, 80) }, true],
    [{ durationMin: 5, moves: stepsAt(0, 45) }, false],
    [{ durationMin: 6 }, false],
  ];
  for (const [before, isSame] of kept) assert.equal(isSameCut(before, lesson), isSame);
});
