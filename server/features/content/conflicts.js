import { CONTENT_KINDS } from './kinds.js';
import { problemAt } from './problems.js';

/** The records of a kind that members would get after the import. Its own carry their `entry`. */
async function afterImport(db, entries, kind, attributes) {
  const stored = await db[CONTENT_KINDS[kind].model].findAll({ attributes, raw: true });
  const incoming = entries
    .filter((entry) => entry.kind === kind && !entry.isWithdrawn)
    .map((entry) => ({ ...entry.record, entry }));
  return [...new Map([...stored, ...incoming].map((record) => [record.id, record])).values()];
}

/** A problem at the first of two records that this import brings. A conflict that it has no part in is let be. */
function conflictOf(records, field, message) {
  const { entry } = records.find((record) => record.entry) ?? {};
  return entry && problemAt(entry, field, message);
}

function* repeatedBlocks(programs) {
  const blocks = new Map();
  for (const program of programs.filter(({ blockNumber }) => blockNumber)) {
    const other = blocks.get(program.blockNumber);
    if (other) {
      const message = `"${other.id}" and "${program.id}" are both block ${program.blockNumber}.`;
      yield conflictOf([program, other], 'blockNumber', message);
    }
    blocks.set(program.blockNumber, program);
  }
}

function* lateClasses(programs, classes, now) {
  const dateOf = ({ publishedAt }) => new Date(publishedAt);
  const coming = new Map(
    classes.filter((lesson) => dateOf(lesson) > now).map((lesson) => [lesson.id, lesson]),
  );
  for (const program of programs.toSorted((a, b) => dateOf(a) - dateOf(b))) {
    for (const { id } of CONTENT_KINDS.programs.references(program)) {
      const lesson = coming.get(id);
      if (coming.delete(id) && dateOf(lesson) > dateOf(program)) {
        const message = `The class "${id}" would come out after its program "${program.id}" (${dateOf(program).toISOString()}).`;
        yield conflictOf([lesson, program], 'publishedAt', message);
      }
    }
  }
}

// A member gets the meal plan for her goal, or else the one that names no goal.
function* rivalMealPlans(mealPlans) {
  const areForSameMembers = (a, b) =>
    a.goals.length + b.goals.length === 0 || a.goals.some((goal) => b.goals.includes(goal));
  for (const [index, mealPlan] of mealPlans.entries()) {
    const rivals = mealPlans
      .slice(0, index)
      .filter((other) => other.month === mealPlan.month && areForSameMembers(other, mealPlan));
    for (const other of rivals) {
      const shared = mealPlan.days.find(({ date }) => other.days.some((day) => day.date === date));
      if (!shared) continue;
      const message =
        `"${other.id}" and "${mealPlan.id}" both cover ${shared.date}, and members would see only one. ` +
        'Give them different goals or the same id, or withdraw one.';
      yield conflictOf([mealPlan, other], 'month', message);
    }
  }
}

/** What is wrong between records. Either side can come from an earlier import, so this reads what is stored too. */
export async function findConflicts({ db, now }, entries) {
  const classes = await afterImport(db, entries, 'classes', ['id', 'publishedAt']);
  const programs = await afterImport(db, entries, 'programs');
  return [
    ...repeatedBlocks(programs),
    ...lateClasses(programs, classes, now()),
    ...rivalMealPlans(await afterImport(db, entries, 'mealPlans')),
  ].filter(Boolean);
}
