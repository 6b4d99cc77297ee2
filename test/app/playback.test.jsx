import { sumOf } from '@fourte/rules/basics/numbers';
import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createVideoPlayer } from 'expo-video';
import fc from 'fast-check';
import { createPlayback } from '@/features/player/utils/playback';
import { ReadableError } from '@/lib/ReadableError';
import { createVideoDriver } from '@/services/video/videoDriver';
import { videoPlayer } from './support/native/video';
import { openApp, tap } from './support/openApp';
import { expectPosition, FILMED, openPlayer, serverWithClass } from './support/openClass';
import { phone } from './support/phone';

describe('in the app', () => {
  test('the player that fetched the opening is the one that plays, beside her own music', async () => {
    await openApp({ path: `/classes/${FILMED.id}`, send: serverWithClass() });
    await waitFor(() => expect(videoPlayer()?.status).toBe('readyToPlay'));
    const player = videoPlayer();
    expect(player).toMatchObject({ playing: false, loadCount: 1 });

    await tap('Play');
    await waitFor(() => expect(player.playing).toBe(true));
    act(() => player.playTo(2405));
    await expectPosition(2405);
    expect(player).toMatchObject({
      source: { uri: FILMED.streamUrl, contentType: 'hls' },
      loadCount: 1,
      audioMixingMode: 'mixWithOthers',
      blockingReads: 0,
    });
    await tap('Pause');
  });

  test('a phone that is locked while it buffers stays paused when the video arrives', async () => {
    const player = await openPlayer();
    act(() => player.runDry());
    await screen.findByText('Buffering');
    await phone.setAppState('background');
    act(() => player.fillUp());
    await phone.setAppState('active');
    expect(player.playing).toBe(false);
    await tap('Play');
    expect(player.playing).toBe(true);
  });

  test('airplane mode is named, and the class goes on from her place when it ends', async () => {
    const unreachable = new ReadableError('No connection', { code: 'unreachable' });
    const player = await openPlayer(undefined, {
      [`GET /classes/${FILMED.id}`]: () =>
        onlineManager.isOnline() ? FILMED : Promise.reject(unreachable),
    });
    act(() => player.playTo(600));
    await phone.setOnline(false);
    act(() => {
      player.runDry();
      player.setStatus('error', { message: 'Source error' });
      player.playTo(0);
    });
    await screen.findByText(/^Offline\. We’ll pick up right here/);
    await phone.setOnline(true);
    await waitFor(() => expect(player).toMatchObject({ playing: true, position: 600 }));
    await waitFor(() => expect(screen.queryByText(/^Offline/)).toBeNull());
    await tap('Pause');
  });
});

describe('on a fake clock', () => {
  async function startPlayback({ lengthSec = 100, find = async () => ({ uri: 'a.mp4' }) } = {}) {
    jest.useFakeTimers();
    const player = createVideoPlayer(null);
    const playback = createPlayback({ lengthSec, find }, {});
    const stop = playback.attach(player, createVideoDriver(player));
    const played = [];
    playback.onPlayed((stretch) => played.push(stretch));
    for (let turn = 0; turn < 3; turn += 1) await new Promise(setImmediate);
    return { player, playback, played, stop };
  }

  /** Lets the video run as a phone's does, with a time update every `stepMs`. */
  function run(player, seconds, stepMs = 250) {
    for (let ms = 10; ms <= seconds * 1000 && player.playing; ms += 10) {
      player.position += 0.01;
      jest.advanceTimersByTime(10);
      if (ms % stepMs === 0) player.playTo(player.position);
    }
  }

  test('any set of parts plays whole, once and in order, with nothing from the gaps', async () => {
    const edges = fc.uniqueArray(fc.integer({ min: 0, max: 99 }), { minLength: 2, maxLength: 12 });
    const property = fc.asyncProperty(edges, fc.constantFrom(230, 250, 500), async (cuts, step) => {
      const sorted = [...cuts].sort((a, b) => a - b);
      const parts = sorted.flatMap((endSec, index) =>
        index % 2 ? [{ startSec: sorted[index - 1], endSec }] : [],
      );
      const { player, playback, played, stop } = await startPlayback();
      playback.setParts(parts);
      const { seekCount } = playback.current();
      run(player, 200, step);
      stop();

      expect(playback.current()).toMatchObject({ hasEnded: true, seekCount });
      expect(sumOf(played, ({ fromSec, toSec }) => toSec - fromSec)).toBeCloseTo(
        sumOf(parts, ({ startSec, endSec }) => endSec - startSec),
      );
      const isKept = ({ fromSec, toSec }) =>
        parts.some(({ startSec, endSec }) => startSec <= fromSec && toSec <= endSec);
      expect(played.filter((stretch) => !isKept(stretch))).toEqual([]);
    });
    await fc.assert(property, { seed: 11, numRuns: 20 });
  });

  test('a time update from just before a seek neither undoes it nor counts as played', async () => {
    const { player, playback, played, stop } = await startPlayback();
    run(player, 2);
    playback.seekTo(60);
    player.emit('timeUpdate', { currentTime: 2.25 });
    expect(playback.current().positionSec).toBe(60);
    run(player, 3);
    stop();
    expect(sumOf(played, ({ fromSec, toSec }) => toSec - fromSec)).toBeCloseTo(5);
  });

  test('a server that never answers is reported within ten seconds', async () => {
    const { playback, stop } = await startPlayback({ find: () => new Promise(() => {}) });
    jest.advanceTimersByTime(9000);
    stop();
    expect(playback.current().failure.message).toMatch(/isn’t coming through/);
  });
});
