import compression from 'compression';
import cors from 'cors';
import { isPublicMedia } from '../../services/mediaLinks.js';
import { Refusal } from '../../services/refusal.js';
import { photoKeyFor } from '../photos/photoLinks.js';
import { isCaptionedPlaylist, writeCaptionedPlaylist } from './captionedStream.js';

// A TV fetches media from its own origin and sends no token: the link's signature is the permission.
const fromAnyOrigin = cors({
  methods: ['GET', 'HEAD'],
  exposedHeaders: ['Accept-Ranges', 'Content-Range', 'Content-Length'],
});

// A range counts the file's own bytes, so only whole files are compressed.
const compress = compression({ filter: (request, response) => response.statusCode === 200 });

const compressText = (request, response, next) =>
  /\.(m3u8|vtt)$/.test(request.path) ? compress(request, response, next) : next();

export function mediaRoutes(context) {
  const { media, mediaLinks, now } = context;

  async function open(path) {
    if (isPublicMedia(path)) return { key: path, caching: 'public, max-age=31536000, immutable' };
    const { key, expires } = mediaLinks.verify(path) ?? {};
    if (!key) throw new Refusal(403, 'link_expired', 'This link has expired.');
    // A member can delete her photo, so no shared cache may keep one.
    if (key.startsWith('photos/')) {
      return { key: await photoKeyFor(context, key), caching: 'private, max-age=3600' };
    }
    const secondsLeft = Math.floor((expires - now()) / 1000);
    return { key, expires, caching: `public, max-age=${secondsLeft}, immutable` };
  }

  return {
    'OPTIONS /media/*key': fromAnyOrigin,

    'GET /media/*key': [
      fromAnyOrigin,
      compressText,
      async ({ params }, response) => {
        const { key, expires, caching } = await open(params.key.join('/'));
        const headers = {
          'Cache-Control': caching,
          'Cross-Origin-Resource-Policy': 'cross-origin',
        };
        if (isCaptionedPlaylist(key)) {
          const playlist = await writeCaptionedPlaylist(context, key, expires);
          response.set(headers).type('m3u8').send(playlist);
          return;
        }
        // The media folder itself may sit under a hidden one.
        response.sendFile(await media.locate(key), { dotfiles: 'allow', headers });
      },
    ],
  };
}
