import assert from 'node:assert/strict';
import { test } from 'node:test';
import { collectionsOf, inHerVersions, variedFirst } from '@fourte/rules/classes/browsing';
import { CHOICE_FILTERS, filterClasses } from '@fourte/rules/classes/filters';
import fc from 'fast-check';
import { lessonOf, viewOfSamples } from '../support/catalogView.js';
import { USUAL_ANSWERS } from '../support/client.js';

const minutesOf = (filters) =>
  filterClasses(
    [14, 15, 29, 30, 31, 45, 90].map((durationMin) => ({ ...lessonOf(), durationMin })),
    filters,
  ).matches.map(({ durationMin }) => durationMin);

test('length bands mean what their labels say, 30 minutes isn’t Express, and a long replay is in none', () => {
  assert.deepEqual(minutesOf({ lengths: ['under15'] }), [14]);
  assert.deepEqual(minutesOf({ lengths: ['15to30'] }), [15, 29, 30]);
  assert.deepEqual(minutesOf({ lengths: ['30to45'] }), [30, 31, 45]);
  assert.deepEqual(minutesOf({ express: true }), [14, 15, 29]);
  assert.equal(minutesOf({}).length, 7);
});

test('equipment means what she has', () => {
  const classes = [[], ['bands'], ['dumbbells'], ['bands', 'dumbbells']].map((equipment) =>
    lessonOf({ equipment }),
  );
  const needs = (equipment) =>
    filterClasses(classes, { equipment }).matches.map((lesson) => lesson.equipment.join('+'));
  assert.deepEqual(needs(['none']), ['']);
  assert.deepEqual(needs(['bands']), ['', 'bands']);
  assert.deepEqual(needs(['bands', 'dumbbells']), ['', 'bands', 'dumbbells', 'bands+dumbbells']);
});

test('No jumping and Standing only pass no class whose demands are unknown', () => {
  const classes = [
    lessonOf({ id: 'unknown', moves: [] }),
    lessonOf({ id: 'jumps', moves: [], demands: ['jumping'] }),
    lessonOf({ id: 'lies-down', moves: [], demands: ['lying_on_back'] }),
  ];
  const idsWith = (filters) => filterClasses(classes, filters).matches.map(({ id }) => id);
  assert.deepEqual(idsWith({ noJumping: true }), ['lies-down']);
  assert.deepEqual(idsWith({ standing: true }), ['jumps']);
  assert.equal(idsWith({ categories: ['strength'], lengths: ['15to30'] }).length, 3);
});

test('With captions passes only the classes that have them', () => {
  const classes = [true, false].map((hasCaptions) => ({ ...lessonOf(), hasCaptions }));
  assert.deepEqual(filterClasses(classes, { captions: true }).matches, [classes[0]]);
});

test('browsing shows each workout once, in her version, and her own collection first', () => {
  const { classes, classesById, programs, blocks } = viewOfSamples(Date.parse('2027-01-09'));
  const profile = {
    ...USUAL_ANSWERS,
    equipment: ['bands'],
    inMenopause: true,
    today: '2027-01-09',
  };
  const shown = inHerVersions(classes, programs, profile, classesById).map(({ id }) => id);
  for (const { versions } of blocks.flatMap(({ days }) => days)) {
    assert.deepEqual(
      Object.values(versions).filter((id) => shown.includes(id)),
      [versions.bands],
    );
  }
  assert.ok(shown.includes('squat-school'));
  assert.deepEqual(
    collectionsOf(classes, profile).map(({ tag }) => tag),
    ['menopause', 'pregnancy', 'postnatal', 'recovery', 'travel'],
  );
});

test('new classes start with one of each category that she hasn’t done', () => {
  const classes = ['yoga', 'yoga', 'yoga', 'hiit'].map((category, id) => ({ category, id }));
  const ordered = variedFirst(classes, ({ id }) => id === 0);
  assert.deepEqual(
    ordered.map(({ id }) => id),
    [1, 3, 0, 2],
  );
});

const choicesOf = (key) => Object.keys(CHOICE_FILTERS[key].choices);

const A_CLASS = lessonOf();

const anyClass = fc
  .record({
    category: fc.constantFrom(...choicesOf('categories')),
    bodyParts: fc.subarray(choicesOf('bodyParts'), { minLength: 1, maxLength: 3 }),
    durationMin: fc.constantFrom(5, 14, 15, 20, 29, 30, 31, 45, 46),
    tags: fc.subarray(choicesOf('tags')),
    equipment: fc.subarray(['bands', 'dumbbells']),
    level: fc.constantFrom(...choicesOf('levels')),
    allLevels: fc.boolean(),
    premium: fc.boolean(),
  })
  .map((fields) => ({ ...A_CLASS, ...fields }));

const anyFilters = fc.record(
  {
    ...Object.fromEntries(
      Object.keys(CHOICE_FILTERS).map((key) => [key, fc.subarray(choicesOf(key))]),
    ),
    express: fc.boolean(),
    free: fc.boolean(),
  },
  { requiredKeys: [] },
);

function naiveFilter(
  classes,
  { categories, bodyParts, lengths, equipment, levels, tags, express, free },
) {
  return classes.filter(({ durationMin: minutes, ...lesson }) => {
    const bands = {
      under15: minutes < 15,
      '15to30': minutes >= 15 && minutes <= 30,
      '30to45': minutes >= 30 && minutes <= 45,
    };
    if (tags?.length && !lesson.tags.some((tag) => tags.includes(tag))) return false;
    if (categories?.length && !categories.includes(lesson.category)) return false;
    if (bodyParts?.length && !lesson.bodyParts.some((part) => bodyParts.includes(part))) {
      return false;
    }
    if (lengths?.length && !lengths.some((band) => bands[band])) return false;
    if (equipment?.length && lesson.equipment.some((item) => !equipment.includes(item))) {
      return false;
    }
    if (levels?.length && !lesson.allLevels && !levels.includes(lesson.level)) return false;
    return !(express && minutes >= 30) && !(free && lesson.premium);
  });
}

test('the list, every count and the way out agree with a naive reference', () => {
  const property = fc.property(
    fc.array(anyClass, { minLength: 1, maxLength: 40, size: 'max' }),
    anyFilters,
    (classes, filters) => {
      const countWith = (changes) => naiveFilter(classes, { ...filters, ...changes }).length;
      const countWithout = (keys) =>
        countWith(Object.fromEntries(keys.map((key) => [key, undefined])));
      const { matches, counts, wayOut } = filterClasses(classes, filters);

      assert.deepEqual(matches, naiveFilter(classes, filters));
      for (const key of ['express', 'free']) assert.equal(counts[key], countWith({ [key]: true }));
      for (const key of Object.keys(CHOICE_FILTERS)) {
        for (const choice of choicesOf(key)) {
          assert.equal(counts[key][choice], countWith({ [key]: [choice] }));
        }
      }

      if (matches.length > 0) return assert.equal(wayOut, null);
      assert.ok(wayOut.count > 0);
      assert.equal(wayOut.count, countWithout(wayOut.drop));
      const bestByDroppingOne = Math.max(...Object.keys(filters).map((key) => countWithout([key])));
      if (bestByDroppingOne > 0) {
        assert.deepEqual([wayOut.drop.length, wayOut.count], [1, bestByDroppingOne]);
      }
    },
  );
  fc.assert(property, { seed: 4, numRuns: 400 });
});
