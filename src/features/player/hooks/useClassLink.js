import { VERSION_LENGTHS } from '@fourte/rules/classes/classLength';
import { check } from '@fourte/rules/schemas/check';
import { programDayLinkSchema } from '@fourte/rules/schemas/workoutLog';
import { useTrainingProfile } from '@/shared/state/useTrainingProfile';

/**
 * What a link to a class asks for: its `programDay`, if any, and `limitMin`, her length or null for the whole class.
 * That is the link's own, then her kept workout's, then for a program's workout its share of the time that she has today.
 */
export function useClassLink(params, kept) {
  const { minutes } = useTrainingProfile();
  const programDay = check(programDayLinkSchema, params).value;
  const usual = programDay ? (params.share ?? minutes) : null;
  const asked = params.minutes ?? (kept ? kept.limitMin : usual);
  return { programDay, limitMin: VERSION_LENGTHS.includes(Number(asked)) ? Number(asked) : null };
}
