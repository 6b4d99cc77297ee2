/** The class that her active program has next. */
export const nextLessonOf = ({ enrollment, schedule: [{ day }], lessonsOf }) =>
  lessonsOf(enrollment, day).find(({ isDone }) => !isDone).lesson;

/** The class on Today's main card, if it has one. */
export function todaysLessonOf(plan) {
  if (plan.schedule[0]?.date === plan.today) return nextLessonOf(plan);
  return plan.extra?.date === plan.today ? plan.extra.lesson : undefined;
}
