import { distance } from 'fastest-levenshtein';
import { bareName } from '../content/kinds.js';
import { SHEET_LAYOUTS } from './layouts.js';

export const HEADER_WITHIN_ROWS = 20;

const OWN_NOTES = /^(#|notes?\b|comments?\b)/i;

/** Each `[name, field]` by which a sheet's columns are known. */
function namesOf(sheet) {
  const { columns, aliases = {} } = SHEET_LAYOUTS[sheet];
  return [...Object.keys(columns).map((field) => [field, field]), ...Object.entries(aliases)].map(
    ([name, field]) => [bareName(name), field],
  );
}

/** "Length (min)" and "Starts at (UTC)" say that their cells mean something else than the field's do. */
function changesMeaning(remark, field) {
  if (field.endsWith('Sec')) return /^(m|min\w*)$/i.test(remark);
  return field.endsWith('At') && !/^(optional|required|yyyy)/i.test(remark);
}

/** The field that a heading names. It may have a remark in brackets, as in "Protein (g)". */
function fieldNamed(heading, sheet) {
  const fields = new Map(namesOf(sheet));
  if (fields.has(bareName(heading))) return fields.get(bareName(heading));
  const [, name = '', remark] = /^([^(]*)\((.*)\)/s.exec(heading.normalize('NFKC')) ?? [];
  const field = fields.get(bareName(name));
  return field && !changesMeaning(remark, field) ? field : undefined;
}

/** The index of the row that names the columns, which may be below a title. */
export const findHeader = (cells, sheet) =>
  cells
    .slice(0, HEADER_WITHIN_ROWS)
    .findIndex((row) => row.filter((cell) => fieldNamed(cell, sheet)).length >= 2);

const resembles = (typed, name) =>
  name.length > 3 && (typed.includes(name) || distance(typed, name) <= (name.length > 4 ? 2 : 1));

/**
 * A header's `columns`, as `{heading, index, field}`, with its `faults` and the `unused` headings.
 * An unknown heading that resembles a missing one is a fault: a mistyped "Demands" must not pass for none.
 */
export function readHeader(headings, sheet) {
  const all = headings.map((heading, index) => ({
    heading,
    index,
    field: fieldNamed(heading, sheet),
  }));
  const columns = all.filter(({ field }) => field);
  const missing = namesOf(sheet).filter(
    ([, field]) => !columns.some((column) => column.field === field),
  );
  const faults = [];
  const unused = [];
  for (const column of all.filter(({ heading }) => heading && !OWN_NOTES.test(heading))) {
    const first = columns.find(({ field }) => field === column.field);
    const [, meant] = missing.find(([name]) => resembles(bareName(column.heading), name)) ?? [];
    if (first === column) continue;
    if (first) faults.push([column, `The column "${first.heading}" holds this already.`]);
    else if (meant) {
      faults.push([
        column,
        `If this is "${meant}", name it so. If not, start its name with "Note".`,
      ]);
    } else unused.push(column.heading);
  }
  return { columns, faults, unused };
}
