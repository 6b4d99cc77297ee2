import { roundTo } from '@fourte/rules/basics/numbers';

/** "8.4 MB", "412 MB" or "1.2 GB", in the decimal units that phones show their storage in. */
export function formatBytes(bytes) {
  const megabytes = roundTo(bytes / 1e6, bytes < 1e7 ? 1 : 0);
  return megabytes < 1000 ? `${megabytes} MB` : `${roundTo(bytes / 1e9, 1)} GB`;
}
