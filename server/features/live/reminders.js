// A reminder is an alert on her device, which only a running app can change. So the server also
// knows who has one, and mails her when her class is moved or canceled.
import { DAY_MS } from '@fourte/rules/basics/days';
import pLimit from 'p-limit';
import { Op } from 'sequelize';

const MAILS_AT_ONCE = 4;

const newsOf = ({ isCanceled, startsAt }) => (isCanceled ? 'canceled' : startsAt.toISOString());

export const addReminder = ({ db }, session, memberId, timeZone) =>
  db.LiveReminder.upsert({
    liveSessionId: session.id,
    memberId,
    timeZone,
    lastTold: newsOf(session),
  });

export const removeReminder = ({ db }, liveSessionId, memberId) =>
  db.LiveReminder.destroy({ where: { liveSessionId, memberId } });

function mailAbout({ title, startsAt, isCanceled }, timeZone, publicUrl) {
  const when = startsAt.toLocaleString('en-US', {
    timeZone,
    weekday: 'long',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  });
  const news = isCanceled
    ? `We’re sorry: the live class ${title} on ${when} is canceled. Here is what else is coming up:`
    : `The live class ${title} now starts on ${when}. Open Fourte once, and your reminder moves with it:`;
  return {
    subject: `${title} ${isCanceled ? 'is canceled' : 'has a new time'}`,
    text: `${news}\n${publicUrl}/app/live\n\nYou got this because you asked to be reminded of this class.`,
  };
}

async function tellOf({ db, mailer, settings, log }, session) {
  const lastTold = newsOf(session);
  // Every server process tries this, and each row goes to the one that changes it.
  const [, reminders] = await db.LiveReminder.update(
    { lastTold },
    { where: { liveSessionId: session.id, lastTold: { [Op.ne]: lastTold } }, returning: true },
  );
  if (reminders.length === 0) return;
  const zones = new Map(reminders.map(({ memberId, timeZone }) => [memberId, timeZone]));
  const members = await db.Member.findAll({
    attributes: ['id', 'email'],
    where: { id: [...zones.keys()], emailConfirmed: true },
  });
  await pLimit(MAILS_AT_ONCE).map(members, ({ id, email }) =>
    mailer
      .send({ to: email, ...mailAbout(session, zones.get(id), settings.publicUrl) })
      .catch((err) => log.warn({ err }, 'A member wasn’t told of a live class’s change')),
  );
}

/** Mails the news of each change, whether a command or an import made it. Returns `close()`. */
export function startLiveMail(context) {
  const { db, signals, log, now } = context;
  const inTurn = pLimit(1);
  let isClosed = false;

  async function tellOfChanges() {
    if (isClosed) return;
    const where = { startsAt: { [Op.gt]: new Date(now() - DAY_MS) } };
    for (const session of await db.LiveSession.findAll({ where, raw: true })) {
      await tellOf(context, session);
    }
  }

  const look = () =>
    inTurn(tellOfChanges).catch((err) => log.warn({ err }, 'Live changes weren’t mailed'));
  signals.on('contentChanged', look);
  // A change may have been made while no server was running.
  look();

  return () => {
    isClosed = true;
    return inTurn(() => {});
  };
}
