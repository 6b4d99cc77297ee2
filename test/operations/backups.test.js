import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, describe, test } from 'node:test';
import { DAY_MS } from '@fourte/rules/basics/days';
import { connect } from '@fourte/server/db/connection';
import { reconcileTombstones } from '@fourte/server/features/account/deleteAccount';
import { backUp } from '@fourte/server/features/operations/backups';
import { photoKeyOf } from '@fourte/server/features/photos/photos';
import { execa } from 'execa';
import { needsPgTools, runBackupCommand } from '../support/backup.js';
import { folderOf, writeFiles } from '../support/contentFolder.js';
import { uploadPhoto } from '../support/photos.js';
import { createScratch, startServer } from '../support/server.js';

const server = await startServer();
after(server.close);
const { context, environment } = server;

const backUpDaysAgo = (days, folder, parts) =>
  backUp({ ...context, now: () => Date.now() - days * DAY_MS, ...parts }, folder);

async function signUpWithPhoto() {
  const member = await server.signUp({ subscribed: true });
  const photoUrl = await uploadPhoto(member);
  await member.ask('POST /posts', { text: 'Day one', photoUrl });
  return { ...member, photo: photoKeyOf(photoUrl) };
}

const hasCopy = (folder, { photo }) => existsSync(path.join(folder, 'media', photo));
const areKept = (...backups) => backups.map(({ dump }) => existsSync(dump));

describe('a backup', needsPgTools, () => {
  test('lets go of a deleted member after 30 days, and of nothing that others put there', async (t) => {
    const folder = await folderOf(t, {});
    const [leaver, stayer] = [await signUpWithPhoto(), await signUpWithPhoto()];
    const oldest = await backUpDaysAgo(31, folder);
    await leaver.ask('DELETE /account');
    const cutShort = 'fourte-2020-01-01T00-00-00-000Z.dump.part';
    const others = ['fourte-before-upgrade.dump', 'notes.json', 'media/photos/logo.jpg'];
    await writeFiles(folder, Object.fromEntries([cutShort, ...others].map((name) => [name, 'x'])));

    const recent = [await backUpDaysAgo(29, folder), await backUpDaysAgo(2, folder)];
    assert.deepEqual([...areKept(oldest), hasCopy(folder, leaver)], [true, true]);

    assert.match(await runBackupCommand(environment, 'backup', folder), /Removed 1 old backup\.$/);
    assert.deepEqual(areKept(oldest, ...recent), [false, true, true]);
    assert.deepEqual([hasCopy(folder, leaver), hasCopy(folder, stayer)], [false, true]);
    const isThere = (name) => existsSync(path.join(folder, name));
    assert.deepEqual([cutShort, ...others].filter(isThere), others);
  });

  test('keeps the one before it however old, and one that fails removes nothing', async (t) => {
    const folder = await folderOf(t, {});
    const backups = [await backUpDaysAgo(400, folder), await backUpDaysAgo(200, folder)];
    const settings = { databaseUrl: `${environment.DATABASE_URL}_missing` };
    await assert.rejects(backUpDaysAgo(1, folder, { settings }), /does not exist/);
    assert.deepEqual(areKept(...backups), [true, true]);
    await backUpDaysAgo(0, folder);
    assert.deepEqual(areKept(...backups), [false, true]);
  });

  test('of a database that has lost its members never pushes out a good one', async (t) => {
    const folder = await folderOf(t, {});
    const member = await signUpWithPhoto();
    const good = await backUpDaysAgo(90, folder);
    const emptied = await startServer();
    t.after(emptied.close);
    await backUp(emptied.context, folder);
    await assert.rejects(
      runBackupCommand(emptied.environment, 'backup', folder),
      ({ message }) => message.includes('has lost accounts') && message.includes(good.dump),
    );
    assert.deepEqual([...areKept(good), hasCopy(folder, member)], [true, true]);
  });

  test('keeps its copy of a file that the server has lost and still needs', async (t) => {
    const folder = await folderOf(t, {});
    const [missing, emptied] = [await signUpWithPhoto(), await signUpWithPhoto()];
    await backUpDaysAgo(90, folder);
    await context.media.remove(missing.photo);
    await writeFile(await context.media.locate(emptied.photo), '');
    await backUpDaysAgo(1, folder);
    assert.equal((await backUpDaysAgo(0, folder)).removedCount, 1);
    for (const { photo } of [missing, emptied]) {
      assert.ok((await readFile(path.join(folder, 'media', photo))).length > 0);
    }
  });

  test('never migrates the database that it is to keep', async (t) => {
    const scratch = await createScratch();
    const sequelize = await connect(scratch.environment.DATABASE_URL);
    t.after(() => sequelize.close().then(scratch.remove));
    await assert.rejects(
      runBackupCommand(scratch.environment, 'backup', await folderOf(t, {})),
      /hasn’t run on that database yet/,
    );
    assert.deepEqual(await sequelize.getQueryInterface().showAllTables(), []);
  });

  test('refuses a folder whose media someone else put there', async (t) => {
    const folder = await folderOf(t, {});
    await cp(environment.MEDIA_DIR, path.join(folder, 'media'), { recursive: true });
    await assert.rejects(backUpDaysAgo(0, folder), /wasn’t made by a backup/);
    assert.deepEqual(await readdir(folder), ['media']);
  });
});

describe('an account that was deleted since a dump stays deleted', needsPgTools, () => {
  async function expectDeleted(t, restore) {
    const folder = await folderOf(t, {});
    const [leaver, stayer] = [await signUpWithPhoto(), await signUpWithPhoto()];
    const { dump } = await backUpDaysAgo(1, folder);
    const visitor = await server.signUp();
    for (const member of [leaver, visitor]) await member.ask('DELETE /account');

    const restored = await startServer({ prepare: (settings) => restore(settings, dump, folder) });
    t.after(restored.close);
    await assert.rejects(restored.signIn(leaver), /wrong_credentials/);
    await restored.signIn(stayer);
    const hasPhoto = ({ photo }) => restored.context.media.has(photo);
    assert.deepEqual([await hasPhoto(leaver), await hasPhoto(stayer)], [false, true]);
    const accounts = [leaver, visitor, stayer].map(({ id }) => ({ memberId: id }));
    const answers = await restored.ask('POST /auth/leftovers', { accounts });
    assert.deepEqual(
      answers.map(({ isDeleted }) => isDeleted),
      [true, true, false],
    );
  }

  test('if a later backup knows of it', (t) =>
    expectDeleted(t, async (settings, dump, folder) => {
      // As if the media folder had been full when they left.
      await rm(path.join(environment.MEDIA_DIR, 'tombstones'), { recursive: true });
      await reconcileTombstones(context);
      await backUpDaysAgo(0, folder);
      const printed = await runBackupCommand(settings, 'restore-backup', dump);
      assert.match(printed, /Left out 1 account deleted since\.$/);
    }));

  test('if the media folder is still there, however the database was restored', (t) =>
    expectDeleted(t, async ({ DATABASE_URL, MEDIA_DIR }, dump) => {
      await cp(environment.MEDIA_DIR, MEDIA_DIR, { recursive: true });
      await execa('pg_restore', [`--dbname=${DATABASE_URL}`, dump]);
    }));
});
