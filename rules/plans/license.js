import { DAY_MS, MINUTE_MS } from '../basics/days.js';
import { LICENSE_MS } from './entitlement.js';

// Offline, the only time is the device's clock, which she can set. So a meter runs from each online check:
// - `time` is the time that licenses go by, and `shownAt` what the clock last showed.
// - `sureTime` is a time from which the clock ran on for a day. `nextSureTime` will be the next.
// - `setbacks` and `playedSec` end a license that the clock is kept from ending.

const MAX_SETBACKS = 10;
export const MAX_PLAYED_HOURS = 60;

// A network's correction is smaller.
const SETBACK_MS = 5 * MINUTE_MS;
// A clock that is this far out shows the wrong year, as after a flat battery.
const WRONG_YEAR_MS = 300 * DAY_MS;

function newMeter(license, now) {
  const time = license ? Date.parse(license) - LICENSE_MS : now;
  const times = { time, shownAt: time, sureTime: time, nextSureTime: time };
  return { license, ...times, setbacks: 0, playedSec: 0 };
}

/** The clock may have been briefly ahead, so only the time that is sure is held against her. */
function afterSetback(meter, now) {
  const time = Math.max(now, meter.sureTime);
  return { ...meter, time, nextSureTime: time, setbacks: meter.setbacks + 1 };
}

/** A clock that is behind still counts the days, and is believed again once it has caught up. */
function afterRunning(meter, now) {
  const ranMs = now - meter.shownAt;
  const time = now >= meter.time ? now : meter.time + (ranMs < WRONG_YEAR_MS ? ranMs : 0);
  if (time < meter.nextSureTime + DAY_MS) return { ...meter, time };
  return { ...meter, time, sureTime: meter.nextSureTime, nextSureTime: time };
}

/** The meter after a look at the clock, which shows `now`. */
export function readMeter(last, entitlement, now) {
  const license = entitlement?.licenseExpiresAt ?? last?.license ?? null;
  const before = last?.license === license ? last : newMeter(license, now);
  if (now <= before.shownAt && now >= before.shownAt - SETBACK_MS) return before;

  const meter = now < before.shownAt ? afterSetback(before, now) : afterRunning(before, now);
  const overdueMs = meter.time - Date.parse(license);
  const hasEnded = overdueMs >= 0 && overdueMs < WRONG_YEAR_MS;
  const forGood = hasEnded && { sureTime: meter.time, nextSureTime: meter.time };
  return { ...meter, ...forGood, shownAt: now };
}

/** Why the meter's time is no longer believed: 'setBack' or 'overplayed'. Null while it is. */
export function doubtOf({ setbacks, playedSec }) {
  if (setbacks >= MAX_SETBACKS) return 'setBack';
  return playedSec >= MAX_PLAYED_HOURS * 3600 ? 'overplayed' : null;
}

/** When a download's license ends. Starting it was an online check, and each later one renews it. */
export function licenseEndOf(download, entitlement) {
  const renewedUntil = entitlement?.active ? Date.parse(entitlement.licenseExpiresAt) : 0;
  return Math.max(Date.parse(download.licenseExpiresAt), renewedUntil);
}

/** Why it won't play: her plan has 'lapsed', its license has 'expired', or a `doubtOf`. Null if it plays. */
export function lockOf(download, entitlement, meter) {
  if (entitlement?.active === false) return 'lapsed';
  return meter.time < licenseEndOf(download, entitlement) ? doubtOf(meter) : 'expired';
}
