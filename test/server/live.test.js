import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@fourte/rules/basics/days';
import { attachReplay, goLive } from '@fourte/server/features/live/liveSessions';
import { keepLiveScheduleCurrent } from '../../dev/seed/live.js';
import { classOf, moveOf } from '../support/content.js';
import { eventually } from '../support/eventually.js';
import { liveSessionOf } from '../support/live.js';
import { startServer } from '../support/server.js';

const unreleased = classOf({ id: 'unreleased', publishedAt: '2999-01-01T00:00:00Z' });
const server = await startServer({
  content: { moves: [moveOf()], classes: [classOf(), unreleased] },
});
const { context } = server;
const STREAM = `${server.url}/sample-live/stream.m3u8`;
const subscriber = await server.signUp({ subscribed: true });

after(server.close);
beforeEach(async () => {
  server.shiftClock(0);
  await context.db.LiveSession.destroy({ where: {} });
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
  await context.db.LiveSession.destroy({ where: {} });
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
