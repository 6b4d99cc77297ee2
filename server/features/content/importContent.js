import { SetupError } from '../../settings.js';
import { checkContent } from './checkContent.js';
import { CONTENT_KINDS } from './kinds.js';

const ROWS_PER_INSERT = 200;

class ContentError extends SetupError {
  constructor(problems) {
    const lines = problems
      .toSorted((a, b) => a.source.localeCompare(b.source, 'en', { numeric: true }))
      .map(describeProblem);
    super([...lines, 'Nothing was imported.'].join('\n'));
    this.problems = problems;
  }
}

export const describeProblem = ({ source, field, message }) =>
  [source, field, message].filter(Boolean).join(': ');

/**
 * Adds or replaces content by id, all of it or none. Each entry is `{kind, source, record}`.
 *
 * @param [options.problems] - Those found already, to be reported with the rest.
 * @param [options.prepare] - Runs once all is known to be right, and resolves to the entries to store.
 */
export async function importContent(context, entries, { problems = [], prepare } = {}) {
  const { db, signals } = context;
  const checked = await checkContent(context, entries);
  const allProblems = [...problems, ...checked.problems];
  if (allProblems.length > 0) throw new ContentError(allProblems);
  const ready = prepare ? await prepare(checked.valid) : checked.valid;

  await db.transaction(async (transaction) => {
    for (const [kind, definition] of Object.entries(CONTENT_KINDS)) {
      const { model, toRow = (record) => record, mergeWithStored } = definition;
      const given = ready.filter((entry) => entry.kind === kind).map(({ record }) => toRow(record));
      const rows = (await mergeWithStored?.(given, context, transaction)) ?? given;
      for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
        const options = { updateOnDuplicate: Object.keys(rows[0]), returning: false, transaction };
        await db[model].bulkCreate(rows.slice(start, start + ROWS_PER_INSERT), options);
      }
    }
  });
  await signals.send('contentChanged');
}
