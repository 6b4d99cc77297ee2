import { listOf } from '@fourte/rules/basics/text';
import { checkFully } from '@fourte/rules/schemas/checkFully';
import { findConflicts } from './conflicts.js';
import { CONTENT_KINDS, KIND_NAMES } from './kinds.js';
import { problemAt } from './problems.js';
import { idOf, requiredFieldsOf } from './storedRecords.js';

/** A change to a record that isn't there has one fault, its id, however many fields it lacks. */
function mistypedIdOf({ kind, record }, required) {
  const missing = idOf(record) ? required.filter((field) => record[field] === undefined) : [];
  if (missing.length < Math.max(2, required.length / 2)) return null;
  const message = `There is no ${KIND_NAMES[kind]} "${idOf(record)}" to change. A new one also needs ${listOf(missing)}.`;
  return [{ path: ['id'], message }];
}

/**
 * Checks each `{kind, source, record}`, and returns the cleaned entries with every problem found.
 * `unreadKinds` have records that couldn't be read, so whatever refers to such a kind is let be.
 */
export async function checkContent(context, entries, unreadKinds = []) {
  const problems = [];
  const valid = [];
  const knownIds = {};
  const unsure = new Set(unreadKinds);

  for (const [kind, { model, schema, references }] of Object.entries(CONTENT_KINDS)) {
    const stored = await context.db[model].findAll({
      attributes: ['id'],
      paranoid: false,
      raw: true,
    });
    knownIds[kind] = new Set(stored.map(({ id }) => id));
    const required = requiredFieldsOf(kind);
    const sourceById = new Map();
    const targets = [];

    for (const entry of entries.filter((candidate) => candidate.kind === kind)) {
      const report = (field, message) => problems.push(problemAt(entry, field, message));
      const { soundPart: record, problems: faults } = checkFully(schema, entry.record);
      if (faults.length === 0) valid.push({ ...entry, record });
      for (const { path, message } of mistypedIdOf(entry, required) ?? faults) {
        report(path.join('.'), message);
      }

      // A faulty record still counts as present, so that its fault is reported only once.
      knownIds[kind].add(record.id);
      if (entry.record && typeof record.id !== 'string') unsure.add(kind);
      if (sourceById.has(record.id)) report('id', `${sourceById.get(record.id)} has this id too.`);
      sourceById.set(record.id, entry.source);
      for (const target of references?.(record) ?? []) targets.push({ ...target, report });
    }

    // These wait for the whole kind, because a move may name one that comes after it.
    for (const { kind: targetKind, id, field, report } of targets) {
      if (typeof id === 'string' && !knownIds[targetKind].has(id) && !unsure.has(targetKind)) {
        report(field, `There is no ${KIND_NAMES[targetKind]} "${id}".`);
      }
    }
  }
  return { valid, problems: [...problems, ...(await findConflicts(context, valid))] };
}
