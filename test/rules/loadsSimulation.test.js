// The checks restate the load rules from her raw logs, with none of the code that gives the advice.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { daysBetween } from '@fourte/rules/basics/days';
import { WEIGHT_UNITS } from '@fourte/rules/basics/units';
import { viewOfSamples } from '../support/catalogView.js';
import { simulateMember } from '../support/simulatedMember.js';

const MEMBERS = 200;
const FIRST_DAY = '2027-01-04';
const GRAM = 0.001;

const effortOf = ({ felt, log }) => ({ too_easy: 5, just_right: 7, too_hard: 10 })[felt] ?? log.rpe;

const rises = (load, from) =>
  load.kg > from.kg + GRAM || (load.kg > from.kg - GRAM && load.reps > from.reps);

function holdOn({ today, goEasyOn, birthDate, hadCesarean, answeredLifeStage, energy, breaks }) {
  const holds = {
    pregnancy: goEasyOn.includes('pregnancy'),
    birth: birthDate && daysBetween(birthDate, today) < 7 * (hadCesarean ? 16 : 12),
    unanswered: goEasyOn.includes('postpartum') && !answeredLifeStage && !birthDate,
    lowDay: energy !== 'good',
    illness: breaks.some(({ reason, to }) => reason === 'ill' && daysBetween(to, today) <= 7),
  };
  return Object.keys(holds).find((name) => holds[name]);
}

/** Follows her logs, and gives each move's entries with the longest time off since the last of them. */
function createDiary() {
  const moves = new Map();
  let [readLogs, lastDay] = [0, null];
  return ({ logs, step, profile: { today, birthDate } }) => {
    for (const log of logs.slice(readLogs)) {
      const loads = log.loads.filter(({ reps }) => reps > 0);
      if (loads.length === 0) continue;
      const gap = daysBetween(lastDay ?? log.day, log.day);
      for (const move of moves.values()) move.daysOff = Math.max(move.daysOff, gap);
      for (const load of loads) {
        const entries = moves.get(load.exercise)?.entries ?? [];
        entries.push({ ...load, log });
        moves.set(load.exercise, { entries, daysOff: 0 });
      }
      lastDay = log.day;
    }
    readLogs = logs.length;
    const { entries = [], daysOff } = moves.get(step.move.id) ?? {};
    return {
      entries: birthDate ? entries.filter(({ log }) => log.day > birthDate) : entries,
      daysOff: Math.max(daysOff, daysBetween(lastDay, today)),
    };
  };
}

function checkStep({ advice, step, profile }, last, rule) {
  const isBig = ['legs', 'glutes', 'back', 'chest'].includes(step.move.bodyParts[0]);
  const nearKg = isBig ? Math.max(1.35 * last.kg, last.kg + 2) : 1.25 * last.kg;
  if (last.kg === 0) return rule('from no weight', advice.kg === profile.dumbbellsKg[0]);
  if (Math.abs(advice.kg - advice.suggestedKg) < 0.1) return rule('5%', advice.reps <= last.reps);
  const [wasTooEasy, hadMostReps] = [last.felt === 'too_easy', last.reps >= advice.targetReps + 4];
  if (advice.kg <= nearKg + GRAM) {
    const hasFewerReps = advice.reps >= 6 && advice.reps <= Math.max(6, advice.targetReps - 4);
    return rule('near step', (wasTooEasy || hadMostReps) && hasFewerReps);
  }
  const isInReach = advice.kg <= Math.min(1.7 * last.kg, last.kg + 4) + GRAM;
  return rule('far step', isInReach && wasTooEasy && hadMostReps && advice.reps === 6);
}

function checkReason({ reason, instruction, kg, reps, last, offer }, { units }, rule) {
  const claims = [
    [/heavier|move up/, () => kg > last.kg],
    [/go lighter|lighter weight/, () => kg < last.kg],
    [/add two reps/, () => kg === last.kg && reps === last.reps + 2],
    [/add one rep/, () => kg === last.kg && reps === last.reps + 1],
    [/fewer reps/, () => reps < last.reps],
    [/steady/, () => kg === last.kg && reps === last.reps],
    [/nothing goes up|ease back|hurt/, () => !rises({ kg, reps }, last)],
    [/aim for/, () => reason.includes(`aim for ${reps}.`)],
    [/so take \d/, () => reason.includes(WEIGHT_UNITS[units].format(kg))],
    [/count of three/, () => instruction.endsWith('slower')],
    [/harder option/, () => offer === 'harder'],
  ];
  for (const [words, isTrue] of claims) if (words.test(reason)) rule(words.source, isTrue());
  rule('whole words', !/undefined|null|NaN|false/.test(instruction + reason));
}

