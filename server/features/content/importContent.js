import { SetupError } from '../../settings.js';
import { checkContent } from './checkContent.js';
import { CONTENT_KINDS } from './kinds.js';

const ROWS_PER_INSERT = 200;

export class ContentError extends SetupError {
  constructor(problems) {
    const lines = problems.map(({ source, field, message }) =>
      [source, field, message].filter(Boolean).join(': '),
    );
    super([...lines, 'Nothing was imported.'].join('\n'));
    this.problems = problems;
  }
}

/** Adds or replaces content by id, all of it or none. Each entry is `{kind, source, record}`. */
export async function importContent(context, entries) {
  const { db, signals } = context;
  const { valid, problems } = await checkContent(context, entries);
  if (problems.length > 0) throw new ContentError(problems);

  await db.transaction(async (transaction) => {
    for (const [kind, { model, toRow = (record) => record }] of Object.entries(CONTENT_KINDS)) {
      const rows = valid.filter((entry) => entry.kind === kind).map(({ record }) => toRow(record));
      for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
        const options = { updateOnDuplicate: Object.keys(rows[0]), returning: false, transaction };
        await db[model].bulkCreate(rows.slice(start, start + ROWS_PER_INSERT), options);
      }
    }
  });
  await signals.send('contentChanged');
}
