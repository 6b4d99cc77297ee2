export function createListeners() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    notify(detail) {
      for (const listener of [...listeners]) listener(detail);
    },
  };
}
