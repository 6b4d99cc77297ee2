import AxeBuilder from '@axe-core/playwright';

async function findAxeFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
      ),
    );
}

// Runs in the page: doubles every text's size, as a phone's setting would, and lists what an edge then cuts off.
function findTextClippedWhenDoubled() {
  // A phone's setting leaves `data-fitted` text alone.
  const texts = [...document.querySelectorAll('[dir]:not([data-fitted])')].filter(
    (element) => element.checkVisibility({ visibilityProperty: true }) && element.innerText,
  );
  const before = texts.map((element) => [
    element,
    element.style.cssText,
    getComputedStyle(element).fontSize,
    getComputedStyle(element).lineHeight,
  ]);
  for (const [{ style }, , fontSize, lineHeight] of before) {
    Object.assign(style, {
      fontSize: `calc(2 * ${fontSize})`,
      lineHeight: `calc(2 * ${lineHeight})`,
    });
  }

  function isClipped(element, overflow, start, end) {
    const range = document.createRange();
    range.selectNodeContents(element);
    const box = range.getBoundingClientRect();
    for (let frame = element; frame; frame = frame.parentElement) {
      const handling = getComputedStyle(frame)[overflow];
      if (['auto', 'scroll'].includes(handling)) return false;
      const edge = frame.getBoundingClientRect();
      if (handling === 'hidden' && (box[start] < edge[start] - 2 || box[end] > edge[end] + 12)) {
        return true;
      }
    }
    return false;
  }

  const clipped = texts.filter(
    (element) =>
      isClipped(element, 'overflowX', 'left', 'right') ||
      isClipped(element, 'overflowY', 'top', 'bottom'),
  );
  for (const [{ style }, cssText] of before) style.cssText = cssText;
  return clipped.map(({ innerText }) => `clipped at 200%: ${innerText.slice(0, 60)}`);
}

export async function findAccessFaults(page) {
  return [...(await findAxeFaults(page)), ...(await page.evaluate(findTextClippedWhenDoubled))];
}
