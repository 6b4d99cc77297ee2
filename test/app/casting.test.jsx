import { NavigationContainer } from '@react-navigation/native';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { createVideoPlayer } from 'expo-video';
import { Platform } from 'react-native';
import { CastButton } from '@/features/casting/components/CastButton';
import { tv } from './support/native/cast';

const MEDIA = {
  url: 'https://fourte.test/media/videos/squat-school.mp4?signature=first',
  title: 'Squat School',
  thumbUrl: 'https://fourte.test/media/thumbnails/squat-school.webp',
  isLive: false,
};

async function openPlayer(media) {
  const player = createVideoPlayer(null);
  player.currentTime = 312;
  player.play();
  const remotes = [];
  const button = (changes) => (
    <CastButton
      player={player}
      media={{ ...MEDIA, ...media, ...changes }}
      readPosition={() => 312}
      onRemoteChange={(remote) => remotes.push(remote)}
    />
  );
  await renderAsync(button(), { wrapper: NavigationContainer });
  return { player, remotes, changeMedia: (changes) => screen.rerenderAsync(button(changes)) };
}

async function startCasting(media) {
  const opened = await openPlayer(media);
  await tv.connect();
  const [remote] = opened.remotes;
  const playback = {};
  remote?.watch((news) => Object.assign(playback, news));
  return { ...opened, remote, playback };
}

const commandNames = () => tv.commands.map(([name]) => name);

test('a button shows only where it can work', async () => {
  const isIphone = Platform.OS === 'ios';
  const shown = () => ['AirPlay', 'Cast to a TV'].map((name) => !!screen.queryByLabelText(name));
  const { changeMedia } = await openPlayer();
  expect(shown()).toEqual([isIphone, isIphone]);
  await tv.appear();
  expect(shown()).toEqual([isIphone, true]);
  await changeMedia({ url: null });
  expect(shown()).toEqual([isIphone, false]);
});

test('the TV takes over at her position, and the phone steers it', async () => {
  const { player, remote } = await startCasting();
  expect(player.playing).toBe(false);
  expect(remote.deviceName).toBe('Living Room TV');
  remote.pause();
  remote.seekTo(400);
  remote.setMuted(true);
  remote.play();
  expect(tv.commands).toMatchObject([
    ['loadMedia', { startTime: 312, mediaInfo: { contentUrl: MEDIA.url, streamType: 'buffered' } }],
    ['pause', undefined],
    ['seek', { position: 400 }],
    ['setStreamMuted', true],
    ['play', undefined],
  ]);
});

test('the TV starts at her place although the phone’s own video hasn’t loaded yet', async () => {
  const { player } = await openPlayer();
  player.currentTime = 0;
  await tv.connect();
  expect(tv.commands).toMatchObject([['loadMedia', { startTime: 312 }]]);
});

test('a live class starts at the live edge', async () => {
  const url = 'https://fourte.test/live/stream.m3u8';
  await startCasting({ url, thumbUrl: undefined, isLive: true });
  expect(tv.commands[0][1]).toStrictEqual({
    autoplay: true,
    mediaInfo: {
      contentUrl: url,
      contentType: 'application/x-mpegURL',
      streamType: 'live',
      metadata: { type: 'generic', title: 'Squat School', images: [] },
    },
  });
});

test('the phone follows the TV to the end, and a loading or idle TV never loses her place', async () => {
  const { playback } = await startCasting();
  await tv.reportStatus(null);
  await tv.reportStatus({ playerState: 'loading', streamPosition: 0 });
  await tv.reportProgress(0);
  expect(playback).toEqual({ isPlaying: true, isBuffering: true, hasEnded: false });

  await tv.reportStatus({ playerState: 'playing', streamPosition: 312 });
  await tv.reportProgress(1199.5);
  await tv.reportStatus({ playerState: 'idle', idleReason: 'finished', streamPosition: 0 });
  expect(playback).toMatchObject({ positionSec: 1199.5, isPlaying: false, hasEnded: true });
});

test('Play goes on from her place after the TV’s own remote stopped the class', async () => {
  const { remote } = await startCasting();
  await tv.reportProgress(500);
  await tv.reportStatus({ playerState: 'idle', idleReason: 'cancelled', streamPosition: 0 });
  remote.play();
  expect(tv.commands.at(-1)).toMatchObject(['loadMedia', { startTime: 500 }]);
});

test('neither a locked phone nor a renewed address restarts the TV', async () => {
  const { changeMedia, remotes, remote } = await startCasting();
  await tv.suspendAndResume();
  await changeMedia({ url: MEDIA.url.replace('first', 'second') });
  expect(commandNames()).toEqual(['loadMedia']);
  await tv.disconnect();
  expect(remotes).toEqual([remote, null]);
});

test('leaving the class clears the TV', async () => {
  await startCasting();
  await screen.unmountAsync();
  expect(tv.commands.at(-1)).toEqual(['endCurrentSession', true]);
});

test('a TV that can’t load the class is let go, and she is told', async () => {
  const reported = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  tv.canLoad = false;
  await startCasting();
  await screen.findByText('We couldn’t play on your TV');
  expect(commandNames()).toEqual(['endCurrentSession']);
  expect(reported).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'ios') {
  test('a locked iPhone keeps playing only while on AirPlay', async () => {
    const { player } = await openPlayer();
    for (const isExternalPlaybackActive of [true, false]) {
      act(() => player.emit('isExternalPlaybackActiveChange', { isExternalPlaybackActive }));
      expect(player.staysActiveInBackground).toBe(isExternalPlaybackActive);
    }
  });
}
