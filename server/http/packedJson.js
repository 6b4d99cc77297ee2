import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { digest } from '../services/secrets.js';

/** Serializes and compresses a reply once, for `sendPacked` to send many times. */
export async function packJson(value) {
  const plain = Buffer.from(JSON.stringify(value));
  const etag = `W/"${digest(plain)}"`;
  const caching = { 'Cache-Control': 'private, no-cache', Vary: 'Accept-Encoding', ETag: etag };
  const replyOf = (body, more) => ({
    body,
    headers: {
      ...caching,
      'Content-Type': 'application/json; charset=utf-8',
      'Content-Length': body.length,
      ...more,
    },
  });
  return {
    caching,
    plain: replyOf(plain),
    gzipped: replyOf(await promisify(gzip)(plain), { 'Content-Encoding': 'gzip' }),
  };
}

export function sendPacked(request, response, { caching, plain, gzipped }) {
  if (request.headers['if-none-match']?.includes(caching.ETag)) {
    return response.writeHead(304, caching).end();
  }
  const { body, headers } = request.acceptsEncodings('gzip') ? gzipped : plain;
  response.writeHead(200, headers).end(body);
}

/** A handler whose reply is the same for every member. `build` is as for `contentCache.keep`. */
export function packedRoute({ contentCache }, build) {
  const readPacked = contentCache.keep(async () => {
    const { value, staleAt } = await build();
    return { value: await packJson(value), staleAt };
  });
  const handler = async (request, response) => sendPacked(request, response, await readPacked());
  return Object.assign(handler, { isCompressed: true });
}
