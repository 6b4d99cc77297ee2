import { sumOf } from '../basics/numbers.js';
import { minutesWithin } from '../classes/classLength.js';
import { classesOfDay, shortClassFor } from '../classes/recommend.js';
import { METHOD_WORKOUTS } from '../vocabulary.js';
import { minutesFreeAfter } from '../workouts/activity.js';
import { minutesOfAll, shareTime } from './dayLength.js';
import { workoutsOf } from './progress.js';

/** What a first week of the method would be with these answers. Without a `block`, its days have no `lesson`. */
export function previewWeek(answers, block, classesById) {
  const profile = { ...answers, minutes: answers.usualMinutes };
  const withMinutes = (lesson) => ({
    lesson,
    minutes: lesson ? minutesWithin(lesson, profile.minutes) : 0,
  });
  const weekdays = [...profile.weekdays].sort();
  const workouts = METHOD_WORKOUTS.slice(0, weekdays.length).map(({ title }, index) => ({
    weekday: weekdays[index],
    title,
    ...withMinutes(block && classesOfDay(block.days[index], profile, classesById)[0]),
  }));
  if (weekdays.length === workouts.length) return workouts;

  const minutesFree = minutesFreeAfter(sumOf(workouts, ({ minutes }) => minutes));
  const extra = shortClassFor(minutesFree, [...classesById.values()], profile);
  return [
    ...workouts,
    {
      weekday: weekdays.at(-1),
      title: extra?.title ?? 'A short class',
      ...withMinutes(extra),
      isOptional: true,
    },
  ];
}

/** The same for a program that follows its own days in place of her weekdays. */
export function previewProgramWeek(answers, program, classesById) {
  return workoutsOf(program.days.slice(0, 7)).flatMap((day) => {
    const lessons = classesOfDay(day, answers, classesById).filter(Boolean);
    if (lessons.length === 0) return [];
    const minutes = minutesOfAll(shareTime(lessons, answers.usualMinutes));
    const [lesson] = lessons;
    return { dayIndex: day.dayIndex, title: day.title ?? lesson.title, lesson, minutes };
  });
}
