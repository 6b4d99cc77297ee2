import * as v from 'valibot';
import { GUIDE_KINDS } from '../nutrition/nutrition.js';
import { GOALS } from '../vocabulary.js';
import { description, recordRules, title } from './catalog.js';
import {
  day,
  flag,
  instant,
  keyword,
  listUpTo,
  numberBetween,
  oneOf,
  optional,
  ruleAt,
  setUpTo,
  slug,
  text,
  wholeBetween,
} from './fields.js';

const audience = { goals: optional(setUpTo(3, oneOf(GOALS)), []), premium: flag(true) };

const ingredientSchema = v.strictObject({
  name: text(200, 'Name the ingredient.'),
  qty: optional(numberBetween(0.01, 10_000)),
  // Empty for things that are counted, such as eggs. Without a `qty` it is a remark, such as "to taste".
  unit: optional(text(30), ''),
});

/** `kcal` and `protein` (in grams) are for one serving; the ingredients make `servings`. */
export const recipeSchema = v.strictObject({
  id: slug,
  title,
  description: optional(description),
  kcal: wholeBetween(0, 5000),
  protein: numberBetween(0, 500),
  minutes: optional(wholeBetween(1, 1440)),
  servings: optional(wholeBetween(1, 100), 1),
  tags: optional(setUpTo(12, v.pipe(text(30, 'Give a tag.'), v.toLowerCase())), []),
  ingredients: listUpTo(50, ingredientSchema, 'List the ingredients.'),
  steps: listUpTo(50, text(1000, 'Describe the step.'), 'List the steps.'),
  photo: optional(text(300, 'Name a file.')),
  // Without one, the recipe is out at once.
  publishedAt: optional(instant),
  ...audience,
});

const guideSectionSchema = v.pipe(
  v.strictObject({
    heading: title,
    body: optional(text(5000), ''),
    points: optional(listUpTo(50, text(500, 'Write the point.')), []),
  }),
  ruleAt('body', ({ body, points }) => body || points.length > 0, 'Give a body or some points.'),
);

export const guideSchema = v.strictObject({
  id: slug,
  title,
  description,
  kind: optional(oneOf(GUIDE_KINDS), 'guide'),
  sections: listUpTo(50, guideSectionSchema, 'List the sections.'),
  ...audience,
});

function* dateProblems({ month, days }) {
  for (const [index, { date }] of days.entries()) {
    const path = ['days', index, 'date'];
    if (!date.startsWith(month)) yield [path, `This date isn’t in ${month}.`];
    if (days.findIndex((other) => other.date === date) < index) {
      yield [path, 'This date is listed twice.'];
    }
  }
}

const NOT_A_MONTH = 'Give a month like 2027-01.';

export const mealPlanSchema = v.pipe(
  v.strictObject({
    id: slug,
    month: keyword(NOT_A_MONTH, v.regex(/^\d{4}-(0[1-9]|1[0-2])$/, NOT_A_MONTH)),
    days: listUpTo(
      31,
      v.strictObject({ date: day, recipeIds: listUpTo(8, slug, 'List the recipes.') }),
      'List the days.',
    ),
    ...audience,
  }),
  recordRules(dateProblems),
);
