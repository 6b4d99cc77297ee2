import { DAY_MS } from '../basics/days.js';

export const LICENSE_MS = 30 * DAY_MS;

/**
 * Whether the last entitlement that the server confirmed still holds on the device.
 * It outlasts its own `expiresAt`, because the store may have renewed it while she was offline.
 */
export function isEntitled(entitlement, now) {
  return Boolean(entitlement?.active) && now < Date.parse(entitlement.licenseExpiresAt);
}

export const isLocked = (content, entitled) => content.premium && !entitled;
