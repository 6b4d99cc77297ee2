import { digest } from '@fourte/server/services/secrets';
import { SANDBOX_PRODUCTS, termsOf } from './sandboxProducts.js';

/** Accepts any receipt that starts with "sandbox-". One that ends in "@<milliseconds>" was bought then. */
export function createSandboxVerifier(now) {
  return async ({ productId, receipt }) => {
    const product = SANDBOX_PRODUCTS.find(({ id }) => id === productId);
    if (!product || !receipt.startsWith('sandbox-')) return null;
    const boughtAt = Number(receipt.match(/@(\d{13})$/)?.[1] ?? now());
    return { id: digest(receipt), ...termsOf(product, boughtAt) };
  };
}
