import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@fourte/rules/basics/days';
import { describeOffer, mayBeHers, productsOnOffer } from '@fourte/rules/plans/purchases';
import { entitlementOf, nextCheckAt } from '@fourte/rules/plans/standing';
import { SANDBOX_PRODUCTS } from '../../dev/standIns/sandboxProducts.js';

const END = Date.UTC(2027, 1, 1);
const renewing = { productId: 'monthly', expiresAt: new Date(END), willRenew: true };

test('only a subscription that means to renew has three days of grace', () => {
  const isActive = (purchase, daysLate) =>
    entitlementOf([purchase], END + daysLate * DAY_MS).active;
  assert.deepEqual([isActive(renewing, 2.9), isActive(renewing, 3)], [true, false]);
  assert.equal(isActive({ ...renewing, willRenew: false }, 0), false);
});

test('a receipt is checked daily, at its end, hourly in its grace, and for 60 days after', () => {
  const hoursToNext = (daysLate) => {
    const now = END + daysLate * DAY_MS;
    const next = nextCheckAt(renewing, now);
    return next && (next - now) / HOUR_MS;
  };
  assert.deepEqual([-20, -0.25, 0, 3, 59, 60].map(hoursToNext), [24, 6, 1, 24, 24, null]);
});

test('a store’s purchase is hers unless it names another account', () => {
  const purchases = [{ accountId: 'A1' }, { accountId: null }, { accountId: 'b2' }, null];
  assert.deepEqual(
    purchases.map((purchase) => mayBeHers(purchase, 'a1')),
    [true, true, false, false],
  );
});

test('she is never offered a plan that she has, nor any beside one with no end', () => {
  const offered = (purchases, isChangingPlan) =>
    productsOnOffer(SANDBOX_PRODUCTS, entitlementOf(purchases, END - DAY_MS), isChangingPlan).map(
      ({ id }) => id,
    );
  const grant = { productId: 'grant', expiresAt: new Date(END + 30 * DAY_MS) };
  assert.deepEqual(offered([], false), ['monthly', 'twelve_weeks', 'lifetime']);
  assert.deepEqual(offered([renewing], false), []);
  assert.deepEqual(offered([renewing, grant], true), ['twelve_weeks', 'lifetime']);
  assert.deepEqual(offered([renewing, { productId: 'lifetime', expiresAt: null }], true), []);
});

test('an offer states its trial, price, length and whether it renews', () => {
  const [monthly, pass, lifetime] = SANDBOX_PRODUCTS;
  const offers = [monthly, { ...monthly, trialText: null }, pass, lifetime].map(describeOffer);
  assert.deepEqual(
    offers.map(({ action, terms }) => [action, terms]),
    [
      ['Start free trial', '7 days free, then $19.99/month. Renews until you cancel.'],
      ['Subscribe for $19.99', '$19.99/month. Renews until you cancel.'],
      ['Buy for $49.99', '$49.99 once. 12 weeks of access. It doesn’t renew.'],
      ['Buy for $299.00', '$299.00 once. Access with no end date.'],
    ],
  );
});
