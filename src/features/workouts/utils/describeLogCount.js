import { countOf } from '@fourte/rules/basics/text';
import { joinFacts } from '@/shared/utils/format';

/** "12 workouts · 1 activity". */
export function describeLogCount(logs) {
  const activities = logs.filter(({ activity }) => activity).length;
  return joinFacts(
    countOf(logs.length - activities, 'workout'),
    activities > 0 && countOf(activities, 'activity', 'activities'),
  );
}
