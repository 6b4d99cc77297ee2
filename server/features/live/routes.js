import { closeOf, liveStateAt, startOf } from '@fourte/rules/live/live';
import { liveReminderSchema } from '@fourte/rules/schemas/liveSession';
import { Op } from 'sequelize';
import { jsonBody } from '../../http/jsonBody.js';
import { packJson, sendPacked } from '../../http/packedJson.js';
import { validate } from '../../services/refusal.js';
import { attend, leave } from './attendance.js';
import { findLiveSession } from './liveSessions.js';
import { addReminder, removeReminder } from './reminders.js';

const MAX_STARTED = 20;
const MAX_UPCOMING = 50;

/** A live class as any member may see it: without its stream. */
function toListing(row, now) {
  const { id, title, description, startsAt, durationMin, isCanceled, replayClassId } = row;
  const listed = { id, title, description, startsAt, durationMin, isCanceled, replayClassId };
  return { ...listed, streamUrl: null, state: liveStateAt(row, now) };
}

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

  async function findRow(wantedId) {
    const { rows } = await keptSchedule();
    return rows.find(({ id }) => id === wantedId) ?? findLiveSession(context, wantedId);
  }

  return {
    'GET /live': async (request, response) =>
      sendPacked(request, response, (await keptSchedule()).packed),

    // Everyone who is waiting asks this every few seconds, so it makes no query until there is a stream.
    'GET /live/:id': async ({ memberId, params }, response) => {
      const row = await findRow(params.id);
      const session = toListing(row, now());
      const isOnAir = session.state === 'live' && row.streamUrl !== null;
      if (isOnAir && (await entitlements.read(memberId)).active) session.streamUrl = row.streamUrl;
      response.json(session);
    },

    'PUT /live/:id/presence': async ({ memberId, params }, response) => {
      const [{ id }] = await Promise.all([findRow(params.id), entitlements.require(memberId)]);
      response.json({ otherCount: await attend(context, id, memberId) });
    },

    'DELETE /live/:id/presence': async ({ memberId, params }, response) => {
      await leave(context, (await findRow(params.id)).id, memberId);
      response.sendStatus(204);
    },

    'PUT /live/:id/reminder': [
      jsonBody,
      async ({ memberId, params, body }, response) => {
        const { timeZone } = validate(liveReminderSchema, body);
        await addReminder(context, await findRow(params.id), memberId, timeZone);
        response.sendStatus(204);
      },
    ],

    'DELETE /live/:id/reminder': async ({ memberId, params }, response) => {
      await removeReminder(context, (await findRow(params.id)).id, memberId);
      response.sendStatus(204);
    },
  };
}
