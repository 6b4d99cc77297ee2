import { digest } from '@fourte/server/services/secrets';
import { findProduct, termsOf } from './sandboxProducts.js';

const DATED_RECEIPT = /^(.*@(\d{13}))(?:\+(\d{1,3}))?$/;

/**
 * Accepts any receipt that starts with "sandbox-". One that ends in "@<milliseconds>" was bought then,
 * and "+<count>" after that says how often it has renewed.
 */
export function createSandboxVerifier(now) {
  return async ({ productId, receipt }) => {
    const product = findProduct(productId);
    if (!product || !receipt.startsWith('sandbox-')) return null;
    const [, original = receipt, boughtAt = now(), renewals = 0] =
      receipt.match(DATED_RECEIPT) ?? [];
    return { id: digest(original), ...termsOf(product, Number(boughtAt), Number(renewals)) };
  };
}
