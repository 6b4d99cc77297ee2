import { GUIDE_KINDS } from '@fourte/rules/nutrition/nutrition';
import Apple from 'lucide-react-native/icons/apple';
import BookOpen from 'lucide-react-native/icons/book-open';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import EggFried from 'lucide-react-native/icons/egg-fried';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Salad from 'lucide-react-native/icons/salad';
import Utensils from 'lucide-react-native/icons/utensils';
import { colors } from '@/shared/theme';

const MEAL_EMBLEMS = [
  { tag: 'breakfast', label: 'Breakfast', icon: EggFried, color: colors.warm },
  { tag: 'lunch', label: 'Lunch', icon: Salad, color: colors.success },
  { tag: 'dinner', label: 'Dinner', icon: CookingPot, color: colors.accent },
  { tag: 'snack', label: 'Snack', icon: Apple, color: colors.lilac },
];

const ANY_MEAL = { label: 'Recipe', icon: Utensils, color: colors.accent };

const GUIDE_EMBLEMS = {
  guide: { icon: BookOpen, color: colors.accent },
  resource: { icon: Lightbulb, color: colors.warm },
  template: { icon: ClipboardList, color: colors.lilac },
};

export const recipeEmblem = ({ tags }) =>
  MEAL_EMBLEMS.find(({ tag }) => tags.includes(tag)) ?? ANY_MEAL;

export const guideEmblem = ({ kind }) => ({ ...GUIDE_EMBLEMS[kind], label: GUIDE_KINDS[kind] });
