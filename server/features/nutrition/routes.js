import { dietsOf, pregnancyCautionsOf } from '@fourte/rules/nutrition/diets';
import { isPreviewDay } from '@fourte/rules/nutrition/mealPlan';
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

const readAll = (model, ...order) => model.findAll({ order: [...order, 'id'], raw: true });

export function nutritionRoutes({ db, contentCache, entitlements, mediaLinks, now }) {
  // Whom a recipe suits is worked out here, because a preview comes without its ingredients.
  const toRecipe = ({ photo, ...recipe }) => ({
    ...recipe,
    photoUrl: photo && mediaLinks.urlOf(photo),
    diets: dietsOf(recipe),
    pregnancyCautions: pregnancyCautionsOf(recipe),
  });

  async function listRecipes() {
    const rows = await readAll(db.Recipe, 'title');
    const time = now();
    const isComing = ({ publishedAt }) => publishedAt > time;
    return {
      items: rows.filter((row) => !isComing(row)).map(toRecipe),
      staleAt: Math.min(...rows.filter(isComing).map(({ publishedAt }) => publishedAt)),
    };
  }

  const listGuides = async () => ({ items: await readAll(db.Guide, 'title') });

  // A month's meal plan without goals comes first, so it is the one for members whom no other suits.
  const listMealPlans = async () => ({ items: await readAll(db.MealPlan, 'month', 'goals') });

  /** Packs a list twice: whole, and with previews in place of its premium records. */
  function listRoute(list, toPreview) {
    const readLists = contentCache.keep(async () => {
      const { items, staleAt } = await list();
      const previews = items.map((item) => (item.premium ? toPreview(item) : item));
      return {
        value: { whole: await packJson(items), previews: await packJson(previews) },
        staleAt,
      };
    });

    return async (request, response) => {
      const { active } = await entitlements.read(request.memberId);
      const { whole, previews } = await readLists();
      sendPacked(request, response, active ? whole : previews);
    };
  }

  return {
    'GET /recipes': listRoute(listRecipes, previewRecipe),
    'GET /guides': listRoute(listGuides, previewGuide),
    'GET /meal-plans': listRoute(listMealPlans, previewMealPlan),
  };
}
