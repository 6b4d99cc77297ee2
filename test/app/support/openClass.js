import { HOUR_MS } from '@fourte/rules/basics/days';
import { screen, waitFor } from '@testing-library/react-native';
import { lessonOf } from '../../support/catalogView';
import { anyPasswordServer } from './anyPasswordServer';
import { videoPlayer } from './native/video';
import { openApp } from './openApp';

const MEDIA = 'https://fourte.test/media';

/** A converted class without timings, a little longer than its label. */
export const FILMED = {
  ...lessonOf({ durationMin: 40, moves: undefined }),
  lengthSec: 2411,
  chapters: [],
  hasSound: true,
  thumbUrl: `${MEDIA}/thumbnails/class.webp`,
  videoUrl: `${MEDIA}/videos/class.hls/video.mp4`,
  streamUrl: `${MEDIA}/videos/class.hls/master.m3u8`,
  lightStreamUrl: `${MEDIA}/videos/class.hls/light.m3u8`,
  captionsUrl: `${MEDIA}/captions/class.vtt`,
  linksExpireAt: new Date(Date.now() + 6 * HOUR_MS),
};

export const serverWithClass = (replies) =>
  anyPasswordServer({
    replies: { 'GET /classes': [FILMED], [`GET /classes/${FILMED.id}`]: FILMED, ...replies },
  });

/** Opens the whole app at a screen that plays a video, and resolves to its player once it plays. */
export async function openPlayer(path = `/classes/${FILMED.id}/play`, replies) {
  const before = videoPlayer();
  await openApp({ path, send: serverWithClass(replies) });
  await waitFor(() => expect(videoPlayer() !== before && videoPlayer().playing).toBe(true));
  return videoPlayer();
}

export const expectPosition = (seconds) =>
  waitFor(() => expect(screen.getByRole('slider')).toHaveAccessibilityValue({ now: seconds }));
