// A thread is its messages, oldest first. The server numbers them 1, 2, 3 by `position`.

/** The thread with `arrivals` in their places, each once, in whatever order they came. */
export function mergeMessages(thread, arrivals) {
  const byPosition = new Map(
    [...thread, ...arrivals].map((message) => [message.position, message]),
  );
  return [...byPosition.values()].sort((a, b) => a.position - b.position);
}

/** The position of the message just after the thread's newest hole, or undefined if it has none. */
export function endOfHole(thread) {
  return thread.findLast(
    ({ position }, index) => index > 0 && position !== thread[index - 1].position + 1,
  )?.position;
}
