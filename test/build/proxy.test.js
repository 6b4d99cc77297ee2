import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { buffer, json } from 'node:stream/consumers';
import { after, before, describe, test } from 'node:test';
import { sumOf } from '@fourte/rules/basics/numbers';
import { digest } from '@fourte/server/services/secrets';
import { startPair } from '../support/chat.js';
import { needsNginx, startProxy } from '../support/nginx.js';
import { uploadPhoto } from '../support/photos.js';
import { startServer } from '../support/server.js';

describe('behind docs/nginx.conf, with two server processes', needsNginx, () => {
  let server, proxy;
  before(async () => {
    server = await startServer();
    proxy = await startProxy(server.environment);
  });
  after(async () => {
    await proxy?.close();
    await server.close();
  });

  const pathOf = (url) => new URL(url).pathname;
  const statusOf = async (...request) => (await proxy.open(...request)).resume().statusCode;
  const bytesSent = () => sumOf(proxy.bytesSent(), Number);

  async function storeMedia(key, size) {
    const bytes = randomBytes(size);
    await server.context.media.save(key, (file) => writeFile(file, bytes));
    return { bytes, address: pathOf(server.context.mediaLinks.urlOf(key)) };
  }

  test('a seek gets its range without the whole file being fetched', async () => {
    const { bytes, address } = await storeMedia('videos/long.mp4', 8_000_000);
    const sentBefore = bytesSent();
    const reply = await proxy.open(address, { headers: { Range: 'bytes=7000000-7000099' } });
    assert.equal(reply.statusCode, 206);
    assert.deepEqual(await buffer(reply), bytes.subarray(7_000_000, 7_000_100));
    assert.ok(bytesSent() - sentBefore < 1_100_000);
  });

  test('viewers who arrive together share one copy, which still needs its signature', async () => {
    for (const key of ['videos/plain.mp4', 'videos/class.hls/720/00001.m4s']) {
      const { bytes, address } = await storeMedia(key, 1_500_000);
      const sentBefore = bytesSent();
      const watch = async () => (await proxy.open(address).then(buffer)).equals(bytes);
      assert.deepEqual(await Promise.all(Array.from({ length: 12 }, watch)), Array(12).fill(true));
      assert.ok(bytesSent() - sentBefore < 1.01 * bytes.length);
      assert.equal(await statusOf(address.replace(/\.[\w-]{43}\//, '.guess/')), 403);
    }
  });

  test('a deleted post’s photo isn’t served from the cache', async () => {
    const member = await server.signUp({ subscribed: true });
    const post = await member.ask('POST /posts', {
      text: 'Hi',
      photoUrl: await uploadPhoto(member),
    });
    assert.equal(await statusOf(pathOf(post.photoUrl)), 200);
    await member.ask(`DELETE /posts/${post.id}`);
    assert.equal(await statusOf(pathOf(post.photoUrl)), 404);
  });

  test('an upload that is refused early gets the refusal, not a 502', async () => {
    for (const [size, code] of [...Array(4).fill([9e6, 'signed_out']), [13e6, 'too_large']]) {
      const headers = { Connection: 'keep-alive' };
      const reply = await proxy.open('/media', {
        method: 'POST',
        headers,
        body: Buffer.alloc(size),
      });
      reply.req.on('error', () => {});
      assert.equal((await json(reply)).error.code, code);
    }
  });

  test('sign-ins are counted by each caller’s own address, which she can’t choose', async () => {
    const headers = { 'X-Forwarded-For': '203.0.113.7' };
    await statusOf('/auth/signin', { method: 'POST', headers, localAddress: '127.0.0.2' });
    const counted = await server.context.db.query('SELECT points FROM rate_limits WHERE key = $1', [
      `auth:${digest('127.0.0.2')}`,
    ]);
    assert.deepEqual(counted, [{ points: 1 }]);
  });

  test('chat gets through, and so does everything else while one process is stopped', async (t) => {
    const { ana, bea, conversationId } = await startPair(server);
    const [sender, recipient] = [await proxy.connectChat(ana), await proxy.connectChat(bea)];
    t.after(() => [sender, recipient].forEach(({ socket }) => socket.close()));
    const arrival = recipient.next('message:new');
    await sender.send({ conversationId, text: 'Hello' });
    assert.equal((await arrival).text, 'Hello');

    await proxy.servers[0].stop();
    for (let count = 0; count < 4; count += 1) assert.equal(await statusOf('/health'), 200);
  });
});
