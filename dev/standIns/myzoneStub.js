import { waitUntil } from '@/lib/waitUntil';

const BELT = { id: 'sample-belt', name: 'Sample Myzone belt' };

// Swells between 112 and 160 about every two minutes, as in a circuit.
const rateAt = (second) => Math.round(136 + 24 * Math.sin(second / 20));

/** A HeartRateSource with one belt, which sends a value each second. */
export function createMyzoneStub() {
  return {
    search: async () => BELT,
    listen: (id, { signal, onReading }) =>
      waitUntil({
        signal,
        watch() {
          let second = 0;
          const timer = setInterval(() => onReading({ bpm: rateAt(second++) }), 1000);
          return () => clearInterval(timer);
        },
      }),
  };
}
