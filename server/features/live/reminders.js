// A reminder is an alert on her device, which only a running app can change. So the server also
// knows who has one, and mails her when her class is moved, canceled or withdrawn.
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@fourte/rules/basics/days';
import { closeOf } from '@fourte/rules/live/live';
import pLimit from 'p-limit';
import { Op } from 'sequelize';

const MAILS_AT_ONCE = 4;

const CANCELED = 'canceled';

const newsOf = ({ isCanceled, startsAt }) => (isCanceled ? CANCELED : startsAt.toISOString());

export const addReminder = ({ db }, session, memberId, timeZone) =>
  db.LiveReminder.upsert({
    liveSessionId: session.id,
    memberId,
    timeZone,
    lastTold: newsOf(session),
  });

export const removeReminder = ({ db }, liveSessionId, memberId) =>
  db.LiveReminder.destroy({ where: { liveSessionId, memberId } });

function mailAbout({ title, startsAt, isCanceled }, { timeZone, lastTold }, publicUrl) {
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
  const change = lastTold === CANCELED ? 'is back on' : 'has a new time';
  return {
    subject: `${title} ${isCanceled ? 'is canceled' : change}`,
    text: `${news}\n${publicUrl}/app/live\n\nYou got this because you asked to be reminded of this class.`,
  };
}

/** Every `{session, reminder}` whose member is due a mail. There is no news of a class whose time has passed. */
async function listOwed({ db, now }) {
  const rows = await db.LiveSession.unscoped().findAll({
    where: { startsAt: { [Op.gt]: new Date(now() - DAY_MS) } },
    paranoid: false,
    raw: true,
  });
  const sessions = rows
    .filter((row) => closeOf(row) > now())
    .map((row) => ({ ...row, isCanceled: row.isCanceled || row.withdrawnAt !== null }));
  if (sessions.length === 0) return [];
  const reminders = await db.LiveReminder.findAll({
    where: {
      retryAt: { [Op.or]: [null, { [Op.lte]: new Date(now()) }] },
      [Op.or]: sessions.map((session) => ({
        liveSessionId: session.id,
        lastTold: { [Op.ne]: newsOf(session) },
      })),
    },
    raw: true,
  });
  const sessionsById = new Map(sessions.map((session) => [session.id, session]));
  return reminders.map((reminder) => ({
    session: sessionsById.get(reminder.liveSessionId),
    reminder,
  }));
}

async function tell({ db, mailer, settings, now }, { session, reminder }) {
  const { liveSessionId, memberId, lastTold, tries } = reminder;
  const where = { liveSessionId, memberId };
  // Every server process tries this, and the mail goes to the one that sets its next try.
  const retryAt = new Date(now() + Math.min(2 ** (tries + 1) * MINUTE_MS, HOUR_MS));
  const [isOurs] = await db.LiveReminder.update(
    { tries: tries + 1, retryAt },
    { where: { ...where, lastTold, tries } },
  );
  if (!isOurs) return;
  const member = await db.Member.findByPk(memberId, { raw: true });
  if (member?.emailConfirmed) {
    await mailer.send({ to: member.email, ...mailAbout(session, reminder, settings.publicUrl) });
  }
  await db.LiveReminder.update({ lastTold: newsOf(session), tries: 0, retryAt: null }, { where });
}

/** Mails the news of each change, whether a command or an import made it. Returns `close()`. */
export function startLiveMail(context) {
  const inTurn = pLimit(1);
  const warn = (err) => context.log.warn({ err }, 'A live class’s change wasn’t mailed');
  let isClosed = false;

  async function tellOfChanges() {
    if (isClosed) return;
    await pLimit(MAILS_AT_ONCE).map(
      await listOwed(context),
      (owed) => !isClosed && tell(context, owed).catch(warn),
    );
  }

  // One look that is still waiting its turn will see everything.
  const look = () => inTurn.pendingCount === 0 && inTurn(tellOfChanges).catch(warn);
  context.signals.on('liveChanged', look);
  const timer = setInterval(look, MINUTE_MS);
  // A change may have been made while no server was running.
  look();

  return () => {
    isClosed = true;
    clearInterval(timer);
    return inTurn(() => {});
  };
}
