import { DAY_MS, HOUR_MS } from '../basics/days.js';
import { LICENSE_MS } from './entitlement.js';

// A purchase here is as the server stores it: {productId, source, expiresAt, trialEndsAt, willRenew}.

/** How long a subscription stays open past its end while the store still means to renew it. */
const GRACE_MS = 3 * DAY_MS;

/** A store retries a failed payment for about this long, so an ended purchase may yet come back. */
const WATCHED_AFTER_END_MS = 60 * DAY_MS;

function openUntil({ expiresAt, willRenew }) {
  if (expiresAt === null) return Infinity;
  return expiresAt.getTime() + (willRenew ? GRACE_MS : 0);
}

export const isOpen = (purchase, now) => openUntil(purchase) > now;

const longestLasting = (purchases) =>
  purchases.reduce((best, next) => (openUntil(next) > openUntil(best) ? next : best), purchases[0]);

/** Her entitlement is the purchase that lasts longest. `renewingProductId` names one that still bills her. */
export function entitlementOf(purchases, now) {
  const plan = longestLasting(purchases);
  const active = plan !== undefined && isOpen(plan, now);
  const inTrial = active && plan.trialEndsAt?.getTime() > now;
  const renewing = purchases.find((purchase) => purchase.willRenew && isOpen(purchase, now));
  return {
    active,
    productId: plan?.productId ?? null,
    source: plan?.source ?? null,
    expiresAt: plan?.expiresAt ?? null,
    inTrial,
    trialEndsAt: inTrial ? plan.trialEndsAt : null,
    renewingProductId: renewing?.productId ?? null,
    licenseExpiresAt: active ? new Date(now + LICENSE_MS) : null,
  };
}

/** When to ask the store again: daily, at the purchase's end, and hourly in its grace. Null is never. */
export function nextCheckAt(purchase, now) {
  const end = purchase.expiresAt?.getTime() ?? Infinity;
  if (end > now) return new Date(Math.min(end, now + DAY_MS));
  if (isOpen(purchase, now)) return new Date(now + HOUR_MS);
  return now < end + WATCHED_AFTER_END_MS ? new Date(now + DAY_MS) : null;
}
