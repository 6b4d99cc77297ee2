import { Platform } from 'react-native';

/**
 * A store, as an entry point hands it to `createServices`. It unlocks nothing by itself:
 * the server verifies each receipt, and its answer is the entitlement.
 *
 * @typedef {object} Billing
 * @property {() => Promise<Product[]>} getProducts
 * @property {(productId: string, options: PurchaseOptions) => Promise<StorePurchase | null>} purchase - Null if
 *   she backs out, or if payment awaits approval. A refusal throws a ReadableError. It leaves the purchase unfinished.
 * @property {(purchase: StorePurchase) => Promise<void>} finish - Called once the server has confirmed a purchase,
 *   and maybe again later. It acknowledges the purchase, which Google Play would refund after three days,
 *   and consumes a pass, so that she can buy another.
 * @property {() => Promise<StorePurchase[]>} getUnfinished - What is paid for and not yet finished, with no prompt.
 * @property {() => Promise<StorePurchase | null>} restore - Her store account's last purchase. It may prompt her.
 * @property {() => Promise<StorePurchase | null>} getEntitlement - The same as the device knows it, with no prompt.
 * @property {(listener: () => void) => () => void} subscribe - Tells of any change in the store: a purchase
 *   approved or made there, a renewal, a cancellation or a refund.
 *
 * @typedef {object} PurchaseOptions
 * @property {string} accountId - Her member id, for Apple's `appAccountToken` or Google's `obfuscatedAccountId`.
 * @property {string | null} replaces - The product id of the subscription that this one takes over from.
 *
 * @typedef {object} Product
 * @property {string} id
 * @property {string} title
 * @property {'subscription' | 'one_time'} source
 * @property {string} price - In her currency, such as "$19.99".
 * @property {string | null} period - What the price buys, such as "month" or "12 weeks". Null is for ever.
 * @property {string | null} trialText - Such as "7 days free", if she can still have a trial.
 *
 * @typedef {object} StorePurchase
 * @property {string} productId
 * @property {string} receipt - What `POST /purchases` takes.
 * @property {string | null} accountId - As given to `purchase`. Null if she bought it in the store itself.
 * @property {boolean} active
 * @property {string | null} expiresAt
 */

const APP_STORE = { name: 'the App Store', url: 'https://apps.apple.com/account/subscriptions' };
const GOOGLE_PLAY = {
  name: 'Google Play',
  url: 'https://play.google.com/store/account/subscriptions',
};

/** Where she changes or cancels a subscription. In a browser she may have bought it in either store. */
export const STORE_PAGES = Platform.select({
  ios: [APP_STORE],
  android: [GOOGLE_PLAY],
  default: [APP_STORE, GOOGLE_PLAY],
});
