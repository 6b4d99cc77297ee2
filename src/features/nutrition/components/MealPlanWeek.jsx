import { addDays, weekOf } from '@fourte/rules/basics/days';
import { sumOf } from '@fourte/rules/basics/numbers';
import { hasMealsAround, mealsOfWeek } from '@fourte/rules/nutrition/nutrition';
import { useNavigation } from '@react-navigation/native';
import Utensils from 'lucide-react-native/icons/utensils';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { PeriodPager } from '@/shared/components/controls/PeriodPager';
import { Tappable } from '@/shared/components/controls/Tappable';
import { Disc } from '@/shared/components/display/Disc';
import { Card } from '@/shared/components/layout/Card';
import { Columns } from '@/shared/components/layout/Columns';
import { Grid } from '@/shared/components/layout/Grid';
import { LockedCard } from '@/shared/components/plans/LockedCard';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { Loaded } from '@/shared/components/status/Loaded';
import { nutritionCopy } from '@/shared/copy/nutrition';
import { useToday } from '@/shared/hooks/useToday';
import { arrange, colors, sizes, spacing, text } from '@/shared/theme';
import { joinFacts, formatDay } from '@/shared/utils/format';
import { useRecipes } from '../hooks/useNutritionContent';
import { recipeEmblem } from '../utils/emblems';
import { AddToListButton } from './AddToListButton';

function MealRow({ recipe }) {
  const navigation = useNavigation();
  const { icon, color, label } = recipeEmblem(recipe);
  return (
    <Tappable
      onPress={() => navigation.navigate('Recipe', { recipeId: recipe.id })}
      style={styles.meal}
    >
      <Disc icon={icon} color={color} size={36} />
      <View style={arrange.fill}>
        <Text style={text.label}>{recipe.title}</Text>
        <Text style={text.caption}>
          {joinFacts(label, recipe.minutes && `${recipe.minutes} min`)}
        </Text>
      </View>
    </Tappable>
  );
}

function MealDayCard({ date, meals, isToday }) {
  const total = (figure) => sumOf(meals, (recipe) => recipe[figure]).toLocaleString('en-US');
  return (
    <Card style={[styles.card, isToday && styles.today]}>
      <View>
        <Text role="heading" aria-level={2} style={text.subheading}>
          {formatDay(date, 'weekday')}
        </Text>
        <Text style={text.caption}>
          {joinFacts(isToday && 'Today', `${total('kcal')} kcal`, `${total('protein')} g protein`)}
        </Text>
      </View>
      {meals.map((recipe, index) => (
        <MealRow key={index} recipe={recipe} />
      ))}
    </Card>
  );
}

export function MealPlanWeek({ mealPlans }) {
  const recipes = useRecipes();
  const today = useToday();
  const [weeksAhead, setWeeksAhead] = useState(0);
  const unloaded = [mealPlans, recipes].find(({ query }) => !query.data);
  if (unloaded) return <Loaded query={unloaded.query} />;

  const week = weekOf(addDays(today, 7 * weeksAhead));
  const [monday, sunday] = [week[0], week.at(-1)];
  const { days, hasLocks } = mealsOfWeek(mealPlans.items, recipes.items, monday);
  const canShop = days.length > 0 && !hasLocks;

  return (
    <>
      <Columns
        first={
          <PeriodPager
            title={`${formatDay(monday)} – ${formatDay(sunday)}`}
            period="week"
            {...hasMealsAround(mealPlans.items, monday)}
            onStep={(step) => setWeeksAhead(weeksAhead + step)}
          />
        }
        second={
          canShop && <AddToListButton key={monday} meals={days.flatMap(({ meals }) => meals)} />
        }
      />
      <Grid>
        {days.map((day) => (
          <MealDayCard key={day.date} {...day} isToday={day.date === today} />
        ))}
        {hasLocks && <LockedCard {...nutritionCopy.mealsLocked} />}
      </Grid>
      {days.length === 0 && !hasLocks && <EmptyCard icon={Utensils} {...nutritionCopy.noMeals} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm },
  today: { borderColor: colors.accent },
  meal: { ...arrange.row, gap: sizes.rowGap, minHeight: sizes.target },
});
