import { isWorthKeeping, latestDrafts } from '@fourte/rules/workouts/workoutDraft';
import { useDeviceValue } from './useDeviceValue';
import { useRecords } from './useRecords';

export const WORKOUT_DRAFTS_KEY = 'workoutDrafts';

/** Her drafts as they stand, from `useMemberData()`. Those of classes that she only glanced at are among them. */
export const readDrafts = ({ values, records }) =>
  latestDrafts(values.get(WORKOUT_DRAFTS_KEY) ?? [], records.list('workoutDraft'));

/** The workouts that she began on any device and hasn't logged or discarded, latest first. It redraws each second of a class. */
export function useWorkoutDrafts() {
  const [onDevice = []] = useDeviceValue(WORKOUT_DRAFTS_KEY);
  return latestDrafts(onDevice, useRecords('workoutDraft').items).filter(isWorthKeeping);
}

/** Her unfinished workout of a class, if she has one. A lapse never cuts it off. */
export const keptWorkoutOf = (memberData, classId) =>
  readDrafts(memberData).find((draft) => draft.classId === classId && isWorthKeeping(draft));
