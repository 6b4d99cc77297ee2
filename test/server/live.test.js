import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, beforeEach, test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@fourte/rules/basics/days';
import { reinstate, withdraw } from '@fourte/server/features/content/withdrawals';
import {
  attachReplay,
  cancelLive,
  extendLive,
  goLive,
  moveLive,
} from '@fourte/server/features/live/liveSessions';
import { startLiveMail } from '@fourte/server/features/live/reminders';
import { keepLiveScheduleCurrent } from '../../dev/seed/live.js';
import { runAdmin } from '../support/commands.js';
import { classOf, moveOf } from '../support/content.js';
import { eventually } from '../support/eventually.js';
import { liveSessionOf } from '../support/live.js';
import { startServer } from '../support/server.js';

const unreleased = classOf({ id: 'unreleased', publishedAt: '2999-01-01T00:00:00Z' });
const mails = [];
const server = await startServer({
  mailer: { send: async (mail) => mails.push(mail) },
  content: { moves: [moveOf()], classes: [classOf(), unreleased] },
});
const { context } = server;
const STREAM = `${server.url}/sample-live/stream.m3u8`;
const subscriber = await server.signUp({ subscribed: true });

after(server.close);
beforeEach(async () => {
  server.shiftClock(0);
  await context.db.LiveSession.destroy({ where: {}, force: true });
  await server.publish({ liveSessions: [liveSessionOf('Barre', 5)] });
});

/** Moves the clock, and signs her in again because her token may have run out. */
function subscriberAfter(minutes) {
  server.shiftClock(minutes * MINUTE_MS);
  return server.signIn(subscriber);
}

test('state follows the server’s clock, and the stream is given only while the class is live', async () => {
  await goLive(context, 'barre', STREAM);
  for (const [minutes, state, streamUrl] of [
    [0, 'scheduled', null],
    [5, 'live', STREAM],
    [45, 'live', STREAM],
    [50, 'ended', null],
  ]) {
    const member = await subscriberAfter(minutes);
    const [listed] = await member.ask('GET /live');
    assert.deepEqual([listed.state, listed.streamUrl], [state, null]);
    assert.deepEqual(await member.ask('GET /live/barre'), { ...listed, streamUrl });
  }
});

test('a member with no plan, or a lapsed one, never gets the stream', async () => {
  const [visitor, lapsed] = [await server.signUp(), await server.signUp({ subscribed: true })];
  await context.entitlements.revoke(lapsed.id);
  await goLive(context, 'barre', STREAM);
  server.shiftClock(6 * MINUTE_MS);
  assert.equal((await subscriber.ask('GET /live/barre')).streamUrl, STREAM);
  for (const member of [visitor, lapsed]) {
    const replies = [await member.ask('GET /live'), await member.ask('GET /live/barre')];
    assert.equal(replies[1].state, 'live');
    assert.doesNotMatch(JSON.stringify(replies), /m3u8/);
  }
  assert.equal((await server.call('GET /live/barre')).status, 401);
});

test('importing a class again keeps its stream and its replay', async () => {
  await goLive(context, ' Barre ', ` ${STREAM} `);
  await attachReplay(context, 'barre', 'squat-school');
  await server.publish({ liveSessions: [{ ...liveSessionOf('Barre', -1), title: 'Late Barre' }] });
  const { title, streamUrl, replayClassId } = await subscriber.ask('GET /live/barre');
  assert.deepEqual([title, streamUrl, replayClassId], ['Late Barre', STREAM, 'squat-school']);
});

test('going live and attaching a replay refuse what members couldn’t play', async () => {
  for (const address of ['stream.m3u8', 'rtmp://stream.test/a', 'http://stream.test/a.m3u8']) {
    await assert.rejects(goLive(context, 'barre', address), /https address/);
  }
  await assert.rejects(goLive(context, 'yoga', STREAM), /find that live class/);
  await assert.rejects(attachReplay(context, 'barre', 'yoga'), /find that class/);
  await assert.rejects(attachReplay(context, 'barre', 'unreleased'), /isn’t published yet/);
  server.shiftClock(DAY_MS);
  await assert.rejects(goLive(context, 'barre', STREAM), /already ended/);
});

async function admin(...command) {
  const { DATABASE_URL, PUBLIC_URL } = server.environment;
  return (await runAdmin({ DATABASE_URL, PUBLIC_URL, TIME_ZONE: 'America/Chicago' }, ...command))
    .all;
}

