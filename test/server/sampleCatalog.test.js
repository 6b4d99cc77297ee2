import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, weekdayOf } from '@fourte/rules/basics/days';
import { judgeFit } from '@fourte/rules/classes/fit';
import { endOf } from '@fourte/rules/classes/timeline';
import { BODY_PARTS, CATEGORIES, GO_EASY_CHOICES, LEVELS, TAGS } from '@fourte/rules/vocabulary';
import fc from 'fast-check';
import { sampleCatalog } from '../../dev/samples/catalog.js';
import { seedOnce } from '../../dev/seed/seedOnce.js';
import { viewOfSamples } from '../support/catalogView.js';
import { startServer } from '../support/server.js';

const NOW = Date.parse('2027-01-07T12:00:00Z');
const KITS = [[], ['bands'], ['dumbbells'], ['bands', 'dumbbells']];

const { programs, classes: records } = sampleCatalog(NOW);
const { classes } = viewOfSamples(NOW);
const movesOf = (lesson) => lesson.moves.map(({ move }) => move);
const timed = classes.filter(({ isTimed }) => isTimed);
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
});

test('each class warms up, works both sides alike, rests briefly and cools down to its end', () => {
  for (const { id, durationMin, moves: steps } of timed) {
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
      assert.ok(step.startSec - endOf(steps[index]) <= 40, id);
      const mostReps = step.reps ? step.reps.advanced + 4 : 0;
      assert.ok(step.lengthSec >= Math.max(15, 2.5 * mostReps), `${id} hurries ${step.move.id}`);
      assert.ok(step.lengthSec <= 90, `${id} drags ${step.move.id}`);
    }
  }
});

test('a class lists exactly the equipment that its moves need', () => {
  for (const lesson of timed) {
    assert.deepEqual(new Set(lesson.equipment), valuesOf(movesOf(lesson), 'equipment'), lesson.id);
  }
});

test('every level, equipment and go-easy choice finds five classes that fit as filmed', () => {
  for (const level of Object.keys(LEVELS)) {
    for (const equipment of KITS) {
      for (const choice of Object.keys(GO_EASY_CHOICES)) {
        const profile = { level, equipment, goEasyOn: [choice] };
        const fitting = released.filter((lesson) => judgeFit(lesson, profile).verdict === 'fits');
        assert.ok(fitting.length >= 5, JSON.stringify(profile));
      }
    }
  }
});

test('a warm-up loosens what its day works', () => {
  const loosened = (id) =>
    classById(id)
      .moves.filter(({ section }) => section === 'Warm-up')
      .slice(1)
      .map(({ move }) => move.bodyParts[0]);
  const isLower = (part) => ['legs', 'glutes'].includes(part);
  assert.ok(loosened('dumbbell-lower-body-foundations').every(isLower));
  assert.ok(!loosened('dumbbell-upper-body-core-foundations').some(isLower));
});

test('each block keeps the main lifts, and has its own reps, tempo, rest and other moves', () => {
  const blocks = programs.filter(({ blockNumber }) => blockNumber);
  const countKinds = (list, describe) => new Set(list.map((item) => String(describe(item)))).size;
  const idsIn = (lesson, pattern) =>
    [
      ...new Set(
        lesson.moves
          .filter(({ section }) => pattern.test(section))
          .map(({ move }) => move.id.replace(/.*push-up/, 'push-up')),
      ),
    ].sort();
  assert.equal(
    countKinds(blocks, ({ whatsNew }) => whatsNew),
    6,
  );
  for (const day of [0, 1, 2, 3]) {
    for (const kit of ['none', 'bands', 'dumbbells']) {
      const lessons = blocks.map(({ days }) => classById(days[day].versions[kit]));
      const paceOf = ({ moves: steps }) => {
        const index = steps.findIndex(({ round }) => round);
        const { reps, tempo, lengthSec } = steps[index];
        return [reps?.beginner, tempo, lengthSec, steps[index + 1].startSec - endOf(steps[index])];
      };
      assert.equal(
        countKinds(lessons, (lesson) => idsIn(lesson, / 1$/)),
        1,
        lessons[0].id,
      );
      assert.equal(
        countKinds(lessons, (lesson) => idsIn(lesson, / 2$/)),
        6,
        lessons[0].id,
      );
      assert.equal(countKinds(lessons, paceOf), 6, lessons[0].id);
      assert.deepEqual(
        lessons.filter(({ isLighter }) => isLighter),
        [lessons[3]],
      );
      assert.ok(lessons[3].durationMin < lessons[2].durationMin);
    }
  }
});

test('every collection has six classes or more, and a free one', () => {
  for (const tag of Object.keys(TAGS)) {
    const collection = released.filter(({ tags }) => tags.includes(tag));
    assert.ok(collection.length >= 6 && collection.some(({ premium }) => !premium), tag);
  }
});

test('each life stage’s program fits her as filmed', () => {
  const answersByProgram = {
    'strong-through-pregnancy': { goEasyOn: ['pregnancy'] },
    'first-weeks-after-a-birth': { birthDate: '2026-12-24' },
    'return-to-strength': { birthDate: '2026-11-12', hadPostnatalCheck: true },
    'strong-through-menopause': { inMenopause: true },
  };
  for (const [id, answers] of Object.entries(answersByProgram)) {
    const profile = {
      today: '2027-01-07',
      level: 'beginner',
      equipment: KITS[3],
      goEasyOn: [],
      ...answers,
    };
    const { days } = programs.find((program) => program.id === id);
    for (const classId of days.flatMap((day) => Object.values(day.versions ?? day.classIds))) {
      assert.equal(judgeFit(classById(classId), profile).verdict, 'fits', classId);
    }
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

test('a database with older samples gets the current ones, and keeps its members', async (t) => {
  const { context, close } = await startServer({ samples: true });
  t.after(close);
  const memberCount = await context.db.Member.count();
  await context.db.Class.destroy({ where: { id: 'pelvic-floor-basics' }, force: true });
  await seedOnce(context);
  assert.deepEqual(
    [await context.db.Class.count(), await context.db.Member.count()],
    [classes.length, memberCount],
  );
});
