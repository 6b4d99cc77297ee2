import { useDeviceValue } from './useDeviceValue';

export const WORKOUT_DRAFTS_KEY = 'workoutDrafts';

/** The workouts that she began and hasn't logged or discarded, latest first. */
export function useWorkoutDrafts() {
  const [drafts = []] = useDeviceValue(WORKOUT_DRAFTS_KEY);
  return drafts;
}
