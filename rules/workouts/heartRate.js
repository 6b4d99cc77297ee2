import { MINUTE_MS } from '../basics/days.js';

/** After this long without a reading, the signal counts as dropped. */
export const SIGNAL_TIMEOUT_MS = 10_000;

const MOST_EFFORT_POINTS = 2000;

// The first byte of a Bluetooth Heart Rate Measurement.
const FLAGS = { wideRate: 0x01, contact: 0x02, reportsContact: 0x04, energy: 0x08, rr: 0x10 };

/** Each zone starts at a percentage of her maximum rate, and earns `points` a minute. */
const ZONES = [
  { name: 'Resting', percent: 0, points: 0 },
  { name: 'Easy', percent: 50, points: 1 },
  { name: 'Steady', percent: 60, points: 2 },
  { name: 'Strong', percent: 70, points: 3 },
  { name: 'Peak', percent: 80, points: 4 },
];

/** `{bpm}`, or null for a cut-off packet, a zero, or a sensor that reports no skin contact. */
export function decodeHeartRate(bytes) {
  const has = (flag) => (bytes[0] & flag) !== 0;
  const fixedLength = (has(FLAGS.wideRate) ? 3 : 2) + (has(FLAGS.energy) ? 2 : 0);
  const rrLength = bytes.length - fixedLength;
  if (rrLength < 0 || (has(FLAGS.rr) && rrLength % 2 === 1)) return null;
  if (has(FLAGS.reportsContact) && !has(FLAGS.contact)) return null;
  const bpm = has(FLAGS.wideRate) ? bytes[1] + 256 * bytes[2] : bytes[1];
  return bpm === 0 ? null : { bpm };
}

/** A loose strap can report rates that no heart reaches. */
export const isPossibleRate = (bpm) => bpm >= 20 && bpm <= 260;

/** Her zones on the day `today`, lowest first, each with its `fromBpm`. None without a birth year. */
export function heartRateZones(birthYear, today) {
  if (!birthYear) return [];
  const age = Number(today.slice(0, 4)) - birthYear;
  // 211 − 0.64 × age in hundredths, so that a rate exactly on a boundary isn't lost to rounding.
  const maximum = 21_100 - 64 * age;
  return ZONES.map((zone) => ({ ...zone, fromBpm: Math.ceil((maximum * zone.percent) / 10_000) }));
}

export const zoneAt = (bpm, zones) => zones.findLast(({ fromBpm }) => bpm >= fromBpm);

/**
 * A workout's running totals after a reading at the time `at`, in milliseconds.
 * The first reading needs no tally. A dropped signal adds nothing to the average or the points.
 */
export function addReading(tally, { bpm, at }, zones) {
  if (!isPossibleRate(bpm)) return tally;
  const { readings = 0, bpmSum = 0, pointMs = 0, lastAt } = tally ?? {};
  const gapMs = at - (lastAt ?? at);
  const heardMs = gapMs > 0 && gapMs <= SIGNAL_TIMEOUT_MS ? gapMs : 0;
  return {
    readings: readings + 1,
    bpmSum: bpmSum + bpm,
    pointMs: zones.length > 0 ? pointMs + heardMs * zoneAt(bpm, zones).points : null,
    lastAt: at,
  };
}

/** The totals after a reading while the class isn't playing. It adds nothing, and nor does the time until the next. */
export const skipReading = (tally, zones) => ({
  readings: 0,
  bpmSum: 0,
  pointMs: zones.length > 0 ? 0 : null,
  ...tally,
  lastAt: null,
});

/** What a workout log keeps of a tally. */
export function summarizeHeartRate(tally) {
  if (!tally) return { avgHr: null, myzoneEffortPts: null };
  const { readings, bpmSum, pointMs } = tally;
  return {
    avgHr: readings > 0 ? Math.round(bpmSum / readings) : null,
    myzoneEffortPts:
      pointMs === null ? null : Math.min(MOST_EFFORT_POINTS, Math.round(pointMs / MINUTE_MS)),
  };
}
