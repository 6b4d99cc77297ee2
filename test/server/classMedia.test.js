import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { after, beforeEach, describe, test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@fourte/rules/basics/days';
import { classOf, moveOf } from '../support/content.js';
import { startServer } from '../support/server.js';

const server = await startServer({ content: { moves: [moveOf()], classes: [classOf()] } });
for (const key of [classOf().video, classOf().thumbnail, 'videos/other.mp4']) {
  await server.context.media.save(key, (file) => writeFile(file, '0123456789'));
}
const member = await server.signUp({ subscribed: true });
const { videoUrl, thumbUrl } = await member.ask('GET /classes/squat-school');
after(() => server.close());
beforeEach(() => server.shiftClock(0));

const get = (path, headers) =>
  server.call(`GET ${path}`, undefined, { token: member.accessToken, headers });

describe('the catalog', () => {
  test('lists previews, and gives one class with its moves', async () => {
    const [preview] = await member.ask('GET /classes');
    assert.deepEqual([preview.videoUrl, preview.isExpress, preview.moves], [null, true, undefined]);
    const { move } = (await member.ask('GET /classes/Squat-School')).moves[0];
    assert.deepEqual(
      [move.name, move.cue, move.easier.name],
      ['Goblet squat', moveOf().cue, 'Chair squat'],
    );
  });

  test('goes out compressed if she can take it, and not at all if she has it', async () => {
    const packed = await get('/classes');
    const plain = await get('/classes', { 'Accept-Encoding': 'identity' });
    assert.deepEqual(
      [packed, plain].map(({ headers }) => headers.get('Content-Encoding')),
      ['gzip', null],
    );
    assert.deepEqual(packed.body, plain.body);
    const held = { 'If-None-Match': packed.headers.get('ETag') };
    assert.equal((await get('/classes', held)).status, 304);

    await server.publish({ classes: [classOf({ durationMin: 30 })] });
    assert.equal((await get('/classes', held)).body[0].isExpress, false);
    assert.equal((await member.ask('GET /classes/squat-school')).durationMin, 30);
  });

  test('keeps a class from everyone until the server’s clock reaches its release', async () => {
    const publishedAt = new Date(Date.now() + 5 * MINUTE_MS).toISOString();
    await server.publish({ classes: [classOf({ id: 'next-block', publishedAt })] });
    const whatSheGets = async () => [
      (await member.ask('GET /classes')).some(({ id }) => id === 'next-block'),
      (await get('/classes/next-block')).status,
      (await get('/classes/next-block/download')).status,
    ];
    assert.deepEqual(await whatSheGets(), [false, 404, 404]);
    server.shiftClock(5 * MINUTE_MS);
    assert.deepEqual(await whatSheGets(), [true, 200, 200]);
  });
});

describe('a media link', () => {
  const statusOf = async (url) => (await fetch(url, { method: 'HEAD' })).status;

  test('serves ranges to any origin, with no token', async () => {
    const response = await fetch(videoUrl, { headers: { Range: 'bytes=2-5' } });
    assert.deepEqual([response.status, await response.text()], [206, '2345']);
    assert.deepEqual(
      [
        'Content-Range',
        'Content-Type',
        'Access-Control-Allow-Origin',
        'Cross-Origin-Resource-Policy',
      ].map((name) => response.headers.get(name)),
      ['bytes 2-5/10', 'video/mp4', '*', 'cross-origin'],
    );
    const preflight = await fetch(videoUrl, {
      method: 'OPTIONS',
      headers: { 'Access-Control-Request-Headers': 'range' },
    });
    assert.equal(preflight.headers.get('Access-Control-Allow-Headers'), 'range');
  });

  test('refuses a range past the end, and gives the size', async () => {
    const { status, headers } = await fetch(videoUrl, { headers: { Range: 'bytes=10-' } });
    assert.deepEqual([status, headers.get('Content-Range')], [416, 'bytes */10']);
  });

  test('has no query for a cache to ignore, and is kept no longer than it lasts', async () => {
    const { linksExpireAt, videoUrl: url } = await member.ask('GET /classes/squat-school');
    const secondsLeft = (new Date(linksExpireAt) - Date.now()) / 1000;
    const [, maxAge] = /^public, max-age=(\d+)/.exec(
      (await fetch(url)).headers.get('Cache-Control'),
    );
    assert.equal(new URL(url).search, '');
    assert.ok(maxAge > 5 * 3600 && maxAge <= secondsLeft);
  });

  test('lasts six to seven hours', async () => {
    server.shiftClock(6 * HOUR_MS - MINUTE_MS);
    assert.equal(await statusOf(videoUrl), 200);
    server.shiftClock(7 * HOUR_MS);
    assert.deepEqual([await statusOf(videoUrl), await statusOf(thumbUrl)], [403, 200]);
  });

  test('opens nothing once any part of it is changed', async () => {
    for (const url of [
      `${server.url}/media/${classOf().video}`,
      videoUrl.slice(0, -1),
      videoUrl.replace('squat-school', 'other'),
      videoUrl.replace('videos/', 'videos/9'),
      videoUrl.replace('videos/', 'photos/'),
      `${videoUrl}%2F..%2Fother.mp4`,
      `${server.url}/media/thumbnails/..%2Fvideos%2Fother.mp4`,
    ]) {
      assert.equal(await statusOf(url), 403, url);
    }
  });

  test('to a missing file is not found, and caches don’t keep that', async () => {
    const { status, headers } = await server.call('GET /media/thumbnails/missing.webp');
    assert.deepEqual([status, headers.get('Cache-Control')], [404, 'no-store']);
  });
});
