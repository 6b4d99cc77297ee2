import { bareName } from '../content/kinds.js';
import { CellFault } from './cells.js';
import { findHeader, readHeader } from './header.js';
import { SHEET_LAYOUTS } from './layouts.js';

const MEANS_EMPTY = /^([-–—]|n\/a)$/i;
const FAILED_FORMULA = /^#(REF!|N\/A|VALUE!|NAME\?|DIV\/0!|ERROR!)$/;

// No schema takes this, so a row with an unreadable cell is never imported.
const UNREADABLE = NaN;

function tidy(cell = '') {
  const text = cell
    .replace(/[\u200b\ufeff\r]/g, '')
    .replaceAll('\u00a0', ' ')
    .trim()
    .normalize();
  return MEANS_EMPTY.test(text) ? '' : text;
}

/** A column's reader, which gives `{value}` or `{fault}`. Most cells repeat, so each text is read once. */
function columnReader(read) {
  const results = new Map();
  function readCell(cell) {
    try {
      if (FAILED_FORMULA.test(cell)) throw new CellFault(`Its formula gives ${cell}`);
      return { value: cell ? read(cell) : undefined };
    } catch (error) {
      if (!(error instanceof CellFault)) throw error;
      return { value: UNREADABLE, fault: error.message };
    }
  }
  return (cell) => results.get(cell) ?? results.set(cell, readCell(tidy(cell))).get(cell);
}

/**
 * Reads a table's `rows` as `{number, values}`, with no value for an empty cell. `rows` is null if the
 * table can't be read at all. `locate(row, field, message)` words a problem by its row and column.
 */
export function readRows({ source, sheet, cells }, { timeZone }) {
  const start = findHeader(cells, sheet);
  if (start < 0) {
    const [first, second] = Object.keys(SHEET_LAYOUTS[sheet].columns);
    const message = `No row names the columns, such as "${first}" and "${second}".`;
    return { rows: null, notes: [], problems: [{ source, message }] };
  }
  const headings = cells[start].map(tidy);
  const { columns, faults, unused } = readHeader(headings, sheet);
  const problemAt = (number, column, message) => ({
    source: number ? `${source}, row ${number}` : source,
    field: column && `column "${column.heading}"`,
    message,
  });
  const problems = faults.map((fault) => problemAt(null, ...fault));

  const isFilled = (row) =>
    columns.some(({ index, heading }) => row[index] && ![heading, ''].includes(tidy(row[index])));
  const filled = cells
    .map((row, index) => ({ row, number: index + 1 }))
    .slice(start + 1)
    .filter(({ row }) => isFilled(row));
  const overflowing = filled.find(({ row }) =>
    row.some((cell, index) => !headings[index] && tidy(cell)),
  );
  if (overflowing) {
    const message =
      'A cell is in a column without a name. In a CSV file, text with a comma needs quotation marks.';
    problems.push(problemAt(overflowing.number, null, message));
  }
  if (problems.length > 0) return { rows: null, notes: [], problems };

  const notes = new Set(
    unused.map(
      (heading) => `Passed over the column "${heading}" of ${source}: No field has this name.`,
    ),
  );
  const columnOf = (field) => columns.find((column) => bareName(column.field) === bareName(field));
  const wholeSheet = {
    timeZone,
    note: (sentence) => notes.add(`In ${source}, ${sentence}`),
    cellsOf(field) {
      const index = columnOf(field)?.index;
      return [...new Set(filled.map(({ row }) => row[index]))].map((cell) => tidy(cell));
    },
  };
  const readers = columns.map(({ field }) => {
    const read = SHEET_LAYOUTS[sheet].columns[field];
    return columnReader(read.readerFor?.(field, wholeSheet) ?? read);
  });
  const rows = filled.map(({ row, number }) => {
    const values = {};
    columns.forEach((column, position) => {
      const { value, fault } = readers[position](row[column.index]);
      values[column.field] = value;
      if (fault) problems.push(problemAt(number, column, fault));
    });
    return { number, values };
  });

  function locate({ number, values }, field, message) {
    const column = columnOf(field) ?? columnOf(field.split('.')[0]);
    if (Object.is(values[column?.field], UNREADABLE)) return null;
    if (!message.endsWith('is missing.')) return problemAt(number, column, message);
    return column
      ? problemAt(number, column, 'Fill this in.')
      : problemAt(null, null, `Add the column "${field}".`);
  }
  return { rows, notes: [...notes], problems, locate };
}
