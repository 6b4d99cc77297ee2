import { mkdir, readdir } from 'node:fs/promises';
import { startApp, VIEWPORTS } from '../test/support/app.js';
import { exportDevWebApp } from './exportApp.js';

// `npm run screenshots -- library phone` takes only the named tours and widths.
const words = process.argv.slice(2);
function chosen(names) {
  const named = names.filter((name) => words.includes(name));
  return named.length > 0 ? named : names;
}

await exportDevWebApp();
await mkdir('screenshots', { recursive: true });
const tours = chosen((await readdir('test/tours')).map((file) => file.replace('.js', '')));

for (const size of chosen(Object.keys(VIEWPORTS))) {
  const app = await startApp({ size });
  try {
    for (const name of tours) {
      const { tour } = await import(`../test/tours/${name}.js`);
      await tour(app, async (page, state) => {
        await page.waitForFunction(() =>
          [...document.images].every(
            (image) =>
              image.complete ||
              !image.checkVisibility() ||
              image.getBoundingClientRect().top > innerHeight ||
              image.getBoundingClientRect().left > innerWidth,
          ),
        );
        await page.evaluate(
          () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve))),
        );
        const path = `screenshots/${name}-${state}-${size}.png`;
        await page.screenshot({ path });
        console.log(path);
      });
      await app.closePages();
    }
  } finally {
    await app.close();
  }
}
