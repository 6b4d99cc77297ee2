import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeOffer, isUnreported } from '@fourte/rules/plans/purchases';
import { SANDBOX_PRODUCTS } from '../../dev/standIns/sandboxProducts.js';

const noPlan = { active: false, productId: null, expiresAt: null };
const january = { active: true, productId: 'monthly', expiresAt: '2027-02-01T00:00:00.000Z' };
const february = { ...january, expiresAt: '2027-03-01T00:00:00.000Z' };

test('a renewal is reported until the server has it', () => {
  assert.equal(isUnreported(february, january), true);
  assert.equal(isUnreported(february, { ...january, active: false }), true);
  assert.equal(isUnreported(february, february), false);
});

test('a first purchase is reported only for the member who set out to buy it', () => {
  assert.equal(isUnreported(january, noPlan, 'monthly'), true);
  assert.equal(isUnreported(january, noPlan, 'lifetime'), false);
  assert.equal(isUnreported(january, noPlan), false);
});

test('a purchase that is missing or has ended is never reported', () => {
  assert.equal(isUnreported(null, january, 'monthly'), false);
  assert.equal(isUnreported({ ...february, active: false }, january, 'monthly'), false);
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
