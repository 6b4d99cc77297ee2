import { BufferTarget, CmafOutputFormat } from 'mediabunny';
import { sampleCatalog } from '../samples/catalog.js';
import { LOOP_SEC } from '../samples/classes/paces.js';
import { joinLoops, loopsOf } from '../samples/loops.js';

const CLASS_ON_AIR = 'classic-barre';
const WINDOW_SEGMENTS = 6;
const STREAM_FILE = /^\/sample-live\/(stream\.m3u8|init\.mp4|(\d{1,10})\.m4s)$/;

/** Segments are numbered by the clock, so the stream carries on across a restart. */
function playlistAt(instant) {
  const first = Math.floor(instant / (LOOP_SEC * 1000)) - WINDOW_SEGMENTS;
  const segments = Array.from({ length: WINDOW_SEGMENTS }, (_, index) => first + index);
  return [
    '#EXTM3U',
    '#EXT-X-VERSION:6',
    `#EXT-X-TARGETDURATION:${LOOP_SEC}`,
    `#EXT-X-MEDIA-SEQUENCE:${first}`,
    '#EXT-X-MAP:URI="init.mp4"',
    ...segments.flatMap((segment) => [`#EXTINF:${LOOP_SEC},`, `${segment}.m4s`]),
    '',
  ].join('\n');
}

/** Serves /sample-live/stream.m3u8: a live HLS stream of one sample class, over and over. */
export function serveSampleStream(now) {
  const loops = loopsOf(sampleCatalog(now()).classes.find(({ id }) => id === CLASS_ON_AIR));

  return async (request, response, next) => {
    const [, file, segment = 0] = request.path.match(STREAM_FILE) ?? [];
    if (!file) return next();
    response.set({
      'Access-Control-Allow-Origin': '*',
      'Cache-Control': 'no-store',
      'Cross-Origin-Resource-Policy': 'cross-origin',
    });
    if (file === 'stream.m3u8') return response.type('m3u8').send(playlistAt(now()));

    const initTarget = new BufferTarget();
    const frames = await joinLoops([loops[segment % loops.length]], {
      format: new CmafOutputFormat(),
      initTarget,
      startSec: segment * LOOP_SEC,
    });
    response.type('mp4').send(file === 'init.mp4' ? Buffer.from(initTarget.buffer) : frames);
  };
}
