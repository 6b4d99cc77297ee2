// A draft is a workout under way: `{durationMin, positionSec, furthestSec, playedSec, …}`.

export const hasBarelyPlayed = ({ playedSec }) => playedSec < 60;

/** She reached the last tenth, or did it without the video. */
export const didWholeClass = (draft) =>
  hasBarelyPlayed(draft) || draft.furthestSec >= draft.durationMin * 54;

export const minutesToLog = (draft) =>
  didWholeClass(draft) ? draft.durationMin : Math.round(draft.playedSec / 60);

/**
 * The loads that the Log sheet opens with: each planned one that she got to, with what she entered in its place,
 * less those that she took out, and then those that she added.
 */
export function loadsToLog(draft, planned) {
  const reached = planned.filter(
    ({ startSec }) => didWholeClass(draft) || startSec < draft.furthestSec,
  );
  const loads = new Map(reached.map(({ startSec, ...load }) => [load.exercise, load]));
  for (const [exercise, entered] of Object.entries(draft.loads)) loads.set(exercise, entered);
  return [...loads.values()].filter(Boolean);
}
