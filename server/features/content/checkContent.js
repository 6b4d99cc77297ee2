import { checkFully } from '@fourte/rules/schemas/checkFully';
import { CONTENT_KINDS } from './kinds.js';
import { findReleaseProblems } from './releaseDates.js';

/** Checks each `{kind, source, record}`, and returns the cleaned entries with every problem found. */
export async function checkContent(context, entries) {
  const problems = [];
  const valid = [];
  const knownIds = {};

  for (const [kind, { model, schema, references }] of Object.entries(CONTENT_KINDS)) {
    const stored = await context.db[model].findAll({ attributes: ['id'], raw: true });
    knownIds[kind] = new Set(stored.map(({ id }) => id));
    const sourceById = new Map();
    const targets = [];

    for (const entry of entries.filter((candidate) => candidate.kind === kind)) {
      const report = (field, message) => problems.push({ source: entry.source, field, message });
      const { soundPart: record, problems: faults } = checkFully(schema, entry.record);
      for (const { path, message } of faults) report(path.join('.'), message);
      if (faults.length === 0) valid.push({ ...entry, record });

      // A faulty record still counts as present, so that its fault is reported only once.
      knownIds[kind].add(record.id);
      if (sourceById.has(record.id)) report('id', `${sourceById.get(record.id)} has this id too.`);
      sourceById.set(record.id, entry.source);
      for (const target of references?.(record) ?? []) targets.push({ ...target, report });
    }

    // These wait for the whole kind, because a move may name one that comes after it.
    for (const target of targets) {
      if (typeof target.id === 'string' && !knownIds[target.kind].has(target.id)) {
        target.report(target.field, `"${target.id}" isn’t among the ${target.kind}.`);
      }
    }
  }
  return { valid, problems: [...problems, ...(await findReleaseProblems(context, valid))] };
}
