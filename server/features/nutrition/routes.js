import { isPreviewDay } from '@fourte/rules/nutrition/nutrition';
import { packJson, sendPacked } from '../../http/packedJson.js';

// What a member without a plan gets of a premium record. `locked` marks where something is withheld.

const previewRecipe = (recipe) => ({ ...recipe, ingredients: [], steps: [], locked: true });

const previewGuide = (guide) => ({
  ...guide,
  sections: guide.sections.map(({ heading }) => ({ heading, body: '', points: [] })),
  locked: true,
});

const previewMealPlan = (plan) => ({
  ...plan,
  days: plan.days.map((day) => (isPreviewDay(day.date) ? day : { ...day, recipeIds: [] })),
  locked: true,
});

export function nutritionRoutes({ db, contentCache, entitlements }) {
  /** Packs a list twice: whole, and with previews in place of its premium records. */
  function listRoute(model, order, toPreview) {
    const readLists = contentCache.keep(async () => {
      const rows = await model.findAll({ order: [order, 'id'], raw: true });
      const previews = rows.map((row) => (row.premium ? toPreview(row) : row));
      return { value: { whole: await packJson(rows), previews: await packJson(previews) } };
    });

    return async (request, response) => {
      const { active } = await entitlements.read(request.memberId);
      const { whole, previews } = await readLists();
      sendPacked(request, response, active ? whole : previews);
    };
  }

  return {
    'GET /recipes': listRoute(db.Recipe, 'title', previewRecipe),
    'GET /guides': listRoute(db.Guide, 'title', previewGuide),
    'GET /meal-plans': listRoute(db.MealPlan, 'month', previewMealPlan),
  };
}
