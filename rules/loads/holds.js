import { addDays } from '../basics/days.js';
import { awaitsBirthAnswer, lifeStageOf, rebuildingWeeksOf } from '../profile/lifeStage.js';
import { isLowDay } from '../workouts/logAnswers.js';

const DAYS_AFTER_ILLNESS = 7;

const isGettingOverIllness = ({ breaks = [], today }) =>
  breaks.some(
    ({ reason, from, to }) =>
      reason === 'ill' && today >= from && today <= addDays(to, DAYS_AFTER_ILLNESS),
  );

/** Why none of her loads rises today, as a sentence; null if they may. */
export function reasonToHold(profile) {
  const { kind, phase } = lifeStageOf(profile);
  if (kind === 'pregnant') return 'Keep it steady while pregnant. You should be able to talk.';
  if (kind === 'after_birth' && phase !== 'later') {
    return `Keep it steady until ${rebuildingWeeksOf(profile)} weeks after the birth.`;
  }
  if (awaitsBirthAnswer(profile)) {
    return 'Keep it steady until you’ve answered the question on Today.';
  }
  if (isGettingOverIllness(profile)) return 'Keep it steady for a week after being ill.';
  return isLowDay(profile) ? 'Keep it steady today. Going lighter won’t set you back.' : null;
}
