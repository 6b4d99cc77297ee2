import { createListeners } from '@/lib/listeners';

const listeners = createListeners();
let isReachable = true;

/** Whether the last call was answered by the server. A device can be online and still not reach it. */
export const serverReach = {
  subscribe: listeners.subscribe,
  isReachable: () => isReachable,
  note(wasAnswered) {
    if (wasAnswered === isReachable) return;
    isReachable = wasAnswered;
    listeners.notify();
  },
};
