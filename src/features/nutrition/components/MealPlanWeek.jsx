import { addDays, weekOf } from '@fourte/rules/basics/days';
import { plannedAround, plannedWeek } from '@fourte/rules/nutrition/nutrition';
import Utensils from 'lucide-react-native/icons/utensils';
import { useState } from 'react';
import { PeriodPager } from '@/shared/components/controls/PeriodPager';
import { Columns } from '@/shared/components/layout/Columns';
import { Grid } from '@/shared/components/layout/Grid';
import { LockedCard } from '@/shared/components/plans/LockedCard';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { Loaded } from '@/shared/components/status/Loaded';
import { nutritionCopy } from '@/shared/copy/nutrition';
import { useToday } from '@/shared/hooks/useToday';
import { formatDay } from '@/shared/utils/format';
import { useRecipes } from '../hooks/useNutritionContent';
import { AddToListButton } from './AddToListButton';
import { MealDayCard } from './MealDayCard';

export function MealPlanWeek({ plans }) {
  const recipes = useRecipes();
  const today = useToday();
  const [weeksAhead, setWeeksAhead] = useState(0);
  const unloaded = [plans, recipes].find(({ query }) => !query.data);
  if (unloaded) return <Loaded query={unloaded.query} />;

  const week = weekOf(addDays(today, 7 * weeksAhead));
  const [monday, sunday] = [week[0], week.at(-1)];
  const { days, hasLocks } = plannedWeek(plans.items, recipes.items, monday);
  const canShop = days.length > 0 && !hasLocks;

  return (
    <>
      <Columns
        first={
          <PeriodPager
            title={`${formatDay(monday)} – ${formatDay(sunday)}`}
            period="week"
            {...plannedAround(plans.items, monday)}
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
