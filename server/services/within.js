/** Settles as `promise` does, or fails after `ms`. The work behind it goes on. */
export function within(ms, promise) {
  let timer;
  const deadline = new Promise((resolve, reject) => {
    timer = setTimeout(reject, ms, new Error(`No answer came within ${ms} ms.`));
  });
  return Promise.race([promise, deadline]).finally(() => clearTimeout(timer));
}
