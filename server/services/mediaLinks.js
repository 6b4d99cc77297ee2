import { timingSafeEqual } from 'node:crypto';
import { HOUR_MS } from '@fourte/rules/basics/days';
import { digest, keyFor, sign } from './secrets.js';

// A TV fetches the link itself and can't renew it, so it must outlast a class and its pauses.
const LINK_HOURS = 6;

// A signed path is <folder>/<expiry>.<signature>/<name>. The signature is in the path because some
// caches ignore the query, and because a playlist's relative links then carry it too.
const SIGNED_PATH = /^(\w+)\/(\d+)\.([\w-]+)((?:\/[\w-][\w.-]*)+)$/;

export const isPublicMedia = (key) => /^(thumbnails|clips)\/[\w-][\w.-]*$/.test(key);

/** When a link that is made at `time` expires. That is on the hour, so that caches can reuse it. */
export const linkExpiry = (time) => (Math.ceil(time / HOUR_MS) + LINK_HOURS) * HOUR_MS;

/** The file that a key names or, for a part of a stream, the stream's whole folder. */
export const itemOf = (key) => key.split('/', 2).join('/');

/** A request's path as it may be logged. */
export const withoutSignature = (path) => path.replace(/\/\d+\.[\w-]{20,}\//, '/');

export function createMediaLinks({ settings, now }) {
  const signingKey = keyFor(settings, 'media links');
  const signatureOf = (key, expires) => sign(signingKey, `${expires}:${itemOf(key)}`);

  return {
    /** Pictures of content and clips of moves have lasting links. The rest are signed. */
    urlOf(key, expires = linkExpiry(now())) {
      if (isPublicMedia(key)) return `${settings.publicUrl}/media/${key}`;
      const signed = key.replace('/', `/${expires}.${signatureOf(key, expires)}/`);
      return `${settings.publicUrl}/media/${signed}`;
    },

    /** The `key` that a path under /media/ opens, and when it `expires`. Null unless it is valid now. */
    verify(path) {
      const [, folder, expires, signature, name] = SIGNED_PATH.exec(path) ?? [];
      if (!folder || Number(expires) <= now()) return null;
      const key = folder + name;
      const [given, expected] = [signature, signatureOf(key, expires)].map((text) =>
        Buffer.from(digest(text)),
      );
      return timingSafeEqual(given, expected) ? { key, expires: Number(expires) } : null;
    },
  };
}
