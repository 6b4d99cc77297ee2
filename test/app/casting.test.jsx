import { MINUTE_MS } from '@fourte/rules/basics/days';
import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ReadableError } from '@/lib/ReadableError';
import { liveSessionOf } from '../support/live';
import { tv } from './support/native/cast';
import { videoPlayer } from './support/native/video';
import { openApp, tap } from './support/openApp';
import { expectPosition, FILMED, openPlayer, serverWithClass } from './support/openClass';
import { phone } from './support/phone';

jest.mock('@/storage/downloadFolder', () => {
  const names = [];
  const folder = {
    canSave: true,
    mayPurge: true,
    save: async (name) => names.push(name) && 1000,
    list: async () => names,
    open: async (name) => ({ uri: `file:///${name}`, release() {} }),
    readText: async () => 'WEBVTT\n',
    async remove() {},
    inTurn: (work) => work(),
  };
  return { downloadFolder: () => folder };
});

afterEach(() => jest.isMockFunction(Date.now) && Date.now.mockRestore());

const sent = (wanted) => tv.commands.flatMap(([name, detail]) => (name === wanted ? [detail] : []));
const expectLoads = (count) => waitFor(() => expect(sent('loadMedia')).toHaveLength(count));

async function castFrom(seconds) {
  const player = await openPlayer();
  act(() => player.playTo(seconds));
  await tv.connect();
  await expectLoads(1);
  await tv.reportStatus({ playerState: 'loading', streamPosition: 0 });
  await tv.reportProgress(0);
  await tv.reportStatus({ playerState: 'playing', streamPosition: seconds });
  return player;
}

/** The app hears nothing while it sleeps: only the clock has moved when it wakes. */
async function sleepFor(minutes) {
  await phone.setAppState('background');
  await tv.suspend();
  const { now } = Date;
  jest.spyOn(Date, 'now').mockImplementation(() => now() + minutes * MINUTE_MS);
  await phone.setAppState('active');
}

test('a button shows only where it can work', async () => {
  const isIphone = Platform.OS === 'ios';
  const shown = () => ['AirPlay', 'Cast to a TV'].map((name) => !!screen.queryByLabelText(name));
  await openPlayer();
  expect(shown()).toEqual([isIphone, isIphone]);
  await tv.appear();
  expect(shown()).toEqual([isIphone, true]);
  await phone.setOnline(false);
  expect(shown()).toEqual([isIphone, false]);
});

test('the TV takes over the stream at her place, and the phone steers it and its captions', async () => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce({ ok: true, text: async () => 'WEBVTT\n' });
  const player = await castFrom(312);
  expect(player.playing).toBe(false);
  await screen.findByText('Playing on Living Room TV');
  expect(sent('loadMedia')).toMatchObject([
    {
      startTime: 312,
      mediaInfo: {
        contentUrl: FILMED.streamUrl,
        streamType: 'buffered',
        hlsVideoSegmentFormat: 'FMP4',
        mediaTracks: [{ id: 1, contentId: FILMED.captionsUrl, contentType: 'text/vtt' }],
      },
    },
  ]);

  await tap('Captions', 'switch');
  await waitFor(() => expect(sent('setActiveTrackIds').at(-1)).toEqual([1]));
  for (const control of ['Pause', 'Forward 10 seconds', 'Play']) await tap(control);
  expect(tv.commands.slice(-3)).toEqual([
    ['pause', undefined],
    ['seek', { position: 322 }],
    ['play', undefined],
  ]);

  await tv.disconnect();
  await waitFor(() => expect(player.currentTime).toBe(322));
  expect(player.playing).toBe(false);
});

test('a live class starts at the live edge', async () => {
  const session = { ...liveSessionOf('Barre', -1), streamUrl: 'https://fourte.test/live.m3u8' };
  await openPlayer('/live/barre', { 'GET /live/barre': session });
  await tv.connect();
  await expectLoads(1);
  expect(sent('loadMedia')[0]).toStrictEqual({
    autoplay: true,
    mediaInfo: {
      contentUrl: session.streamUrl,
      contentType: 'application/x-mpegURL',
      streamType: 'live',
      metadata: { type: 'generic', title: 'Barre', images: [] },
    },
  });
});

test('Play goes on from her place after the TV’s own remote stopped the class', async () => {
  await castFrom(500);
  await tv.reportStatus({ playerState: 'idle', idleReason: 'cancelled', streamPosition: 0 });
  await tap('Play');
  await expectLoads(2);
  expect(sent('loadMedia')[1].startTime).toBe(500);
});

test.each([
  [
    'has unloaded the class',
    async () => {
      await tv.resume();
      await tv.reportStatus(null);
    },
  ],
  ['has closed the session', () => tv.disconnect()],
])('a phone that slept through the end logs all 40 minutes, if the TV %s', async (name, wake) => {
  await castFrom(1);
  await sleepFor(50);
  await wake();
  await screen.findByRole('button', { name: 'Save workout' });
  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('40');
});

