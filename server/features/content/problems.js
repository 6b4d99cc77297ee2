import { SetupError } from '../../settings.js';

// A problem is `{source, field, message}`. The source names the file and the record in it.

/**
 * A problem with one `field` of an entry, such as `moves.2.startSec`. An entry from a sheet words it
 * by row and column, or as null where the sheet's reader has already reported that cell.
 */
export function problemAt(entry, field, message) {
  const problem = { source: entry.source, field, message };
  return entry.locate ? entry.locate(problem) : problem;
}

export const describeProblem = ({ source, field, message }) =>
  [source, field, message].filter(Boolean).join(': ');

const byName = new Intl.Collator('en', { numeric: true });

class ContentError extends SetupError {
  constructor(problems) {
    const sorted = problems.toSorted((a, b) => byName.compare(a.source, b.source));
    super([...new Set(sorted.map(describeProblem)), 'Nothing was imported.'].join('\n'));
    this.problems = problems;
  }
}

export function refuseIfAny(found) {
  const problems = found.filter(Boolean);
  if (problems.length > 0) throw new ContentError(problems);
}
