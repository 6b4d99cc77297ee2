import { countOf, listOf } from '@fourte/rules/basics/text';
import { DateTime } from 'luxon';

const MEMBERS_NAMED = 5;

export const dayIn = ({ timeZone }, time) =>
  DateTime.fromJSDate(new Date(time), { zone: timeZone }).toISODate();

export const timeIn = ({ timeZone }, time) =>
  DateTime.fromJSDate(new Date(time), { zone: timeZone, locale: 'en-US' }).toFormat(
    'yyyy-MM-dd HH:mm ZZZZ',
  );

/** Text on one line, with nothing in it that could steer the terminal. */
export const printable = (text) => String(text ?? '').replace(/[\p{Cc}\p{Bidi_Control}]+/gu, ' ');

/** Rows of cells, in columns. */
export function tableOf(rows) {
  const cells = rows.map((row) => row.map(printable));
  const widths = cells[0].map((_, column) =>
    cells.reduce((widest, row) => Math.max(widest, row[column].length), 0),
  );
  return cells
    .map((row) =>
      row
        .map((cell, column) => cell.padEnd(widths[column]))
        .join('  ')
        .trimEnd(),
    )
    .join('\n');
}

export const titleOf = (record) => record.title ?? record.name ?? record.month;

/** A program from `findRunning`, and who is in it. */
export function describeRunning({ title, emails }) {
  const unnamed = emails.length - MEMBERS_NAMED;
  const names = unnamed > 0 ? [...emails.slice(0, MEMBERS_NAMED), `${unnamed} more`] : emails;
  return `This touches "${title}", with ${countOf(emails.length, 'member')} in the middle of it: ${listOf(names)}.`;
}

export const billingNote = ({ renewingProductId }) =>
  renewingProductId ? ' The store bills her until she cancels there.' : '';
