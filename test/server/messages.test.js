import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { awkwardTexts } from '../support/awkwardTexts.js';
import { connectChat, readAllPages, say, startPair } from '../support/chat.js';
import { eventually } from '../support/eventually.js';
import { startServer } from '../support/server.js';

const server = await startServer();
after(server.close);

const connect = (member) => connectChat(server.url, member, { reconnection: false });

async function startTalking() {
  const { ana, bea, conversationId } = await startPair(server);
  const [anas, beas] = await Promise.all([ana, bea].map(connect));
  const path = `/conversations/${conversationId}`;
  const stored = async () => (await readAllPages(bea, `${path}/messages`)).reverse();
  return { ana, bea, anas, beas, conversationId, path, stored };
}

test('a message is stored and delivered as typed, and one character more is refused', async () => {
  const { anas, beas, conversationId, stored } = await startTalking();
  for (const text of awkwardTexts(2000)) {
    const delivery = beas.next('message:new');
    const { message } = await anas.send({ conversationId, text });
    assert.equal(message.text, text);
    assert.deepEqual((await stored()).at(-1), message);
    assert.deepEqual(await delivery, message);
  }
  const { error } = await anas.send({ conversationId, text: '💪'.repeat(2001) });
  assert.equal(error.message, 'Use at most 2,000 characters.');
});

test('a client that starts by polling, as socket.io-client does by default, can send too', async () => {
  const { ana, conversationId } = await startPair(server);
  const transports = ['polling', 'websocket'];
  const { socket, send } = await connectChat(server.url, ana, { transports, reconnection: false });
  assert.equal((await send({ conversationId, text: 'Hi' })).message.text, 'Hi');
  await eventually(() => assert.equal(socket.io.engine.transport.name, 'websocket'));
});

test('bursts from both sides keep their order, in positions with no hole', async () => {
  const { ana, anas, beas, conversationId, stored } = await startTalking();
  const texts = Array.from({ length: 30 }, (_, index) => `Line ${index}`);
  await Promise.all(
    texts.flatMap((text) => [anas, beas].map(({ send }) => send({ conversationId, text }))),
  );
  const messages = await stored();
  assert.deepEqual(
    messages.map(({ position }) => position),
    Array.from({ length: 60 }, (_, index) => index + 1),
  );
  assert.deepEqual(
    messages.filter(({ senderId }) => senderId === ana.id).map(({ text }) => text),
    texts,
  );
});

test('Retry never doubles a message, and her id is of no use to anyone else', async () => {
  const { ana, anas, beas, conversationId, stored } = await startTalking();
  const draft = { id: randomUUID(), conversationId, text: 'Once' };
  const devices = [anas, anas, await connect(ana)];
  const replies = await Promise.all(devices.map(({ send }) => send(draft)));
  for (const { message } of replies) assert.deepEqual([message], await stored());
  assert.equal((await beas.send(draft)).error.code, 'invalid');

  await anas.send({ conversationId, text: 'Next' });
  await eventually(() => assert.equal(beas.heard.at(-1).position, 2));
  assert.equal(beas.heard.length, 2);
});

test('the list has one conversation a pair, newest first, unread until she sees its end', async () => {
  const { ana, bea, conversationId, path } = await startTalking();
  assert.equal((await bea.ask('POST /conversations', { memberId: ana.id })).id, conversationId);
  assert.deepEqual((await bea.ask('GET /conversations')).items, []);

  const cleo = await server.signUp({ displayName: 'Cleo' });
  const other = await bea.ask('POST /conversations', { memberId: cleo.id });
  await say(server.url, bea, other.id, `Hi\n\n${'💪'.repeat(50)}`);
  const [first, last] = await say(server.url, ana, conversationId, 'Hi', 'Barre at six?');
  const { items, unreadCount } = await bea.ask('GET /conversations');
  assert.deepEqual(
    items.map(({ member, preview, isUnread }) => [member.displayName, preview, isUnread]),
    [
      ['Ana', 'Barre at six?', true],
      ['Cleo', `Hi ${'💪'.repeat(41)}…`, false],
    ],
  );
  assert.equal(unreadCount, 1);

  await ana.ask(`POST ${path}/read`, { messageId: last.id });
  assert.equal((await bea.ask(`POST ${path}/read`, { messageId: first.id })).isUnread, true);
  assert.equal((await bea.ask(`POST ${path}/read`, { messageId: last.id })).isUnread, false);
});

test('a block stops both directions on open sockets, until the blocker lifts it', async () => {
  const { ana, bea, anas, beas, conversationId, stored } = await startTalking();
  const draft = { conversationId, text: 'Hello?' };
  const told = [anas, beas].map(({ next }) => next('conversation:blocked'));
  await bea.ask('POST /blocks', { memberId: ana.id });
  assert.deepEqual(await Promise.all(told), [{ conversationId }, { conversationId }]);

  await ana.ask(`DELETE /blocks/${bea.id}`);
  for (const { error } of [
    await anas.send(draft),
    await beas.send(draft),
    (await ana.call('POST /conversations', { memberId: bea.id })).body,
  ]) {
    assert.equal(error.message, "Can't message this member");
  }
  assert.deepEqual([await stored(), await ana.ask('GET /blocks')], [[], []]);

  await bea.ask(`DELETE /blocks/${ana.id}`);
  assert.equal((await anas.send(draft)).message.position, 1);
});

test('a third member can’t read, write or hear a thread, and a lapsed one only reads', async () => {
  const { ana, anas, conversationId, path } = await startTalking();
  const cleo = await server.signUp({ subscribed: true });
  const cleos = await connect(cleo);
  const draft = { conversationId, text: 'Between us' };
  await anas.send(draft);
  assert.equal((await cleos.send(draft)).error.code, 'not_found');
  assert.equal((await cleo.call(`GET ${path}`)).status, 404);
  assert.equal((await cleo.call(`GET ${path}/messages`)).status, 404);
  assert.deepEqual(cleos.heard, []);

  await server.context.entitlements.revoke(ana.id);
  assert.equal((await anas.send(draft)).error.code, 'plan_needed');
  assert.equal((await ana.ask(`GET ${path}/messages`)).items.length, 1);
});

test('signing out closes that device’s socket, and ending every session closes the rest', async () => {
  const phone = await server.signUp();
  const [phones, tablets] = await Promise.all([phone, await server.signIn(phone)].map(connect));
  await Promise.all([
    phones.next('disconnect'),
    server.ask('POST /auth/signout', { refreshToken: phone.refreshToken }),
  ]);
  assert.equal((await tablets.send({})).error.code, 'invalid');
  for (const member of [phone, {}, { accessToken: { length: 1 } }]) {
    await assert.rejects(connect(member), (error) => error.data.code === 'signed_out');
  }
  await Promise.all([tablets.next('disconnect'), server.context.sessions.endAll(phone.id)]);
});

test('a flood is refused with the time to wait', async () => {
  const { send } = await connect(await server.signUp());
  const replies = await Promise.all(Array.from({ length: 601 }, () => send({})));
  assert.equal(replies[599].error.code, 'invalid');
  assert.match(replies[600].error.message, /try again in 1 minute/);
});
