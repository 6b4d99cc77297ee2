import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, test } from 'node:test';
import { LOOP_SEC } from '../../dev/samples/classes/paces.js';
import { launchChromium } from '../support/chromium.js';
import { startServer } from '../support/server.js';

const STREAM = '/sample-live/stream.m3u8';

let server, browser;
before(async () => {
  [server, browser] = await Promise.all([startServer({ samples: true }), launchChromium()]);
});
after(() => browser.close().then(server.close));

/** A page of the server's origin that holds one muted `video`. */
async function openVideo(context) {
  const page = await browser.newPage();
  context.after(() => page.close());
  await page.route('**/watch', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<video id="video" muted autoplay></video>' }),
  );
  await page.goto(`${server.url}/watch`);
  return page;
}

async function assertPlaysIntoNextSegment(page) {
  await page.waitForFunction('video.played.length > 0 || video.error');
  const startSec = await page.evaluate('video.currentTime');
  await page.waitForFunction(`video.currentTime > ${startSec + LOOP_SEC} || video.error`);
  assert.deepEqual(await page.evaluate('[video.error?.message, video.videoWidth]'), [
    undefined,
    960,
  ]);
}

test('a sample video has its class’s length, seeks, and plays to the end', async (context) => {
  const member = await server.signUp({ subscribed: true });
  const { videoUrl } = await member.ask('GET /classes/squat-school');
  const page = await openVideo(context);
  await page.evaluate((url) => (window.video.src = url), videoUrl);
  await page.waitForFunction('video.currentTime > 0');
  assert.equal(await page.evaluate('video.duration'), 20 * 60);

  await page.evaluate('video.currentTime = video.duration - 0.5');
  await page.waitForFunction('video.ended');
});

test('the sample stream plays natively as a live one', async (context) => {
  const page = await openVideo(context);
  await page.evaluate((url) => (window.video.src = url), STREAM);
  await assertPlaysIntoNextSegment(page);
  assert.equal(await page.evaluate('video.duration'), Infinity);
});

test('the sample stream plays through hls.js as a live one', async (context) => {
  const page = await openVideo(context);
  await page.addScriptTag({
    content: await readFile(new URL(import.meta.resolve('hls.js/dist/hls.light.min.js')), 'utf8'),
  });
  await page.evaluate((url) => {
    window.hls = new window.Hls();
    window.hls.loadSource(url);
    window.hls.attachMedia(window.video);
  }, STREAM);
  await assertPlaysIntoNextSegment(page);
  assert.equal(await page.evaluate('hls.levels[0].details.live'), true);
});

test('the sample stream’s window moves with the server’s clock', async (context) => {
  async function firstSegment() {
    const playlist = await (await fetch(server.url + STREAM)).text();
    return Number(playlist.match(/MEDIA-SEQUENCE:(\d+)/)[1]);
  }
  const earlier = await firstSegment();
  server.shiftClock(100 * LOOP_SEC * 1000);
  context.after(() => server.shiftClock(0));
  assert.ok((await firstSegment()) >= earlier + 100);
});
