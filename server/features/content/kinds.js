import { classContent } from '../classes/content.js';
import { liveContent } from '../live/content.js';
import { nutritionContent } from '../nutrition/content.js';
import { programContent } from '../programs/content.js';
import { showcaseContent } from '../showcase/content.js';

/**
 * What the instructor can publish, each kind after those that it refers to. A kind has:
 * - `model` and `schema`;
 * - `references(record)`, optional: the `{field, kind, id}` of everything that must exist;
 * - `mediaFields`, optional: the fields that name a file, each with its kind in `MEDIA_FORMATS`;
 * - `toRow(record, lengthSec)`, optional: the row to store. Columns that it leaves out keep their values.
 * - `mergeWithStored(rows, context, transaction)`, optional: the rows, with what they take over from those that they replace.
 * - `fromRow(row)`, optional: a stored row without what those two put inside its fields.
 */
export const CONTENT_KINDS = {
  ...classContent,
  ...programContent,
  ...nutritionContent,
  ...liveContent,
  ...showcaseContent,
};

/** What one record of each kind is called in the commands and their messages. */
export const KIND_NAMES = {
  moves: 'move',
  classes: 'class',
  programs: 'program',
  recipes: 'recipe',
  guides: 'guide',
  mealPlans: 'meal plan',
  liveSessions: 'live class',
  instructor: 'instructor',
};

/** Letters and digits alone, so that "Body parts", "body_parts" and "bodyParts" are one name. */
export const bareName = (text) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\d]/gu, '');

/** The kind that a word names: "classes", "class", "Meal plans", "live". */
export function kindNamed(word) {
  const name = bareName(word).replace(/^live(sessions?)?$/, 'liveclass');
  return Object.keys(KIND_NAMES).find((kind) =>
    ['', 's', 'es'].some((ending) => bareName(KIND_NAMES[kind]) + ending === name),
  );
}
