import { breakOn } from './breaks.js';

/**
 * The part of her training profile that changes from day to day.
 *
 * @param [adjustment] - Her last answers in "Adjust today". They hold for their `day` alone, and
 *   an answer that she didn't give is left out.
 */
export function circumstancesOf(profile, { adjustment, breaks, today }) {
  const { minutes, energy, equipment } =
    adjustment && adjustment.day === today ? adjustment.answers : {};
  return {
    minutes: minutes === undefined ? (profile.usualMinutes ?? null) : minutes,
    hasSetMinutesToday: minutes !== undefined,
    energy: energy ?? 'good',
    equipment: equipment ?? breakOn(breaks, today)?.equipment ?? profile.equipment,
    ownEquipment: profile.equipment,
    breaks,
  };
}

/** Her training profile as it will stand on another date, when today's answers no longer hold. With no date, as it usually stands. */
export function profileOn(date, profile) {
  if (date === profile.today) return profile;
  const usual = { ...profile, equipment: profile.ownEquipment ?? profile.equipment };
  return { ...usual, ...circumstancesOf(usual, { breaks: profile.breaks ?? [], today: date }) };
}
