import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, describe, test } from 'node:test';
import { importFolder } from '@fourte/server/features/content/importFolder';
import { frameRateFor, ladderFor } from '@fourte/server/features/media/ladder';
import fc from 'fast-check';
import sharp from 'sharp';
import { moveOf } from '../support/content.js';
import { folderOf } from '../support/contentFolder.js';
import {
  ffmpeg,
  film,
  inHdr,
  LOCATION,
  makeFootage,
  needsFfmpeg,
  untimedClassOf,
  words,
} from '../support/footage.js';
import { startServer } from '../support/server.js';

const server = await startServer();
after(server.close);
const member = await server.signUp({ subscribed: true });

const bytesAt = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());
const textAt = async (url) => (await fetch(url)).text();
const sizesIn = async (url) => (await textAt(url)).match(/(?<=RESOLUTION=)\d+x\d+/g);
const tracksAt = async (url) => (await ffmpeg.probe(['-show_streams', url])).streams;

/** Imports a class of this video, and resolves to it as a member gets it. */
async function publish(t, id, file) {
  const video = `class${path.extname(file)}`;
  const files = { 'classes.json': untimedClassOf({ id, video }), [video]: await readFile(file) };
  await importFolder(server.context, await folderOf(t, files));
  return member.ask(`GET /classes/${id}`);
}

test('a ladder never enlarges a picture, and stays within 1080p at 30 frames a second', () => {
  const side = fc.integer({ min: 2, max: 8192 });
  const holds = fc.property(side, side, fc.integer({ min: 5, max: 240 }), (width, height, rate) => {
    for (const rung of ladderFor({ width, height })) {
      assert.ok(rung.width <= Math.min(width, 1920) && rung.height <= Math.min(height, 1080));
      assert.deepEqual([rung.width % 2, rung.height % 2], [0, 0]);
    }
    assert.ok(frameRateFor(rate) <= Math.min(rate, 30) && frameRateFor(rate) >= Math.min(rate, 24));
  });
  fc.assert(holds, { seed: 11 });
  assert.deepEqual([0.2, 1, 24, 50, 59.94, 120].map(frameRateFor), [5, 5, 24, 25, 29.97, 30]);
});

