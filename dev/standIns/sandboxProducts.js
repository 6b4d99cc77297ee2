import { DAY_MS } from '@fourte/rules/basics/days';

export const SANDBOX_PRODUCTS = [
  {
    id: 'monthly',
    title: 'Monthly',
    source: 'subscription',
    price: '$19.99',
    period: 'month',
    trialText: '7 days free',
    days: 30,
    trialDays: 7,
  },
  {
    id: 'twelve_weeks',
    title: '12-week pass',
    source: 'one_time',
    price: '$49.99',
    period: '12 weeks',
    trialText: null,
    days: 84,
  },
  {
    id: 'lifetime',
    title: 'Lifetime',
    source: 'one_time',
    price: '$299.00',
    period: null,
    trialText: null,
  },
];

export const findProduct = (productId) => SANDBOX_PRODUCTS.find(({ id }) => id === productId);

/** What a product gives once every renewal up to `time` is paid. Both sides of the sandbox must agree on it. */
export function termsAt(time, { id, source, days, trialDays = 0 }, boughtAt) {
  const after = (count) => new Date(boughtAt + count * DAY_MS).toISOString();
  const paidDays = Math.max(0, (time - boughtAt) / DAY_MS - trialDays);
  const renewals = source === 'subscription' ? Math.floor(paidDays / days) : 0;
  return {
    productId: id,
    source,
    expiresAt: days ? after(trialDays + days * (1 + renewals)) : null,
    trialEndsAt: trialDays ? after(trialDays) : null,
  };
}
