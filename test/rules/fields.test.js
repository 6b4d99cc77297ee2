import assert from 'node:assert/strict';
import { test } from 'node:test';
import { check } from '@fourte/rules/schemas/check';
import { day, flag, instant, listUpTo, optional, text } from '@fourte/rules/schemas/fields';
import fc from 'fast-check';
import * as v from 'valibot';

const RUNS = { seed: 4180, numRuns: 500 };
const twoDigits = (max) => fc.nat(max).map((number) => String(number).padStart(2, '0'));

test('a day is accepted exactly when the calendar has it', () => {
  fc.assert(
    fc.property(fc.integer({ min: 2023, max: 2028 }), twoDigits(13), twoDigits(32), (...parts) => {
      const typed = parts.join('-');
      assert.equal(
        check(day, typed).value === typed,
        new Date(typed).toJSON()?.startsWith(typed) === true,
      );
    }),
    RUNS,
  );
});

test('a time in any zone becomes the same instant in UTC', () => {
  for (const typed of [
    '2027-01-04T09:00Z',
    '2027-01-04 09:00:00.000Z',
    '2027-01-04 04:00-0500',
    ' 2027-01-04T10:30:00+01:30',
    '2027-01-04T09:00:00.000000Z',
  ]) {
    assert.equal(check(instant, typed).value, '2027-01-04T09:00:00.000Z');
  }
  for (const typed of [
    '2027-01-04T09:00',
    '2027-01-04T25:00Z',
    '2027-02-29T09:00:00.000Z',
    '2027-01-04',
  ]) {
    assert.match(check(instant, typed).problems[0].message, /with its zone/);
  }
});

test('text is limited by characters, however many units each takes', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom('a', 'é', '💪'), { maxLength: 12 }), (characters) => {
      assert.equal('value' in check(text(5), ` ${characters.join('')} `), characters.length <= 5);
    }),
    RUNS,
  );
});

test('a missing or null field takes its fallback, and records never share one', () => {
  const schema = v.object({
    note: optional(text(5)),
    premium: flag(true),
    tags: optional(listUpTo(2, text(5)), []),
  });
  const [missing, nulled] = [{}, { note: null, premium: null, tags: null }].map(
    (input) => check(schema, input).value,
  );
  assert.deepEqual(missing, { note: null, premium: true, tags: [] });
  assert.deepEqual(nulled, missing);
  assert.notEqual(nulled.tags, missing.tags);
});
