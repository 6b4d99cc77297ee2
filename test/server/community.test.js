import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { HOUR_MS } from '@fourte/rules/basics/days';
import { setHidden } from '@fourte/server/features/community/moderation';
import { awkwardTexts } from '../support/awkwardTexts.js';
import { readAllPages } from '../support/chat.js';
import { uploadPhoto } from '../support/photos.js';
import { startServer } from '../support/server.js';

const server = await startServer();
const subscriber = (displayName) => server.signUp({ displayName, subscribed: true });
const [ana, bea] = await Promise.all(['Ana', 'Bea'].map(subscriber));
after(server.close);

async function postAs(member, text = 'Day 1 done') {
  const { id } = await member.ask('POST /posts', { text });
  return { id, path: `/posts/${id}` };
}
const feedHas = async (member, { id }) =>
  (await readAllPages(member, '/posts')).some((post) => post.id === id);

test('the feed pages newest first, with no repeat when a post arrives between pages', async () => {
  const texts = Array.from({ length: 41 }, (_, index) => `Post ${index}`);
  for (const text of texts) await postAs(ana, text);
  const first = await bea.ask('GET /posts');
  await postAs(ana, 'Meanwhile');
  const rest = await readAllPages(bea, '/posts', first.nextCursor);
  assert.equal(first.items.length, 20);
  assert.deepEqual(
    [...first.items, ...rest].map(({ text }) => text),
    texts.reverse(),
  );
  assert.equal((await bea.call('GET /posts?cursor=last')).status, 400);
});

test('posts and comments come back as typed, and one character more is refused', async () => {
  const { path } = await postAs(ana);
  for (const [list, limit, refusal] of [
    ['/posts', 2000, 'Use at most 2,000 characters.'],
    [`${path}/comments`, 500, 'Use at most 500 characters.'],
  ]) {
    for (const text of awkwardTexts(limit)) {
      await ana.ask(`POST ${list}`, { text });
      assert.equal((await bea.ask(`GET ${list}`)).items[0].text, text);
    }
    const { body } = await ana.call(`POST ${list}`, { text: '💪'.repeat(limit + 1) });
    assert.deepEqual(body.error.fields, { text: refusal });
  }
});

test('a post or a comment that is sent again is stored once, and only for its author', async () => {
  const post = { id: randomUUID(), text: 'Once', photoUrl: await uploadPhoto(ana) };
  const comment = { id: randomUUID(), text: 'Once' };
  for (const [list, draft] of [
    ['/posts', post],
    [`/posts/${post.id}/comments`, comment],
  ]) {
    await Promise.all([1, 2, 3].map(() => ana.ask(`POST ${list}`, draft)));
    assert.equal((await bea.call(`POST ${list}`, draft)).status, 404);
    const stored = (await readAllPages(ana, list)).filter(({ text }) => text === 'Once');
    assert.deepEqual(
      stored.map(({ authorId }) => authorId),
      [ana.id],
    );
  }
});

test('any member reads and likes, but only a subscriber posts and comments', async () => {
  const guest = await server.signUp();
  const { path } = await postAs(ana);
  const { author, likeCount } = await guest.ask(`PUT ${path}/like`);
  assert.deepEqual(author, { id: ana.id, displayName: 'Ana', avatarUrl: null });
  assert.equal(likeCount, 1);
  for (const route of ['POST /posts', `POST ${path}/comments`]) {
    assert.equal((await guest.call(route, { text: 'Hi' })).body.error.code, 'plan_needed');
  }
});

test('a like counts once, and the counts drop when an account goes', async () => {
  const cleo = await subscriber('Cleo');
  const { path } = await postAs(ana);
  const counts = async () => {
    const { likeCount, commentCount, isLiked } = await bea.ask(`GET ${path}`);
    return [likeCount, commentCount, isLiked];
  };
  await Promise.all([bea, bea, bea, cleo].map((member) => member.ask(`PUT ${path}/like`)));
  await cleo.ask(`POST ${path}/comments`, { text: 'Well done' });
  assert.deepEqual(await counts(), [2, 1, true]);

  await server.context.db.Member.destroy({ where: { id: cleo.id } });
  assert.deepEqual(await counts(), [1, 0, true]);
  await Promise.all([bea, bea].map((member) => member.ask(`DELETE ${path}/like`)));
  assert.deepEqual(await counts(), [0, 0, false]);
});

test('a comment is deleted by its author or the post’s, and a post takes its comments with it', async () => {
  const { id, path } = await postAs(ana);
  const comment = await bea.ask(`POST ${path}/comments`, { text: 'Oops' });
  await bea.ask(`POST ${path}/comments`, { text: 'Well done' });
  const commentsLeft = () => server.context.db.Comment.count({ where: { postId: id } });

  const [unkind, anas] = await Promise.all(
    [bea, ana].map((member) => member.ask(`POST ${path}/comments`, { text: 'Hm' })),
  );
  assert.equal((await bea.call(`DELETE /comments/${anas.id}`)).status, 404);
  for (const each of [unkind, anas]) await ana.ask(`DELETE /comments/${each.id}`);
  assert.equal((await bea.call(`DELETE ${path}`)).status, 404);
  await bea.ask(`DELETE /comments/${comment.id}`);
  assert.equal(await commentsLeft(), 1);
  await ana.ask(`DELETE ${path}`);
  assert.equal(await commentsLeft(), 0);
});

