import { constants } from 'node:zlib';
import compression from 'compression';
import express from 'express';

/** For replies that are made for one request, where the quickest levels already give most of the gain. */
export const compressReply = compression({
  threshold: '2kb',
  level: constants.Z_BEST_SPEED,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
});

/** Takes the place of `response.json`, so that packed replies and media spend nothing on compression. */
export function sendCompressedJson(value) {
  compressReply(this.req, this, () => express.response.json.call(this, value));
  return this;
}
