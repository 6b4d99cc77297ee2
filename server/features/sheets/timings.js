import { idOf } from '../content/storedRecords.js';

const STEP_FIELD = /^moves\.(\d+)\.(.+)$/;

export const withoutBlanks = (values) =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined));

function repsOf({ reps, repsBeginner, repsIntermediate, repsAdvanced }) {
  if ((repsBeginner ?? repsIntermediate ?? repsAdvanced) === undefined) return reps;
  return {
    ...reps,
    ...withoutBlanks({
      beginner: repsBeginner,
      intermediate: repsIntermediate,
      advanced: repsAdvanced,
    }),
  };
}

function stepOf(values, section) {
  const { round, moveId, side, startSec, endSec, tempo } = values;
  const lengthSec = values.lengthSec ?? (endSec === undefined ? undefined : endSec - startSec);
  const step = {
    section,
    round,
    moveId,
    side: side === 'both' ? null : side,
    startSec,
    lengthSec,
    reps: repsOf(values),
    tempo,
  };
  const isWhole = [section, moveId, startSec, lengthSec].every((value) => value !== undefined);
  return isWhole ? step : withoutBlanks(step);
}

/** The rows of a timings sheet by class. An empty class or section is the one above, as in merged cells. */
export function groupTimings(source, { rows, locate }) {
  const byClass = new Map();
  let id;
  for (const row of rows) {
    id = row.values.classId ?? id;
    if (!byClass.has(id)) {
      byClass.set(id, { id, source: `${source}, row ${row.number}`, rows: [], moves: [], locate });
    }
    const timings = byClass.get(id);
    timings.moves.push(stepOf(row.values, row.values.section ?? timings.moves.at(-1)?.section));
    timings.rows.push(row);
  }
  return [...byClass.values()];
}

function locateInTimings({ rows, locate }, { field, message }) {
  const [, index = 0, stepField = 'classId'] = STEP_FIELD.exec(field) ?? [];
  const row = rows[index];
  // Rows below the first take their section from it.
  if (stepField === 'section' && index > 0 && !row.values.section) return null;
  if (
    stepField !== 'lengthSec' ||
    row.values.lengthSec !== undefined ||
    !('endSec' in row.values)
  ) {
    return locate(row, stepField, message);
  }
  // This length is worked out from the start, which has its own fault if it isn't a number.
  return row.values.startSec >= 0
    ? locate(
        row,
        'endSec',
        row.values.endSec <= row.values.startSec ? 'This isn’t after the start.' : message,
      )
    : null;
}

/** Gives each class's timings to its entry. For a class that has none, they are a change to the stored one. */
export function attachTimings(entries, allTimings, { areClassesUnread }) {
  const classes = new Map(
    entries.filter(({ kind }) => kind === 'classes').map((entry) => [idOf(entry.record), entry]),
  );
  const timed = new Map();
  const problems = [];
  for (const timings of allTimings) {
    const { id, source, moves } = timings;
    const own = id ? classes.get(id) : undefined;
    // Its class may be one that couldn't be read, or that lacks its id.
    if (!own && (areClassesUnread || classes.has(undefined))) continue;
    const entry = own ?? { kind: 'classes', source, record: withoutBlanks({ id }), isRow: true };
    if (entry.record.moves?.length > 0 || timed.has(entry)) {
      problems.push({ source, message: `The class "${id}" has timings in another file too.` });
    } else if (!id) {
      problems.push(locateInTimings(timings, { field: 'id', message: 'The class is missing.' }));
    } else {
      timed.set(entry, {
        ...entry,
        // The moves now say what a class without timings said with these two.
        record: { demands: null, exercises: [], ...entry.record, moves },
        locate(problem) {
          if (!own || problem.field.startsWith('moves')) return locateInTimings(timings, problem);
          return own.locate ? own.locate(problem) : problem;
        },
      });
    }
  }
  return {
    entries: [...new Set([...entries, ...timed.keys()])].map((entry) => timed.get(entry) ?? entry),
    problems,
  };
}
