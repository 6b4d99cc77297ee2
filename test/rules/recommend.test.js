import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumOf } from '@fourte/rules/basics/numbers';
import { judgeFit } from '@fourte/rules/classes/fit';
import { picksFor } from '@fourte/rules/classes/picks';
import { gentleClassFor, standInsFor } from '@fourte/rules/classes/recommend';
import { lessonsOfDay } from '@fourte/rules/programs/agenda';
import {
  judgeProgramFit,
  programsInOrder,
  programToSwitchTo,
  suggestedProgram,
} from '@fourte/rules/programs/choose';
import { daysWithProgress } from '@fourte/rules/programs/progress';
import { adviseLevel } from '@fourte/rules/workouts/levelAdvice';
import { lessonOf, viewOfSamples } from '../support/catalogView.js';
import { USUAL_ANSWERS } from '../support/client.js';
import { did, jan, programOf } from '../support/programs.js';

const PREGNANT = { goEasyOn: ['pregnancy'] };
const samples = viewOfSamples(Date.parse(jan(4)));

const classOf = (id, fields) => lessonOf({ id, durationMin: 15, ...fields });
const profileOf = (answers) => ({ ...USUAL_ANSWERS, level: 'beginner', today: jan(5), ...answers });
const byId = (classes) => new Map(classes.map((lesson) => [lesson.id, lesson]));
const idsOf = (records) => records.map(({ id }) => id);

test('stand-ins fit her, her minutes and what she has with her, the most alike first', () => {
  const usual = classOf('usual', { durationMin: 35, bodyParts: ['legs', 'glutes'] });
  const classes = [
    classOf('arms', { bodyParts: ['arms'], equipment: [] }),
    classOf('too-hard', { level: 'advanced' }),
    classOf('too-long', { durationMin: 21 }),
    classOf('legs'),
  ];
  const standIns = (answers) =>
    idsOf(standInsFor(usual, classes, profileOf({ minutes: 20, ...answers })));
  assert.deepEqual(standIns(), ['legs', 'arms']);
  assert.deepEqual(standIns({ equipment: [] }), ['arms']);
});

test('a class for another life stage is her last stand-in, and says whom it is made for', () => {
  const bump = classOf('bump', { tags: ['pregnancy'] });
  const classes = [bump, classOf('arms', { category: 'yoga', bodyParts: ['arms'] })];
  assert.deepEqual(idsOf(standInsFor(classOf('usual'), classes, profileOf())), ['arms', 'bump']);
  assert.deepEqual(judgeFit(bump, profileOf()).reasons, ['Made for pregnancy']);
});

test('a pregnant member’s stand-ins and gentle class have no jumping', () => {
  const profile = profileOf({ ...PREGNANT, level: 'advanced', minutes: 20, energy: 'low' });
  const hiit = samples.classes.find(({ category }) => category === 'hiit');
  const offered = [
    ...standInsFor(hiit, samples.classes, profile),
    gentleClassFor(samples.classes, profile),
  ];
  assert.deepEqual(
    offered.map(({ demands }) => demands.includes('jumping')),
    [false, false, false, false],
  );
});

const library = byId([
  classOf('legs'),
  classOf('glutes', { category: 'band', bodyParts: ['glutes'] }),
  classOf('arms', { category: 'barre', bodyParts: ['arms'] }),
  classOf('everything', { category: 'hiit', bodyParts: ['full_body'] }),
  classOf('stretch', { category: 'yoga', bodyParts: ['full_body'], tags: ['recovery'] }),
  classOf('bump', { category: 'pilates', bodyParts: ['back'], tags: ['pregnancy'] }),
]);
const picks = (answers, logs = [], more = {}) =>
  picksFor({ classesById: library, programs: [], profile: profileOf(answers), logs, ...more })
    .picks;
const lead = (...facts) => picks(...facts).map(({ lesson, why }) => `${lesson.id}: ${why}`)[0];

test('her first pick rests what she trained yesterday, and says so', () => {
  assert.match(lead({}, [did('glutes', 3)]), /^legs/);
  assert.equal(
    lead({}, [did('legs', 4)]),
    'arms: You trained your lower body yesterday, so here is one for your upper body.',
  );
  assert.equal(
    lead({}, [did('everything', 4)]),
    'stretch: You trained your whole body yesterday, so here is something gentle.',
  );
  assert.equal(
    lead({}, [did('legs', 4), did('arms', 5)]),
    'stretch: You trained your lower body yesterday and your upper body today, so here is something gentle.',
  );
  assert.match(
    lead({}, [did('legs', 4), did('arms', 4), did('legs', 5)]),
    /your upper body yesterday and your lower body today/,
  );
  assert.match(lead({}, [did(null, 4, { activity: 'run' })]), /^arms/);
});

