import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { findAccessFaults } from '../support/accessibility.js';
import { startApp } from '../support/app.js';
import { takeTour, TOUR_NAMES } from '../support/tours.js';

const app = await startApp();
after(app.close);

// The narrowest width is the hardest. `npm run screenshots` checks the other two as well.
for (const name of TOUR_NAMES) {
  test(`the ${name} screens have no serious axe fault, and 200% text clips nothing`, async () => {
    const faults = [];
    await takeTour(name, app, async (page, state) => {
      for (const fault of await findAccessFaults(page)) faults.push(`${state}: ${fault}`);
    });
    assert.deepEqual(faults, []);
  });
}
