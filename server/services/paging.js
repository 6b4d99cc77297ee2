import { Op } from 'sequelize';
import { invalid } from './refusal.js';

/**
 * One page of a model whose `position` grows over time, newest first, as `{rows, nextCursor}`.
 *
 * @param [page.cursor] - The `nextCursor` of the page before.
 */
export async function readPage(model, { where, include, cursor, size }) {
  if (cursor && !/^\d{1,16}$/.test(cursor)) {
    throw invalid({ cursor: 'We couldn’t find that page.' });
  }
  const rows = await model.findAll({
    where: cursor ? { ...where, position: { [Op.lt]: Number(cursor) } } : where,
    include,
    order: [['position', 'DESC']],
    limit: size + 1,
    raw: true,
    nest: true,
  });
  return {
    rows: rows.slice(0, size),
    nextCursor: rows.length > size ? String(rows[size - 1].position) : null,
  };
}