test('a hidden post is gone for everyone but its author, until it is restored', async () => {
  const post = await postAs(ana);
  await bea.ask(`POST ${post.path}/comments`, { text: 'Hm' });
  await setHidden(server.context, post.id, true);

  assert.deepEqual([await feedHas(ana, post), await feedHas(bea, post)], [true, false]);
  assert.equal((await ana.ask(`GET ${post.path}`)).hidden, true);
  assert.equal((await ana.ask(`GET ${post.path}/comments`)).items.length, 1);
  for (const [route, body] of [
    [`GET ${post.path}`],
    [`GET ${post.path}/comments`],
    [`PUT ${post.path}/like`],
    [`POST ${post.path}/comments`, { text: 'Hello?' }],
    [`POST ${post.path}/report`, {}],
  ]) {
    assert.equal((await bea.call(route, body)).status, 404, route);
  }

  await setHidden(server.context, post.id, false);
  assert.equal(await feedHas(bea, post), true);
  await assert.rejects(setHidden(server.context, 'nothing', true), /find that post/);
});

test('a block hides each one’s posts and comments from the other', async () => {
  const dee = await subscriber('Dee');
  const [hers, beas, anas] = await Promise.all([dee, bea, ana].map((member) => postAs(member)));
  await dee.ask(`POST ${anas.path}/comments`, { text: 'Hello' });
  await bea.ask('POST /blocks', { memberId: dee.id });

  assert.deepEqual([await feedHas(bea, hers), await feedHas(dee, beas)], [false, false]);
  assert.deepEqual((await bea.ask(`GET ${anas.path}/comments`)).items, []);
  assert.equal((await bea.ask(`GET ${anas.path}`)).commentCount, 0);
  assert.equal((await ana.ask(`GET ${anas.path}`)).commentCount, 1);

  await bea.ask(`DELETE /blocks/${dee.id}`);
  assert.equal(await feedHas(bea, hers), true);
});

test('a block takes her comments off the blocker’s posts for everyone, and hides the blocker’s later name and photo', async () => {
  const [eve, fay] = await Promise.all(['Eve', 'Fay'].map(subscriber));
  const { path } = await postAs(eve);
  for (const member of [fay, ana]) await member.ask(`POST ${path}/comments`, { text: 'Hm' });
  const conversation = await fay.ask('POST /conversations', { memberId: eve.id });
  const commentsOn = async () => [
    (await bea.ask(`GET ${path}`)).commentCount,
    (await bea.ask(`GET ${path}/comments`)).items.length,
  ];

  await fay.ask('POST /blocks', { memberId: eve.id });
  assert.deepEqual(await commentsOn(), [2, 2]);
  await eve.ask('POST /blocks', { memberId: fay.id });
  assert.deepEqual(await commentsOn(), [1, 1]);

  await eve.ask('PATCH /profile', { displayName: 'Evelyn' });
  await eve.ask('PUT /profile/avatar', { photoUrl: await uploadPhoto(eve) });
  await eve.ask('POST /blocks', { memberId: fay.id });
  for (const { displayName, avatarUrl } of [
    await fay.ask(`GET /members/${eve.id}`),
    (await fay.ask(`GET /conversations/${conversation.id}`)).member,
    ...(await fay.ask('GET /blocks')),
  ]) {
    assert.deepEqual([displayName, avatarUrl], ['Eve', null]);
  }
  assert.equal((await bea.ask(`GET /members/${eve.id}`)).displayName, 'Evelyn');
});

test('a post or comment that is reworded after a lost reply stays one, for an hour', async (t) => {
  const post = await ana.ask('POST /posts', {
    id: randomUUID(),
    text: 'Frist',
    photoUrl: await uploadPhoto(ana),
  });
  const comments = `/posts/${post.id}/comments`;
  const comment = await ana.ask(`POST ${comments}`, { id: randomUUID(), text: 'Frist' });
  const textsIn = async (list) =>
    (await ana.ask(`GET ${list}`)).items.map(({ text }) => text).filter((text) => /^F/.test(text));

  const { photoUrl } = await ana.ask('POST /posts', {
    id: post.id,
    text: 'First',
    photoUrl: await uploadPhoto(ana),
  });
  await ana.ask(`POST ${comments}`, { id: comment.id, text: 'First' });
  assert.deepEqual([await textsIn('/posts'), await textsIn(comments)], [['First'], ['First']]);
  assert.deepEqual(
    [(await fetch(post.photoUrl)).status, (await fetch(photoUrl)).status],
    [404, 200],
  );

  t.after(() => server.shiftClock(0));
  server.shiftClock(HOUR_MS);
  await (await server.signIn(ana)).ask('POST /posts', { id: post.id, text: 'Fresh news' });
  server.shiftClock(0);
  assert.deepEqual(await textsIn('/posts'), ['Fresh news', 'First']);
});
