import { constants } from 'node:zlib';
import compression from 'compression';

/** For replies that are made for one request, where the quickest levels already give most of the gain. */
export const compressReplies = compression({
  threshold: '2kb',
  level: constants.Z_BEST_SPEED,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
  filter: (request, response) => !response.hasHeader('Content-Encoding'),
});
