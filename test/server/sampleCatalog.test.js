import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, weekdayOf } from '@fourte/rules/basics/days';
import { judgeFit } from '@fourte/rules/classes/fit';
import { expressSwapFor } from '@fourte/rules/classes/recommend';
import { BODY_PARTS, CATEGORIES, GO_EASY_CHOICES, LEVELS } from '@fourte/rules/vocabulary';
import fc from 'fast-check';
import { sampleCatalog } from '../../dev/samples/catalog.js';
import { viewOfSamples } from '../support/catalogView.js';

const NOW = Date.parse('2027-01-07T12:00:00Z');
const KITS = [[], ['bands'], ['dumbbells'], ['bands', 'dumbbells']];

const { moves, programs, classes: records } = sampleCatalog(NOW);
const { classes } = viewOfSamples(NOW);
const movesOf = (lesson) => lesson.moves.map(({ move }) => move);
const released = classes.filter(({ publishedAt }) => Date.parse(publishedAt) <= NOW);
const classById = (id) => classes.find((lesson) => lesson.id === id);
const valuesOf = (list, field) => new Set(list.flatMap((lesson) => lesson[field]));
const keysOf = (table) => new Set(Object.keys(table));

test('over 200 released classes cover every filter, each with words and a picture of its own', () => {
  assert.ok(released.length > 200);
  for (const field of ['title', 'description', 'thumbnail']) {
    assert.equal(valuesOf(classes, field).size, classes.length, field);
  }
  assert.deepEqual(valuesOf(released, 'bodyParts'), keysOf(BODY_PARTS));
  assert.deepEqual(
    new Set(released.map(({ equipment }) => String(equipment))),
    new Set(KITS.map(String)),
  );
  for (const minutes of [5, 15, 30, 45]) assert.ok(valuesOf(released, 'durationMin').has(minutes));
  for (const category of Object.keys(CATEGORIES)) {
    const listed = released.filter((lesson) => lesson.category === category);
    assert.deepEqual(valuesOf(listed, 'level'), keysOf(LEVELS), category);
    assert.deepEqual(valuesOf(listed, 'premium'), new Set([true, false]), category);
  }
  assert.equal(new Set(released.flatMap(movesOf)).size, moves.length);
});

test('each class warms up, works both sides alike, rests briefly and cools down to its end', () => {
  for (const { id, durationMin, moves: steps } of classes) {
    const endOf = ({ startSec, lengthSec }) => startSec + lengthSec;
    const doneOn = (which) =>
      steps.filter(({ side }) => side === which).map(({ side, startSec, ...work }) => work);
    assert.deepEqual([steps[0].section, steps[0].startSec], ['Warm-up', 0], id);
    assert.deepEqual(
      [steps.at(-1).section, endOf(steps.at(-1))],
      ['Cool-down', durationMin * 60],
      id,
    );
    assert.deepEqual(doneOn('left'), doneOn('right'), id);
    for (const [index, step] of steps.slice(1).entries()) {
      assert.ok(step.startSec - endOf(steps[index]) <= 30, id);
      assert.ok(step.lengthSec >= 2 * (step.reps?.advanced ?? 0), `${id} hurries ${step.moveId}`);
    }
  }
});

test('a class lists exactly the equipment that its moves need', () => {
  for (const lesson of classes) {
    assert.deepEqual(new Set(lesson.equipment), valuesOf(movesOf(lesson), 'equipment'), lesson.id);
  }
});

test('every level, equipment and go-easy choice finds five fitting classes', () => {
  for (const level of Object.keys(LEVELS)) {
    for (const equipment of KITS) {
      for (const choice of Object.keys(GO_EASY_CHOICES)) {
        const profile = { level, equipment, goEasyOn: [choice] };
        const fitting = released.filter((lesson) => judgeFit(lesson, profile).fits);
        assert.ok(fitting.length >= 5, JSON.stringify(profile));
      }
    }
  }
});

test('a beginner with no equipment has a short class for each method workout’s body parts', () => {
  const profile = { goal: 'tone', level: 'beginner', equipment: [], goEasyOn: [] };
  for (const lesson of classes.filter(({ allLevels }) => allLevels)) {
    const swap = expressSwapFor(lesson, released, profile);
    const shared = swap.bodyParts.filter((part) => lesson.bodyParts.includes(part));
    assert.ok(swap.durationMin <= 20 && judgeFit(swap, profile).fits, lesson.id);
    assert.ok(shared.length >= Math.min(2, lesson.bodyParts.length), lesson.id);
  }
});

test('programs need nothing that she may lack, and stay under 150 minutes a week', () => {
  for (const { id, blockNumber, days } of programs) {
    const minutes = days.map(({ classIds, versions }) => {
      const choices = versions ? Object.entries(versions) : [['none', ...classIds]];
      const totals = choices.map(([kit, ...ids]) => {
        const lessons = ids.map(classById);
        for (const lesson of lessons) {
          assert.equal(String(lesson.equipment) || 'none', kit, lesson.id);
        }
        return lessons.reduce((total, { durationMin }) => total + durationMin, 0);
      });
      return Math.max(...totals);
    });
    for (const start of minutes.keys()) {
      const week = minutes.slice(start, start + (blockNumber ? 4 : 7));
      assert.ok(week.reduce((total, each) => total + each) < 150, id);
    }
  }
});

test('at any time block 5 is the latest released, and only the dates differ', () => {
  const undated = (list) => list.map(({ publishedAt, ...lesson }) => lesson);
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 14 * DAY_MS }), (offset) => {
      const later = sampleCatalog(NOW + offset);
      const [fifth, sixth] = later.programs
        .slice(4, 6)
        .map(({ publishedAt }) => Date.parse(publishedAt));
      assert.ok(fifth <= NOW + offset && NOW + offset < sixth);
      assert.deepEqual([weekdayOf(fifth), sixth - fifth], [1, 14 * DAY_MS]);
      assert.equal(JSON.stringify(undated(later.classes)), JSON.stringify(undated(records)));
    }),
    { seed: 4, numRuns: 5, examples: [[Date.parse('2027-01-11T00:30:00Z') - NOW]] },
  );
});
