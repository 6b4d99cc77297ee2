/**
 * A store account is the device's, so it can hold another member's purchase.
 * One made in the store itself, such as with a gift code, names no account and goes to whoever is signed in.
 */
export function mayBeHers(storePurchase, memberId) {
  if (!storePurchase) return false;
  return !storePurchase.accountId || storePurchase.accountId.toLowerCase() === memberId;
}

/** With a plan, she is offered the others only when she asks to change it, and none if hers has no end. */
export function productsOnOffer(products, entitlement, isChangingPlan) {
  if (!entitlement?.active) return products;
  if (!isChangingPlan || entitlement.expiresAt === null) return [];
  return products.filter(
    ({ id }) => id !== entitlement.productId && id !== entitlement.renewingProductId,
  );
}

/** A product's line in the list, its terms in full, and what its button says. */
export function describeOffer({ source, price, period, trialText }) {
  const isSubscription = source === 'subscription';
  const charge = isSubscription ? `${price}/${period}` : `${price} once`;
  const cost = trialText ? `${trialText}, then ${charge}` : charge;
  const length = period ? `${period} of access. It doesn’t renew.` : 'Access with no end date.';
  return {
    cost,
    terms: `${cost}. ${isSubscription ? 'Renews until you cancel.' : length}`,
    action: trialText ? 'Start free trial' : `${isSubscription ? 'Subscribe' : 'Buy'} for ${price}`,
  };
}
