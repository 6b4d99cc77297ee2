// A class's `moves` are its steps in order, each with `startSec` and `lengthSec`. Gaps are rest.

// Within this long of a move's start, "previous" means the move before it and not this one again.
const RESTART_GRACE_SEC = 3;

export const endOf = (step) => step.startSec + step.lengthSec;

export const nextMoveStart = (steps, positionSec) =>
  steps.find(({ startSec }) => startSec > positionSec)?.startSec ?? positionSec;

export const previousMoveStart = (steps, positionSec) =>
  steps.filter(({ startSec }) => startSec < positionSec - RESTART_GRACE_SEC).at(-1)?.startSec ?? 0;

/** How long a class really runs. Its `durationMin` is only a label, which stands in until the video is measured. */
export const lengthSecOf = ({ lengthSec, durationMin }) => lengthSec ?? durationMin * 60;

function sectionsFromSteps(steps) {
  const sections = [];
  for (const step of steps) {
    if (sections.at(-1)?.name === step.section) sections.at(-1).steps.push(step);
    else sections.push({ name: step.section, steps: [step], startSec: step.startSec });
  }
  return sections;
}

function sectionsFromChapters({ chapters, title }) {
  const marks = chapters?.length > 0 ? chapters : [{ name: title, startSec: 0 }];
  return marks.map((chapter) => ({ ...chapter, steps: [] }));
}

/**
 * The parts of a class, as `{name, steps, startSec, lengthSec}`. Together they span it.
 * Without timed moves they are the video's chapters, or else one part named after the class.
 */
export function sectionsOf(lesson) {
  const sections =
    lesson.moves.length > 0 ? sectionsFromSteps(lesson.moves) : sectionsFromChapters(lesson);
  return sections.map((section, index) => {
    const startSec = index > 0 ? section.startSec : 0;
    const endSec = sections[index + 1]?.startSec ?? lengthSecOf(lesson);
    return { ...section, startSec, lengthSec: endSec - startSec };
  });
}

export const roundsOf = (steps) => Math.max(1, ...steps.map(({ round }) => round ?? 1));

/** The first step of each move. */
export const distinctMoves = (steps) =>
  steps.filter((step) => step === steps.find(({ move }) => move.id === step.move.id));

/** Whether a step, or a logged load, is a set: it has reps, or `seconds` with dumbbells. */
export const isSet = ({ reps, seconds }) => Boolean(reps || seconds);

/** The moves that are counted in reps. */
export const countedMoves = (steps) => distinctMoves(steps.filter(({ reps }) => reps));
