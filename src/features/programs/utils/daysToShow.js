import { sumOf } from '@fourte/rules/basics/numbers';
import { untouchedDays } from '@fourte/rules/programs/enrollments';

function statusOf(day, nextDay) {
  if (day.restDay) return 'rest';
  if (day.isDone) return 'done';
  return day === nextDay ? 'next' : 'later';
}

/** A program's days with her classes, their minutes, a status and, where there is one, a date. */
export function daysToShow(program, enrollment, plan) {
  const days = enrollment?.days ?? untouchedDays(program);
  const nextDay = days.find(({ isDone, restDay }) => !isDone && !restDay);
  return days.map((day) => {
    const lessons = plan.lessonsOf(enrollment, day).filter(({ lesson }) => lesson);
    return {
      ...day,
      lessons,
      nextLesson: lessons.find(({ isDone }) => !isDone)?.lesson,
      minutes: sumOf(lessons, ({ lesson }) => lesson.durationMin),
      status: statusOf(day, nextDay),
      date: day.doneOn ?? plan.schedule.find((entry) => entry.day === day)?.date,
    };
  });
}
