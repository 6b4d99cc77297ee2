import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { roomUsed } from '@fourte/rules/plans/downloads';
import fc from 'fast-check';
import { importPhoneCode } from '../support/appCode.js';
import { classOf, moveOf } from '../support/content.js';
import { startDevice } from '../support/device.js';
import { eventually } from '../support/eventually.js';
import { startServer } from '../support/server.js';

const { createDownloadShelf, downloadFolder, filesOf, keepDownloading, LIST_KEY, Paths } =
  await importPhoneCode(
    'src/features/downloads/utils/downloadShelf',
    'src/features/downloads/utils/keepDownloading',
    'src/storage/downloadFolder',
    'test/support/fileSystem',
  );

const MB = 1e6;
const SHORT_IDS = Array.from({ length: 21 }, (_, index) => `short-${index}`);
const FILE_BYTES = {
  'videos/long.mp4': 100 * MB,
  'videos/squat-school.mp4': 0.3 * MB,
  'thumbnails/squat-school.webp': 100,
};

let server;
let member;

before(async () => {
  const classes = [{ id: 'long', video: 'videos/long.mp4' }, ...SHORT_IDS.map((id) => ({ id }))];
  server = await startServer({ content: { moves: [moveOf()], classes: classes.map(classOf) } });
  for (const [key, bytes] of Object.entries(FILE_BYTES)) {
    await server.context.media.save(key, (file) =>
      fs.writeFileSync(file, Buffer.alloc(bytes, key)),
    );
  }
  member = await server.signUp({ subscribed: true });
});
after(() => server.close());

/** A phone with an empty disk, on which the app's own download code runs. */
async function startPhone(t) {
  const document = fs.mkdtempSync(path.join(tmpdir(), 'fourte-phone-'));
  Object.assign(Paths, { document, availableDiskSpace: Infinity, beforeWrite: null });
  const device = await startDevice(server.url, { member });

  function open() {
    const parts = { ...device, clock: Date, folder: downloadFolder('downloads') };
    Object.assign(phone, createDownloadShelf(parts), parts, { stop: keepDownloading(parts) });
  }

  const phone = {
    listed: () => device.values.get(LIST_KEY) ?? [],
    /** Her downloads, once none is pending and the folder is at rest. */
    async settled() {
      await eventually(() => assert.ok(phone.listed().every(({ state }) => state !== 'pending')));
      return phone.folder.inTurn(phone.listed);
    },
    async restart(meanwhile) {
      phone.stop();
      await phone.folder.inTurn(() => meanwhile?.());
      await device.launch();
      open();
    },
  };
  open();
  t.after(() => {
    phone.stop();
    fs.rmSync(Paths.document, { recursive: true });
  });
  return phone;
}

function onReaching(bytes, happen) {
  Paths.beforeWrite = (written) => {
    if (written < bytes) return undefined;
    Paths.beforeWrite = null;
    return happen();
  };
}

async function assertWhole(phone, { state, localPath }, key = 'videos/squat-school.mp4') {
  assert.equal(state, 'stored');
  const { uri } = await phone.folder.open(localPath);
  assert.ok(fs.readFileSync(uri).equals(Buffer.alloc(FILE_BYTES[key], key)));
}

test('a download that fails at 40 of 100 MB leaves no file and uses no cap; the retry is whole', async (t) => {
  const phone = await startPhone(t);
  onReaching(40 * MB, () => Promise.reject(new Error('Connection reset')));
  await phone.add('long');
  const [failed] = await phone.settled();
  assert.match(failed.failure, /The download stopped/);
  assert.deepEqual(await phone.folder.list(), []);
  assert.deepEqual(roomUsed(phone.listed()), { count: 0, bytes: 0 });

  await phone.add('long');
  await assertWhole(phone, (await phone.settled())[0], 'videos/long.mp4');
  assert.deepEqual(roomUsed(phone.listed()), { count: 1, bytes: 100 * MB });
});

test('a full disk is named as the cause, before a download or in the middle of one', async (t) => {
  const phone = await startPhone(t);
  Paths.availableDiskSpace = 99 * MB;
  await assert.rejects(phone.add('long'), /out of space/);
  assert.deepEqual(phone.listed(), []);

  onReaching(0.1 * MB, () => {
    Paths.availableDiskSpace = 0.1 * MB;
    throw new Error('write failed: ENOSPC');
  });
  await phone.add('short-0');
  assert.match((await phone.settled())[0].failure, /out of space/);
  assert.deepEqual(await phone.folder.list(), []);
});

test('of 21 classes asked for at once, 20 arrive and one is refused', async (t) => {
  const phone = await startPhone(t);
  const refusals = (await Promise.allSettled(SHORT_IDS.map(phone.add))).flatMap(
    ({ reason }) => reason?.message ?? [],
  );
  assert.deepEqual(refusals, ['You can keep 20 classes on this device. Remove one to make room.']);
  assert.deepEqual(roomUsed(await phone.settled()), { count: 20, bytes: 6 * MB });
});

test('a reply of the wrong size is not kept as the class', async (t) => {
  const phone = await startPhone(t);
  t.mock.method(globalThis, 'fetch', async () => new Response('<h1>Hotel Wi-Fi</h1>'));
  await phone.add('short-0');
  assert.equal((await phone.settled())[0].state, 'failed');
  assert.deepEqual(await phone.folder.list(), []);
});

test('a download that was cut short starts again at the next launch, and leftovers go', async (t) => {
  const phone = await startPhone(t);
  const killed = new Promise((resolve) => onReaching(0.1 * MB, () => resolve(phone.stop())));
  await Promise.all([phone.add('short-0'), killed]);
  await phone.restart(() => {
    for (const name of [phone.listed()[0].localPath, 'cancelled.mp4']) {
      fs.writeFileSync(path.join(Paths.document, 'downloads', name), 'part');
    }
  });
  const [download] = await phone.settled();
  await assertWhole(phone, download);
  assert.deepEqual(await phone.folder.list(), filesOf(download));
});

test('downloads follow the documents when an update moves them, and a lost file is noticed', async (t) => {
  const phone = await startPhone(t);
  await Promise.all(['short-0', 'short-1'].map(phone.add));
  const [, { localPath }] = await phone.settled();
  await phone.restart(() => {
    const moved = `${Paths.document}-${randomUUID()}`;
    fs.renameSync(Paths.document, moved);
    fs.rmSync(path.join(moved, 'downloads', localPath));
    Paths.document = moved;
  });
  const [kept, lost] = await phone.settled();
  await assertWhole(phone, kept);
  assert.equal(lost.failure, 'This class is no longer on this device.');
});

test('after any run of adding, removing and restarting, the folder holds just what she kept', async (t) => {
  const phone = await startPhone(t);
  const kept = new Set();
  const verbs = {
    add: (classId) => phone.add(classId).then(() => kept.add(classId)),
    remove: (classId) => phone.remove([classId]).then(() => kept.delete(classId)),
    restart: () => phone.restart(),
  };
  const step = fc.tuple(
    fc.constantFrom('add', ...Object.keys(verbs)),
    fc.constantFrom('short-0', 'short-1'),
  );
  const property = fc.asyncProperty(fc.array(step), async (steps) => {
    for (const [verb, classId] of steps) await verbs[verb](classId);
    const downloads = await phone.settled();
    assert.deepEqual(downloads.map(({ classId }) => classId).sort(), [...kept].sort());
    assert.deepEqual(await phone.folder.list(), downloads.flatMap(filesOf).sort());
    for (const download of downloads) await assertWhole(phone, download);
  });
  await fc.assert(property, { seed: 5, numRuns: 25, endOnFailure: true });
});
