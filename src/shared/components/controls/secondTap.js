import { DOUBLE_TAP } from '../../theme';

let lastTap;

/** Keeps a second tap on this spot from landing on whatever the first one opens. */
export function shieldSpot(event) {
  lastTap = event?.nativeEvent;
}

/** A press by a screen reader or a keyboard has no spot, and is never a second tap. */
export function isSecondTap(event) {
  const tap = event?.nativeEvent;
  if (!tap || !lastTap) return false;
  const distance = Math.hypot(tap.pageX - lastTap.pageX, tap.pageY - lastTap.pageY);
  return tap.timestamp - lastTap.timestamp < DOUBLE_TAP.withinMs && distance < DOUBLE_TAP.radius;
}