test('a phone that wakes believes the TV, which was paused meanwhile, and doesn’t restart it', async () => {
  await castFrom(1);
  await sleepFor(50);
  await tv.resume();
  await tv.reportStatus({ playerState: 'paused', streamPosition: 601 });
  await expectPosition(601);
  await tap('Finish');
  expect(await screen.findByLabelText('Minutes')).toHaveDisplayValue('10');
  await expectLoads(1);
});

test('leaving the class clears the TV', async () => {
  await castFrom(1);
  await screen.unmountAsync();
  expect(tv.commands.at(-1)).toEqual(['endCurrentSession', true]);
});

test('a TV that fails on the stream gets the plain video, and if that fails too she is told', async () => {
  const failure = { playerState: 'idle', idleReason: 'error', streamPosition: 0 };
  await castFrom(312);
  await tv.reportStatus(failure);
  await expectLoads(2);
  expect(sent('loadMedia')[1]).toMatchObject({
    startTime: 312,
    mediaInfo: { contentUrl: FILMED.videoUrl, contentType: 'video/mp4' },
  });

  const reported = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  await tv.reportStatus(failure);
  await screen.findByText('We couldn’t play on your TV');
  expect(tv.commands.at(-1)).toEqual(['endCurrentSession', true]);
  expect(reported).toHaveBeenCalledTimes(1);
});

const CLASS_ROUTE = `GET /classes/${FILMED.id}`;
const CAPTIONED = {
  ...FILMED,
  captionedStreamUrl: 'https://fourte.test/media/captioned/master.m3u8',
};

test('only an iPhone plays the stream that has captions in it', async () => {
  const player = await openPlayer(undefined, { [CLASS_ROUTE]: CAPTIONED });
  const uri = Platform.select({ ios: CAPTIONED.captionedStreamUrl, android: FILMED.streamUrl });
  expect(player).toMatchObject({ source: { uri, contentType: 'hls' }, subtitleTrack: null });
});

if (Platform.OS === 'ios') {
  const expectTvCaptions = (player, track) =>
    waitFor(() => expect(player.subtitleTrack).toEqual(track));

  test('the stream’s captions show only while they are on and the class is on AirPlay', async () => {
    jest.spyOn(globalThis, 'fetch').mockResolvedValue({ ok: true, text: async () => 'WEBVTT\n' });
    const player = await openPlayer(undefined, { [CLASS_ROUTE]: CAPTIONED });
    act(() => player.setAirPlay(true));
    expect(player.subtitleTrack).toBeNull();
    await tap('Captions', 'switch');
    await expectTvCaptions(player, { language: 'en' });

    act(() => player.setStatus('error', { message: 'The link has expired' }));
    await waitFor(() => expect(player.loadCount).toBe(2));
    await expectTvCaptions(player, { language: 'en' });
    act(() => player.setAirPlay(false));
    expect(player).toMatchObject({ subtitleTrack: null, loadCount: 2 });
  });

  test('a download is streamed to get captions onto AirPlay, until the connection goes', async () => {
    const unreachable = new ReadableError('No connection', { code: 'unreachable' });
    const licenseExpiresAt = FILMED.linksExpireAt;
    const send = serverWithClass({
      [CLASS_ROUTE]: () => (onlineManager.isOnline() ? CAPTIONED : Promise.reject(unreachable)),
      [`${CLASS_ROUTE}/download`]: { url: FILMED.videoUrl, bytes: 1000, licenseExpiresAt },
    });
    await openApp({ path: `/classes/${FILMED.id}`, send });
    await tap('Download');
    await screen.findByText('Remove download');
    await tap('Play');
    await waitFor(() => expect(videoPlayer().source?.uri).toMatch(/^file:/));
    const player = videoPlayer();
    await tap('Captions', 'switch');
    act(() => player.playTo(90));
    act(() => player.setAirPlay(true));
    await expectTvCaptions(player, { language: 'en' });
    await waitFor(() => expect(player.position).toBe(90));

    await phone.setOnline(false);
    act(() => player.setStatus('error', { message: 'Offline' }));
    const download = { uri: expect.stringMatching(/^file:/) };
    await waitFor(() => expect(player).toMatchObject({ source: download, position: 90 }));
    await tap('Pause');
  });

  test('a class whose opening was already on AirPlay also plays on when she locks the phone', async () => {
    const before = videoPlayer();
    await openApp({ path: `/classes/${FILMED.id}`, send: serverWithClass() });
    await waitFor(() => expect(videoPlayer()).not.toBe(before));
    const player = videoPlayer();
    player.setAirPlay(true);
    await tap('Play');
    await waitFor(() => expect(player.playing).toBe(true));
    await phone.setAppState('background');
    expect(player.playing).toBe(true);
  });

  test('a locked iPhone keeps playing only while on AirPlay', async () => {
    const player = await openPlayer();
    for (const isExternalPlaybackActive of [true, false]) {
      act(() => player.setAirPlay(isExternalPlaybackActive));
      await phone.setAppState('background');
      expect(player.playing).toBe(isExternalPlaybackActive);
      await phone.setAppState('active');
    }
  });
}
