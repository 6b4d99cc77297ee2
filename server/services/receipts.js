import { HOUR_MS } from '@fourte/rules/basics/days';
import { nextCheckAt } from '@fourte/rules/plans/standing';
import pLimit from 'p-limit';
import { Op } from 'sequelize';
import { Refusal } from './refusal.js';
import { within } from './within.js';

const STORE_PATIENCE_MS = 10_000;
const CHECKS_IN_A_ROUND = 500;
const CHECKS_AT_ONCE = 4;

const toDate = (time) => (time ? new Date(time) : null);

/**
 * Asks the store about receipts, through the adapter that `createServer` is given.
 *
 * `verifyReceipt({productId, receipt})` resolves to the purchase as it stands now, however old the receipt is:
 * `{id, accountId, productId, source, expiresAt, trialEndsAt, willRenew}`. `id` stays the same across renewals,
 * and `accountId` is the one that the app gave to `Billing.purchase`. It resolves to null for a receipt that is
 * bad or refunded, and throws if the store can't be asked.
 */
export function createReceipts({ db, verifyReceipt, log, now }) {
  /** The purchase as it is stored, or null. */
  async function verify({ productId, receipt }) {
    if (!verifyReceipt) throw new Refusal(403, 'no_store', 'Plans can’t be bought here yet.');
    const answer = await within(STORE_PATIENCE_MS, verifyReceipt({ productId, receipt })).catch(
      (err) => {
        log.warn({ err }, 'The store didn’t answer');
        throw new Refusal(503, 'store_unavailable', 'The store isn’t answering. Please try again.');
      },
    );
    if (!answer) return null;
    const purchase = {
      ...answer,
      receipt,
      expiresAt: toDate(answer.expiresAt),
      trialEndsAt: toDate(answer.trialEndsAt),
      willRenew: answer.willRenew ?? answer.source === 'subscription',
    };
    return { ...purchase, checkAt: nextCheckAt(purchase, now()) };
  }

  async function changesTo(stored) {
    const current = await verify(stored);
    if (current) {
      const { productId, expiresAt, trialEndsAt, willRenew, checkAt } = current;
      return { productId, expiresAt, trialEndsAt, willRenew, checkAt };
    }
    const expiresAt = new Date(Math.min(stored.expiresAt ?? Infinity, now()));
    return { expiresAt, willRenew: false, checkAt: nextCheckAt({ expiresAt }, now()) };
  }

  async function recheck(stored) {
    // While the store is away, what it last said stands.
    const changes = await changesTo(stored).catch(() => ({ checkAt: new Date(now() + HOUR_MS) }));
    // A newer receipt or a revocation that came meanwhile has moved `checkAt`, and wins.
    await db.Purchase.update(changes, { where: { id: stored.id, checkAt: stored.checkAt } });
  }

  return {
    verify,

    /** Brings in renewals, cancellations and refunds for the purchases that are due: everyone's, or `{memberId}`'s. */
    async recheckDue(whose = {}) {
      if (!verifyReceipt) return;
      const due = await db.Purchase.findAll({
        where: { ...whose, checkAt: { [Op.lte]: new Date(now()) } },
        order: ['checkAt'],
        limit: CHECKS_IN_A_ROUND,
        raw: true,
      });
      await pLimit(CHECKS_AT_ONCE).map(due, recheck);
    },
  };
}
