import { createHmac, createSecretKey, hash, hkdfSync } from 'node:crypto';

export const digest = (text) => hash('sha256', text, 'base64url');

/** Each purpose has its own key, so that a signature made for one is worthless for another. */
export function keyFor(settings, purpose) {
  return createSecretKey(Buffer.from(hkdfSync('sha256', settings.tokenSecret, '', purpose, 32)));
}

export const sign = (key, text) => createHmac('sha256', key).update(text).digest('base64url');
