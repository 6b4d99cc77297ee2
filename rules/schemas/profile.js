import * as v from 'valibot';
import { parseDecimal } from '../basics/numbers.js';
import { UNIT_SYSTEMS } from '../basics/units.js';
import { settingsOf } from '../loads/dumbbells.js';
import {
  DIETS,
  LIFE_STAGES,
  MOST_DUMBBELLS,
  MOST_PEOPLE_COOKED_FOR,
  SHORTER_LENGTHS,
} from '../profile/answers.js';
import { EQUIPMENT_CHOICES, GO_EASY_CHOICES, GOALS, LEVELS } from '../vocabulary.js';
import { displayName } from './account.js';
import { day, numberBetween, oneOf, ruleAt, setUpTo, wholeBetween } from './fields.js';

const NOT_A_DUMBBELL = 'A dumbbell weighs 0.25 to 100 kg (0.5 to 220 lb).';
const dumbbellKg = numberBetween(0.2, 100, NOT_A_DUMBBELL);

const ascending = v.transform((numbers) => [...numbers].sort((a, b) => a - b));

const trainingAnswers = {
  goal: oneOf(GOALS, 'Choose a goal.'),
  level: oneOf(LEVELS, 'Choose a level.'),
  equipment: v.pipe(
    setUpTo(3, oneOf(EQUIPMENT_CHOICES, 'Choose bands, dumbbells or no equipment.')),
    v.filterItems((item) => item !== 'none'),
  ),
  dumbbellsKg: v.pipe(setUpTo(MOST_DUMBBELLS, dumbbellKg), ascending),
  units: oneOf(UNIT_SYSTEMS),
  daysPerWeek: wholeBetween(2, 5, 'Choose two to five days a week.'),
  weekdays: v.pipe(setUpTo(7, wholeBetween(1, 7, 'Choose days from Monday to Sunday.')), ascending),
  goEasyOn: setUpTo(Object.keys(GO_EASY_CHOICES).length, oneOf(GO_EASY_CHOICES)),
  usualMinutes: v.nullable(
    v.picklist(SHORTER_LENGTHS, 'Choose 15, 20 or 30 minutes, or the whole class.'),
  ),
};

const yesOrNo = v.boolean('Give true or false.');

/** Pregnancy itself is stored among the things that she goes easy on. */
const lifeStageAnswers = {
  dueDate: v.nullable(day),
  birthDate: v.nullable(day),
  hadCesarean: yesOrNo,
  hadPostnatalCheck: yesOrNo,
  resumedImpact: yesOrNo,
};

const weekdaysMatch = ruleAt(
  'weekdays',
  ({ weekdays, daysPerWeek }) => !weekdays || weekdays.length === daysPerWeek,
  'Pick one weekday for each day that you train.',
);

/** Onboarding's and the training profile's form; see `storedAnswers`. */
export const trainingAnswersSchema = v.pipe(
  v.object({
    ...trainingAnswers,
    ...lifeStageAnswers,
    lifeStage: oneOf({ ...LIFE_STAGES, none: 'None' }),
  }),
  weekdaysMatch,
  ruleAt(
    'birthDate',
    ({ lifeStage, birthDate }) => lifeStage !== 'after_birth' || birthDate,
    'Choose the day, or one close to it.',
  ),
);

const listItems = v.partial(
  v.object({ goEasyOn: trainingAnswers.goEasyOn, dumbbellsKg: trainingAnswers.dumbbellsKg }),
);

/** Any part of her profile; what is left out stays as it is. `added` and `removed` change a list item by item. */
export const profileChangeSchema = v.pipe(
  v.partial(
    v.object({
      ...trainingAnswers,
      ...lifeStageAnswers,
      inMenopause: yesOrNo,
      answeredLifeStage: yesOrNo,
      added: listItems,
      removed: listItems,
      diet: oneOf(DIETS),
      cooksFor: wholeBetween(1, MOST_PEOPLE_COOKED_FOR),
      displayName,
      birthYear: v.nullable(wholeBetween(1900, 2100, 'Enter a year like 1990.')),
    }),
  ),
  weekdaysMatch,
);

const typedWeight = (unit, message = NOT_A_DUMBBELL) =>
  v.pipe(
    v.string(),
    v.transform(parseDecimal),
    v.check((weight) => v.is(dumbbellKg, unit.store(weight)), message),
  );

/** A dumbbell's `weight` as she types it in her unit, which gives `{weightsKg}`. */
export const typedDumbbellSchema = (unit) =>
  v.pipe(
    v.object({ weight: typedWeight(unit) }),
    v.transform(({ weight }) => ({ weightsKg: [unit.store(weight)] })),
  );

/** The same for an adjustable pair, typed as `from`, `to` and `step`. */
export const adjustableDumbbellSchema = (unit) =>
  v.pipe(
    v.object({
      from: typedWeight(unit),
      to: typedWeight(unit),
      step: typedWeight(unit, 'Enter the weight between two settings, like 2.5.'),
    }),
    ruleAt('to', ({ from, to }) => to > from, 'This must be heavier than the lightest setting.'),
    ruleAt(
      'step',
      (range) => settingsOf(range).length <= MOST_DUMBBELLS,
      `That makes more than ${MOST_DUMBBELLS} settings. Enter a bigger step.`,
    ),
    v.transform((range) => ({ weightsKg: settingsOf(range).map(unit.store) })),
  );