describe('converting', needsFfmpeg, () => {
  test('4K at 60 frames becomes four rungs that a player can follow, and a 540p download', async (t) => {
    const file = await makeFootage({
      kind: 'export',
      seconds: 0.2,
      width: 3840,
      height: 2160,
      frameRate: 60,
    });
    const { streamUrl, lightStreamUrl, videoUrl } = await publish(t, 'four-k', file);
    assert.deepEqual(await sizesIn(streamUrl), ['640x360', '960x540', '1280x720', '1920x1080']);
    assert.deepEqual(await sizesIn(lightStreamUrl), ['640x360', '960x540']);
    assert.match(await textAt(streamUrl), /BANDWIDTH=\d{6},.*CODECS="avc1\.\w+,mp4a\.40\.2"/);

    const [top] = await tracksAt(new URL('1080/index.m3u8', streamUrl).href);
    assert.deepEqual([top.height, top.r_frame_rate, top.level], [1080, '30/1', 40]);
    assert.equal((await tracksAt(videoUrl))[0].height, 540);
    const mp4 = await bytesAt(videoUrl);
    assert.ok(mp4.indexOf('moov') < mp4.indexOf('mdat') && !mp4.includes('moof'));
    assert.equal((await member.ask('GET /classes/four-k/download')).bytes, mp4.length);
  });

  test('a phone’s HDR .MOV, filmed upright, comes out upright and without its location', async (t) => {
    const flat = await makeFootage({ kind: 'phone', seconds: 5, width: 160, height: 90 });
    const turned = await readFile(flat);
    // A quarter turn, in the matrix of the picture's track header.
    [0, 1, 0, -1, 0].forEach((value, index) =>
      turned.writeInt32BE(
        value * 0x10000,
        turned.lastIndexOf('tkhd', turned.lastIndexOf('hvc1')) + 44 + 4 * index,
      ),
    );
    assert.ok(turned.includes(LOCATION));
    const lesson = await publish(
      t,
      'phone',
      path.join(await folderOf(t, { 'a.MOV': turned }), 'a.MOV'),
    );

    const { streams, format } = await ffmpeg.probe([
      '-show_streams',
      '-show_format',
      lesson.videoUrl,
    ]);
    const [{ width, height, pix_fmt: pixels, color_transfer: transfer, side_data_list: turn }] =
      streams;
    assert.deepEqual(
      [width, height, pixels, transfer, turn],
      [90, 160, 'yuv420p', 'bt709', undefined],
    );
    assert.doesNotMatch(JSON.stringify([format.tags, streams]), /"location|40\.71/);
    assert.deepEqual([Math.round(lesson.lengthSec), lesson.hasSound], [5, true]);
    const rung = await textAt(new URL('360/index.m3u8', lesson.streamUrl));
    assert.deepEqual(rung.match(/(?<=EXTINF:)[\d.]+/g).map(Math.round), [2, 2, 1]);
  });

  test('a color stays as it was filmed, in HDR and full range too, and in the thumbnail', async (t) => {
    const SKIN = [200, 140, 110];
    const source =
      '-f lavfi -i color=0xc88c6e:160x90:10,format=rgb24,scale=out_color_matrix=bt709,format=yuv420p -t 1';
    for (const [id, options] of [
      ['hlg', `-vf ${inHdr('arib-std-b67')} -c:v libx265`],
      ['pq', `-vf ${inHdr('smpte2084')} -c:v libx265`],
      ['full', '-vf scale=in_color_matrix=bt709:out_color_matrix=bt601:out_range=pc -c:v mjpeg'],
    ]) {
      const { thumbUrl } = await publish(t, id, await film('.mov', words(`${source} ${options}`)));
      const { channels } = await sharp(await bytesAt(thumbUrl)).stats();
      const shown = channels.map(({ mean }) => Math.round(mean));
      assert.ok(
        shown.every((value, index) => Math.abs(value - SKIN[index]) <= 14),
        `${id}: ${shown}`,
      );
    }
  });

  for (const [id, extension, options, size, soundChannels] of [
    ['prores-with-surround', '.mov', '-c:v prores_ks -c:a pcm_s24le -ac 6', '160x90', 2],
    [
      'silent-webm-of-odd-size',
      '.webm',
      '-an -vf scale=161:91,setsar=1 -c:v libvpx-vp9 -deadline realtime -live 1',
      '160x90',
    ],
    [
      'variable-rate-mkv',
      '.mkv',
      '-vf select=lt(t\\,1)+not(mod(n+1\\,4)) -fps_mode vfr -c:a flac',
      '160x90',
      2,
    ],
    [
      'interlaced-camcorder',
      '.mts',
      '-vf scale=120:88,setsar=4/3 -c:v libx264 -flags +ildct -c:a ac3',
      '160x88',
      2,
    ],
  ]) {
    test(`${id} plays for its whole length`, async (t) => {
      const inputs = '-f lavfi -i testsrc2=160x90:60 -f lavfi -i sine -t 2';
      const lesson = await publish(t, id, await film(extension, words(`${inputs} ${options}`)));
      const [picture, sound] = await tracksAt(lesson.videoUrl);
      assert.deepEqual(await sizesIn(lesson.streamUrl), [size]);
      assert.deepEqual([picture.codec_name, picture.r_frame_rate], ['h264', '30/1']);
      assert.deepEqual([sound?.channels, lesson.hasSound], [soundChannels, Boolean(soundChannels)]);
      for (const length of [picture.duration, lesson.lengthSec]) {
        assert.ok(Math.abs(length - 2) < 0.15, length);
      }
    });
  }

  test('chapter markers come with the class, from a light video too', async (t) => {
    const markers = path.join(await folderOf(t, {}), 'markers.txt');
    const chapter = (start, title) =>
      `[CHAPTER]\nTIMEBASE=1/1\nSTART=${start}\nEND=${start + 2}\ntitle=${title}\n`;
    await writeFile(markers, [';FFMETADATA1\n', chapter(0, 'Warm-up'), chapter(2, 'Pliés')]);
    for (const extension of ['mkv', 'mp4']) {
      const file = `${markers}.${extension}`;
      await ffmpeg.run([...words('-f lavfi -i color=red:160x90:5:d=4 -i'), markers, file]);
      const { chapters, streamUrl, thumbUrl } = await publish(t, `marked-${extension}`, file);
      assert.deepEqual(chapters, [
        { name: 'Warm-up', startSec: 0 },
        { name: 'Pliés', startSec: 2 },
      ]);
      assert.deepEqual(
        [Boolean(streamUrl), (await fetch(thumbUrl)).ok],
        [extension === 'mkv', true],
      );
    }
  });

  test('a move’s clip becomes one silent MP4', async (t) => {
    const clip = await readFile(
      await makeFootage({ kind: 'phone', seconds: 5, width: 160, height: 90 }),
    );
    const files = { 'moves.json': moveOf({ clip: 'squat.mov' }), 'squat.mov': clip };
    await importFolder(server.context, await folderOf(t, files));
    const { clipUrl } = (await member.ask('GET /moves')).find(({ id }) => id === moveOf().id);
    assert.deepEqual(
      (await tracksAt(clipUrl)).map((track) => track.codec_name),
      ['h264'],
    );
  });
});
