import assert from 'node:assert/strict';
import { test } from 'node:test';
import { profileAtNextWorkout } from '@fourte/rules/programs/nextWorkout';
import { adviceAfter, daysAgo, lifted, profileOf } from '../support/loads.js';

const next = (...given) => adviceAfter(...given).instruction;
const rowed = (ago) => lifted(6, 12, { ago, exercise: 'bent-over-row' });

function assertHeld(advice, instruction, reason) {
  assert.equal(advice.instruction, instruction);
  assert.match(advice.reason, reason);
  assert.doesNotMatch(advice.reason, /Suggested|kg/);
  assert.equal(advice.offer, null);
}

test('time off holds her load from 14 days, and lowers it from 28 and again from 84', () => {
  const after = (ago, answers) => adviceAfter([lifted(10, 16, { ago })], answers);
  assert.equal(after(13).instruction, '12 kg × 8');
  assertHeld(after(14), '10 kg × 16', /^After 2 weeks off/);
  assertHeld(after(27), '10 kg × 16', /^After 3 weeks off/);
  assertHeld(after(35), '10 kg × 10', /^After 5 weeks off, ease back in with fewer reps/);
  assertHeld(after(83), '10 kg × 10', /^After 11 weeks off/);
  assertHeld(after(365), '6 kg × 12', /^After a year off, ease back in with a lighter weight/);
  assert.equal(after(28, { dumbbellsKg: [] }).instruction, '9 kg × 12');
  assert.equal(after(84, { dumbbellsKg: [] }).instruction, '7.5 kg × 12');
  assert.equal(after(28, { dumbbellsKg: [8, 10] }).instruction, '8 kg × 12');
  assert.equal(next([lifted(12, 8, { ago: 35 })], { dumbbellsKg: [6, 12] }), '12 kg × 8');
});

test('time off applies to each move’s first time back, and only to that', () => {
  assert.equal(next([lifted(10, 16, { ago: 40 }), rowed(2)]), '10 kg × 10');
  assert.equal(next([lifted(10, 16, { ago: 40 }), lifted(10, 10)]), '10 kg × 12');
});

test('a walk or a class with no counted move doesn’t end time off', () => {
  assert.equal(next([lifted(10, 16, { ago: 35 }), { ...rowed(17), loads: [] }]), '10 kg × 10');
});

test('a move that she left for 84 days while she did others comes back as after 28', () => {
  const others = (from) => Array.from({ length: from / 7 }, (_, week) => rowed(from - 7 * week));
  assert.equal(next([lifted(10, 16, { ago: 83 }), ...others(77)]), '12 kg × 8');
  const advice = adviceAfter([lifted(10, 16, { ago: 200 }), ...others(196)]);
  assertHeld(advice, '10 kg × 10', /without this move/);
});

test('nothing rises in pregnancy, with or without a due date', () => {
  for (const dueDate of [null, daysAgo(-100), daysAgo(100)]) {
    const advice = adviceAfter([lifted(12, 16, { felt: 'too_easy' })], {
      goEasyOn: ['pregnancy'],
      dueDate,
    });
    assertHeld(advice, '12 kg × 16', /able to talk/);
  }
});

test('nothing rises for a member who ticked postpartum until she has answered', () => {
  const goEasyOn = ['postpartum'];
  assertHeld(adviceAfter([lifted(10, 12)], { goEasyOn }), '10 kg × 12', /question/);
  assertHeld(adviceAfter([lifted(10, 12, { ago: 304 })], { goEasyOn }), '6 kg × 12', /10 months/);
  assert.equal(next([lifted(10, 12)], { goEasyOn, answeredLifeStage: true }), '10 kg × 14');
});

