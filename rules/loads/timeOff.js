import { daysBetween } from '../basics/days.js';
import { isHeavier, toNearestHalf } from './dumbbells.js';
import { longestTimeOffSince } from './history.js';
import { REPS_STEP } from './steps.js';

const HOLD_DAYS = 14;
const EASE_DAYS = 28;
const RESTART_DAYS = 84;

function describeSpan(days) {
  if (days < RESTART_DAYS) return `${Math.floor(days / 7)} weeks`;
  if (days < 350) return `${Math.round(days / 30.4)} months`;
  return days < 400 ? 'a year' : 'more than a year';
}

/**
 * What time off means for a move's first time back: the `share` of her last weight to lift, and
 * the words that open the reason. Null if she hasn't been away.
 */
export function timeOffSince({ day }, histories, { today }) {
  const daysSince = daysBetween(day, today);
  if (daysSince < HOLD_DAYS) return null;
  const daysOff = longestTimeOffSince(day, histories, today);
  const because = `After ${describeSpan(daysOff)} off`;
  if (daysOff >= RESTART_DAYS) return { share: 0.75, because };
  if (daysOff >= EASE_DAYS) return { share: 0.9, because };
  if (daysSince >= RESTART_DAYS) {
    return { share: 0.9, because: `After ${describeSpan(daysSince)} without this move` };
  }
  return daysOff >= HOLD_DAYS ? { share: 1, because } : null;
}

/** The dumbbell nearest to that share of her last, or two reps fewer if it is the same one. */
export function easeBackIn(last, { ownedKg, targetReps, units }, { share, because }) {
  const wantedKg = last.kg * share;
  const choices = ownedKg.length > 0 ? ownedKg : [toNearestHalf(wantedKg, units)];
  const [kg = last.kg] = choices
    .filter((choice) => !isHeavier(choice, last.kg))
    .sort((a, b) => Math.abs(a - wantedKg + 1e-9) - Math.abs(b - wantedKg + 1e-9));
  if (isHeavier(last.kg, kg)) {
    return { kg, reps: targetReps, reason: `${because}, ease back in with a lighter weight.` };
  }
  const reps = Math.max(1, Math.min(targetReps - REPS_STEP, last.reps));
  return {
    kg: last.kg,
    reps,
    reason: `${because}, ease back in${reps < last.reps ? ' with fewer reps' : ''}.`,
  };
}
