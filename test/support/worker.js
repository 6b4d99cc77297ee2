/** Opens a device on which the service worker may run, and waits until it has the whole app. */
export async function openWithWorker(app, options) {
  const page = await app.open({ ...options, serviceWorkers: 'allow' });
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  return page;
}
