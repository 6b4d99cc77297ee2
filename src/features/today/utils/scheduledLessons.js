/** The class that her active program has next. */
export const nextLessonOf = ({ enrollment, schedule: [{ day }], lessonsOf }) =>
  lessonsOf(enrollment, day).find(({ isDone }) => !isDone).lesson;

/** The class on Today's main card, if it has one. */
export function todaysLessonOf(agenda) {
  if (agenda.schedule[0]?.date === agenda.today) return nextLessonOf(agenda);
  return agenda.extra?.date === agenda.today ? agenda.extra.lesson : undefined;
}
