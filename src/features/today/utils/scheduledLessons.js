/** What her active program has for today, as `{lesson, enrollment?, day?, left?}`; on a rest day, its next workout. */
export function scheduledWorkoutOf({ enrollment, schedule: [next], extra, today, workoutOf }) {
  if (!next) return undefined;
  if (next.date !== today && extra?.date === today) return { lesson: extra.lesson, isToday: true };
  return { ...workoutOf(enrollment, next.day), isToday: next.date === today };
}

/** The class that her program puts on Today's main card, if it has one. */
export function todaysLessonOf(agenda) {
  const workout = scheduledWorkoutOf(agenda);
  return workout?.isToday ? workout.lesson : undefined;
}
