import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR_MS } from '@fourte/rules/basics/days';
import { importFolder } from '@fourte/server/features/content/importFolder';
import { readCues, toWebVtt } from '@fourte/server/features/media/captions';
import { folderOf, ONE_CLASS, videoWith } from '../support/contentFolder.js';
import { ffmpeg, importFootage, makeFootage, needsFfmpeg } from '../support/footage.js';
import { startServer } from '../support/server.js';

const server = await startServer();
after(server.close);
const member = await server.signUp({ subscribed: true });

const SRT = `1
00:00:01,500 --> 00:00:03,000
Let’s plié & rise

2
00:01:02,000 --> 00:01:04,250
Last
10
`;
const VTT = `WEBVTT

00:00:01.500 --> 00:00:03.000
Let’s plié &amp; rise

00:01:02.000 --> 00:01:04.250
Last
10
`;

async function captionsAfter(t, files) {
  await importFolder(server.context, await folderOf(t, files));
  const { captionsUrl } = await member.ask('GET /classes/squat-school');
  return captionsUrl && (await fetch(captionsUrl)).text();
}

test('captions as editors save them all become the same WebVTT', () => {
  const saved = {
    'Windows line ends': SRT.replaceAll('\n', '\r\n'),
    'doubled carriage returns': SRT.replaceAll('\n', '\r\r\n'),
    'no numbers': SRT.replace(/^\d\n/gm, ''),
    'no blank lines': SRT.replace('\n\n', '\n'),
    'spare blank lines and spaces': `\n\n${SRT.replace('Last\n', 'Last  \n\n')}\n\n`,
    'points, and short times': SRT.replace('00:00:01,500 --> 00:00:03,000', '0:01.5-->0:03'),
    'styles and positions': SRT.replace(
      'Last',
      '{\\an8}<font color="#fff"><b>Last</b></font>',
    ).replace(',250', ',250 X1:40 X2:600'),
    'a timeline that starts at one hour': SRT.replace(/\b00(?=:\d\d:)/g, '01'),
    'cues out of order, and an empty one': `${SRT.split('\n\n').reverse().join('\n')}\n\n3\n00:02:00,000 --> 00:02:01,000\n`,
    'WebVTT with styles, notes, names and voices': VTT.replace(
      'WEBVTT',
      'WEBVTT\nKind: captions\n\nSTYLE\n::cue { color: red }',
    )
      .replace('00:01:02.000', 'NOTE check this\n\nlast-cue\n01:02.000')
      .replace('.250\nLast', '.250 align:start\n<v Coach>La<00:01:03.000><c.loud>st</c>'),
  };
  for (const [how, text] of Object.entries(saved)) assert.equal(toWebVtt(readCues(text)), VTT, how);
});

test('a same-named file comes with its video, in any usual encoding', async (t) => {
  for (const [name, bytes] of [
    ['squat.srt', Buffer.from(`\uFEFF${SRT}`)],
    ['Squat.SRT', Buffer.from(`\uFEFF${SRT}`, 'utf16le')],
    ['squat.en.srt', Buffer.from(SRT.replace('’', '\x92'), 'latin1')],
    ['squat.mp4.vtt', VTT],
  ]) {
    assert.equal(await captionsAfter(t, { ...ONE_CLASS, [name]: bytes }), VTT, name);
  }
  const visitor = await server.signUp();
  const { captionsUrl, hasCaptions } = await visitor.ask('GET /classes/squat-school');
  assert.deepEqual([captionsUrl, hasCaptions], [null, true]);
});

test('captions outlast a change of title, but not a new cut of the video', async (t) => {
  const id = 'squat-school';
  await captionsAfter(t, { ...ONE_CLASS, 'squat.srt': SRT });
  assert.equal(await captionsAfter(t, { 'classes.json': { id, title: 'Squats' } }), VTT);
  const newCut = { 'classes.json': { id, video: 'new.mp4' }, 'new.mp4': videoWith('new') };
  assert.equal(await captionsAfter(t, newCut), null);
});

test('a file whose times can’t be read names the line', async (t) => {
  for (const [text, reason] of [
    [SRT.replace('00:01:02,000', '00:01:02:12'), /squat\.srt .*the times on line 6/],
    ['Just a transcript.', /squat\.srt .*no timed text/],
  ]) {
    await assert.rejects(captionsAfter(t, { ...ONE_CLASS, 'squat.srt': text }), reason);
  }
});

test('a converted video has a stream with its newest captions in it', needsFfmpeg, async (t) => {
  const file = await makeFootage({ kind: 'phone', seconds: 5, width: 320, height: 180 });
  async function publish(captions) {
    await importFootage(server.context, { id: 'streamed', file, captions });
    return member.ask('GET /classes/streamed');
  }
  const textAt = async (url) => (await fetch(url)).text();
  const linksIn = async (url) => (await textAt(url)).match(/^http.*/gm);

  assert.equal((await publish()).captionedStreamUrl, null);
  const first = await publish('00:00:01,000 --> 00:00:02,000\nPlié');
  const lesson = await publish('00:00:01,500 --> 00:00:03,000\nRise');
  assert.notEqual(lesson.captionedStreamUrl, first.captionedStreamUrl);

  // Links that it hands out later must still end with its own.
  t.after(() => server.shiftClock(0));
  server.shiftClock(2 * HOUR_MS);
  for (const url of [lesson.captionedStreamUrl, lesson.captionedLightStreamUrl]) {
    const master = await textAt(url);
    const [, name] = /^#EXT-X-MEDIA:TYPE=SUBTITLES,.*AUTOSELECT=NO,URI="(.+)"$/m.exec(master);
    assert.match(master, /^#EXT-X-STREAM-INF:BANDWIDTH=.*,SUBTITLES="captions"$/m);
    assert.deepEqual(await linksIn(url), [new URL('360/index.m3u8', lesson.streamUrl).href]);
    assert.deepEqual(await linksIn(new URL(name, url)), [lesson.captionsUrl]);
    assert.match(await textAt(new URL(name, url)), /^#EXTINF:5\.0\d\d,$/m);
    assert.equal((await fetch(new URL('other.m3u8', url))).status, 404);
    assert.equal((await fetch(url.replace('.hls.', '.hls.0'))).status, 403);
  }

  // With no X-TIMESTAMP-MAP, a player counts the cues from the stream's time zero.
  const { streams } = await ffmpeg.probe(['-show_streams', lesson.captionedStreamUrl]);
  assert.ok(Math.abs(streams.find((track) => track.codec_type === 'video').start_time) < 0.1);
});
