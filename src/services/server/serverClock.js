/** The server's time, as near as the device knows it. The sync engine keeps it set. */
export function createServerClock(deviceNow = () => Date.now()) {
  let offset = 0;
  return {
    now: () => deviceNow() + offset,
    offsetFrom: (serverTime) => Date.parse(serverTime) - deviceNow(),
    setOffset(milliseconds) {
      offset = milliseconds;
    },
  };
}
