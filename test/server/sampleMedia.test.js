import assert from 'node:assert/strict';
import { mkdtemp, readdir, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { BufferSource, EncodedPacketSink, Input, MP4 } from 'mediabunny';
import sharp from 'sharp';
import { ANIMATIONS } from '../../dev/samples/animations/index.js';
import { skeletonAt } from '../../dev/samples/art/motion.js';
import { BONES } from '../../dev/samples/art/skeleton.js';
import { filmedSamples } from '../../dev/samples/catalog.js';
import { loopFile, loopNamesIn } from '../../dev/samples/loops.js';
import { createSampleMedia } from '../../dev/standIns/sampleMedia.js';

const { classes } = filmedSamples(Date.now());
const squatSchool = classes.find(({ id }) => id === 'squat-school');
const folder = await mkdtemp(path.join(tmpdir(), 'fourte-media-'));
const media = createSampleMedia(folder);
after(() => rm(folder, { recursive: true }));

async function framesOf(file) {
  const input = new Input({ source: new BufferSource(await readFile(file)), formats: [MP4] });
  return new EncodedPacketSink(await input.getPrimaryVideoTrack());
}

test('the committed loops are those that classes and clips use, all different, and under 6 MB', async () => {
  const files = [...loopNamesIn(classes)].map(loopFile);
  const loops = await Promise.all(files.map((file) => readFile(file, 'latin1')));
  assert.equal(new Set(loops).size, (await readdir(path.dirname(files[0]))).length);
  assert.ok(loops.join('').length < 6_000_000);
});

test('no animation stretches a limb or puts a joint through the floor', () => {
  for (const [name, animation] of Object.entries(ANIMATIONS)) {
    for (let phase = 0; phase < 1; phase += 0.02) {
      const skeleton = skeletonAt(animation, phase);
      for (const [kind, bones] of Object.entries(BONES)) {
        for (const { lengths, joint, end } of skeleton[kind]) {
          assert.ok(lengths[0] + lengths[1] < (bones[0] + bones[1]) * 1.03, name);
          assert.ok(joint[1] > 0 && end[1] > 0, name);
        }
      }
    }
  }
});

test('a video shows each move, side and rest at its listed time, with its index first', async () => {
  const file = await media.locate(squatSchool.video);
  const video = await framesOf(file);
  const squat = squatSchool.moves.find(({ reps }) => reps);
  const [left, right] = squatSchool.moves.filter(({ side }) => side);
  for (const [name, second] of Object.entries({
    'goblet-squat': squat.startSec,
    rest: squat.startSec + squat.lengthSec,
    'reverse-lunge.left': left.startSec,
    'reverse-lunge': right.startSec,
  })) {
    const loop = await framesOf(loopFile(name));
    assert.deepEqual((await video.getPacket(second)).data, (await loop.getPacket(0)).data, name);
  }
  const bytes = await readFile(file);
  assert.ok(bytes.indexOf('moov') < bytes.indexOf('mdat'));
});

test('a slow tempo is slow in the video, which still ends on time', async () => {
  const lesson = classes.find(({ id }) => id === 'dumbbell-lower-body-control');
  const video = await framesOf(await media.locate(lesson.video));
  const squat = await framesOf(loopFile('goblet-squat'));
  const { startSec } = lesson.moves.find(({ reps }) => reps);
  assert.deepEqual((await video.getPacket(startSec + 8)).data, (await squat.getPacket(4)).data);
  const last = await video.getPacket(Infinity);
  assert.equal(Math.round(last.timestamp + last.duration), lesson.durationMin * 60);
});

test('a class’s captions give each cue at its time, and a clip is its move’s loop', async () => {
  const captions = await readFile(await media.locate(squatSchool.captions), 'utf8');
  assert.match(
    captions,
    /^WEBVTT\s+00:00:00.000 --> 00:00:40.000\nMarch in place. Stand tall and swing your arms.\n/,
  );
  assert.equal(captions.match(/-->/g).length, squatSchool.moves.length);
  assert.deepEqual(
    await readFile(await media.locate('clips/sample.chair-squat.mp4')),
    await readFile(loopFile('chair-squat')),
  );
});

test('a thumbnail is made once, however many ask for it', async () => {
  const ask = async () => (await stat(await media.locate(squatSchool.thumbnail))).mtimeMs;
  const writtenAt = [...(await Promise.all([ask(), ask(), ask()])), await ask()];
  assert.equal(new Set(writtenAt).size, 1);
  const { format, width, height } = await sharp(
    await media.locate(squatSchool.thumbnail),
  ).metadata();
  assert.deepEqual([format, width / height], ['webp', 16 / 9]);
});

test('other keys are left alone', async () => {
  for (const key of ['videos/her-own.mp4', 'thumbnails/sample.goblet-squat.rose.99.webp']) {
    await assert.rejects(stat(await media.locate(key)), { code: 'ENOENT' });
  }
});
