import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { listReports, setPostHidden } from '@fourte/server/features/community/moderation';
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

test('only its author deletes a comment or a post, which takes its comments with it', async () => {
  const { id, path } = await postAs(ana);
  const comment = await bea.ask(`POST ${path}/comments`, { text: 'Oops' });
  await bea.ask(`POST ${path}/comments`, { text: 'Well done' });
  const commentsLeft = () => server.context.db.Comment.count({ where: { postId: id } });

  assert.equal((await ana.call(`DELETE /comments/${comment.id}`)).status, 404);
  assert.equal((await bea.call(`DELETE ${path}`)).status, 404);
  await bea.ask(`DELETE /comments/${comment.id}`);
  assert.equal(await commentsLeft(), 1);
  await ana.ask(`DELETE ${path}`);
  assert.equal(await commentsLeft(), 0);
});

test('a hidden post is gone for everyone but its author, until it is restored', async () => {
  const post = await postAs(ana);
  await bea.ask(`POST ${post.path}/comments`, { text: 'Hm' });
  await setPostHidden(server.context, post.id, true);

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

  await setPostHidden(server.context, post.id, false);
  assert.equal(await feedHas(bea, post), true);
  await assert.rejects(setPostHidden(server.context, 'nothing', true), /find that post/);
});

test('reports of a post and of a member are listed once each', async () => {
  const { path } = await postAs(ana, 'Buy my tea');
  for (const subject of [path, path, `/members/${ana.id}`, `/members/${ana.id}`]) {
    await bea.ask(`POST ${subject}/report`, { reason: 'spam' });
  }
  assert.deepEqual(
    (await listReports(server.context)).map((row) => [row.reporterEmail, row.memberId, row.text]),
    [
      [bea.email, ana.id, null],
      [bea.email, ana.id, 'Buy my tea'],
    ],
  );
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
