import * as v from 'valibot';
import { flag, optional, slug, text } from './fields.js';

export const shoppingItemSchema = v.object({
  name: text(200, 'Enter an item.'),
  qty: optional(text(100), ''),
  checked: flag(false),
  recipeId: optional(slug),
});
