import { liveStateAt, MAX_LIVE_MIN } from '@fourte/rules/live/live';
import { slug } from '@fourte/rules/schemas/fields';
import { invalid, notFound, Refusal, validateId } from '../../services/refusal.js';
import { checkStream, playableUrl } from './streamAddress.js';

const CLOSED = {
  ended: 'This live class has already ended.',
  canceled: 'This live class is canceled. Move it to bring it back.',
};

export async function findLiveSession({ db }, id) {
  const row = await db.LiveSession.findByPk(validateId(slug, id, 'live class'), { raw: true });
  if (!row) throw notFound('live class');
  return row;
}

function refuseIf(states, session, now) {
  const state = liveStateAt(session, now);
  if (states.includes(state)) throw new Refusal(409, `live_${state}`, CLOSED[state]);
}

async function change(context, { id }, fields) {
  await context.db.LiveSession.update(fields, { where: { id } });
  await context.signals.send('contentChanged');
  await context.signals.send('liveChanged');
  return findLiveSession(context, id);
}

/**
 * Names a class's HLS stream. It can be done early, since members get the stream only while the
 * class is live. With `check`, the stream must be there already.
 */
export async function goLive(context, id, address, { check = false } = {}) {
  const session = await findLiveSession(context, id);
  refuseIf(['ended', 'canceled'], session, context.now());
  const streamUrl = playableUrl(context.settings, address);
  if (check) await checkStream(context.settings, streamUrl);
  return change(context, session, { streamUrl });
}

export async function cancelLive(context, id) {
  const session = await findLiveSession(context, id);
  refuseIf(['ended'], session, context.now());
  return change(context, session, { isCanceled: true });
}

/** Gives a class a new start, which also brings back a canceled one. */
export async function moveLive(context, id, startsAt) {
  const session = await findLiveSession(context, id);
  refuseIf(['ended'], session, context.now());
  if (liveStateAt({ startsAt, durationMin: session.durationMin }, context.now()) === 'ended') {
    throw invalid({ startsAt: 'That time has passed.' });
  }
  const movedFrom = session.importedStartsAt;
  return change(context, session, { movedFrom, movedTo: startsAt, isCanceled: false });
}

/** Adds minutes to a class. That can reopen one that has only just closed. */
export async function extendLive(context, id, minutes) {
  const session = await findLiveSession(context, id);
  const durationMin = session.durationMin + minutes;
  refuseIf(['ended', 'canceled'], { ...session, durationMin }, context.now());
  if (durationMin > MAX_LIVE_MIN) {
    throw invalid({
      minutes: `A live class can last ${MAX_LIVE_MIN} minutes, and this one has ${session.durationMin} already.`,
    });
  }
  return change(context, session, { extraMin: session.extraMin + minutes });
}

export async function attachReplay(context, id, classId) {
  const session = await findLiveSession(context, id);
  const replay = await context.db.Class.findByPk(validateId(slug, classId, 'class'));
  if (!replay) throw notFound('class');
  if (replay.publishedAt > context.now()) {
    throw invalid({ classId: 'That class isn’t published yet, so members couldn’t open it.' });
  }
  return change(context, session, { replayClassId: replay.id });
}