function checkAdvice(moment, { entries, daysOff }, rule) {
  const { advice, step, profile } = moment;
  const { dumbbellsKg, birthDate, breaks } = profile;
  const hold = holdOn(profile);
  const owns = (kg) =>
    kg === 0 ||
    dumbbellsKg.length === 0 ||
    dumbbellsKg.some((owned) => Math.abs(owned - kg) < 60 * GRAM);
  rule('her own weight', owns(advice.kg) && (advice.kg === 0 || profile.equipment.length > 0));
  rule('reps in range', advice.reps >= 1 && advice.reps <= advice.targetReps + 4);
  if (birthDate && daysBetween(birthDate, profile.today) < 42) rule('recovery', advice.kg === 0);
  checkReason(advice, profile, rule);

  if (entries.every(({ kg, eased }) => kg === 0 && eased)) {
    if (birthDate) rule('lightest after a birth', advice.kg <= (dumbbellsKg[0] ?? 0));
    return;
  }
  // After an easier day she may go on from that day, or from any since her last ordinary one.
  const wasEasier = ({ eased, log: { energy, day } }) =>
    eased || energy !== 'good' || breaks.some(({ from, to }) => day >= from && day <= to);
  const bases = entries.slice(
    Math.max(
      0,
      entries.findLastIndex((entry) => !wasEasier(entry)),
    ),
  );
  if (!bases.every(({ kg }) => owns(kg)) || advice.change === 'first') return;

  const last = entries.at(-1);
  const isHeld = bases.some((base) => !rises(advice, base)) && !(advice.suggestedKg > advice.kg);
  if (hold) return rule(hold, isHeld && advice.offer !== 'harder');
  if (profile.equipment.length === 0 || step.isLighter) return;
  if (last.felt === 'hurt') return rule('pain', isHeld && advice.offer === 'swap');
  if (daysOff >= 14) return rule('time off', isHeld);
  if (wasEasier(last) || daysBetween(last.log.day, profile.today) >= 84) return;

  if (advice.kg > last.kg) checkStep(moment, last, rule);
  if (last.reps < last.askedReps) {
    const mostReps = Math.min(last.askedReps, advice.targetReps);
    return rule('missed reps', !rises(advice, { kg: last.kg, reps: mostReps }));
  }
  if (effortOf(last) > 7) return rule('hard work', isHeld);
  rule('a way on', rises(advice, last) || advice.isSlower || advice.offer === 'harder');
}

test(`a year of advice for ${MEMBERS} members breaks no rule, and always gives a way on`, (t) => {
  const catalog = viewOfSamples(Date.parse(FIRST_DAY));
  const counts = {};
  for (let seed = 0; seed < MEMBERS; seed += 1) {
    const diaryFor = createDiary();
    function onAdvice(moment) {
      const diary = diaryFor(moment);
      checkAdvice(moment, diary, (name, holds) => {
        counts[name] = (counts[name] ?? 0) + 1;
        if (holds) return;
        const recent = diary.entries.slice(-2).map(({ log, ...load }) => [log.day, log.rpe, load]);
        assert.fail(
          `${name}, seed ${seed}: ${JSON.stringify([moment.advice, moment.profile, recent])}`,
        );
      });
    }
    simulateMember(seed, catalog, { firstDay: FIRST_DAY, days: 365, onAdvice });
  }

  t.diagnostic(JSON.stringify(counts));
  const rareCases = [
    'far step',
    'pregnancy',
    'recovery',
    'illness',
    'time off',
    'pain',
    'missed reps',
  ];
  for (const name of rareCases) assert.ok(counts[name] > 20, `Too few cases of ${name}`);
});
