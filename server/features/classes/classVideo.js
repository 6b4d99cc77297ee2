import { linkExpiry } from '../../services/mediaLinks.js';
import { captionedPlaylistOf } from '../media/captionedStream.js';
import { FULL_PLAYLIST, LIGHT_PLAYLIST, playlistOf } from '../media/streamFiles.js';

export const NO_LINKS = {
  videoUrl: null,
  streamUrl: null,
  lightStreamUrl: null,
  captionsUrl: null,
  captionedStreamUrl: null,
  captionedLightStreamUrl: null,
  linksExpireAt: null,
};

/** The links that play a class's `video` and `captions`. */
export function linksTo({ mediaLinks, now }, { video, captions }) {
  const urlOf = (key) => (key ? mediaLinks.urlOf(key) : null);
  return {
    linksExpireAt: new Date(linkExpiry(now())),
    videoUrl: urlOf(video),
    streamUrl: urlOf(playlistOf(video, FULL_PLAYLIST)),
    lightStreamUrl: urlOf(playlistOf(video, LIGHT_PLAYLIST)),
    captionsUrl: urlOf(captions),
    captionedStreamUrl: urlOf(captionedPlaylistOf(video, captions, FULL_PLAYLIST)),
    captionedLightStreamUrl: urlOf(captionedPlaylistOf(video, captions, LIGHT_PLAYLIST)),
  };
}

/** A class's `lengthSec`, `hasSound` and `chapters`. A video that 1.0 stored is measured on first use. */
export async function describeVideo({ db, media, log }, { video: key, durationMin }) {
  const known = await db.Video.findByPk(key, { attributes: { exclude: ['key'] }, raw: true });
  if (known) return known;
  // The parser takes 5 MB, and most servers never need it.
  const { readMp4 } = await import('../media/readMp4.js');
  try {
    const { lengthSec, hasSound } = await readMp4(await media.locate(key));
    await db.Video.upsert({ key, lengthSec, hasSound, chapters: [] });
    return { lengthSec, hasSound, chapters: [] };
  } catch (err) {
    // The class's page still opens. The Player and `admin check` both report the file.
    log.info({ err, key }, 'A video can’t be measured');
    return { lengthSec: durationMin * 60, hasSound: false, chapters: [] };
  }
}
