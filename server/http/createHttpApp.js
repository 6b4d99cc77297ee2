import { constants } from 'node:zlib';
import compression from 'compression';
import express from 'express';
import { accountRoutes } from '../features/account/routes.js';
import { authRoutes } from '../features/auth/routes.js';
import { classRoutes } from '../features/classes/routes.js';
import { communityRoutes } from '../features/community/routes.js';
import { contactRoutes } from '../features/contact/routes.js';
import { crashRoutes } from '../features/crashes/routes.js';
import { healthRoutes } from '../features/health/routes.js';
import { liveRoutes } from '../features/live/routes.js';
import { mediaRoutes } from '../features/media/routes.js';
import { messageRoutes } from '../features/messages/routes.js';
import { nutritionRoutes } from '../features/nutrition/routes.js';
import { photoRoutes } from '../features/photos/routes.js';
import { profileRoutes } from '../features/profile/routes.js';
import { programRoutes } from '../features/programs/routes.js';
import { purchaseRoutes } from '../features/purchases/routes.js';
import { showcaseRoutes } from '../features/showcase/routes.js';
import { syncRoutes } from '../features/sync/routes.js';
import { limitedBy } from '../services/rateLimits.js';
import { notFound, signedOut } from '../services/refusal.js';
import { sendErrors } from './errors.js';
import { securityHeaders } from './securityHeaders.js';

// Each feature gives a table from "METHOD /path" to its handler, or to a list of handlers.
export const OPEN_FEATURES = [
  mediaRoutes,
  authRoutes,
  contactRoutes,
  healthRoutes,
  crashRoutes,
  showcaseRoutes,
];
export const MEMBER_FEATURES = [
  classRoutes,
  syncRoutes,
  programRoutes,
  purchaseRoutes,
  profileRoutes,
  accountRoutes,
  photoRoutes,
  liveRoutes,
  nutritionRoutes,
  communityRoutes,
  messageRoutes,
];

// These replies are made for one request, and the quickest levels already give most of the gain.
const compressReply = compression({
  threshold: '2kb',
  level: constants.Z_BEST_SPEED,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
});

const BEARER = 'Bearer ';

/** Refuses anyone who isn't signed in, and sets `request.memberId` and `request.sessionId`. */
function requireMember({ sessions, rateLimits }, perAddress) {
  const reads = rateLimits.local({ count: 6000, seconds: 60 });
  const writes = rateLimits.local({ count: 3000, seconds: 60 });

  async function identify(request) {
    const { authorization } = request.headers;
    try {
      if (!authorization?.startsWith(BEARER)) throw signedOut();
      return await sessions.identify(authorization.slice(BEARER.length));
    } catch (error) {
      await perAddress.spend(request.ip);
      throw error;
    }
  }

  return async (request, response, next) => {
    const { memberId, sessionId } = await identify(request);
    await (request.method === 'GET' ? reads : writes).spend(memberId);
    request.memberId = memberId;
    request.sessionId = sessionId;
    response.setHeader('Cache-Control', 'no-store');
    next();
  };
}

export function createHttpApp(context, webApp) {
  const app = express();
  app.disable('x-powered-by').disable('etag').set('trust proxy', context.settings.trustedProxies);
  app.use(securityHeaders(context.settings));

  function mount(features, middlewareFor = () => []) {
    for (const [route, handlers] of features.flatMap((routesOf) =>
      Object.entries(routesOf(context)),
    )) {
      const [method, path] = route.split(' ');
      app[method.toLowerCase()](path, ...middlewareFor(handlers), handlers);
    }
  }
  // A campus shares one address, and each viewer there asks for about 30 parts of a video a minute.
  const perAddress = context.rateLimits.local({ count: 60_000, seconds: 60 });
  const guard = requireMember(context, perAddress);
  mount(MEMBER_FEATURES, ({ isCompressed }) => (isCompressed ? [guard] : [guard, compressReply]));
  app.use(limitedBy(perAddress));
  mount(OPEN_FEATURES);

  app.get('/', (request, response) => response.redirect('/app/'));
  if (webApp) app.use(webApp);
  app.use((request, response, next) => next(notFound('page')));
  app.use(sendErrors(context.log));
  return app;
}
