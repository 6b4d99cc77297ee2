import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@fourte/rules/basics/days';
import { notFound } from '../../services/refusal.js';
import { requireKindWords } from './wordFilter.js';

/**
 * Stores a post or a comment once, however often its `id` is sent, and returns its locked row.
 * After a lost reply she may reword it before she tries again, so for an hour the later text wins.
 * After that, other words are something new that she wants to say.
 *
 * @param owners - `authorId`, and a comment's `postId`.
 */
export async function storeOnce(model, { id, text, ...owners }, { now, transaction }) {
  requireKindWords('text', text);
  const fields = { ...owners, id: id ?? randomUUID(), text, createdAt: new Date(now()) };
  await model.bulkCreate([fields], { ignoreDuplicates: true, transaction });
  const row = await model.findOne({ where: { ...owners, id: fields.id }, lock: true, transaction });
  if (!row) throw notFound(model.name.toLowerCase());
  if (row.text === text) return row;
  if (now() - row.createdAt < HOUR_MS) return row.update({ text }, { transaction });
  return model.create({ ...fields, id: randomUUID() }, { transaction });
}
