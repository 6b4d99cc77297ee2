import { isPreviewDay } from '@fourte/rules/nutrition/nutrition';

// What a member without a plan gets of a premium record. `locked` marks where something is withheld.

export const previewRecipe = (recipe) => ({ ...recipe, ingredients: [], steps: [], locked: true });

export const previewGuide = (guide) => ({
  ...guide,
  sections: guide.sections.map(({ heading }) => ({ heading, body: '', points: [] })),
  locked: true,
});

export const previewMealPlan = (plan) => ({
  ...plan,
  days: plan.days.map((day) => (isPreviewDay(day.date) ? day : { ...day, recipeIds: [] })),
  locked: true,
});
