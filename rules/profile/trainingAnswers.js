// Her forms ask for one `lifeStage`. The stored profile spreads it over several fields.
import { goalOf, lifeStageOf } from './lifeStage.js';

const STORED_AS_ASKED = ['level', 'equipment', 'dumbbellsKg', 'units', 'daysPerWeek', 'weekdays'];

const NO_BIRTH = {
  birthDate: null,
  hadCesarean: false,
  hadPostnatalCheck: false,
  resumedImpact: false,
};

/** The one change that removes her life stage, with every date and answer that belongs to it. */
export const LIFE_STAGE_REMOVAL = {
  ...NO_BIRTH,
  dueDate: null,
  inMenopause: false,
  answeredLifeStage: true,
  removed: { goEasyOn: ['pregnancy'] },
};

const birthAnswersOf = (source) =>
  Object.fromEntries(Object.entries(NO_BIRTH).map(([field, no]) => [field, source[field] ?? no]));

/** What her forms show for a stored profile. A date from an earlier birth is never offered for a new one. */
export function answersOf(profile) {
  const lifeStage = lifeStageOf(profile).kind ?? 'none';
  return {
    ...Object.fromEntries(STORED_AS_ASKED.map((field) => [field, profile[field]])),
    lifeStage,
    goal: goalOf(profile),
    ...(lifeStage === 'after_birth' ? birthAnswersOf(profile) : NO_BIRTH),
    usualMinutes: profile.usualMinutes ?? null,
    goEasyOn: profile.goEasyOn.filter((choice) => choice !== 'pregnancy'),
    dueDate: profile.dueDate ?? null,
  };
}

/**
 * The stored fields for a form's answers. When she moves on to a pregnancy or to menopause, an earlier
 * birth is left as it is stored, so that loads from before it stay unused.
 */
export function storedAnswers({ lifeStage, ...answers }, before = {}) {
  const { birthDate, hadCesarean, hadPostnatalCheck, resumedImpact, ...others } = answers;
  const births = {
    none: NO_BIRTH,
    after_birth: {
      ...birthAnswersOf(answers),
      resumedImpact: resumedImpact && birthDate === before.birthDate,
    },
  };
  return {
    ...others,
    ...births[lifeStage],
    goEasyOn: lifeStage === 'pregnant' ? [...answers.goEasyOn, 'pregnancy'] : answers.goEasyOn,
    dueDate: lifeStage === 'pregnant' ? answers.dueDate : null,
    inMenopause: lifeStage === 'menopause',
  };
}
