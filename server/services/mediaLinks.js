import { timingSafeEqual } from 'node:crypto';
import { HOUR_MS } from '@fourte/rules/basics/days';
import { digest, keyFor, sign } from './secrets.js';

// A TV fetches the link itself and can't renew it, so it must outlast a class and its pauses.
const LINK_HOURS = 6;

export const isPublicMedia = (key) => /^thumbnails\/[\w-][\w.-]*$/.test(key);

export function createMediaLinks({ settings, now }) {
  const signingKey = keyFor(settings, 'media links');
  const signatureOf = (key, expires) => sign(signingKey, `${expires}:${key}`);

  return {
    /** Thumbnails have lasting links. The rest expire on the hour, so that caches can reuse them. */
    urlOf(key) {
      const url = `${settings.publicUrl}/media/${key}`;
      if (isPublicMedia(key)) return url;
      const expires = (Math.ceil(now() / HOUR_MS) + LINK_HOURS) * HOUR_MS;
      return `${url}?expires=${expires}&signature=${signatureOf(key, expires)}`;
    },

    isSigned(key, { expires, signature }) {
      const [given, expected] = [String(signature), signatureOf(key, expires)].map((text) =>
        Buffer.from(digest(text)),
      );
      return Number(expires) > now() && timingSafeEqual(given, expected);
    },
  };
}
