const FIRST_DELAY_MS = 500;
const LONGEST_DELAY_MS = 5000;

/**
 * How long to wait after this many failures in a row. The wait doubles, and is spread over up to twice
 * its length so that a restarted server doesn't meet every device at once.
 */
export const retryDelayMs = (failures) =>
  Math.min(FIRST_DELAY_MS * 2 ** (failures - 1), LONGEST_DELAY_MS) * (1 + Math.random());
