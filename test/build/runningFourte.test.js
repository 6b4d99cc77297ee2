import assert from 'node:assert/strict';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { DAY_MS } from '@fourte/rules/basics/days';
import Papa from 'papaparse';
import { SMTPServer } from 'smtp-server';
import { createDevServer } from '../../dev/createDevServer.js';
import { needsPgTools } from '../support/backup.js';
import { createClient } from '../support/client.js';
import { runAdmin, runScript } from '../support/commands.js';
import { folderOf, videoWith, writeFiles } from '../support/contentFolder.js';
import { needsFfmpeg } from '../support/footage.js';
import { uploadPhoto } from '../support/photos.js';
import { enrollmentOf, logOf, storeRecords } from '../support/records.js';
import { createScratch, startServer } from '../support/server.js';

// These follow one another, as the instructor's first weeks do.

const server = await startServer();
after(server.close);
const desk = await folderOf({ after }, {});
const ana = await server.signUp({ displayName: '=HYPERLINK("x")', subscribed: true });

async function admin(command, { fails = false, ...settings } = {}) {
  const { PATH, FFMPEG_PATH } = process.env;
  const environment = { ...server.environment, PATH, FFMPEG_PATH, INIT_CWD: desk, ...settings };
  const { exitCode, all } = await runAdmin(environment, ...command.split(' '));
  assert.equal(exitCode, Number(fails), all);
  assert.doesNotMatch(all, /^\s+at /m, 'It printed a stack.');
  return all;
}

async function daysLeft(member) {
  const { expiresAt } = await member.ask('GET /entitlement');
  return Math.round((Date.parse(expiresAt) - Date.now()) / DAY_MS);
}

test('an import names what it adds and changes, and whose program it touches', async () => {
  await admin('template content');
  const added = await admin('import content', { TIME_ZONE: 'America/Chicago' });
  assert.match(
    added,
    /^Adds live class example-evening-barre: "Example: Evening Barre", 2027-01-19 18:00 CST$/m,
  );
  assert.match(added, /Records: 10 new, 0 changed/);
  assert.doesNotMatch(added, /Warning|Passed over/);

  await storeRecords(ana, 'enrollment', [enrollmentOf('example-first-steps', '2026-03-02')]);
  await writeFiles(desk, {
    'reused/classes.csv': 'id,title,video\nexample-legs,Arms,arms.mp4',
    'reused/arms.mp4': videoWith('arms'),
  });
  const tried = await admin('import reused --dry-run');
  assert.match(
    tried,
    /^Changes class example-legs: title "Example: Strong Legs" → "Arms"; video; captions removed$/m,
  );
  assert.match(tried, /Warning: "Arms" takes the place of "Example: Strong Legs"/);
  assert.ok(
    tried.includes(`"Example: First Steps", with 1 member in the middle of it: ${ana.email}.`),
    tried,
  );

  const withdrawn = await admin('withdraw class example-legs --replacement example-cardio');
  assert.match(withdrawn, /example-first-steps, example-cardio takes its place/);
  const { all } = await runScript(
    'dev/admin.js',
    { DATABASE_URL: server.environment.DATABASE_URL },
    'list',
    'classes',
  );
  assert.match(all, /^example-legs +Example: Strong Legs +Withdrawn, replaced by example-cardio$/m);
});

test('members and stats tell standings and finished classes, and no health answer', async () => {
  const lapsed = await server.signUp({ subscribed: true });
  await server.context.entitlements.revoke(lapsed.id);
  await server.signUp();
  await server.context.db.Member.update(
    { goEasyOn: ['pregnancy'] },
    { where: { email: ana.email } },
  );
  const logs = [5, 3].map((minutes) =>
    logOf({
      classId: 'example-legs',
      minutes,
      startedAt: new Date().toISOString(),
      note: 'pelvic pain',
    }),
  );
  await storeRecords(ana, 'workoutLog', logs);

  const [csv, stats] = await Promise.all([admin('members --csv'), admin('stats')]);
  const rows = Papa.parse(csv, { header: true }).data;
  assert.equal(rows[0].Name, `'=HYPERLINK("x")`);
  assert.deepEqual(
    rows.map(({ Standing }) => Standing),
    ['In trial', 'Lapsed', 'No plan yet'],
  );
  assert.match(stats, /Members +3\nActive +0\nIn trial +1\nLapsed +1\nNo plan yet +1/);
  assert.match(stats, /Example: Strong Legs +example-legs +2 +1 +4 of 5/);
  assert.doesNotMatch(csv + stats, /pregnan|pelvic/i);
});

