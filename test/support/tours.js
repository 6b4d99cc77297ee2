import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { eventually } from './eventually.js';

const FOLDER = new URL('../tours/', import.meta.url);

export const TOUR_NAMES = readdirSync(FOLDER).map((file) => file.replace('.js', ''));

// Runs in the page. It has settled once the pictures in view have loaded.
async function hasSettled() {
  await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  const isInView = (box) => box.width > 0 && box.top < innerHeight && box.left < innerWidth;
  const pictures = [...document.images].filter(
    (image) =>
      image.checkVisibility({ visibilityProperty: true }) &&
      isInView(image.getBoundingClientRect()),
  );
  // Or a screenshot can catch a loaded picture before it is drawn.
  for (const picture of pictures) picture.decoding = 'sync';
  return pictures.every(({ complete }) => complete);
}

/** A tour walks one feature, and calls `visit(page, state)` wherever there is something to look at. */
export async function takeTour(name, app, visit) {
  const { tour } = await import(new URL(`${name}.js`, FOLDER));
  await tour(app, async (page, state) => {
    await eventually(async () =>
      assert.ok(await page.evaluate(hasSettled), `${name}-${state} never settled`),
    );
    assert.doesNotMatch(await page.innerText('body'), /\b(undefined|null|NaN)\b|\[object /);
    await visit(page, state);
  });
  await app.closePages();
}