test('picks follow her life stage and how she feels', () => {
  assert.match(lead(PREGNANT), /^bump: Made for pregnancy/);
  assert.match(lead({ goal: 'lose_fat' }), /^everything/);
  assert.match(lead({ goal: 'lose_fat', inMenopause: true }), /^legs: Strength comes first/);
  assert.match(lead({ energy: 'sore' }), /^stretch: Something gentle/);
});

test('picks leave out the method’s classes, and locked ones while she has others', () => {
  const ids = (more) => picks({}, [], more).map(({ lesson }) => lesson.id);
  const block = { blockNumber: 1, days: [{ classIds: ['legs'] }] };
  assert.deepEqual(ids({ programs: [block] }).sort(), ['arms', 'everything', 'glutes', 'stretch']);
  assert.deepEqual(ids({ isLocked: ({ id }) => id !== 'arms' }), ['arms']);
  assert.equal(ids({ isLocked: () => true }).length, 4);
});

test('a program says when only some of its days don’t fit her', () => {
  const classesById = byId([classOf('a'), classOf('b', { level: 'intermediate' })]);
  const reasons = (days) =>
    judgeProgramFit(programOf('p', [...days]), profileOf(), classesById).reasons;
  assert.deepEqual(reasons('a'), ['Fits you']);
  assert.deepEqual(reasons('b'), ['A step up from your level']);
  assert.deepEqual(reasons('ab'), ['Some days: a step up from your level']);
});

test('a pregnant beginner is told first that every day of Strong Core has moves that she avoids', () => {
  const program = samples.programs.find(({ id }) => id === 'core-program');
  const { fits, reasons } = judgeProgramFit(program, profileOf(PREGNANT), samples.classesById);
  assert.deepEqual([fits, reasons[0]], [false, 'Every day has moves that you avoid']);
});

test('the method comes first, from block 1, after only the program for her life stage', () => {
  const blocks = [3, 2, 1].map((blockNumber) =>
    programOf(`block-${blockNumber}`, ['a'], { blockNumber, released: blockNumber < 3 }),
  );
  const [bump, bones] = ['pregnancy', 'menopause'].map((lifeStage) =>
    programOf(lifeStage, ['a'], { lifeStage }),
  );
  const programs = [...blocks, bump, bones, programOf('challenge', ['a'], { goals: ['strength'] })];
  const memberOf = (answers, ...finished) => ({
    profile: profileOf(answers),
    classesById: byId([classOf('a')]),
    enrollments: finished.map((program) => ({
      program,
      programId: program.id,
      state: 'completed',
    })),
  });
  const suggested = (...facts) => suggestedProgram(programs, memberOf(...facts)).id;
  const order = (answers) =>
    programsInOrder(programs, memberOf(answers)).map(({ program }) => program.id);

  assert.deepEqual(order({}), ['block-1', 'challenge', 'menopause', 'pregnancy']);
  assert.deepEqual(order(PREGNANT), ['pregnancy', 'block-1', 'challenge', 'menopause']);
  assert.equal(suggested({}), 'block-1');
  assert.equal(suggested({}, blocks[2]), 'block-2');
  assert.equal(suggested({}, blocks[1]), 'block-1');
  assert.equal(suggested(PREGNANT, bump), 'pregnancy');
  assert.equal(suggested({ inMenopause: true }), 'menopause');
  assert.equal(suggested({ inMenopause: true }, bones), 'block-1');
  assert.equal(suggested({ inMenopause: true }, blocks[2]), 'block-2');
  assert.equal(suggested(PREGNANT, blocks[2]), 'pregnancy');
});

test('after a birth, one tap starts the program for the stage that she has reached', () => {
  const { programs, classesById } = samples;
  const suggested = (answers) =>
    suggestedProgram(programs, { profile: profileOf(answers), classesById, enrollments: [] }).id;
  assert.equal(suggested({ birthDate: '2026-11-03' }), 'first-weeks-after-a-birth');
  assert.equal(
    suggested({ birthDate: '2026-11-03', hadPostnatalCheck: true }),
    'return-to-strength',
  );
  assert.equal(suggested({ birthDate: '2026-03-01' }), 'return-to-strength');
});

