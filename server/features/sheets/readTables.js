import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { DAY_MS } from '@fourte/rules/basics/days';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/node';
import { bareName, kindNamed } from '../content/kinds.js';
import { readText, readUpTo } from '../content/readText.js';
import { findHeader, HEADER_WITHIN_ROWS } from './header.js';
import { SHEET_LAYOUTS } from './layouts.js';

const MAX_CSV_MB = 100;
const MAX_XLSX_MB = 20;
const OWN_THREAD_FROM_BYTES = 500_000;
const DELIMITERS = [',', ';', '\t', '|'];

/** The sheet that a file's or a tab's name stands for: one of `SHEET_LAYOUTS`, or undefined. */
export function sheetNamed(name) {
  const sheet = /^(class)?timings?$/.test(bareName(name)) ? 'timings' : kindNamed(name);
  return sheet in SHEET_LAYOUTS ? sheet : undefined;
}

/** Excel counts a time without a day from its first date, which is in 1899, or 1904 on old Macs. */
function textOfDate(date) {
  const time = Math.round(date / 1000) * 1000;
  const written = new Date(time).toISOString();
  if (written > '1905') return written.slice(0, 19).replace('T', ' ');
  const firstDate = Date.parse(written > '1904' ? '1904-01-01' : '1899-12-30');
  return `${Math.floor(((time - firstDate) * 24) / DAY_MS)}${written.slice(13, 19)}`;
}

const textOf = (cell) => (cell instanceof Date ? textOfDate(cell) : String(cell ?? ''));

/** A large workbook takes seconds to parse, so it gets a thread while the other files are read. */
async function readTabs(bytes) {
  if (bytes.length < OWN_THREAD_FROM_BYTES) return readExcelFile(bytes);
  const thread = new Worker(new URL('workbookThread.js', import.meta.url), { workerData: bytes });
  const [tabs] = await once(thread, 'message');
  return tabs;
}

async function readWorkbook(file, source, sheet) {
  const tabs = await readTabs(await readUpTo(file, MAX_XLSX_MB)).catch((cause) => {
    throw new Error('it is damaged, locked with a password, or not an .xlsx file', { cause });
  });
  const filled = tabs.filter(({ data }) => data.length > 0);
  const hasOwnTab = filled.some((tab) => sheetNamed(tab.sheet) === sheet);
  return filled.map((tab, index) => ({
    source: filled.length > 1 ? `${source}, tab "${tab.sheet}"` : source,
    sheet: sheetNamed(tab.sheet) ?? (index === 0 && !hasOwnTab ? sheet : undefined),
    cells: tab.data.map((row) => row.map(textOf)),
  }));
}

async function readCsv(file, source, sheet) {
  // Excel takes a first line of "sep=;" as a hint, and doesn't count it as a row.
  const text = (await readText(file, MAX_CSV_MB)).replace(/\r\n?/g, '\n').replace(/^sep=.\n/i, '');
  const delimiter = DELIMITERS.find(
    (candidate) =>
      findHeader(
        Papa.parse(text, { delimiter: candidate, preview: HEADER_WITHIN_ROWS }).data,
        sheet,
      ) >= 0,
  );
  const { data, errors } = Papa.parse(text, { delimiter: delimiter ?? ',' });
  if (delimiter && errors.length > 0) {
    throw new Error(`row ${errors[0].row + 1} has a stray quotation mark`);
  }
  return [{ source, sheet, cells: data }];
}

/**
 * The tables in a .csv or .xlsx file, as `{source, sheet, cells}` with text in every cell. A tab that is
 * named after no sheet has none, unless it is the first.
 */
export const readTables = (file, source, sheet) =>
  (/\.xlsx$/i.test(file) ? readWorkbook : readCsv)(file, source, sheet);
