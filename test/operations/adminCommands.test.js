import assert from 'node:assert/strict';
import path from 'node:path';
import { after, describe, test } from 'node:test';
import { DAY_MS } from '@fourte/rules/basics/days';
import { CONTENT_KINDS } from '@fourte/server/features/content/kinds';
import { runAdmin } from '../support/commands.js';
import { classOf, moveOf } from '../support/content.js';
import { documentedExample, folderOf } from '../support/contentFolder.js';
import { eventually } from '../support/eventually.js';
import { uploadPhoto } from '../support/photos.js';
import { startServer } from '../support/server.js';

const server = await startServer({
  content: { moves: [moveOf()], classes: [classOf({ id: 'recording' })] },
});
after(server.close);
const { DATABASE_URL, MEDIA_DIR, PUBLIC_URL, TOKEN_SECRET } = server.environment;

const expecting =
  (expectedCode) =>
  async (settings, ...command) => {
    const { exitCode, all } = await runAdmin({ DATABASE_URL, ...settings }, ...command);
    assert.equal(exitCode, expectedCode, all);
    assert.doesNotMatch(all, /^\s+at /m, 'It printed a stack.');
    return all;
  };
const [done, refused] = [expecting(0), expecting(1)];

describe('npm run admin', { concurrency: 2 }, () => {
  test('--help needs no settings, and a command names those that it lacks', async () => {
    const none = { DATABASE_URL: '' };
    assert.match(
      await done(none, '--help'),
      /import.*go-live.*replay.*reports.*hide.*restore.*grant.*revoke/s,
    );
    assert.match(await refused(none, 'import', '.'), /^Set DATABASE_URL, MEDIA_DIR in /);
  });

  test('the example of docs/publishing.md has every kind, and shows on a running server', async (t) => {
    const lists = {
      classes: 'squat-school',
      programs: 'first-steps',
      recipes: 'yogurt-bowl',
      guides: 'protein-basics',
      'meal-plans': 'january-2027',
    };
    async function expectListed(expected) {
      for (const [list, id] of Object.entries(lists)) {
        const records = await member.ask(`GET /${list}`);
        assert.equal(
          records.some((record) => record.id === id),
          expected,
          list,
        );
      }
    }
    const member = await server.signUp();
    await expectListed(false);

    const { dir, base } = path.parse(await folderOf(t, documentedExample()));
    const counts = Object.keys(CONTENT_KINDS).map((kind) => `${kind}: 1`);
    const printed = await done({ MEDIA_DIR, INIT_CWD: dir }, 'import', base);
    assert.ok(printed.includes('Storing files: 2 of 2'), printed);
    assert.ok(printed.includes(`Imported ${counts.join(', ')}. New files: 2.`), printed);
    await eventually(() => expectListed(true));
  });

  test('a refused import prints every fault, however many', async (t) => {
    const moves = Array.from({ length: 5000 }, (_, index) => moveOf({ id: `m${index}`, cue: '' }));
    const folder = await folderOf(t, { 'moves.json': moves });
    assert.deepEqual((await refused({ MEDIA_DIR }, 'import', folder)).split('\n'), [
      ...moves.map((_, index) => `moves.json, record ${index + 1}: cue: Give a cue.`),
      'Nothing was imported.',
    ]);
  });

  test('a stream and a replay reach members, and outlast another import', async () => {
    const session = {
      id: 'now',
      title: 'Barre',
      startsAt: new Date().toISOString(),
      durationMin: 30,
    };
    await server.publish({ liveSessions: [session] });
    const member = await server.signUp({ subscribed: true });
    const stream = `${server.url}/sample-live/stream.m3u8`;

    assert.match(await refused({}, 'go-live', 'now', 'http://stream.example/a.m3u8'), /https/);
    const early = ['go-live', 'now', `${server.url}/later.m3u8`];
    assert.match(await refused({ PUBLIC_URL }, ...early), /answered 404/);
    await done({ PUBLIC_URL }, ...early, '--unchecked');
    assert.equal(
      await done({ PUBLIC_URL }, 'go-live', 'now', stream),
      '"Barre" plays this stream now.',
    );
    await done({}, 'replay', 'now', 'recording');

    await server.publish({ liveSessions: [session] });
    assert.equal((await member.ask('GET /live/now')).streamUrl, stream);
    const startsAt = new Date(Date.now() - DAY_MS).toISOString();
    await server.publish({ liveSessions: [{ ...session, startsAt }] });
    assert.equal((await member.ask('GET /live/now')).replayClassId, 'recording');
  });

  test('a reported post is listed as plain text, then hidden and restored', async () => {
    const author = await server.signUp({ subscribed: true });
    const reader = await server.signUp();
    const photoUrl = await uploadPhoto(author);
    const post = await author.ask('POST /posts', { text: 'Buy\n\x1b[2Jnow', photoUrl });
    await reader.ask(`POST /posts/${post.id}/report`, { reason: 'spam' });
    const feedSize = async () => (await reader.ask('GET /posts')).items.length;

    const listed = await done({ PUBLIC_URL, TOKEN_SECRET }, 'reports');
    for (const part of [post.id, author.email, reader.email, String.raw`'Buy\n\x1B[2Jnow'`]) {
      assert.ok(listed.includes(part), listed);
    }
    assert.equal((await fetch(listed.split(post.id)[1].match(/Photo: +(.*)/)[1])).status, 200);

    await done({}, 'hide', post.id);
    assert.equal(await feedSize(), 0);
    await done({}, 'restore', post.id);
    assert.equal(await feedSize(), 1);
  });

  test('a member’s name and photo are reset, she is suspended, and her report is closed', async () => {
    const [member, reader] = await Promise.all([
      server.signUp({ subscribed: true }),
      server.signUp(),
    ]);
    const { avatarUrl } = await member.ask('PUT /profile/avatar', {
      photoUrl: await uploadPhoto(member),
    });
    await reader.ask(`POST /members/${member.id}/report`, {});
    const herReport = async (...options) =>
      (await done({ PUBLIC_URL, TOKEN_SECRET }, 'reports', ...options))
        .split('\n\n')
        .find((report) => report.includes(member.email));
    const rename = async () =>
      (await member.call('PATCH /profile', { displayName: 'Again' })).status;

    await done({}, 'reset-name', member.email);
    await done({ MEDIA_DIR }, 'reset-photo', member.email);
    const { displayName } = await reader.ask(`GET /members/${member.id}`);
    assert.deepEqual([displayName, (await fetch(avatarUrl)).status], ['Fourte member', 404]);
    await done({}, 'suspend', member.email);
    assert.equal(await rename(), 403);

    await done({}, 'close-report', (await herReport()).match(/Report: +(.*)/)[1]);
    assert.match(await herReport('--all'), /\(closed\).*\(suspended\)/s);
    await done({}, 'unsuspend', member.email);
    assert.equal(await rename(), 200);
  });

  test('a plan is granted for some days or for good, and ended', async () => {
    const member = await server.signUp();
    const readPlan = () => member.ask('GET /entitlement');
    assert.match(await refused({}, 'grant', 'nobody@fourte.test'), /^No member has the email/);
    assert.match(await refused({}, 'grant', member.email, '--days', '0'), /whole number from 1/);

    await done({}, 'grant', ` ${member.email.toUpperCase()}`, '--days', '30');
    const { expiresAt } = await readPlan();
    assert.equal(Math.round((Date.parse(expiresAt) - Date.now()) / DAY_MS), 30);

    await done({}, 'revoke', member.email);
    assert.equal((await readPlan()).active, false);

    assert.match(await done({}, 'grant', member.email), /with no end/);
    assert.equal((await readPlan()).active, true);
  });
});
