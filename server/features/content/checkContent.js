import { check } from '@fourte/rules/schemas/check';
import { CONTENT_KINDS } from './kinds.js';

/** Checks each `{kind, source, record}`, and returns the cleaned entries with every problem found. */
export async function checkContent({ db }, entries) {
  const problems = [];
  const valid = [];
  const knownIds = {};

  for (const [kind, { model, schema, references }] of Object.entries(CONTENT_KINDS)) {
    const stored = await db[model].findAll({ attributes: ['id'], raw: true });
    knownIds[kind] = new Set(stored.map(({ id }) => id));
    const sourceById = new Map();

    for (const entry of entries.filter((candidate) => candidate.kind === kind)) {
      const report = (field, message) => problems.push({ source: entry.source, field, message });
      const { value: record, problems: faults } = check(schema, entry.record);
      // A faulty record still counts as present, so that its fault is reported only once.
      knownIds[kind].add((record ?? entry.record)?.id);
      if (faults) {
        for (const { path, message } of faults) report(path.join('.'), message);
        continue;
      }
      if (sourceById.has(record.id)) report('id', `${sourceById.get(record.id)} has this id too.`);
      sourceById.set(record.id, entry.source);
      for (const target of references?.(record) ?? []) {
        if (!knownIds[target.kind].has(target.id)) {
          report(target.field, `"${target.id}" isn’t among the ${target.kind}.`);
        }
      }
      valid.push({ ...entry, record });
    }
  }
  return { valid, problems };
}
