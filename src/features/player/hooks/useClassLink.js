import { SHORTER_LENGTHS } from '@fourte/rules/profile/answers';
import { check } from '@fourte/rules/schemas/check';
import { programDayLinkSchema } from '@fourte/rules/schemas/workoutLog';
import { useTrainingProfile } from '@/shared/state/useTrainingProfile';

/**
 * What a link to a class asks for: its `programDay`, if any, and `limitMin`, her length or null for the whole class.
 * That is the link's own, then her kept workout's, then for a program's workout the time that she has today.
 */
export function useClassLink(params, kept) {
  const { minutes } = useTrainingProfile();
  const programDay = check(programDayLinkSchema, params).value;
  const usual = programDay ? minutes : null;
  const asked = params.minutes ?? (kept ? kept.limitMin : usual);
  return { programDay, limitMin: SHORTER_LENGTHS.includes(Number(asked)) ? Number(asked) : null };
}