test('a grant waits until its address is confirmed, and can add to the days that are left', async () => {
  await admin('grant Friend@fourte.test --days 30 --wait');
  const friend = await server.signUp({ email: 'friend@fourte.test', confirmed: false });
  assert.equal(
    await admin('grant friend@fourte.test --days 5 --wait --extend'),
    'A plan of 35 days waits until friend@fourte.test is confirmed.',
  );
  assert.equal((await friend.ask('GET /entitlement')).active, false);
  await admin('confirm friend@fourte.test');
  assert.equal(await daysLeft(friend), 35);
  await admin('grant friend@fourte.test --days 10 --extend');
  assert.equal(await daysLeft(friend), 45);
});

test('revoke ends both a plan that she has and one that waits', async () => {
  const member = await server.signUp({ confirmed: false, subscribed: true });
  await admin(`grant ${member.email} --wait`);
  await admin(`revoke ${member.email}`);
  await admin(`confirm ${member.email}`);
  assert.equal((await member.ask('GET /entitlement')).active, false);
});

test('a member’s address is corrected, her data exported, and her account deleted', async () => {
  const member = await server.signUp({ email: 'bea@fourte.tset', displayName: 'Bea' });
  const corrected = { ...member, email: 'bea@fourte.test' };
  await admin('member bea@fourte.tset --new-email bea@fourte.test');
  await Promise.all([
    admin('member bea@fourte.test --export bea.json'),
    admin('member bea@fourte.test --delete', { fails: true }),
  ]);
  assert.equal(JSON.parse(await readFile(path.join(desk, 'bea.json'))).profile.displayName, 'Bea');
  await server.signIn(corrected);
  await admin('member bea@fourte.test --delete --yes');
  await assert.rejects(server.signIn(corrected));
});

test('an import into another MEDIA_DIR is refused, and ~ is her home', async () => {
  const refusal = await admin('import content', { HOME: desk, MEDIA_DIR: '~/media', fails: true });
  assert.ok(
    refusal.startsWith(`MEDIA_DIR is ${desk}/media, which isn’t the folder that the server uses`),
    refusal,
  );
  assert.ok(!existsSync(new URL('../support/~', import.meta.url)));
});

test('a backup brings everything back on a new machine', needsPgTools, async (t) => {
  await admin('backup nightly/fourte');
  await ana.ask('POST /posts', { text: 'Day one', photoUrl: await uploadPhoto(ana) });
  assert.match(await admin('backup nightly/fourte'), /with [12] new media files?\.$/);
  assert.match(await admin('restore-backup nightly/fourte', { fails: true }), /already holds/);

  const { environment, remove } = await createScratch();
  await admin('restore-backup nightly/fourte', environment);
  const restored = await createDevServer(environment);
  t.after(() => restored.close().then(remove));

  const anaAgain = await createClient(environment.PUBLIC_URL).signIn(ana);
  const { videoUrl, captionsUrl } = await anaAgain.ask('GET /classes/example-cardio');
  const [{ photoUrl }] = (await anaAgain.ask('GET /posts')).items;
  for (const url of [videoUrl, captionsUrl, photoUrl]) assert.ok((await fetch(url)).ok, url);
  assert.equal(await restored.context.db.Record.count(), 3);
});

test('check finds a wrong mail password and a lost file', async (t) => {
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ password }, session, done) =>
      password === 'right' ? done(null, { user: 'coach' }) : done(new Error('Wrong password')),
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  t.after(() => smtp.close());
  const mailWith = (password) => ({
    SMTP_URL: `smtp://coach:${password}@127.0.0.1:${listener.address().port}`,
    MAIL_FROM: 'coach@fourte.test',
  });

  const sound = await admin('check', { ...mailWith('right'), fails: Boolean(needsFfmpeg.skip) });
  assert.match(sound, /OK +Database.*\nOK +Mail.*\n.*ffmpeg.*\nOK +Media/);

  const { db, media } = server.context;
  await rm(await media.locate((await db.Class.findByPk('example-cardio')).video));
  const faulty = await admin('check', {
    ...mailWith('wrong'),
    FFMPEG_PATH: '/no/such/ffmpeg',
    fails: true,
  });
  assert.match(faulty, /FAILED Mail: .*Wrong password\nFAILED ffmpeg: .*\nFAILED Media/);
  assert.match(faulty, /the video of the class example-cardio/);
});
