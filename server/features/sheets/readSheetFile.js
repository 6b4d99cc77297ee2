import { SHEET_LAYOUTS } from './layouts.js';
import { readRows } from './readRows.js';
import { readTables } from './readTables.js';
import { groupTimings, withoutBlanks } from './timings.js';

function readTable(table, settings) {
  const { source, sheet } = table;
  if (!sheet) return { notes: [`Passed over ${source}: No kind of record has that name.`] };
  const { rows, locate, ...said } = readRows(table, settings);
  if (!rows) return { ...said, unreadKinds: [sheet] };
  if (sheet === 'timings') return { ...said, timings: groupTimings(source, { rows, locate }) };

  const { toRecord = (values) => values } = SHEET_LAYOUTS[sheet];
  const entries = rows.map((row) => ({
    kind: sheet,
    source: `${source}, row ${row.number}`,
    record: withoutBlanks(toRecord(row.values)),
    isRow: true,
    locate: ({ field, message }) => locate(row, field, message),
  }));
  return { ...said, entries };
}

/** What each table of a spreadsheet holds: any of `{entries, timings, notes, problems, unreadKinds}`. */
export async function readSheetFile(file, source, sheet, settings) {
  let tables;
  try {
    tables = await readTables(file, source, sheet);
  } catch (error) {
    const message = `This can’t be read (${error.message}).`;
    return [{ problems: [{ source, message }], unreadKinds: [sheet] }];
  }
  return tables.map((table) => readTable(table, settings));
}
