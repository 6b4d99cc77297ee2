import { MINUTE_MS } from '@fourte/rules/basics/days';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { liveSessionOf } from '../support/live';
import { tv } from './support/native/cast';
import { tap } from './support/openApp';
import { expectPosition, FILMED, openPlayer } from './support/openClass';
import { phone } from './support/phone';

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

if (Platform.OS === 'ios') {
  test('a locked iPhone keeps playing only while on AirPlay', async () => {
    const player = await openPlayer();
    for (const isExternalPlaybackActive of [true, false]) {
      act(() => player.emit('isExternalPlaybackActiveChange', { isExternalPlaybackActive }));
      await phone.setAppState('background');
      expect(player.playing).toBe(isExternalPlaybackActive);
      await phone.setAppState('active');
    }
  });
}
