import * as v from 'valibot';
import { parseDecimal } from '../basics/numbers.js';
import { UNIT_SYSTEMS } from '../basics/units.js';
import { DIETS, MOST_PEOPLE_COOKED_FOR, SHORTER_LENGTHS } from '../profile/answers.js';
import { EQUIPMENT_CHOICES, GO_EASY_CHOICES, GOALS, LEVELS } from '../vocabulary.js';
import { displayName } from './account.js';
import { day, numberBetween, oneOf, ruleAt, setUpTo, wholeBetween } from './fields.js';

const dumbbellKg = numberBetween(0.2, 100, 'A dumbbell weighs 0.25 to 100 kg (0.5 to 220 lb).');

const ascending = v.transform((numbers) => [...numbers].sort((a, b) => a - b));

const trainingAnswers = {
  goal: oneOf(GOALS, 'Choose a goal.'),
  level: oneOf(LEVELS, 'Choose a level.'),
  equipment: v.pipe(
    setUpTo(3, oneOf(EQUIPMENT_CHOICES, 'Choose bands, dumbbells or no equipment.')),
    v.filterItems((item) => item !== 'none'),
  ),
  dumbbellsKg: v.pipe(setUpTo(40, dumbbellKg), ascending),
  units: oneOf(UNIT_SYSTEMS),
  daysPerWeek: wholeBetween(2, 5, 'Choose two to five days a week.'),
  weekdays: v.pipe(setUpTo(7, wholeBetween(1, 7, 'Choose days from Monday to Sunday.')), ascending),
  goEasyOn: setUpTo(Object.keys(GO_EASY_CHOICES).length, oneOf(GO_EASY_CHOICES)),
};

const yesOrNo = v.boolean('Give true or false.');

/** Pregnancy itself is stored among the things that she goes easy on. */
const lifeStageAnswers = {
  dueDate: v.nullable(day),
  birthDate: v.nullable(day),
  hadCesarean: yesOrNo,
  hadPostnatalCheck: yesOrNo,
  resumedImpact: yesOrNo,
  inMenopause: yesOrNo,
  answeredLifeStage: yesOrNo,
};

const weekdaysMatch = ruleAt(
  'weekdays',
  ({ weekdays, daysPerWeek }) => !weekdays || weekdays.length === daysPerWeek,
  'Pick one weekday for each day that you train.',
);

export const trainingAnswersSchema = v.pipe(v.object(trainingAnswers), weekdaysMatch);

/** Any part of her profile; what is left out stays as it is. */
export const profileChangeSchema = v.pipe(
  v.partial(
    v.object({
      ...trainingAnswers,
      ...lifeStageAnswers,
      usualMinutes: v.nullable(
        v.picklist(SHORTER_LENGTHS, 'Choose 15, 20 or 30 minutes, or the whole class.'),
      ),
      diet: oneOf(DIETS),
      cooksFor: wholeBetween(1, MOST_PEOPLE_COOKED_FOR),
      displayName,
      birthYear: v.nullable(wholeBetween(1900, 2100, 'Enter a year like 1990.')),
    }),
  ),
  weekdaysMatch,
);

/** A dumbbell's `weight` as she types it in her unit, cleaned to kg. */
export const typedDumbbellSchema = (unit) =>
  v.object({
    weight: v.pipe(
      v.string(),
      v.transform((typed) => unit.store(parseDecimal(typed))),
      dumbbellKg,
    ),
  });
