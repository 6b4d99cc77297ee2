import { weekdayOf } from '@fourte/rules/days';

// What a member without a plan gets of a premium record. `locked` marks where something is withheld.

export const previewRecipe = (recipe) => ({ ...recipe, ingredients: [], steps: [], locked: true });

export const previewGuide = (guide) => ({
  ...guide,
  sections: guide.sections.map(({ heading }) => ({ heading, body: '', points: [] })),
  locked: true,
});

/** Mondays stay open, as a taste of each week. */
export const previewMealPlan = (plan) => ({
  ...plan,
  days: plan.days.map((day) =>
    weekdayOf(day.date) === 1 ? day : { date: day.date, recipeIds: [], locked: true },
  ),
  locked: true,
});
