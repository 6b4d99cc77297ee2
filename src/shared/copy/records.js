/** What a member calls each kind of synced record: one, and several where an "s" won't do. */
export const RECORD_NAMES = {
  workoutLog: ['workout'],
  workoutDraft: ['unfinished workout'],
  measurement: ['measurement'],
  shoppingItem: ['shopping item'],
  mealSwap: ['swapped meal'],
  enrollment: ['program'],
  movedWorkout: ['moved workout'],
  break: ['break'],
  adjustment: ['change to a workout', 'changes to workouts'],
  savedClass: ['saved class', 'saved classes'],
  moveChoice: ['changed move'],
  device: ['monitor'],
};
