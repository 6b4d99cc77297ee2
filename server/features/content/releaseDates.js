import { CONTENT_KINDS } from './kinds.js';

/** The stored records of a kind by id, as the import would leave them. Its own have a `source`. */
async function afterImport(db, entries, kind, attributes) {
  const stored = await db[CONTENT_KINDS[kind].model].findAll({ attributes, raw: true });
  const incoming = entries
    .filter((entry) => entry.kind === kind)
    .map(({ record, source }) => ({ ...record, source }));
  return new Map(
    [...stored, ...incoming].map((record) => [
      record.id,
      { ...record, publishedAt: new Date(record.publishedAt) },
    ]),
  );
}

function* repeatedBlocks(programs) {
  const blocks = new Map();
  for (const program of programs.filter(({ blockNumber }) => blockNumber)) {
    const other = blocks.get(program.blockNumber);
    if (other) {
      yield {
        source: program.source ?? other.source,
        field: 'blockNumber',
        message: `"${other.id}" and "${program.id}" are both block ${program.blockNumber}.`,
      };
    }
    blocks.set(program.blockNumber, program);
  }
}

function* mistimedClasses(programs, classes, now) {
  const usersOf = new Map();
  for (const program of programs.toSorted((a, b) => a.publishedAt - b.publishedAt)) {
    for (const { id } of CONTENT_KINDS.programs.references(program)) {
      if (classes.has(id)) usersOf.set(id, (usersOf.get(id) ?? new Set()).add(program));
    }
  }
  for (const [id, [...users]] of usersOf) {
    const lesson = classes.get(id);
    const [first] = users;
    const isLate = lesson.publishedAt > Math.max(first.publishedAt, now);
    const isEarly =
      first.publishedAt > Math.max(lesson.publishedAt, now) &&
      users.some(({ blockNumber }) => blockNumber);
    if (isLate || isEarly) {
      yield {
        source: lesson.source ?? first.source,
        field: 'publishedAt',
        message: `The class "${id}" would come out ${isLate ? 'after' : 'before'} its program "${first.id}" (${first.publishedAt.toISOString()}). Give both the same time.`,
      };
    }
  }
}

/**
 * A program's classes are out when it is, and those of a method block no sooner.
 * Either side can come from an earlier import, so this reads what is stored too.
 */
export async function findReleaseProblems({ db, now }, entries) {
  const classes = await afterImport(db, entries, 'classes', ['id', 'publishedAt']);
  const programs = [...(await afterImport(db, entries, 'programs')).values()];
  return [...repeatedBlocks(programs), ...mistimedClasses(programs, classes, now())].filter(
    ({ source }) => source,
  );
}
