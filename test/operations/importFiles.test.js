import assert from 'node:assert/strict';
import { readdir, rm, stat, symlink } from 'node:fs/promises';
import path from 'node:path';
import { after, beforeEach, test } from 'node:test';
import { HOUR_MS } from '@fourte/rules/basics/days';
import { importFolder } from '@fourte/server/features/content/importFolder';
import { createMediaFolder } from '@fourte/server/services/mediaFolder';
import sharp from 'sharp';
import {
  filmedClassOf,
  folderOf,
  ONE_CLASS,
  videoWith,
  writeFiles,
} from '../support/contentFolder.js';
import { pictureOf } from '../support/photos.js';
import { startServer } from '../support/server.js';

const server = await startServer();
after(server.close);
const { MEDIA_DIR } = server.environment;
const context = { ...server.context, media: createMediaFolder(MEDIA_DIR) };
const member = await server.signUp({ subscribed: true });

beforeEach(async () => {
  await context.db.sequelize.query('TRUNCATE moves, classes, media_files CASCADE');
  for (const name of await readdir(MEDIA_DIR)) {
    await rm(path.join(MEDIA_DIR, name), { recursive: true });
  }
});

const readClass = () => member.ask('GET /classes/squat-school');
const download = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());
const storedFiles = async () =>
  (await readdir(MEDIA_DIR, { recursive: true })).filter(path.extname).sort();
const writeTimes = async () =>
  Promise.all(
    (await storedFiles()).map(async (key) => (await stat(path.join(MEDIA_DIR, key))).mtimeMs),
  );
const withMedia = (changes) => ({ ...context, media: { ...context.media, ...changes } });

async function refusalOf(folder) {
  const error = await importFolder(context, folder).then(assert.fail, (thrown) => thrown);
  assert.deepEqual([await context.db.Move.count(), await storedFiles()], [0, []]);
  return error.message;
}

test('the video is served as it came, and the picture upright, smaller and without its tags', async (t) => {
  const sideways = await pictureOf(1800, 3200).jpeg().withMetadata({ orientation: 6 }).toBuffer();
  await importFolder(context, await folderOf(t, { ...ONE_CLASS, 'squat.jpg': sideways }));

  const { videoUrl, thumbUrl } = await readClass();
  assert.deepEqual(await download(videoUrl), ONE_CLASS['squat.mp4']);
  const { format, width, height, exif } = await sharp(await download(thumbUrl)).metadata();
  assert.deepEqual([format, width, height, exif], ['webp', 1280, 720, undefined]);
});

test('importing again, even from a copy of the folder, writes no file', async (t) => {
  const folder = await folderOf(t, ONE_CLASS);
  assert.equal((await importFolder(context, folder)).newFiles, 2);
  const before = await writeTimes();
  for (const again of [folder, await folderOf(t, ONE_CLASS)]) {
    assert.equal((await importFolder(context, again)).newFiles, 0);
    assert.deepEqual(await writeTimes(), before);
  }
});

test('importing again puts back a file that the media folder has lost', async (t) => {
  const folder = await folderOf(t, ONE_CLASS);
  await importFolder(context, folder);
  await rm(path.join(MEDIA_DIR, 'videos'), { recursive: true });
  await importFolder(context, folder);
  assert.deepEqual(await download((await readClass()).videoUrl), ONE_CLASS['squat.mp4']);
});

test('a replaced picture gets a new address, and the old one goes once no class or link needs it', async (t) => {
  const twin = { ...ONE_CLASS, 'classes/squat-school.json': filmedClassOf({ id: 'twin' }) };
  const [folder, twinFolder] = [await folderOf(t, ONE_CLASS), await folderOf(t, twin)];
  for (const each of [folder, twinFolder]) await importFolder(context, each);
  const { thumbUrl } = await readClass();
  const newPicture = { 'squat.jpg': await pictureOf().jpeg().toBuffer() };

  await writeFiles(folder, newPicture);
  await importFolder(context, folder);
  assert.notEqual((await readClass()).thumbUrl, thumbUrl);
  assert.equal((await fetch(thumbUrl)).status, 200);

  await writeFiles(twinFolder, newPicture);
  await importFolder(context, twinFolder);
  assert.equal((await fetch(thumbUrl)).status, 200);

  await importFolder({ ...context, now: () => Date.now() + 7 * HOUR_MS }, twinFolder);
  assert.equal((await fetch(thumbUrl)).status, 404);
  assert.equal((await storedFiles()).length, 2);
});

