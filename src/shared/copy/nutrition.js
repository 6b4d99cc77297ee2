export const nutritionCopy = {
  offline: 'Offline. You’re seeing what’s saved on this device.',
  noRecipes: { title: 'No recipes yet', message: 'New recipes will show up here.' },
  noMatches: { title: 'No recipes match', message: 'Try another word, or fewer tags.' },
  noGuides: { title: 'No guides yet', message: 'Guides and templates will show up here.' },
  noMeals: { title: 'No meals planned this week', message: 'New meal plans will show up here.' },
  portions: {
    pregnant:
      'These portions aren’t a calorie limit. Eat to your appetite while you’re pregnant. We’ve left out recipes with foods that are best avoided.',
    after_birth:
      'These portions aren’t a calorie limit. Eat to your appetite, above all if you’re breastfeeding.',
  },
  recipeLocked: {
    title: 'Cook this with a plan',
    message: 'A Fourte plan opens the ingredients and steps for every recipe.',
  },
  guideLocked: {
    title: 'Read this with a plan',
    message: 'A Fourte plan opens every guide, resource and template.',
  },
  mealsLocked: {
    title: 'See the whole week',
    message: 'A Fourte plan opens every day’s meals, and writes your shopping list for you.',
  },
  emptyList: {
    title: 'Your list is empty',
    message: 'Add an item above, or add the ingredients from a recipe or a week’s meals.',
  },
  listOffline: 'Offline. Your list still works, and will sync when you’re back online.',
};
