import { classContent } from '../classes/content.js';
import { liveContent } from '../live/content.js';
import { nutritionContent } from '../nutrition/content.js';
import { programContent } from '../programs/content.js';

/**
 * What the instructor can publish, each kind after those that it refers to. A kind has:
 * - `model` and `schema`;
 * - `references(record)`, optional: the `{field, kind, id}` of everything that must exist;
 * - `mediaFields`, optional: the fields that name a file, and the media folder that each goes to;
 * - `toRow(record)`, optional: the row to store. Columns that it leaves out keep their values.
 * - `mergeWithStored(rows, context, transaction)`, optional: the rows, with what they take over from those that they replace.
 */
export const CONTENT_KINDS = {
  ...classContent,
  ...programContent,
  ...nutritionContent,
  ...liveContent,
};