test('go-live takes only an address that a browser could play as a stream', async (t) => {
  const open = { 'Access-Control-Allow-Origin': '*' };
  const replies = {
    '/good.m3u8': [200, open, '\uFEFF#EXTM3U\n'],
    '/watch': [200, open, '<!doctype html>'],
    '/empty.m3u8': [200, open, ''],
    '/later.m3u8': [404, open, 'Not found'],
    '/closed.m3u8': [200, {}, '#EXTM3U\n'],
  };
  const host = createServer(({ url }, response) => {
    const [status, headers, body] = replies[url];
    response.writeHead(status, headers).end(body);
  });
  await once(host.listen(0, '127.0.0.1'), 'listening');
  t.after(() => host.close());
  const publicUrl = `http://127.0.0.1:${host.address().port}`;
  const tryPath = (path) =>
    goLive({ ...context, settings: { publicUrl } }, 'barre', publicUrl + path, { check: true });

  await tryPath('/good.m3u8');
  await assert.rejects(tryPath('/watch'), /isn’t an HLS stream/);
  await assert.rejects(tryPath('/empty.m3u8'), /isn’t an HLS stream/);
  await assert.rejects(tryPath('/later.m3u8'), /answered 404.*--unchecked/);
  await assert.rejects(tryPath('/closed.m3u8'), /CORS/);
  host.close().closeAllConnections();
  await assert.rejects(tryPath('/watch'), /didn’t answer/);
  assert.match((await context.db.LiveSession.findByPk('barre')).streamUrl, /good\.m3u8$/);
});

test('the commands move, extend and cancel a class, and importing the same file undoes none', async () => {
  const imported = liveSessionOf('Core', 60);
  await server.publish({ liveSessions: [imported] });
  assert.deepEqual(
    await Promise.all([
      admin('move-live', 'core', '2999-01-04T18:30-05:00'),
      admin('extend-live', 'core', '15'),
    ]),
    ['"Core" now starts at 2999-01-04 17:30 CST.', '"Core" now lasts 45 minutes.'],
  );
  assert.equal(await admin('cancel-live', 'core'), '"Core" is canceled.');

  await server.publish({ liveSessions: [imported] });
  const { startsAt, durationMin, state } = await subscriber.ask('GET /live/core');
  assert.deepEqual([startsAt, durationMin, state], ['2999-01-04T23:30:00.000Z', 45, 'canceled']);

  const edited = liveSessionOf('Core', 90);
  await server.publish({ liveSessions: [edited] });
  assert.equal((await subscriber.ask('GET /live/core')).startsAt, edited.startsAt);
});

test('a canceled class gives no stream until it is moved, and an extended one stays open longer', async () => {
  const streamAfter = async (minutes) =>
    (await (await subscriberAfter(minutes)).ask('GET /live/barre')).streamUrl;
  await goLive(context, 'barre', STREAM);
  await cancelLive(context, 'barre');
  assert.equal(await streamAfter(6), null);
  await assert.rejects(goLive(context, 'barre', STREAM), /is canceled/);
  await assert.rejects(moveLive(context, 'barre', '2020-01-01T09:00:00Z'), /has passed/);
  await moveLive(context, 'barre', new Date().toISOString());
  assert.equal(await streamAfter(6), STREAM);

  assert.equal(await streamAfter(50), null);
  await extendLive(context, 'barre', 20);
  assert.equal(await streamAfter(50), STREAM);
  await assert.rejects(extendLive(context, 'barre', 71), /can last 120 minutes/);
  server.shiftClock(DAY_MS);
  await assert.rejects(extendLive(context, 'barre', 5), /already ended/);
  await assert.rejects(cancelLive(context, 'barre'), /already ended/);
});

test('whoever has a reminder is mailed each change once, in her time zone', async (t) => {
  const closeSecondProcess = startLiveMail(context);
  t.after(closeSecondProcess);
  const [ana, bea, unproven] = await Promise.all([1, 2, 3].map(() => server.signUp()));
  for (const member of [ana, bea, unproven]) {
    const emailConfirmed = member !== unproven;
    await context.db.Member.update({ emailConfirmed }, { where: { id: member.id } });
    await member.ask('PUT /live/barre/reminder', { timeZone: 'America/New_York' });
  }
  await bea.ask('DELETE /live/barre/reminder');
  const sent = () => mails.filter(({ subject }) => subject.startsWith('Barre'));

  await goLive(context, 'barre', STREAM);
  await moveLive(context, 'barre', '2999-01-04T23:30:00Z');
  await eventually(() => assert.match(sent()[0].text, /Friday, Jan 4.*6:30\sPM EST/));
  await closeSecondProcess();
  await cancelLive(context, 'barre');
  await eventually(() =>
    assert.deepEqual(
      sent().map(({ to, subject }) => [to, subject]),
      [
        [ana.email, 'Barre has a new time'],
        [ana.email, 'Barre is canceled'],
      ],
    ),
  );
});

