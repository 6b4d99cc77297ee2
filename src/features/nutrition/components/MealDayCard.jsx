import { sumOf } from '@fourte/rules/basics/numbers';
import { recipesOf } from '@fourte/rules/nutrition/mealPlan';
import { MEALS } from '@fourte/rules/nutrition/nutrition';
import ArrowLeftRight from '@lucide/icons/icons/arrow-left-right';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, Text, View } from 'react-native';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { Tappable } from '@/shared/components/controls/Tappable';
import { Card } from '@/shared/components/layout/Card';
import { arrange, colors, sizes, spacing, text } from '@/shared/theme';
import { formatDay, joinFacts } from '@/shared/utils/format';
import { recipeEmblem } from '../utils/emblems';
import { Emblem } from './Emblem';

function PlannedRecipe({ meal, recipe }) {
  const navigation = useNavigation();
  return (
    <Tappable
      onPress={() => navigation.navigate('Recipe', { recipeId: recipe.id })}
      style={styles.meal}
    >
      <Emblem photoUrl={recipe.photoUrl} emblem={recipeEmblem(recipe)} size={52} />
      <View style={arrange.fill}>
        <Text style={text.label}>{recipe.title}</Text>
        <Text style={text.caption}>
          {joinFacts(MEALS[meal], recipe.minutes && `${recipe.minutes} min`)}
        </Text>
      </View>
    </Tappable>
  );
}

/** One day of her meal plan. Without `onSwap`, its meals can't be changed. */
export function MealDayCard({ day, isToday, onSwap }) {
  const total = (figure) =>
    Math.round(sumOf(recipesOf([day]), (recipe) => recipe[figure])).toLocaleString('en-US');
  const dayName = formatDay(day.date, 'weekday');
  return (
    <Card style={[styles.card, isToday && styles.today]}>
      <View>
        <Text role="heading" aria-level={2} style={text.subheading}>
          {dayName}
        </Text>
        <Text style={text.caption}>
          {joinFacts(isToday && 'Today', `${total('kcal')} kcal`, `${total('protein')} g protein`)}
        </Text>
      </View>
      {day.meals.map((planned) => (
        <View key={planned.slot} style={arrange.row}>
          {planned.recipe ? (
            <PlannedRecipe meal={planned.meal} recipe={planned.recipe} />
          ) : (
            <Text style={styles.noRecipe}>
              {planned.meal ? `No ${planned.meal} recipe suits you yet` : 'This meal is up to you'}
            </Text>
          )}
          {onSwap && (
            <RoundButton
              icon={ArrowLeftRight}
              label={`Swap ${planned.recipe?.title ?? planned.meal ?? 'meal'} on ${dayName}`}
              onPress={() => onSwap(planned)}
            />
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm },
  today: { borderColor: colors.accent },
  meal: { ...arrange.row, ...arrange.fill, gap: sizes.rowGap },
  noRecipe: { ...text.secondary, ...arrange.fill },
});
