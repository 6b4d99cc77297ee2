import { checkContent } from './checkContent.js';
import { CONTENT_KINDS } from './kinds.js';
import { refuseIfAny } from './problems.js';
import { keepWhileLinked } from './storedMedia.js';

const ROWS_PER_INSERT = 200;

const replacedKeysOf = ({ kind, stored, record }) =>
  Object.keys(CONTENT_KINDS[kind].mediaFields ?? {})
    .filter((field) => stored?.[field] && stored[field] !== record[field])
    .map((field) => stored[field]);

/** Has every server process follow a change to content of these kinds. */
export async function announceChange({ signals }, kinds) {
  await signals.send('contentChanged');
  if (kinds.includes('liveSessions')) await signals.send('liveChanged');
}

/** Writes checked entries, all of them or none. */
export async function writeContent(context, entries) {
  const { db } = context;
  await db.transaction(async (transaction) => {
    for (const [kind, definition] of Object.entries(CONTENT_KINDS)) {
      const { model, toRow = (record) => record, mergeWithStored } = definition;
      const given = entries
        .filter((entry) => entry.kind === kind)
        .map(({ record, lengthSec }) => toRow(record, lengthSec));
      const rows = (await mergeWithStored?.(given, context, transaction)) ?? given;
      for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
        const options = { updateOnDuplicate: Object.keys(rows[0]), returning: false, transaction };
        await db[model].bulkCreate(rows.slice(start, start + ROWS_PER_INSERT), options);
      }
    }
    await keepWhileLinked(context, entries.flatMap(replacedKeysOf), transaction);
  });
  await announceChange(
    context,
    entries.map(({ kind }) => kind),
  );
}

/** Checks and writes whole records, each as `{kind, source, record}`, whose files are stored already. */
export async function importContent(context, entries) {
  const { valid, problems } = await checkContent(context, entries);
  refuseIfAny(problems);
  await writeContent(context, valid);
}
