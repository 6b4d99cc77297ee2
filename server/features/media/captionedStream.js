import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { sumOf } from '@fourte/rules/basics/numbers';
import { notFound } from '../../services/refusal.js';
import { FULL_PLAYLIST, isConverted } from './streamFiles.js';

// AirPlay shows only captions that are part of the stream. These playlists join a converted video
// to a caption file, and are written when asked for, so that either can be replaced without the other.

const CAPTIONS_PLAYLIST = 'captions.m3u8';
const CAPTIONED_KEY = /^captioned\/([\w-]+\.hls)\.([\w-]+\.vtt)\/(\w+\.m3u8)$/;
const RUNG_PLAYLIST = /^[^#\s]+$/gm;
// The app draws captions on her own screen, so no player may choose these by itself.
const RENDITION = `#EXT-X-MEDIA:TYPE=SUBTITLES,GROUP-ID="captions",NAME="Captions",LANGUAGE="en",DEFAULT=NO,AUTOSELECT=NO,URI="${CAPTIONS_PLAYLIST}"`;

/** The key of one of a video's playlists with captions in it, or null if it has no stream or no captions. */
export const captionedPlaylistOf = (videoKey, captionsKey, name) =>
  captionsKey && isConverted(videoKey)
    ? `captioned/${[videoKey, captionsKey].map((key) => key.split('/')[1]).join('.')}/${name}`
    : null;

export const isCaptionedPlaylist = (key) => CAPTIONED_KEY.test(key);

/** The whole file is one segment, which RFC 8216 allows for subtitles in a playlist of type VOD. */
function captionsPlaylist(rungPlaylist, captionsUrl) {
  const lengthSec = sumOf(rungPlaylist.match(/(?<=#EXTINF:)[\d.]+/g), Number);
  return `#EXTM3U
#EXT-X-VERSION:3
#EXT-X-TARGETDURATION:${Math.ceil(lengthSec)}
#EXT-X-PLAYLIST-TYPE:VOD
#EXTINF:${lengthSec.toFixed(3)},
${captionsUrl}
#EXT-X-ENDLIST
`;
}

/** The text of such a playlist. The links in it end when its own link `expires`. */
export async function writeCaptionedPlaylist({ media, mediaLinks }, key, expires) {
  const [, video, captions, name] = CAPTIONED_KEY.exec(key);
  const keyOf = (playlist) => path.posix.join('videos', video, playlist);
  const read = async (playlist) =>
    readFile(await media.locate(keyOf(playlist)), 'utf8').catch((error) => {
      throw error.code === 'ENOENT' ? notFound('item') : error;
    });

  if (name === CAPTIONS_PLAYLIST) {
    const [lowestRung] = (await read(FULL_PLAYLIST)).match(RUNG_PLAYLIST);
    return captionsPlaylist(
      await read(lowestRung),
      mediaLinks.urlOf(`captions/${captions}`, expires),
    );
  }
  return (await read(name))
    .replace(RUNG_PLAYLIST, (rung) => mediaLinks.urlOf(keyOf(rung), expires))
    .replace(/^#EXT-X-STREAM-INF:.*/gm, '$&,SUBTITLES="captions"')
    .replace('#EXT-X-STREAM-INF', `${RENDITION}\n$&`);
}
