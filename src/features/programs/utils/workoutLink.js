import { WHOLE_CLASS } from '@fourte/rules/profile/answers';
import { minutesOfAll, shareTime } from '@fourte/rules/programs/dayLength';
import { programDayOf } from '@fourte/rules/programs/enrollments';

/** What she still has to do of a workout, as `{lesson, limit, minutes}`. Outside a program that is one class. */
export const lessonsLeftIn = ({ lesson, left }, { minutes }) =>
  left ?? shareTime([lesson], minutes);

/** Why a workout takes more time than she has. Null if it doesn't. */
export function describeOvertime(workout, profile) {
  const left = lessonsLeftIn(workout, profile);
  if (!profile.minutes || minutesOfAll(left) <= profile.minutes) return null;
  return left.length > 1
    ? `Together they can’t be cut to ${profile.minutes} minutes.`
    : `It has no ${profile.minutes}-minute version.`;
}

/** The classes that follow a workout's next one, as a sentence. Null if none does. */
export function describeLaterLessons(workout, profile) {
  const later = lessonsLeftIn(workout, profile)
    .slice(1)
    .flatMap(({ lesson, minutes }) => (lesson ? `${lesson.title}, ${minutes} min` : []));
  return later.length > 0 ? `Then ${later.join(', and ')}.` : null;
}

/**
 * What Class Detail and the Player need beside a class: its program `day` with its `share` of her time,
 * or for a free pick her length today. A length that she set in Adjust today is always passed on, so
 * that it also holds for a workout that she has begun.
 */
export function workoutLinkOf(workout, profile) {
  const { lesson, enrollment, day } = workout;
  const [{ limit, minutes }] = lessonsLeftIn(workout, profile);
  const isShortPick = !day && minutes < lesson.durationMin;
  return {
    ...(day && programDayOf(enrollment, day)),
    ...(limit < profile.minutes && { share: limit }),
    ...((profile.hasSetMinutesToday || isShortPick) && { minutes: limit ?? WHOLE_CLASS }),
  };
}
