import { GUIDE_KINDS, mealOf, MEALS } from '@fourte/rules/nutrition/nutrition';
import Apple from '@lucide/icons/icons/apple';
import BookOpen from '@lucide/icons/icons/book-open';
import ClipboardList from '@lucide/icons/icons/clipboard-list';
import CookingPot from '@lucide/icons/icons/cooking-pot';
import EggFried from '@lucide/icons/icons/egg-fried';
import Lightbulb from '@lucide/icons/icons/lightbulb';
import Salad from '@lucide/icons/icons/salad';
import Utensils from '@lucide/icons/icons/utensils';
import { colors } from '@/shared/theme';

const MEAL_EMBLEMS = {
  breakfast: { label: MEALS.breakfast, icon: EggFried, color: colors.warm },
  lunch: { label: MEALS.lunch, icon: Salad, color: colors.success },
  dinner: { label: MEALS.dinner, icon: CookingPot, color: colors.accent },
  snack: { label: MEALS.snack, icon: Apple, color: colors.lilac },
};

const ANY_MEAL = { label: 'Recipe', icon: Utensils, color: colors.accent };

const GUIDE_EMBLEMS = {
  guide: { icon: BookOpen, color: colors.accent },
  resource: { icon: Lightbulb, color: colors.warm },
  template: { icon: ClipboardList, color: colors.lilac },
};

export const recipeEmblem = (recipe) => MEAL_EMBLEMS[mealOf(recipe)] ?? ANY_MEAL;

export const guideEmblem = ({ kind }) => ({ ...GUIDE_EMBLEMS[kind], label: GUIDE_KINDS[kind] });
