import { isWorthKeeping } from '@fourte/rules/workouts/workoutDraft';
import { useDeviceValue } from './useDeviceValue';

export const WORKOUT_DRAFTS_KEY = 'workoutDrafts';

/** The workouts that she began and hasn't logged or discarded, latest first. It redraws each second of a class. */
export function useWorkoutDrafts() {
  const [drafts = []] = useDeviceValue(WORKOUT_DRAFTS_KEY);
  return drafts.filter(isWorthKeeping);
}

/** Whether she has begun a class, which a lapse then never cuts off. */
export const isUnderWay = (values, classId) =>
  values
    .get(WORKOUT_DRAFTS_KEY)
    ?.some((draft) => draft.classId === classId && isWorthKeeping(draft));
