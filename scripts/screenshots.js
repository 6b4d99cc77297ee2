import { mkdir } from 'node:fs/promises';
import { findAccessFaults } from '../test/support/accessibility.js';
import { startApp, VIEWPORTS } from '../test/support/app.js';
import { takeTour, TOUR_NAMES } from '../test/support/tours.js';
import { exportDevWebApp } from './exportApp.js';

// `npm run screenshots -- library phone` takes only the named tours and widths.
function chosen(names) {
  const named = names.filter((name) => process.argv.includes(name));
  return named.length > 0 ? named : names;
}

await exportDevWebApp();
await mkdir('screenshots', { recursive: true });

for (const size of chosen(Object.keys(VIEWPORTS))) {
  const app = await startApp({ size });
  try {
    for (const name of chosen(TOUR_NAMES)) {
      await takeTour(name, app, async (page, state) => {
        const path = `screenshots/${name}-${state}-${size}.png`;
        await page.screenshot({ path });
        const faults = await findAccessFaults(page);
        console.log([path, ...faults].join('\n  '));
        if (faults.length > 0) process.exitCode = 1;
      });
    }
  } finally {
    await app.close();
  }
}
