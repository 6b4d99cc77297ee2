import { packJson, sendPacked } from '../../http/packedJson.js';
import { findLiveSession } from './liveSessions.js';
import { readSchedule, toListing } from './schedule.js';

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
