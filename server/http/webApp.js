import { existsSync, statSync } from 'node:fs';
import path from 'node:path';
import express, { Router } from 'express';
import serveCompressed from 'express-static-gzip';
import { SetupError } from '../settings.js';

export const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

function setCacheHeaders(response, file) {
  const lasting = HASHED_NAME.test(path.basename(file));
  response.setHeader('Cache-Control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** The library lists the compressed files only once, so each build, which brings a new page, gets its own. */
function serveBuildFiles(folder) {
  let served;
  return (request, response, next) => {
    const builtAt =
      statSync(path.join(folder, 'index.html'), { throwIfNoEntry: false })?.mtimeMs ?? 0;
    if (served?.builtAt !== builtAt) {
      const serve = serveCompressed(folder, {
        enableBrotli: true,
        orderPreference: ['br'],
        index: false,
        serveStatic: { cacheControl: false, redirect: false, setHeaders: setCacheHeaders },
      });
      served = { builtAt, serve };
    }
    served.serve(request, response, next);
  };
}

/** Serves a built web app: its files from the root, and its page for every address under /app. */
export function serveWebApp(folder) {
  if (!existsSync(path.join(folder, 'index.html'))) {
    throw new SetupError('The web app isn’t built yet. Run "npm run build" first.');
  }
  const asJson = { setHeaders: (response) => response.type('json') };
  return Router()
    .use('/.well-known', express.static(path.join(folder, '.well-known'), asJson))
    .get('/app{/*screen}', (request, response, next) => {
      request.url = '/index.html';
      next();
    })
    .use(serveBuildFiles(folder));
}
