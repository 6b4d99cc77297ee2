import { addDays, mondayOf } from '@fourte/rules/basics/days';
import { hasMealsAround, recipesOf } from '@fourte/rules/nutrition/mealPlan';
import { itemsForMeals } from '@fourte/rules/nutrition/shoppingList';
import { lifeStageOf } from '@fourte/rules/profile/lifeStage';
import { check } from '@fourte/rules/schemas/check';
import { day as daySchema } from '@fourte/rules/schemas/fields';
import Utensils from '@lucide/icons/icons/utensils';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import { Button } from '@/shared/components/controls/Button';
import { PeriodPager } from '@/shared/components/controls/PeriodPager';
import { Columns } from '@/shared/components/layout/Columns';
import { Grid } from '@/shared/components/layout/Grid';
import { LockedCard } from '@/shared/components/plans/LockedCard';
import { UnlockButton } from '@/shared/components/plans/UnlockButton';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { Loaded } from '@/shared/components/status/Loaded';
import { Notice } from '@/shared/components/status/Notice';
import { nutritionCopy } from '@/shared/copy/nutrition';
import { useToday } from '@/shared/hooks/useToday';
import { useTrainingProfile } from '@/shared/state/useTrainingProfile';
import { text } from '@/shared/theme';
import { formatDay } from '@/shared/utils/format';
import { useMealWeek } from '../hooks/useMealWeek';
import { AddToListButton } from './AddToListButton';
import { DietRow } from './DietRow';
import { MealDayCard } from './MealDayCard';
import { SwapMealSheet } from './SwapMealSheet';

function ShopForDays({ days, isRestOfWeek }) {
  const profile = useTrainingProfile();
  const recipes = recipesOf(days);
  if (recipes.length === 0) return null;
  const daysLeft = days.length === 1 ? 'the one day that’s left' : `the ${days.length} days left`;
  return (
    <>
      <AddToListButton
        // Other meals, or another table, are something new to add.
        key={[days[0].date, profile.cooksFor, ...recipes.map(({ id }) => id)].join()}
        what="this week"
        additions={itemsForMeals(recipes, profile)}
      />
      <Text style={styles.caption}>
        Ingredients for {isRestOfWeek ? daysLeft : 'the whole week'}
      </Text>
    </>
  );
}

/** The days to come. Those that have passed wait behind a button, unless they are all there is. */
function WeekDays({ week: { days, hasLocks }, daysLeft, today, onSwap }) {
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll || daysLeft.length === 0 ? days : daysLeft;
  if (days.length === 0 && !hasLocks) {
    return <EmptyCard icon={Utensils} {...nutritionCopy.noMeals} />;
  }
  return (
    <>
      {shown.length < days.length && (
        <Button variant="quiet" label="Show earlier days" onPress={() => setShowsAll(true)} />
      )}
      <Grid desktopColumns={2}>
        {shown.map((day) => (
          <MealDayCard key={day.date} day={day} isToday={day.date === today} onSwap={onSwap} />
        ))}
        {hasLocks && <LockedCard {...nutritionCopy.mealsLocked} />}
      </Grid>
    </>
  );
}

export function MealPlanWeek() {
  const navigation = useNavigation();
  const today = useToday();
  const monday = mondayOf(check(daySchema, useRoute().params?.week).value ?? today);
  const week = useMealWeek(monday);
  const portionsNote = nutritionCopy.portions[lifeStageOf(useTrainingProfile()).kind];
  const [toSwap, setToSwap] = useState(null);
  if (week.waitingFor) return <Loaded query={week.waitingFor} />;

  const daysLeft = week.days.filter(({ date }) => date >= today);
  return (
    <>
      <Columns
        first={<DietRow />}
        second={
          <>
            <PeriodPager
              title={`${formatDay(monday)} – ${formatDay(addDays(monday, 6))}`}
              period="week"
              {...hasMealsAround(week.mealPlans, monday)}
              onStep={(step) => navigation.setParams({ week: addDays(monday, 7 * step) })}
            />
            {week.hasLocks ? (
              <UnlockButton label="Unlock every day" />
            ) : (
              <ShopForDays days={daysLeft} isRestOfWeek={daysLeft.length < week.days.length} />
            )}
          </>
        }
      />
      {portionsNote && <Notice message={portionsNote} />}
      <WeekDays
        week={week}
        daysLeft={daysLeft}
        today={today}
        onSwap={week.hasLocks ? undefined : setToSwap}
      />
      {toSwap && (
        <SwapMealSheet
          planned={toSwap}
          recipes={week.recipes}
          onSwap={week.swapMeal}
          onClose={() => setToSwap(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  caption: { ...text.caption, textAlign: 'center' },
});
