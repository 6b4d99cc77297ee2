import { minutesWithin } from '@fourte/rules/classes/shorterVersion';
import { WHOLE_CLASS } from '@fourte/rules/profile/answers';
import { programDayOf } from '@fourte/rules/programs/enrollments';

/**
 * What Class Detail and the Player need beside a class: its program `day`, or for a free pick her length today.
 * A length that she set in Adjust today is always passed on, so that it also holds for a workout that she has begun.
 */
export function workoutLinkOf({ lesson, enrollment, day }, { minutes, hasSetMinutesToday }) {
  const isShortPick = !day && minutesWithin(lesson, minutes) < lesson.durationMin;
  return {
    ...(day && programDayOf(enrollment, day)),
    ...((hasSetMinutesToday || isShortPick) && { minutes: minutes ?? WHOLE_CLASS }),
  };
}
