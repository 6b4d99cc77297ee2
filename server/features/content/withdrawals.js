import { SetupError } from '../../settings.js';
import { findConflicts } from './conflicts.js';
import { announceChange } from './importContent.js';
import { CONTENT_KINDS, KIND_NAMES } from './kinds.js';
import { withStoredRecords } from './storedRecords.js';

// Withdrawing is Sequelize's soft delete: the row stays, and queries leave it out unless they ask for it.
// An import never writes that column, so importing a withdrawn record doesn't bring it back.

async function findRecord({ db }, kind, id) {
  const row = await db[CONTENT_KINDS[kind].model].unscoped().findByPk(id, { paranoid: false });
  if (!row) throw new SetupError(`There is no ${KIND_NAMES[kind]} "${id}". "list" shows the ids.`);
  return row;
}

/** The programs that use any of these classes, or the meal plans that use any of these recipes. */
export async function findUsers({ db }, kind, ids) {
  const wanted = new Set(ids);
  const userKind = { classes: 'programs', recipes: 'mealPlans' }[kind];
  if (!userKind) return [];
  const { model, references } = CONTENT_KINDS[userKind];
  const rows = await db[model].findAll({ order: ['id'], raw: true });
  return rows.filter((row) => references(row).some(({ id }) => wanted.has(id)));
}

async function requireReplacement(context, withdrawnId, replacementId) {
  const { id, publishedAt, withdrawnAt } = await findRecord(context, 'classes', replacementId);
  if (id === withdrawnId || withdrawnAt || publishedAt > context.now()) {
    throw new SetupError(`The replacement must be another class that members can play now.`);
  }
}

/** Takes a record away from members. Programs play `replacementId` in place of a class. */
export async function withdraw(context, kind, id, replacementId) {
  const row = await findRecord(context, kind, id);
  if (replacementId) {
    if (kind !== 'classes') throw new SetupError('Only a class can have a replacement.');
    await requireReplacement(context, id, replacementId);
    await row.update({ replacementId });
  }
  await row.destroy();
  await announceChange(context, [kind]);
  return row;
}

/** Gives a withdrawn record back to members, unless another has taken its place meanwhile. */
export async function reinstate(context, kind, id) {
  const row = await findRecord(context, kind, id);
  const entries = await withStoredRecords(context, [{ kind, source: id, record: { id } }]);
  const [conflict] = await findConflicts(
    context,
    entries.map((entry) => ({ ...entry, isWithdrawn: false })),
  );
  if (conflict) throw new SetupError(conflict.message);
  await row.restore();
  if (kind === 'classes') await context.db.Class.update({ replacementId: null }, { where: { id } });
  await announceChange(context, [kind]);
  return row;
}