test('no HIIT is picked for a day when she is low on energy', () => {
  const hasHiit = (answers) => picks(answers).some(({ lesson }) => lesson.category === 'hiit');
  assert.deepEqual(
    ['good', 'low'].map((energy) => hasHiit({ energy, goal: 'lose_fat' })),
    [true, false],
  );
});

test('once her recovery is over, Today points from the recovery program to the next', () => {
  const { programs, classesById } = samples;
  function pointedTo(programId, hadPostnatalCheck) {
    const enrollment = {
      programId,
      program: programs.find(({ id }) => id === programId),
      state: 'active',
    };
    const profile = profileOf({ birthDate: '2026-11-03', hadPostnatalCheck });
    return programToSwitchTo(programs, {
      enrollment,
      enrollments: [enrollment],
      profile,
      classesById,
    })?.id;
  }
  assert.equal(pointedTo('first-weeks-after-a-birth', false), undefined);
  assert.equal(pointedTo('first-weeks-after-a-birth', true), 'return-to-strength');
  assert.equal(pointedTo('return-to-strength', true), undefined);
});

test('no step up in level is offered in pregnancy or soon after a birth, but a step down is', () => {
  const classesById = byId([classOf('a', { allLevels: true })]);
  const offer = (rpe, answers) =>
    adviseLevel(
      Array(6).fill(did('a', 4, { rpe })),
      profileOf({ level: 'intermediate', ...answers }),
      classesById,
    )?.level;
  assert.equal(offer(4), 'advanced');
  assert.equal(offer(4, PREGNANT), undefined);
  assert.equal(offer(4, { birthDate: '2026-11-20' }), undefined);
  assert.equal(offer(9, PREGNANT), 'beginner');
});

test('no day of a sample program for after a birth takes a mother with 15 minutes any longer', () => {
  const profile = profileOf({ minutes: 15, birthDate: '2026-09-01' });
  const minutesOf = (day) =>
    sumOf(lessonsOfDay(day, profile, samples.classesById), ({ minutes }) => minutes);
  const days = samples.programs
    .filter(({ lifeStage }) => lifeStage === 'postnatal')
    .flatMap((program) => daysWithProgress(program));
  assert.equal(Math.max(...days.map(minutesOf)), 15);
});

test('equally good picks take turns by day, whatever the order of her device’s catalog', () => {
  const equals = ['a', 'b', 'c'].map((id) => classOf(id));
  const classes = [...equals, classOf('too-hard', { level: 'advanced' })];
  const leadsOf = (catalog) =>
    [4, 5, 6].map(
      (day) => picks({ today: jan(day) }, [], { classesById: byId(catalog) })[0].lesson.id,
    );
  assert.deepEqual(leadsOf(classes).sort(), ['a', 'b', 'c']);
  assert.deepEqual(leadsOf(classes.toReversed()), leadsOf(classes));
});

test('a clock that reads before 1970 still gives her picks', () => {
  assert.equal(picks({ today: '1969-12-31' }).length, 4);
});

test('a lifter who ignores her pick is offered another sample class on each day of a week', () => {
  const leads = [4, 5, 6, 7, 8, 9, 10].map(
    (day) => picks({ level: 'advanced', goal: 'strength', today: jan(day) }, [], samples)[0].lesson,
  );
  assert.equal(new Set(leads).size, 7);
});

test('the reason above her picks holds for the whole list', () => {
  function why(answers, logs, ids = [...library.keys()]) {
    const isLocked = ({ id }) => !ids.includes(id);
    return picksFor({
      classesById: library,
      programs: [],
      profile: profileOf(answers),
      logs,
      isLocked,
    }).why;
  }
  assert.equal(
    why({}, [did('legs', 4)], ['arms', 'stretch']),
    'You trained your lower body yesterday, so these go easy there.',
  );
  assert.equal(
    why({}, [did('legs', 4)], ['arms', 'glutes']),
    'Chosen for your level and what you have with you.',
  );
  assert.equal(why(PREGNANT, []), 'Classes made for pregnancy come first.');
  assert.equal(why({ energy: 'low' }, []), 'The gentlest lead, for how you feel today.');
});
