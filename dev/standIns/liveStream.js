import { MpegTsOutputFormat } from 'mediabunny';
import { sampleCatalog } from '../samples/catalog.js';
import { LOOP_SEC } from '../samples/classes/timeline.js';
import { joinLoops, loopsOf } from '../samples/loops.js';

const CLASS_ON_AIR = 'classic-barre';
const WINDOW_SEGMENTS = 6;

function playlist(first) {
  const segments = Array.from({ length: WINDOW_SEGMENTS }, (_, index) => first + index);
  return [
    '#EXTM3U',
    '#EXT-X-VERSION:3',
    `#EXT-X-TARGETDURATION:${LOOP_SEC}`,
    `#EXT-X-MEDIA-SEQUENCE:${first}`,
    ...segments.flatMap((segment) => [`#EXTINF:${LOOP_SEC},`, `${segment}.ts`]),
    '',
  ].join('\n');
}

/** Serves /sample-live/stream.m3u8: a live HLS stream of one sample class, over and over. */
export function serveSampleStream(now) {
  const startedAt = now();
  const loops = loopsOf(sampleCatalog(startedAt).classes.find(({ id }) => id === CLASS_ON_AIR));

  return async (request, response, next) => {
    const [file, segment] =
      request.path.match(/^\/sample-live\/(?:stream\.m3u8|(\d{1,9})\.ts)$/) ?? [];
    if (!file) return next();
    response.set({
      'Access-Control-Allow-Origin': '*',
      'Cache-Control': 'no-store',
      'Cross-Origin-Resource-Policy': 'cross-origin',
    });
    if (!segment) {
      const first = Math.max(0, Math.floor((now() - startedAt) / (LOOP_SEC * 1000)));
      return response.type('m3u8').send(playlist(first));
    }
    const loop = loops[segment % loops.length];
    response.type('ts').send(await joinLoops([loop], new MpegTsOutputFormat(), segment * LOOP_SEC));
  };
}