async function signUpWithReminder(id = 'barre') {
  const member = await server.signUp();
  await member.ask(`PUT /live/${id}/reminder`, { timeZone: 'UTC' });
  return member;
}

const expectSubjects = ({ email }, expected) =>
  eventually(() =>
    assert.deepEqual(
      mails.filter(({ to }) => to === email).map(({ subject }) => subject),
      expected,
    ),
  );

test('withdrawing a class mails its cancellation, unless it is over', async () => {
  await server.publish({ liveSessions: [liveSessionOf('Over', -60)] });
  const [member, earlier] = [await signUpWithReminder(), await signUpWithReminder('over')];
  await withdraw(context, 'liveSessions', 'over');
  await withdraw(context, 'liveSessions', 'barre');
  await expectSubjects(member, ['Barre is canceled']);
  await reinstate(context, 'liveSessions', 'barre');
  await expectSubjects(member, ['Barre is canceled', 'Barre is back on']);
  await expectSubjects(earlier, []);
});

test('a new start in an import is mailed too', async () => {
  const member = await signUpWithReminder();
  await server.publish({ liveSessions: [liveSessionOf('Barre', 90)] });
  await expectSubjects(member, ['Barre has a new time']);
});

test('a mail that the mail server refuses is sent later, and only to her', async (t) => {
  const [unlucky, other] = [await signUpWithReminder(), await signUpWithReminder()];
  const warn = t.mock.method(context.log, 'warn', () => {});
  const send = t.mock.method(context.mailer, 'send', async (mail) => {
    if (mail.to === unlucky.email) throw new Error('451');
    mails.push(mail);
  });
  await cancelLive(context, 'barre');
  const where = { lastTold: 'canceled' };
  await eventually(async () =>
    assert.deepEqual(
      [warn.mock.callCount(), await context.db.LiveReminder.count({ where })],
      [1, 1],
    ),
  );
  send.mock.restore();

  server.shiftClock(2 * MINUTE_MS);
  const close = startLiveMail(context);
  await expectSubjects(unlucky, ['Barre is canceled']).finally(close);
  await expectSubjects(other, ['Barre is canceled']);
});

test('she is told how many others are in the class: each once, and none who has gone', async () => {
  const [bea, cleo] = await Promise.all([1, 2].map(() => server.signUp({ subscribed: true })));
  const othersFor = async (member) => (await member.ask('PUT /live/barre/presence')).otherCount;
  assert.equal(await othersFor(subscriber), 0);
  for (const member of [bea, bea, cleo]) await othersFor(member);
  assert.equal(await othersFor(subscriber), 2);
  await bea.ask('DELETE /live/barre/presence');
  assert.equal(await othersFor(subscriber), 1);
  assert.equal(await othersFor(await subscriberAfter(1)), 0);
});

test('the schedule holds the last 20 and next 50 classes, and the rest open by id', async () => {
  const days = Array.from({ length: 121 }, (_, index) => index - 60);
  await server.publish({ liveSessions: days.map((day) => liveSessionOf(`d${day}`, day * 1440)) });
  const ids = (await subscriber.ask('GET /live')).map(({ id }) => id);
  assert.deepEqual([ids.length, ids[0], ids[20], ids.at(-1)], [70, 'd-19', 'barre', 'd49']);
  assert.equal((await subscriber.ask('GET /live/d-60')).state, 'ended');
  for (const id of ['d61', '%00']) {
    assert.equal((await subscriber.call(`GET /live/${id}`)).status, 404);
  }
});

test('the sample schedule always has a replay, one class playing and more to come', async (t) => {
  await context.db.LiveSession.destroy({ where: {}, force: true });
  const timer = t.mock.method(globalThis, 'setInterval', () => ({ unref() {} }));
  await keepLiveScheduleCurrent(context);
  const [tick] = timer.mock.calls.at(-1).arguments;

  for (const minutes of [0, 50, 10_000]) {
    const member = await subscriberAfter(minutes);
    await eventually(async () => {
      await tick();
      const schedule = await member.ask('GET /live');
      const inState = (wanted) => schedule.filter(({ state }) => state === wanted);
      assert.equal(inState('ended').at(-1).replayClassId, 'squat-school');
      assert.equal(inState('live').length, 1);
      assert.equal((await member.ask(`GET /live/${inState('live')[0].id}`)).streamUrl, STREAM);
      assert.ok(inState('scheduled').length >= 3);
    });
  }
});
