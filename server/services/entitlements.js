import { LICENSE_MS } from '@fourte/rules/plans/entitlement';
import { planNeeded, Refusal } from './refusal.js';

/** Her entitlement is whichever of her purchases lasts longest. */
export function createEntitlements({ db, now }) {
  const isAhead = (time) => time?.getTime() > now();

  async function read(memberId) {
    const [purchase] = await db.query(
      'SELECT * FROM purchases WHERE member_id = $1 ORDER BY expires_at DESC NULLS FIRST LIMIT 1',
      [memberId],
    );
    const active = purchase?.expires_at === null || isAhead(purchase?.expires_at);
    return {
      userId: memberId,
      active,
      productId: purchase?.product_id ?? null,
      source: purchase?.source ?? null,
      expiresAt: purchase?.expires_at ?? null,
      inTrial: active && isAhead(purchase.trial_ends_at),
      licenseExpiresAt: active ? new Date(now() + LICENSE_MS) : null,
    };
  }

  return {
    read,

    mayOpen: async (memberId, content) => !content.premium || (await read(memberId)).active,

    async require(memberId) {
      const entitlement = await read(memberId);
      if (!entitlement.active) throw planNeeded();
      return entitlement;
    },

    /** Stores a purchase, or its renewal. One purchase unlocks one account, and a revoked one stays ended. */
    async record(memberId, { id, productId, source, expiresAt = null, trialEndsAt = null }) {
      const [stored] = await db.query(
        `INSERT INTO purchases (id, member_id, product_id, source, expires_at, trial_ends_at)
         VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (id) DO UPDATE
         SET expires_at = CASE WHEN purchases.revoked THEN purchases.expires_at ELSE excluded.expires_at END,
             trial_ends_at = excluded.trial_ends_at
         WHERE purchases.member_id = excluded.member_id
         RETURNING id`,
        [id, memberId, productId, source, expiresAt, trialEndsAt],
      );
      if (!stored) {
        throw new Refusal(
          409,
          'purchase_taken',
          'This purchase belongs to another Fourte account.',
        );
      }
      return read(memberId);
    },

    async revoke(memberId) {
      await db.query(
        `UPDATE purchases SET revoked = true, expires_at = $2
         WHERE member_id = $1 AND (expires_at IS NULL OR expires_at > $2)`,
        [memberId, new Date(now())],
      );
    },
  };
}
