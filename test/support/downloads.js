import { once } from 'node:events';
import { createServer } from 'node:http';
import { button, see } from './page.js';

const VIDEOS = '**/media/videos/**';

export async function startDownload(page, classId) {
  await page.goto(`/app/classes/${classId}`);
  await button(page, 'Download').click();
}

export async function downloadClass(page, classId) {
  await startDownload(page, classId);
  await see(button(page, 'Remove download'));
}

export const seeProgress = (page, percent) =>
  see(page.locator(`[aria-label="Download progress"][aria-valuenow="${percent}"]:visible`));

/** Makes every video stall once 40% of it has reached `page`'s device. Returns what cuts that link. */
export async function stallVideos(page) {
  const link = createServer(async (request, response) => {
    const video = Buffer.from(await (await fetch(origin + request.url)).arrayBuffer());
    response.writeHead(200, { 'Content-Length': video.length });
    response.write(video.subarray(0, Math.ceil(video.length * 0.4)));
  });
  const { origin } = new URL(page.url());
  await once(link.listen(0, '127.0.0.1').unref(), 'listening');
  await page.context().route(VIDEOS, (route) => {
    const url = route.request().url().replace(origin, `http://127.0.0.1:${link.address().port}`);
    return route.continue({ url });
  });
  return async () => {
    await page.context().unroute(VIDEOS);
    link.close().closeAllConnections();
  };
}

/** The size of each file that the browser holds for the app under such a `name`, smallest first. */
export const storedFileSizes = (page, name = /./) =>
  page.evaluate(async (pattern) => {
    const sizes = [];
    for await (const folder of (await navigator.storage.getDirectory()).values()) {
      for await (const handle of folder.values()) {
        if (pattern.test(handle.name)) sizes.push((await handle.getFile()).size);
      }
    }
    return sizes.sort((a, b) => a - b);
  }, name);
