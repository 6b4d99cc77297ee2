import BookOpen from '@lucide/icons/icons/book-open';
import ShoppingBasket from '@lucide/icons/icons/shopping-basket';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { ChipChoice } from '@/shared/components/controls/ChipChoice';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { Grid } from '@/shared/components/layout/Grid';
import { ListPage } from '@/shared/components/layout/ListPage';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { Loaded } from '@/shared/components/status/Loaded';
import { OfflineNotice } from '@/shared/components/status/OfflineNotice';
import { nutritionCopy } from '@/shared/copy/nutrition';
import { useColumnCount } from '@/shared/hooks/useFormFactor';
import { joinFacts } from '@/shared/utils/format';
import { ContentCard } from '../components/ContentCard';
import { MealPlanWeek } from '../components/MealPlanWeek';
import { RecipeFilters } from '../components/RecipeFilters';
import { useGuides, useMealPlans } from '../hooks/useNutritionContent';
import { useRecipeFinder } from '../hooks/useRecipeFinder';
import { guideEmblem, recipeEmblem } from '../utils/emblems';

const SECTIONS = { recipes: 'Recipes', 'meal-plan': 'Meal plan', guides: 'Guides' };

const RecipeCard = memo(function RecipeCard({ recipe }) {
  const navigation = useNavigation();
  return (
    <ContentCard
      item={recipe}
      emblem={recipeEmblem(recipe)}
      detail={joinFacts(`${recipe.kcal} kcal`, `${recipe.protein} g protein`)}
      warning={recipe.cautions.length > 0 && 'Best avoided in pregnancy'}
      onPress={() => navigation.navigate('Recipe', { recipeId: recipe.id })}
    />
  );
});

function GuideGrid({ guides: { query, items } }) {
  const navigation = useNavigation();
  if (!query.data) return <Loaded query={query} />;
  if (items.length === 0) return <EmptyCard icon={BookOpen} {...nutritionCopy.noGuides} />;
  return (
    <Grid desktopColumns={2}>
      {items.map((guide) => (
        <ContentCard
          key={guide.id}
          item={guide}
          emblem={guideEmblem(guide)}
          detail={guide.description}
          onPress={() => navigation.navigate('Guide', { guideId: guide.id })}
        />
      ))}
    </Grid>
  );
}

export function NutritionScreen({ navigation, route }) {
  // In the route's params, which on the web are the address, so that a reload stays where she was.
  const section = Object.keys(SECTIONS).find((name) => name === route.params?.show) ?? 'recipes';
  const setSection = (show) => navigation.setParams({ show });
  const columns = useColumnCount();
  // All three load now, so that each is on the device when she next opens it offline.
  const finder = useRecipeFinder();
  const guides = useGuides();
  useMealPlans();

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
      {section === 'meal-plan' && <MealPlanWeek />}
      {section === 'guides' && <GuideGrid guides={guides} />}
    </ListPage>
  );
}