test('after a birth she goes from no dumbbells to her lightest, and then progresses', () => {
  const before = lifted(12, 16, { ago: 400 });
  const weeksOn = (weeks, more) => ({ level: 'advanced', birthDate: daysAgo(7 * weeks), ...more });
  assertHeld(adviceAfter([before], weeksOn(8)), '12 reps', /No dumbbells while you recover/);
  const checked = weeksOn(8, { hadPostnatalCheck: true });
  assertHeld(adviceAfter([before], checked), '6 kg × 12', /fresh start/);
  assert.equal(next([before, lifted(0, 12, { eased: true })], checked), '6 kg × 12');

  const since = [before, lifted(6, 12)];
  assertHeld(adviceAfter(since, checked), '6 kg × 12', /until 12 weeks/);
  assertHeld(adviceAfter(since, weeksOn(13, { hadCesarean: true })), '6 kg × 12', /16 weeks/);
  assert.equal(next(since, weeksOn(12)), '6 kg × 14');
  assert.equal(next([before], weeksOn(52)), '6 kg × 12');
});

test('nothing rises on a low day, and its lighter loads don’t lower her next ones', () => {
  for (const energy of ['low', 'sore']) {
    assertHeld(adviceAfter([lifted(10, 12)], { energy }), '10 kg × 12', /today/);
    assert.equal(next([lifted(10, 12, { ago: 5 }), lifted(6, 8, { energy })]), '10 kg × 14');
  }
  const drained = [4, 2].map((ago) => lifted(10, 12, { ago, rpe: 10, energy: 'low' }));
  assert.equal(next([lifted(10, 12, { ago: 6, rpe: 8 }), ...drained]), '10 kg × 12');
  const hurt = lifted(6, 8, { energy: 'low', felt: 'hurt' });
  assert.equal(adviceAfter([lifted(10, 12, { ago: 5 }), hurt]).offer, 'swap');
});

test('nothing rises for a week after illness', () => {
  const illUntil = (ago) => ({ breaks: [{ reason: 'ill', from: daysAgo(10), to: daysAgo(ago) }] });
  const logs = [lifted(10, 12, { ago: 11 })];
  assertHeld(adviceAfter(logs, illUntil(7)), '10 kg × 12', /after being ill/);
  assert.equal(next(logs, illUntil(8)), '10 kg × 14');
});

test('a day without her dumbbells, or a trip with lighter ones, doesn’t set her back', () => {
  const home = lifted(10, 12, { ago: 9 });
  assertHeld(adviceAfter([home], { equipment: [] }), '12 reps, slower', /No dumbbells today/);
  assert.equal(next([home, lifted(0, 12, { eased: true })]), '10 kg × 14');
  const breaks = [{ reason: 'away', from: daysAgo(7), to: daysAgo(1) }];
  assertHeld(adviceAfter([home, lifted(4, 12)], { breaks }), '10 kg × 12', /back from a break/);
});

test('a lighter class asks for no more than its own reps, and doesn’t set her back', () => {
  const before = lifted(10, 14, { ago: 9 });
  assertHeld(adviceAfter([before], {}, { target: 8, isLighter: true }), '10 kg × 8', /lighter/);
  assert.equal(next([before, lifted(10, 8, { targetReps: 8, eased: true })]), '10 kg × 16');
});

test('“Next time” holds her load only if the hold lasts until her next workout', () => {
  const logs = [lifted(10, 12, { ago: 0 })];
  function nextTime(answers, schedule = []) {
    // Today is a Monday.
    const profile = profileOf({ weekdays: [1, 4], ownEquipment: ['dumbbells'], ...answers });
    return next(logs, profileAtNextWorkout({ profile, schedule }, logs));
  }
  const illUntil = (ago) => ({ breaks: [{ reason: 'ill', from: daysAgo(9), to: daysAgo(ago) }] });
  assert.equal(nextTime({ energy: 'low', equipment: [] }), '10 kg × 14');
  assert.equal(nextTime(illUntil(7)), '10 kg × 14');
  assert.equal(nextTime(illUntil(5)), '10 kg × 14');
  assert.equal(nextTime(illUntil(4)), '10 kg × 12');
  assert.equal(nextTime(illUntil(5), [{ date: daysAgo(-2) }]), '10 kg × 12');
  assert.equal(nextTime({ ...illUntil(5), weekdays: [] }), '10 kg × 12');
  assert.equal(nextTime({ birthDate: daysAgo(82), hadPostnatalCheck: true }), '10 kg × 14');
  assert.equal(nextTime({ goEasyOn: ['pregnancy'] }), '10 kg × 12');
});
