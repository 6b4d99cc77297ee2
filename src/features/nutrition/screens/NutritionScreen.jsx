import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useState } from 'react';
import { ChipChoice } from '@/shared/components/controls/ChipChoice';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { ListPage } from '@/shared/components/layout/ListPage';
import { OfflineNotice } from '@/shared/components/status/OfflineNotice';
import { nutritionCopy } from '@/shared/copy/nutrition';
import { useColumnCount } from '@/shared/hooks/useColumnCount';
import { GuideGrid } from '../components/GuideGrid';
import { MealPlanWeek } from '../components/MealPlanWeek';
import { RecipeCard } from '../components/RecipeCard';
import { RecipeFilters } from '../components/RecipeFilters';
import { useGuides, useMealPlans } from '../hooks/useNutritionContent';
import { useRecipeFinder } from '../hooks/useRecipeFinder';

const SECTIONS = { recipes: 'Recipes', plan: 'Meal plan', guides: 'Guides' };

export function NutritionScreen({ navigation }) {
  const [section, setSection] = useState('recipes');
  const columns = useColumnCount();
  // All three load now, so that each is on the device when she next opens it offline.
  const finder = useRecipeFinder();
  const plans = useMealPlans();
  const guides = useGuides();

  return (
    <ListPage
      width="page"
      eyebrow="Fuel your training"
      title="Nutrition"
      actions={
        <RoundButton
          icon={ShoppingBasket}
          label="Shopping list"
          onPress={() => navigation.navigate('ShoppingList')}
        />
      }
      items={section === 'recipes' ? finder.matches : []}
      renderItem={(recipe) => <RecipeCard recipe={recipe} />}
      columns={columns}
    >
      <ChipChoice label="Show" options={SECTIONS} value={section} onChange={setSection} />
      {finder.query.data && <OfflineNotice message={nutritionCopy.offline} />}
      {section === 'recipes' && <RecipeFilters finder={finder} />}
      {section === 'plan' && <MealPlanWeek plans={plans} />}
      {section === 'guides' && <GuideGrid guides={guides} />}
    </ListPage>
  );
}
