import { closeOf, liveStateAt, startOf } from '@fourte/rules/live/live';
import { Op } from 'sequelize';
import { packJson, sendPacked } from '../../http/packedJson.js';
import { findLiveSession } from './liveSessions.js';

const MAX_STARTED = 20;
const MAX_UPCOMING = 50;

/** A live class as any member may see it: without its stream. */
const toListing = (row, now) => ({ ...row, streamUrl: null, state: liveStateAt(row, now) });

/** The classes nearest to `now`, earliest first, and when one of them next changes state. */
async function readSchedule({ LiveSession }, now) {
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

export function liveRoutes(context) {
  const { db, contentCache, entitlements, now } = context;
  const keptSchedule = contentCache.keep(async () => {
    const time = now();
    const { rows, changesAt } = await readSchedule(db, time);
    const packed = await packJson(rows.map((row) => toListing(row, time)));
    return { value: { rows, packed }, staleAt: changesAt };
  });

  return {
    'GET /live': async (request, response) =>
      sendPacked(request, response, (await keptSchedule()).packed),

    // Everyone who is waiting asks this every few seconds, so it makes no query until there is a stream.
    'GET /live/:id': async ({ memberId, params }, response) => {
      const { rows } = await keptSchedule();
      const row =
        rows.find(({ id }) => id === params.id) ?? (await findLiveSession(context, params.id));
      const session = toListing(row, now());
      const isOnAir = session.state === 'live' && row.streamUrl !== null;
      if (isOnAir && (await entitlements.read(memberId)).active) session.streamUrl = row.streamUrl;
      response.json(session);
    },
  };
}
