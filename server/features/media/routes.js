import cors from 'cors';
import { isPublicMedia } from '../../services/mediaLinks.js';
import { Refusal } from '../../services/refusal.js';

// A TV fetches media from its own origin and sends no token: the link's signature is the permission.
const fromAnyOrigin = cors({
  methods: ['GET', 'HEAD'],
  exposedHeaders: ['Accept-Ranges', 'Content-Range', 'Content-Length'],
});

export const mediaRoutes = ({ media, mediaLinks }) => ({
  'OPTIONS /media/*key': fromAnyOrigin,

  'GET /media/*key': [
    fromAnyOrigin,
    async ({ params, query }, response) => {
      const key = params.key.join('/');
      const isPublic = isPublicMedia(key);
      if (!isPublic && !mediaLinks.isSigned(key, query)) {
        throw new Refusal(403, 'link_expired', 'This link has expired.');
      }
      response.sendFile(await media.locate(key), {
        // The media folder itself may sit under a hidden one.
        dotfiles: 'allow',
        headers: {
          'Cache-Control': isPublic
            ? 'public, max-age=31536000, immutable'
            : 'private, max-age=3600',
          'Cross-Origin-Resource-Policy': 'cross-origin',
        },
      });
    },
  ],
});
