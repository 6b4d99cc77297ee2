import assert from 'node:assert/strict';
import { copyFile, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { after, describe, test } from 'node:test';
import { HOUR_MS } from '@fourte/rules/basics/days';
import { convertStoredVideos } from '@fourte/server/features/content/convertStored';
import { importFolder } from '@fourte/server/features/content/importFolder';
import { runAdmin } from '../support/commands.js';
import { fixture, folderOf, ONE_CLASS } from '../support/contentFolder.js';
import { film, makeFootage, needsFfmpeg, untimedClassOf, words } from '../support/footage.js';
import { startServer } from '../support/server.js';

const server = await startServer();
after(server.close);
const { context, environment } = server;
const member = await server.signUp({ subscribed: true });

const tiny = (kind, seconds) => makeFootage({ kind, seconds, width: 160, height: 90 });

/** A folder with a class for each of these videos. */
const folderOfVideos = (t, videos) =>
  folderOf(t, {
    ...videos,
    'classes.json': Object.keys(videos).map((video) =>
      untimedClassOf({ id: path.parse(video).name, video }),
    ),
  });

test('without ffmpeg, heavy videos get one message, and a light one imports', async (t) => {
  const without = { ...context, settings: { ...context.settings, ffmpegPath: '/no/such/ffmpeg' } };
  const heavy = await folderOfVideos(t, {
    'a.mp4': fixture('ten-bit.mp4'),
    'b.mp4': fixture('dolby-sound.mp4'),
  });
  await assert.rejects(importFolder(without, heavy), {
    message:
      /^a\.mp4: Converting this video, and 1 more, needs ffmpeg.*FFMPEG_PATH.*\nNothing was imported\.$/,
  });
  await importFolder(without, await folderOf(t, ONE_CLASS));
  const { streamUrl, lengthSec, hasSound } = await member.ask('GET /classes/squat-school');
  assert.deepEqual([streamUrl, lengthSec, hasSound], [null, 300, false]);
});

describe('with ffmpeg', needsFfmpeg, () => {
  test('each broken file gets one message, and nothing is published', async (t) => {
    const half = async (extension, options) => {
      const whole = await readFile(
        await film(extension, words(`-f lavfi -i testsrc2=160x90:5 -t 20 -g 5 ${options}`)),
      );
      return whole.subarray(0, whole.length / 2);
    };
    const folder = await folderOfVideos(t, {
      'a.mov': await half('.mov', '-movflags faststart'),
      'b.mkv': await half('.mkv', ''),
      'c.mov': await half('.mov', ''),
      'd.mp4': await readFile(await film('.m4a', words('-f lavfi -i sine -t 1'))),
      'e.mp4': '',
    });
    const { problems } = await importFolder(context, folder).then(assert.fail, (error) => error);
    assert.deepEqual(
      problems.map(({ message }) => message.replace(/ isn’t a whole .* video/, '')),
      [
        'a.mov (its end is missing).',
        'b.mkv (its end is missing).',
        'c.mov (it is damaged, or another kind of file).',
        'd.mp4 (it has no picture).',
        'e.mp4 (it is damaged, or another kind of file).',
      ],
    );
    assert.equal(await context.db.Class.findByPk('a'), null);
  });

  test('a video that is damaged in the middle stops the import with its name', async (t) => {
    const video = await readFile(
      await film('.mov', words('-f lavfi -i testsrc2=160x90:5 -t 20 -g 5')),
    );
    video.fill(0, video.length >> 2, video.length >> 1);
    await assert.rejects(importFolder(context, await folderOfVideos(t, { 'holed.mov': video })), {
      message: /^holed\.mov couldn’t be converted \(.+\)\.$/,
    });
    assert.equal(await context.db.Class.findByPk('holed'), null);
  });

  test('a stopped import publishes nothing, and the next one converts only what is left', async (t) => {
    const folder = await folderOfVideos(t, {
      'first.mov': await readFile(await tiny('phone', 1)),
      'second.mov': await readFile(await tiny('phone', 5)),
    });
    const stop = new AbortController();
    const onProgress = ({ name }) => name === 'second.mov' && stop.abort(new Error('stopped'));
    await assert.rejects(
      importFolder(context, folder, { onProgress, signal: stop.signal }),
      /stopped/,
    );
    assert.equal(await context.db.Class.findByPk('first'), null);
    const kept = await readdir(path.join(environment.MEDIA_DIR, 'videos'));
    assert.equal(kept.filter((name) => name.includes('.hls')).length, 1);

    const { all } = await runAdmin({ ...environment, PATH: process.env.PATH }, 'import', folder);
    assert.match(all, /Converting second\.mov \(1 of 1\): \d+%, .* left/);
    assert.doesNotMatch(all, /Converting first/);
    assert.equal(await context.db.Class.count({ where: { id: ['first', 'second'] } }), 2);
  });

  test('a heavy video that 1.0 stored plays before, while and after it is converted', async (t) => {
    const [video, file] = ['videos/released.mp4', await tiny('export', 2)];
    await context.media.save(video, (target) => copyFile(file, target));
    await context.db.MediaFile.create({ stamp: 'from 1.0', key: video, seconds: 2 });
    await server.publish({ classes: [untimedClassOf({ id: 'released', video })] });
    const before = await member.ask('GET /classes/released');
    assert.deepEqual([before.streamUrl, before.lengthSec, before.hasSound], [null, 2, true]);

    assert.deepEqual(await convertStoredVideos(context), { converted: 1, broken: [] });
    const { streamUrl } = await member.ask('GET /classes/released');
    for (const url of [streamUrl, before.videoUrl]) {
      assert.ok((await fetch(url, { method: 'HEAD' })).ok);
    }

    server.shiftClock(7 * HOUR_MS);
    t.after(() => server.shiftClock(0));
    assert.equal((await convertStoredVideos(context)).converted, 0);
    await assert.rejects(readFile(await context.media.locate(video)), { code: 'ENOENT' });
  });
});
