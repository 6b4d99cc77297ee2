import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { digest } from '../services/secrets.js';

/** Serializes and compresses a reply once, for `sendPacked` to send many times. */
export async function packJson(value) {
  const plain = Buffer.from(JSON.stringify(value));
  return { plain, gzipped: await promisify(gzip)(plain), etag: `W/"${digest(plain)}"` };
}

export function sendPacked(request, response, { plain, gzipped, etag }) {
  const takesGzip = request.acceptsEncodings('gzip');
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.setHeader('Cache-Control', 'private, no-cache');
  response.setHeader('Vary', 'Accept-Encoding');
  response.setHeader('ETag', etag);
  if (takesGzip) response.setHeader('Content-Encoding', 'gzip');
  response.send(takesGzip ? gzipped : plain);
}
