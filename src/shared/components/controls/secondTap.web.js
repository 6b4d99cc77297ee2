import { DOUBLE_TAP } from '../../theme';

/**
 * Keeps a second tap on this spot from landing on whatever the first one opens, be it a button,
 * a field or a link, by covering the spot for a moment.
 */
export function shieldSpot({ clientX, clientY, detail }) {
  // The keyboard's presses count no clicks, and have no spot.
  if (!detail) return;
  const { radius, withinMs } = DOUBLE_TAP;
  const shield = document.createElement('div');
  shield.style.cssText = `position: fixed; z-index: 10000; cursor: pointer; -webkit-tap-highlight-color: transparent;
    left: ${clientX - radius}px; top: ${clientY - radius}px; padding: ${radius}px; touch-action: manipulation`;
  // Otherwise the second tap would still take the focus away.
  shield.onmousedown = (event) => event.preventDefault();
  document.body.append(shield);
  setTimeout(() => shield.remove(), withinMs);
}

/** The shield takes the second tap, so no control gets it. */
export const isSecondTap = () => false;
