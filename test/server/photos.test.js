import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { after, afterEach, test } from 'node:test';
import { crc32 } from 'node:zlib';
import { DAY_MS } from '@fourte/rules/basics/days';
import { MAX_PHOTO_BYTES } from '@fourte/rules/community/photos';
import { setHidden } from '@fourte/server/features/community/moderation';
import { createLog } from '@fourte/server/services/log';
import { sweep } from '@fourte/server/upkeep';
import sharp from 'sharp';
import { formOf, pictureOf, uploadPhoto } from '../support/photos.js';
import { startServer } from '../support/server.js';

const server = await startServer({ log: createLog({ level: 'silent' }) });
const ana = await server.signUp({ subscribed: true });
const bea = await server.signUp({ subscribed: true });
after(server.close);

// Account deletion finds her files by these rows.
afterEach(async () => {
  const files = await readdir(path.join(server.environment.MEDIA_DIR, 'photos'));
  const rows = await server.context.db.Photo.findAll();
  assert.deepEqual(files.sort(), rows.map(({ key }) => path.basename(key)).sort());
});

const statusOf = async (url) => (await fetch(url, { method: 'HEAD' })).status;
const detailsOf = async (url) => sharp(await (await fetch(url)).arrayBuffer()).metadata();

test('a photo comes back upright and smaller, with no location', async () => {
  const original = await pictureOf(3200, 2400)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  assert.ok((await sharp(original).metadata()).exif);
  const { url } = await ana.ask('POST /media', formOf(original));
  const { width, height, exif, orientation } = await detailsOf(url);
  assert.deepEqual([width, height, exif, orientation], [1200, 1600, undefined, undefined]);
  assert.equal((await ana.ask('POST /posts', { text: 'Hi', photoUrl: url })).photoRatio, 0.75);
});

test('a photo at the limits is taken, and anything else is refused by name', async () => {
  const jpeg = await pictureOf(600, 400).jpeg().toBuffer();
  const weighing = (bytes) => Buffer.concat([jpeg], bytes);
  const vast = Buffer.from(jpeg);
  const sizeAt = vast.indexOf(Buffer.from([0xff, 0xc0])) + 5;
  vast.writeUInt16BE(6501, sizeAt);
  vast.writeUInt16BE(10_000, sizeAt + 2);
  const deep = await pictureOf().toColourspace('rgb16').png().toBuffer();
  for (const at of [16, 20]) deep.writeUInt32BE(7000, at);
  deep.writeUInt32BE(crc32(deep.subarray(12, 29)), 29);
  const fromSamsung = Buffer.from(jpeg);
  fromSamsung[jpeg.indexOf(Buffer.from([0xff, 0xda])) + 12] = 0;

  await ana.ask('POST /media', formOf(fromSamsung));
  await ana.ask('POST /media', formOf(weighing(MAX_PHOTO_BYTES)));
  await ana.ask('POST /media', formOf(await pictureOf().png().toBuffer()));
  await ana.ask('POST /media', formOf(await pictureOf().webp().toBuffer()));
  for (const [body, status, message] of [
    [formOf(weighing(MAX_PHOTO_BYTES + 1)), 413, /10 MB/],
    [formOf(weighing(2 * MAX_PHOTO_BYTES)), 413, /10 MB/],
    [formOf(vast), 413, /65 megapixels/],
    [formOf(deep), 413, /Save it as a JPEG/],
    [formOf(jpeg.subarray(0, 600)), 415, /JPEG, PNG or WebP/],
    [formOf('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 415, /JPEG/],
    [formOf('a shopping list'), 415, /JPEG/],
    [formOf(''), 415, /JPEG/],
    [{ file: 'photo.jpg' }, 400, /one photo/],
  ]) {
    const reply = await ana.call('POST /media', body);
    assert.equal(reply.status, status);
    assert.match(reply.body.error.message, message);
  }
});

test('a post or an avatar takes only an unused upload of her own', async () => {
  const used = await uploadPhoto(ana);
  await ana.ask('POST /posts', { text: 'First', photoUrl: used });
  for (const photoUrl of [used, await uploadPhoto(bea), `${server.url}/media/videos/a.mp4`]) {
    for (const route of ['POST /posts', 'PUT /profile/avatar']) {
      const { body } = await ana.call(route, { text: 'Second', photoUrl });
      assert.match(body.error.fields.photoUrl, /add it again/);
    }
  }
  assert.equal((await ana.ask('GET /posts')).items[0].text, 'First');
});

test('hiding or deleting a post ends the links that others hold, even on a read-only disk', async (t) => {
  const { id } = await ana.ask('POST /posts', { text: 'Look', photoUrl: await uploadPhoto(ana) });
  const held = (await bea.ask(`GET /posts/${id}`)).photoUrl;
  assert.equal(await statusOf(held), 200);

  const fail = () => Promise.reject(new Error('EROFS'));
  for (const method of ['save', 'remove']) t.mock.method(server.context.media, method, fail);
  await setHidden(server.context, id, true);
  assert.equal(await statusOf(held), 404);
  const hers = (await ana.ask(`GET /posts/${id}`)).photoUrl;
  assert.equal(await statusOf(hers), 200);

  await ana.ask(`DELETE /posts/${id}`);
  assert.equal(await statusOf(hers), 404);
  t.mock.restoreAll();
  await sweep(server.context);
});

test('an avatar needs no plan, is a small square, and leaves no file when replaced', async () => {
  const cleo = await server.signUp();
  const herFiles = () => server.context.db.Photo.count({ where: { memberId: cleo.id } });
  const change = async () => cleo.ask('PUT /profile/avatar', { photoUrl: await uploadPhoto(cleo) });

  await Promise.all([change(), change(), change()]);
  assert.equal(await herFiles(), 1);
  const { width, height } = await detailsOf((await bea.ask(`GET /members/${cleo.id}`)).avatarUrl);
  assert.deepEqual([width, height], [320, 320]);

  assert.equal((await cleo.ask('DELETE /profile/avatar')).avatarUrl, null);
  assert.equal(await herFiles(), 0);
});

test('an upload that was never used is gone after a day', async () => {
  const [unused, photoUrl] = [await uploadPhoto(ana), await uploadPhoto(ana)];
  await ana.ask('POST /posts', { text: 'Kept', photoUrl });
  await server.context.db.Photo.update({ createdAt: Date.now() - 2 * DAY_MS }, { where: {} });
  await sweep(server.context);
  assert.deepEqual([await statusOf(unused), await statusOf(photoUrl)], [404, 200]);
});

test('she keeps at most 20 uploads that she hasn’t used', async () => {
  const cleo = await server.signUp();
  for (let count = 0; count < 22; count += 1) await uploadPhoto(cleo);
  assert.equal(await server.context.db.Photo.count({ where: { memberId: cleo.id } }), 20);
});

test('a phone’s 8160 × 6144 frame uploads, and so does a JPEG with Samsung’s header quirk', async () => {
  await ana.ask('POST /media', formOf(await pictureOf(8160, 6144).jpeg().toBuffer()));

  // Samsung leaves zeros where the scan header should say that all 63 coefficients follow.
  const quirky = await pictureOf().jpeg().toBuffer();
  const scanAt = quirky.indexOf(Buffer.from([0xff, 0xda]));
  quirky[scanAt + quirky.readUInt16BE(scanAt + 2)] = 0;
  await assert.rejects(sharp(quirky).toBuffer(), /Invalid SOS parameters/);
  await ana.ask('POST /media', formOf(quirky));
});
