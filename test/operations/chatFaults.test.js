import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { importPhoneCode } from '../support/appCode.js';
import { connectChat, readAllPages, say, startPair } from '../support/chat.js';
import { startDevice } from '../support/device.js';
import { eventually } from '../support/eventually.js';
import { startRelay } from '../support/relay.js';
import { freeAddress, startServer } from '../support/server.js';
import { startServerProcess } from '../support/serverProcess.js';

const { createChat, chatListeners, threadQuery } = await importPhoneCode(
  'src/services/server/chat',
  'src/features/messages/utils/threadCache',
);

// Two processes on one database. The faults hit `shaky`.
const steady = await startServer();
const databaseLine = await startRelay(steady.environment.DATABASE_URL);
const environment = {
  ...steady.environment,
  ...(await freeAddress()),
  DATABASE_URL: databaseLine.url,
};
let shaky = await startServerProcess(environment);
after(() => shaky.stop().then(databaseLine.close).then(steady.close));

/** A phone with a thread open, running the app's own chat client and catching up. */
async function openThread(t, server, member, conversationId, prepare) {
  const phone = await startDevice(server.url, { member });
  await prepare?.(phone);
  const queryClient = new QueryClient();
  const chat = createChat(server.url, phone.auth);
  const thread = new QueryObserver(queryClient, threadQuery(phone.api, conversationId));
  t.after(thread.subscribe(() => {}));
  t.after(chat.connect(member.id, chatListeners(queryClient)));
  const connected = () => eventually(() => assert.equal(chat.status(), 'online'));
  const shown = () => thread.getCurrentResult().data?.map(({ text }) => text);
  await connected();
  await eventually(() => assert.equal(queryClient.isFetching(), 0));
  const shows = (texts) => eventually(() => assert.deepEqual(shown(), texts));
  return { auth: phone.auth, send: chat.send, connected, shows };
}

const numbered = (count, name) => Array.from({ length: count }, (_, index) => `${name} ${index}`);

test('a message too long for NOTIFY reaches the other process whole', async (t) => {
  const { ana, bea, conversationId } = await startPair(steady);
  const { socket, next } = await connectChat(shaky.url, bea);
  t.after(() => socket.close());
  const text = '💪'.repeat(2000);
  const [heard] = await Promise.all([
    next('message:new'),
    say(steady.url, ana, conversationId, text),
  ]);
  assert.equal(heard.text, text);
});

test('a server killed in the middle of sends loses and doubles nothing', async (t) => {
  const { ana, bea, conversationId } = await startPair(steady);
  const anas = await openThread(t, shaky, ana, conversationId);
  const beas = await openThread(t, steady, bea, conversationId);
  const texts = numbered(40, 'Line');
  const drafts = texts.map((text) => ({ id: randomUUID(), conversationId, text }));

  const sends = drafts.map(anas.send);
  const settled = Promise.allSettled(sends);
  await sends[3].then(shaky.kill);
  const acknowledged = (await settled).flatMap(({ value }) => value?.id ?? []);

  shaky = await startServerProcess(environment);
  const stored = await readAllPages(bea, `/conversations/${conversationId}/messages`);
  assert.ok(acknowledged.every((id) => stored.some((message) => message.id === id)));
  await anas.connected();
  await beas.shows(texts.slice(0, stored.length));
  for (const draft of drafts) await anas.send(draft);
  await Promise.all([anas.shows(texts), beas.shows(texts)]);
});

test('after its database is cut off, a process’s open sockets catch up and carry on', async (t) => {
  const { ana, bea, conversationId } = await startPair(steady);
  await say(steady.url, ana, conversationId, 'Hi');
  const beas = await openThread(t, shaky, bea, conversationId);
  const leaver = await steady.signUp();
  const leavers = await connectChat(shaky.url, leaver);
  const reply = { id: randomUUID(), conversationId, text: 'Still here' };
  const missed = numbered(60, 'Missed');

  databaseLine.cut();
  await assert.rejects(beas.send(reply), { code: 'unavailable' });
  await say(steady.url, ana, conversationId, ...missed);
  await steady.ask('POST /auth/signout', leaver);

  databaseLine.mend();
  await Promise.all([beas.shows(['Hi', ...missed]), leavers.next('disconnect')]);
  await beas.send(reply);
  await say(steady.url, ana, conversationId, 'Good');
  await beas.shows(['Hi', ...missed, 'Still here', 'Good']);
});

test('a refused token is renewed, and a session that ends elsewhere signs her out', async (t) => {
  const { ana, conversationId } = await startPair(steady);
  const { auth } = await openThread(t, shaky, ana, conversationId, (phone) => {
    phone.keychain.accessToken = 'expired';
    return phone.launch();
  });
  // The chat's bundle has its own ReadableError, so it would print the expected refusal.
  t.mock.method(console, 'error', () => {});
  await steady.context.sessions.endAll(ana.id);
  await eventually(() => assert.equal(auth.current(), null));
});
