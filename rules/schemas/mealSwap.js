import * as v from 'valibot';
import { day, slug, wholeBetween } from './fields.js';

/** The recipe that she has in place of one meal. `slot` is the meal's place in its day, from 0. */
export const mealSwapSchema = v.object({ date: day, slot: wholeBetween(0, 7), recipeId: slug });
