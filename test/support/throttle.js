/** Returns `setLink({mbits, latencyMs})` for a page. With no link given, it lifts the limit. */
export async function throttle(page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Network.enable');
  return ({ mbits, latencyMs = 0 } = {}) =>
    devtools.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: latencyMs,
      downloadThroughput: mbits ? (mbits * 1e6) / 8 : -1,
      uploadThroughput: mbits ? 90_000 : -1,
    });
}

export const LINKS = {
  slow: { mbits: 1.6, latencyMs: 150 },
  home: { mbits: 5, latencyMs: 40 },
  fast: { mbits: 20, latencyMs: 20 },
};
