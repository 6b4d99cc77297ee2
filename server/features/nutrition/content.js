import { guideSchema, mealPlanSchema, recipeSchema } from '@fourte/rules/schemas/nutrition';

export const nutritionContent = {
  recipes: { model: 'Recipe', schema: recipeSchema, mediaFields: { photo: 'thumbnails' } },
  guides: { model: 'Guide', schema: guideSchema },
  mealPlans: {
    model: 'MealPlan',
    schema: mealPlanSchema,
    references: ({ days }) =>
      days.flatMap(({ recipeIds }, dayIndex) =>
        recipeIds.map((id, index) => ({
          field: `days.${dayIndex}.recipeIds.${index}`,
          kind: 'recipes',
          id,
        })),
      ),
  },
};
