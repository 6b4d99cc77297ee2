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

/** Keeps a plan for an address that has no account yet. Resolves to its `days`, which are null for no end. */
export async function grantOnSignUp({ db }, email, { days = Infinity, extend }) {
  const waiting = await db.WaitingGrant.findByPk(email);
  const kept = waiting ? (waiting.days ?? Infinity) : 0;
  const total = extend ? kept + days : Math.max(kept, days);
  const [grant] = await db.WaitingGrant.upsert({ email, days: total < Infinity ? total : null });
  return grant;
}

/** Starts the plan that was waiting for a member's address, if there is one. */
export async function takeWaitingGrant(context, { id, email }) {
  const waiting = await context.db.WaitingGrant.findByPk(email);
  if (!waiting) return;
  await grantPlan(context, id, waiting);
  await waiting.destroy();
}
