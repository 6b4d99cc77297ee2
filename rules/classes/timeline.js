// A class's `moves` are its steps in order, each with `startSec` and `lengthSec`. Gaps are rest.

// Within this long of a move's start, "previous" means the move before it and not this one again.
const RESTART_GRACE_SEC = 3;

export const endOf = (step) => step.startSec + step.lengthSec;

/** The index of the step under way, or of the coming one during a rest. After the last, it stays the last. */
export function stepIndexAt(steps, positionSec) {
  const index = steps.findIndex((step) => positionSec < endOf(step));
  return index === -1 ? steps.length - 1 : index;
}

/** What the countdown counts: the step under way, or the rest before it. */
export function countdownAt(steps, positionSec) {
  const index = stepIndexAt(steps, positionSec);
  const step = steps[index];
  if (positionSec >= step.startSec) {
    return { leftSec: Math.max(0, endOf(step) - positionSec), lengthSec: step.lengthSec };
  }
  return {
    leftSec: step.startSec - positionSec,
    lengthSec: step.startSec - (index > 0 ? endOf(steps[index - 1]) : 0),
  };
}

export const nextMoveStart = (steps, positionSec) =>
  steps.find(({ startSec }) => startSec > positionSec)?.startSec ?? positionSec;

export const previousMoveStart = (steps, positionSec) =>
  steps.filter(({ startSec }) => startSec < positionSec - RESTART_GRACE_SEC).at(-1)?.startSec ?? 0;

/** Runs of steps with one section name, as `{name, steps, startSec, lengthSec}`. Together they span the class. */
export function sectionsOf({ moves, durationMin }) {
  const sections = [];
  for (const step of moves) {
    if (sections.at(-1)?.name === step.section) sections.at(-1).steps.push(step);
    else {
      sections.push({
        name: step.section,
        steps: [step],
        startSec: sections.length > 0 ? step.startSec : 0,
      });
    }
  }
  return sections.map((section, index) => ({
    ...section,
    lengthSec: (sections[index + 1]?.startSec ?? durationMin * 60) - section.startSec,
  }));
}

export const roundsOf = (steps) => Math.max(1, ...steps.map(({ round }) => round ?? 1));

/** The first step of each move. */
export const distinctMoves = (steps) =>
  steps.filter((step) => step === steps.find(({ move }) => move.id === step.move.id));

/** The moves that are counted in reps, which are the ones that she logs. */
export const countedMoves = (steps) => distinctMoves(steps.filter(({ reps }) => reps));