test('a member in the middle of a class plays on when its video is replaced', async (t) => {
  await importFolder(context, await folderOf(t, ONE_CLASS));
  const { videoUrl, linksExpireAt } = await readClass();
  const newCut = await folderOf(t, { ...ONE_CLASS, 'squat.mp4': videoWith('a new cut') });
  await importFolder(context, newCut);
  await importFolder({ ...context, now: () => Date.parse(linksExpireAt) - 1 }, newCut);
  assert.deepEqual(await download(videoUrl), ONE_CLASS['squat.mp4']);
  assert.deepEqual(await download((await readClass()).videoUrl), videoWith('a new cut'));
});

test('a full disk, a failed write to the database or Ctrl-C leaves all as it was', async (t) => {
  await importFolder(context, await folderOf(t, ONE_CLASS));
  const readState = async () => [
    await context.db.Move.count(),
    (await readClass()).title,
    await storedFiles(),
  ];
  const before = await readState();
  const folder = await folderOf(t, {
    'moves.json': { ...ONE_CLASS['moves.json'][0], id: 'new-move' },
    'classes.json': filmedClassOf({ title: 'Refused' }),
    'squat.mp4': videoWith('a new cut'),
    'squat.jpg': await pictureOf().jpeg().toBuffer(),
  });

  const fullDisk = withMedia({
    save: (key, write) =>
      context.media.save(key, async (draft) => {
        await write(draft);
        if (key.endsWith('.mp4')) throw new Error('no space left');
      }),
  });
  await assert.rejects(importFolder(fullDisk, folder), /no space left/);
  assert.deepEqual(await readState(), before);

  const stop = new AbortController();
  const onProgress = ({ step }) => step === 'Storing' && stop.abort(new Error('stopped'));
  await assert.rejects(
    importFolder(context, folder, { onProgress, signal: stop.signal }),
    /stopped/,
  );
  assert.deepEqual(await readState(), before);

  await context.db.sequelize.query("ALTER TABLE classes ADD CHECK (title <> 'Refused')");
  await assert.rejects(importFolder(context, folder), /check constraint/);
  assert.deepEqual(await readState(), before);
});

test('the next import clears what a killed one left, and no file of anyone else', async (t) => {
  const folder = await folderOf(t, ONE_CLASS);
  await writeFiles(MEDIA_DIR, { 'videos/of-another-database.mp4': '' });
  await importFolder(context, folder);
  const before = await storedFiles();
  assert.equal(before.length, 3);

  const { video } = await context.db.Class.findOne();
  await context.db.MediaFile.create({ stamp: 'copied', key: 'videos/copied.mp4' });
  await writeFiles(MEDIA_DIR, { 'videos/copied.mp4': '', [`${video}.1234.part`]: '' });
  await importFolder(context, folder);
  assert.deepEqual(await storedFiles(), before);
});

test('a second import is refused while one runs', async (t) => {
  const folder = await folderOf(t, ONE_CLASS);
  const interrupted = withMedia({
    async save(...file) {
      await context.media.save(...file);
      await assert.rejects(importFolder(context, folder), /Another import/);
    },
  });
  await importFolder(interrupted, folder);
  assert.equal((await storedFiles()).length, 2);
});

test('what wouldn’t play or show is refused, with the reason', async (t) => {
  const { 'squat.mp4': video, 'squat.jpg': picture } = ONE_CLASS;
  for (const [name, content, reason] of [
    ['squat.mp4', video.subarray(0, -500), /its end is missing/],
    ['squat.jpg', video, /thumbnail: squat.jpg isn’t a whole JPEG/],
    ['squat.jpg', picture.subarray(0, -100), /thumbnail: squat.jpg isn’t a whole JPEG/],
  ]) {
    assert.match(await refusalOf(await folderOf(t, { ...ONE_CLASS, [name]: content })), reason);
  }
});

test('no file is taken from outside the folder', async (t) => {
  const outside = await folderOf(t, { 'other.mp4': ONE_CLASS['squat.mp4'] });
  const file = path.join(outside, 'other.mp4');
  for (const video of [
    file,
    `../${path.basename(outside)}/other.mp4`,
    'link.mp4',
    'linked/other.mp4',
  ]) {
    const folder = await folderOf(t, {
      ...ONE_CLASS,
      'classes/squat-school.json': filmedClassOf({ video }),
    });
    await symlink(file, path.join(folder, 'link.mp4'));
    await symlink(outside, path.join(folder, 'linked'));
    const refusal = await refusalOf(folder);
    assert.ok(refusal.includes(`video: "${video}" isn’t a file in the folder.`), refusal);
    assert.match(refusal, /^linked: .* not a link/m);
  }
});

test('a video of another length than its class is imported with a warning', async (t) => {
  const longer = { ...ONE_CLASS, 'classes/squat-school.json': filmedClassOf({ durationMin: 20 }) };
  const { warnings } = await importFolder(context, await folderOf(t, longer));
  assert.deepEqual(
    warnings.map(({ message }) => message),
    ['This is 20, but the video runs 5:00.'],
  );
});
