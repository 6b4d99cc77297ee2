import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@fourte/rules/basics/days';

/**
 * Gives a member a plan, and resolves to her entitlement. Without `days` it has no end. With `extend`,
 * the days count from the end of the plan that she has.
 */
export async function grantPlan({ entitlements, now }, memberId, { days, extend }) {
  const { expiresAt } = await entitlements.read(memberId);
  const start = extend ? Math.max(expiresAt, now()) : now();
  return entitlements.record(memberId, {
    id: `grant-${randomUUID()}`,
    productId: 'grant',
    source: 'one_time',
    expiresAt: days ? new Date(start + days * DAY_MS) : null,
  });
}

/** Keeps a plan until a member confirms the address. Resolves to its `days`, which are null for no end. */
export async function addWaitingGrant({ db }, email, { days = Infinity, extend }) {
  const waiting = await db.WaitingGrant.findByPk(email);
  const kept = waiting ? (waiting.days ?? Infinity) : 0;
  const total = extend ? kept + days : Math.max(kept, days);
  const [grant] = await db.WaitingGrant.upsert({ email, days: total < Infinity ? total : null });
  return grant;
}

/** Starts any plan that was waiting for an address that she has confirmed. Anyone can sign up with one. */
export async function takeWaitingGrant(context, { id, email }) {
  const waiting = await context.db.WaitingGrant.findByPk(email);
  if (!waiting) return;
  await grantPlan(context, id, waiting);
  await waiting.destroy();
}
