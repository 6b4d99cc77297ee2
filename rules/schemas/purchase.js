import * as v from 'valibot';
import { text } from './fields.js';

export const purchaseSchema = v.object({
  productId: text(100, 'Choose a plan.'),
  receipt: text(50_000, 'The store sent no receipt.'),
});
