import { PRESENCE_EVERY_MS } from '@fourte/rules/live/live';
import { Op } from 'sequelize';

// She still counts after one missed call.
const goneBefore = (now) => new Date(now() - 2.5 * PRESENCE_EVERY_MS);

/** Counts her in, once however many devices she uses. Resolves to the number of others in the class. */
export async function attend({ db, now }, liveSessionId, memberId) {
  await db.LiveAttendee.upsert({ liveSessionId, memberId, seenAt: new Date(now()) });
  return db.LiveAttendee.count({
    where: { liveSessionId, memberId: { [Op.ne]: memberId }, seenAt: { [Op.gt]: goneBefore(now) } },
  });
}

/** Also forgets everyone who went without saying so, since no record of who came is kept. */
export function leave({ db, now }, liveSessionId, memberId) {
  return db.LiveAttendee.destroy({
    where: { [Op.or]: [{ liveSessionId, memberId }, { seenAt: { [Op.lte]: goneBefore(now) } }] },
  });
}
