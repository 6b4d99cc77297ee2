import { liveStateAt } from '@fourte/rules/live/live';
import { slug } from '@fourte/rules/schemas/fields';
import { invalid, notFound, Refusal, validateId } from '../../services/refusal.js';

export async function findLiveSession({ db }, id) {
  const row = await db.LiveSession.findByPk(validateId(slug, id, 'live class'), { raw: true });
  if (!row) throw notFound('live class');
  return row;
}

async function change({ db, signals }, session, fields) {
  await db.LiveSession.update(fields, { where: { id: session.id } });
  await signals.send('contentChanged');
  return { ...session, ...fields };
}

// Phones, and the web app's content security policy, refuse plain http from any other host.
function playableUrl({ publicUrl }, address) {
  const url = URL.canParse(address) && new URL(address);
  if (url && (url.protocol === 'https:' || url.origin === publicUrl)) {
    return url.href;
  }
  throw invalid({ streamUrl: 'Give the stream’s https address, like https://example.com/a.m3u8.' });
}

/** Names a class's HLS stream. It can be done early, since members get the stream only while the class is live. */
export async function goLive(context, id, streamUrl) {
  const session = await findLiveSession(context, id);
  if (liveStateAt(session, context.now()) === 'ended') {
    throw new Refusal(409, 'live_ended', 'This live class has already ended.');
  }
  return change(context, session, { streamUrl: playableUrl(context.settings, streamUrl) });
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
