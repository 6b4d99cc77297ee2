import { minutesWithin } from '@fourte/rules/classes/shorterVersion';
import { programDayOf } from '@fourte/rules/programs/enrollments';

/** What Class Detail and the Player need beside a class: its program `day`, or for a free pick her length today. */
export function workoutLinkOf({ lesson, enrollment, day }, { minutes }) {
  if (day) return programDayOf(enrollment, day);
  return minutesWithin(lesson, minutes) < lesson.durationMin ? { minutes } : {};
}
