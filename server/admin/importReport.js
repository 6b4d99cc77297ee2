import { CONTENT_KINDS, KIND_NAMES } from '../features/content/kinds.js';
import { describeProblem } from '../features/content/problems.js';
import { printable, timeIn, titleOf } from './output.js';

const LONGEST_SHOWN = 60;

/** A field's value, if it is short and plain enough to print. */
function showValue(settings, field, value) {
  if (value === null || value.length === 0) return 'none';
  if (field.endsWith('At')) return timeIn(settings, value);
  const shown = typeof value === 'string' ? `"${value}"` : String(value);
  const isPlain = [value].flat().every((item) => typeof item !== 'object');
  return isPlain && shown.length <= LONGEST_SHOWN ? shown : null;
}

function describeChange(settings, { kind, id, record, stored, fields }) {
  const name = `${KIND_NAMES[kind]} ${id}`;
  if (!stored) {
    const time = record.startsAt ?? record.publishedAt;
    return `Adds ${name}: "${titleOf(record)}"${time ? `, ${timeIn(settings, time)}` : ''}`;
  }
  const details = fields.map((field) => {
    const [before, after] = [stored, record].map((side) => showValue(settings, field, side[field]));
    const isFile = CONTENT_KINDS[kind].mediaFields?.[field];
    if (after === 'none' && (isFile || !before)) return `${field} removed`;
    return before && after && !isFile ? `${field} ${before} → ${after}` : field;
  });
  return `Changes ${name}: ${details.join('; ')}`;
}

/** A line for each record that an import adds or changes. */
export const describeChanges = (settings, { changes }) =>
  changes.map((change) => printable(describeChange(settings, change)));

export function describeWarnings({ entries, changes, warnings }) {
  const reused = changes.filter(
    ({ fields }) => fields.includes('title') && fields.includes('video'),
  );
  return [
    ...warnings.map(describeProblem),
    ...reused.map(
      ({ id, stored, record }) =>
        `"${record.title}" takes the place of "${stored.title}", in programs too. If it is another class, give it an id other than ${id}.`,
    ),
    ...entries
      .filter(({ isWithdrawn }) => isWithdrawn)
      .map(({ kind, record }) => `The ${KIND_NAMES[kind]} ${record.id} stays withdrawn.`),
  ].map((warning) => `Warning: ${warning}`);
}

export function describeCounts({ entries, changes, newFiles }) {
  const kinds = Object.keys(CONTENT_KINDS)
    .map((kind) => [kind, entries.filter((entry) => entry.kind === kind).length])
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => `${kind}: ${count}`);
  const changed = changes.filter(({ stored }) => stored).length;
  return (
    `${kinds.join(', ')}. New files: ${newFiles}. ` +
    `Records: ${changes.length - changed} new, ${changed} changed, ${entries.length - changes.length} as they were.`
  );
}
