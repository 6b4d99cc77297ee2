export { GuideScreen } from './GuideScreen';
export { NutritionScreen } from './NutritionScreen';
export { RecipeScreen } from './RecipeScreen';
export { ShoppingListScreen } from './ShoppingListScreen';
