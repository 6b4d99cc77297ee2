import { entitlementOf, isOpen } from '@fourte/rules/plans/standing';
import { check } from '@fourte/rules/schemas/check';
import { uuid } from '@fourte/rules/schemas/fields';
import { createReceipts } from './receipts.js';
import { planNeeded, Refusal } from './refusal.js';
import { withTombstones } from './tombstones.js';

const purchaseTaken = () =>
  new Refusal(409, 'purchase_taken', 'This purchase belongs to another Fourte account.');

/** Members' purchases, and what they unlock. */
export function createEntitlements(context) {
  const { db, now } = context;
  const receipts = createReceipts(context);

  const revokedNow = () => ({
    revoked: true,
    expiresAt: new Date(now()),
    willRenew: false,
    checkAt: null,
  });

  const purchasesOf = (memberId) =>
    db.Purchase.findAll({ attributes: { exclude: ['receipt'] }, where: { memberId }, raw: true });

  async function read(memberId) {
    let purchases = await purchasesOf(memberId);
    // The server's own rounds nearly always get there first, but not right after it has been down.
    if (purchases.some(({ checkAt }) => checkAt?.getTime() <= now())) {
      await receipts.recheckDue({ memberId });
      purchases = await purchasesOf(memberId);
    }
    return { userId: memberId, ...entitlementOf(purchases, now()) };
  }

  /** One purchase unlocks one account, and a revoked one stays ended, also for a later account. */
  async function store(memberId, { id, ...terms }) {
    const [wasRevoked] = await withTombstones(db, [id]);
    const purchase = { id, memberId, ...terms, ...(wasRevoked && revokedNow()) };
    await db.Purchase.bulkCreate([purchase], { ignoreDuplicates: true });
    if (!(await db.Purchase.count({ where: { id, memberId } }))) throw purchaseTaken();
    await db.Purchase.update(terms, { where: { id, revoked: false } });
  }

  return {
    read,
    recheckDue: receipts.recheckDue,

    mayOpen: async (memberId, content) => !content.premium || (await read(memberId)).active,

    async require(memberId) {
      const entitlement = await read(memberId);
      if (!entitlement.active) throw planNeeded();
      return entitlement;
    },

    /** Gives her a plan that no store sold: `{id, productId, source, expiresAt}`. */
    async record(memberId, purchase) {
      await store(memberId, purchase);
      return read(memberId);
    },

    /** Takes a store's receipt. The purchase goes to the account that began it, for as long as that exists. */
    async redeem(memberId, claim) {
      const verified = await receipts.verify(claim);
      if (!verified) {
        throw new Refusal(402, 'receipt_refused', 'The store didn’t confirm this purchase.');
      }
      const { accountId, ...purchase } = verified;
      const buyer = await db.Member.findByPk(check(uuid, accountId).value, { attributes: ['id'] });
      await store(buyer?.id ?? memberId, purchase);
      if (buyer && buyer.id !== memberId) throw purchaseTaken();
      return read(memberId);
    },

    async revoke(memberId) {
      const open = (await purchasesOf(memberId)).filter((purchase) => isOpen(purchase, now()));
      await db.Purchase.update(revokedNow(), { where: { id: open.map(({ id }) => id) } });
    },
  };
}
