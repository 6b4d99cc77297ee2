import { closeOf, liveStateAt, startOf } from '@fourte/rules/live/live';
import { Op } from 'sequelize';

const MAX_STARTED = 20;
const MAX_UPCOMING = 50;

/** A live class as any member may see it: without its stream. */
export const toListing = (row, now) => ({ ...row, streamUrl: null, state: liveStateAt(row, now) });

/** The classes nearest to `now`, earliest first, and when one of them next changes state. */
export async function readSchedule({ LiveSession }, now) {
  const nearest = (comparison, direction, limit) =>
    LiveSession.findAll({
      where: { startsAt: { [comparison]: new Date(now) } },
      order: [['startsAt', direction], 'id'],
      limit,
      raw: true,
    });
  const [started, upcoming] = await Promise.all([
    nearest(Op.lte, 'DESC', MAX_STARTED),
    nearest(Op.gt, 'ASC', MAX_UPCOMING),
  ]);
  const rows = [...started.reverse(), ...upcoming];
  const changes = rows.flatMap((row) => [startOf(row), closeOf(row)]);
  return { rows, changesAt: Math.min(...changes.filter((time) => time > now)) };
}
