import { addDays } from '@fourte/rules/basics/days';
import { WEIGHT_UNITS } from '@fourte/rules/basics/units';
import { historiesByExercise } from '@fourte/rules/loads/history';
import { prescribeLoad } from '@fourte/rules/loads/overload';
import { USUAL_ANSWERS } from './client.js';
import { moveOf } from './content.js';
import { logOf } from './records.js';

export const TODAY = '2027-06-07';
export const daysAgo = (count) => addDays(TODAY, -count);
export const lb = WEIGHT_UNITS.imperial.store;

/** She owns 6, 10 and 12 kg unless `answers` say otherwise. */
export const profileOf = (answers) => ({ ...USUAL_ANSWERS, today: TODAY, ...answers });

export const inPounds = (...pounds) => ({ units: 'imperial', dumbbellsKg: pounds.map(lb) });

/** A goblet squat with a target of 12 reps, unless the fields say otherwise. */
export const stepOf = ({ move, target = 12, ...fields } = {}) => ({
  move: moveOf(move),
  harder: { name: 'Pause squat' },
  reps: { beginner: target, intermediate: target, advanced: target },
  ...fields,
});

/** A log of one lift, two days ago unless `ago` says otherwise. */
export function lifted(kg, reps, { ago = 2, rpe = 6, energy, ...load } = {}) {
  const loads = [{ exercise: 'goblet-squat', kg, reps, targetReps: 12, askedReps: reps, ...load }];
  return logOf({ day: daysAgo(ago), rpe, energy, loads });
}

export const adviceAfter = (logs, answers, step) =>
  prescribeLoad(stepOf(step), historiesByExercise(logs), profileOf(answers));
