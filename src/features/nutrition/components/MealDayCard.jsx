import { sumOf } from '@fourte/rules/basics/numbers';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, Text, View } from 'react-native';
import { Tappable } from '@/shared/components/controls/Tappable';
import { Disc } from '@/shared/components/display/Disc';
import { Card } from '@/shared/components/layout/Card';
import { arrange, colors, sizes, spacing, text } from '@/shared/theme';
import { dotted, formatDay } from '@/shared/utils/format';
import { recipeEmblem } from '../utils/emblems';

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
        <Text style={text.caption}>{dotted(label, recipe.minutes && `${recipe.minutes} min`)}</Text>
      </View>
    </Tappable>
  );
}

export function MealDayCard({ date, meals, isToday }) {
  const total = (figure) => sumOf(meals, (recipe) => recipe[figure]).toLocaleString('en-US');
  return (
    <Card style={[styles.card, isToday && styles.today]}>
      <View>
        <Text role="heading" aria-level={2} style={text.subheading}>
          {formatDay(date, 'weekday')}
        </Text>
        <Text style={text.caption}>
          {dotted(isToday && 'Today', `${total('kcal')} kcal`, `${total('protein')} g protein`)}
        </Text>
      </View>
      {meals.map((recipe, index) => (
        <MealRow key={index} recipe={recipe} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm },
  today: { borderColor: colors.accent },
  meal: { ...arrange.row, gap: sizes.rowGap, minHeight: sizes.target },
});
