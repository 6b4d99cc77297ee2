import assert from 'node:assert/strict';
import { test } from 'node:test';
import { minutesWithin } from '@fourte/rules/classes/classLength';
import { judgeFit } from '@fourte/rules/classes/fit';
import { personalClass } from '@fourte/rules/classes/personalClass';
import { personalMove } from '@fourte/rules/classes/personalMove';
import fc from 'fast-check';
import { viewOfSamples } from '../support/catalogView.js';
import { USUAL_ANSWERS } from '../support/client.js';
import { assertKeepsItsRules } from '../support/shorterVersions.js';

// Written out again here, so that a slip in the rules' own table can't pass.
const AVOIDED = {
  no_jumping: ['jumping'],
  knees: ['jumping', 'deep_knee_bend', 'kneeling'],
  wrists: ['weight_on_wrists'],
  back: ['loaded_bending', 'swings'],
  shoulders: ['overhead', 'dips'],
  floor: ['floor', 'kneeling', 'lying_on_back', 'lying_on_front'],
  pregnancy: ['jumping', 'lying_on_back', 'lying_on_front', 'abdominal_pressure', 'swings'],
  postpartum: ['jumping', 'abdominal_pressure', 'swings'],
};
const CHOICES = Object.keys(AVOIDED);
const KITS = [[], ['bands'], ['dumbbells'], ['bands', 'dumbbells']];
const LENGTHS = [15, 20, 30, null];

const { classes, movesById } = viewOfSamples(Date.parse('2027-01-07T12:00:00Z'));
const timedClasses = classes.filter(({ isTimed }) => isTimed);
const filmedMoves = [
  ...new Set(timedClasses.flatMap(({ moves }) => moves.map(({ move }) => move))),
];

/** Her choice for every move: the option at one place among all of its options, suitable or not. */
const choicesAt = (place) =>
  Object.fromEntries(
    filmedMoves.map((move) => [
      move.id,
      [move, move.harder, move.easier, ...move.swaps][place]?.id,
    ]),
  );

const profileOf = (answers) => ({ ...USUAL_ANSWERS, today: '2027-01-07', ...answers });

function assertNothingAvoided({ move, filmed, change, options, harder }, { goEasyOn }) {
  const isAvoided = ({ id }) =>
    movesById
      .get(id)
      .demands.some((demand) => goEasyOn.some((choice) => AVOIDED[choice].includes(demand)));
  const offered = [move, ...options.map((option) => option.move), harder ?? move];
  // The Player covers the picture only when a step has a `change`.
  const seen = change ? offered : [...offered, filmed];
  if (change === 'rest' || seen.some(isAvoided)) {
    assert.fail(`${filmed.id}, going easy on ${goEasyOn}`);
  }
}

test('whatever she goes easy on and owns, every filmed move leaves her one that she can do', () => {
  const mixes = CHOICES.reduce(
    (all, choice) => [...all, ...all.map((mix) => [...mix, choice])],
    [[]],
  );
  const demandsOf = (mix) => String([...new Set(mix.flatMap((choice) => AVOIDED[choice]))].sort());
  for (const goEasyOn of new Map(mixes.map((mix) => [demandsOf(mix), mix])).values()) {
    for (const equipment of KITS) {
      const profile = profileOf({ goEasyOn, equipment });
      for (const move of filmedMoves) assertNothingAvoided(personalMove(move, profile), profile);
    }
  }
});

test('in no class, at no length, is she given or offered a move that she avoids', () => {
  const answers = fc.record({
    goEasyOn: fc.subarray(CHOICES, { minLength: 1, maxLength: 3 }),
    equipment: fc.constantFrom(...KITS),
    energy: fc.constantFrom('good', 'low', 'sore'),
    moveChoices: fc.nat(5).map(choicesAt),
  });
  fc.assert(
    fc.property(answers.map(profileOf), (profile) => {
      for (const lesson of timedClasses) {
        const steps = LENGTHS.flatMap((minutes) => personalClass(lesson, profile, minutes).moves);
        for (const step of steps) assertNothingAvoided(step, profile);
      }
    }),
    { seed: 13, numRuns: 6 },
  );
});

test('every class has every shorter length, which keeps its rules and matches its preview', () => {
  for (const lesson of timedClasses) {
    for (const minutes of LENGTHS) {
      const version = personalClass(lesson, profileOf(), minutes);
      assert.equal(version.minutes, minutes < lesson.durationMin ? minutes : null, lesson.id);
      assert.equal(version.durationMin, minutesWithin(lesson, minutes), lesson.id);
      if (version.minutes) assertKeepsItsRules(lesson, version);
    }
  }
});

test('a class’s fit counts the same swaps that she then gets', () => {
  for (const profile of CHOICES.map((choice) => profileOf({ goEasyOn: [choice] }))) {
    for (const lesson of timedClasses) {
      const swapped = personalClass(lesson, profile).moves.filter(({ change }) => change);
      const [, said = 0] =
        judgeFit(lesson, profile)
          .reasons.at(-1)
          .match(/^(\d+) moves? changed/) ?? [];
      assert.equal(Number(said), new Set(swapped.map(({ filmed }) => filmed.id)).size, lesson.id);
    }
  }
});
