const endOf = ({ expiresAt }) => (expiresAt === null ? Infinity : Date.parse(expiresAt));

/**
 * Whether the store holds time that the server hasn't heard of: a renewal of her plan, or the product
 * that she set out to buy. Anything else may be another member's, since a store account is the device's.
 */
export function isUnreported(storePurchase, entitlement, wantedProductId) {
  if (!storePurchase?.active) return false;
  if (storePurchase.productId === wantedProductId) return true;
  return (
    storePurchase.productId === entitlement.productId && endOf(storePurchase) > endOf(entitlement)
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
