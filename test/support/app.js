import assert from 'node:assert/strict';
import { serveWebApp } from '@fourte/server/http/webApp';
import { DEV_WEB_BUILD } from '../../scripts/exportApp.js';
import { launchChromium } from './chromium.js';
import { signInAs } from './page.js';
import { startServer } from './server.js';

export const VIEWPORTS = {
  phone: { width: 360, height: 760 },
  tablet: { width: 820, height: 1100 },
  desktop: { width: 1280, height: 800 },
};

/** `startServer` with the samples and the built web app, and a Chromium to open it in. */
export async function startApp({
  size: usualSize = 'phone',
  flags,
  webApp = serveWebApp(DEV_WEB_BUILD),
  ...options
} = {}) {
  const server = await startServer({ samples: true, webApp, ...options });
  const browser = await launchChromium(flags);
  const crashes = [];

  /** Fails if any screen crashed, or any page threw an error that nothing caught. */
  async function closePages() {
    await Promise.all(browser.contexts().map((device) => device.close()));
    assert.deepEqual(crashes.splice(0), []);
  }

  return {
    ...server,
    closePages,

    /**
     * A page on a new device, signed in as `member` if there is one, at `path` under /app.
     * Other options go to Playwright's `newContext`.
     */
    async open({ member, path, size = usualSize, ...deviceOptions } = {}) {
      const device = await browser.newContext({
        viewport: VIEWPORTS[size],
        baseURL: server.url,
        serviceWorkers: 'block',
        ...deviceOptions,
      });
      device.on('weberror', (crash) => crashes.push(crash.error().stack || crash.error().message));
      device.on('request', (request) => {
        if (request.url() === `${server.url}/crashes`) crashes.push(request.postData());
      });
      const page = await device.newPage();
      if (member) {
        await page.goto('/app/');
        await signInAs(page, member);
      }
      if (path || !member) await page.goto(`/app${path ?? '/'}`);
      return page;
    },

    async close() {
      await browser.close();
      await server.close();
    },
  };
}
