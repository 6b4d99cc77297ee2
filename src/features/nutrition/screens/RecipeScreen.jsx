import { formatQuantity } from '@fourte/rules/nutrition/quantities';
import { StyleSheet, Text, View } from 'react-native';
import { FigureTiles } from '@/shared/components/display/FigureTiles';
import { Card } from '@/shared/components/layout/Card';
import { Columns } from '@/shared/components/layout/Columns';
import { Page } from '@/shared/components/layout/Page';
import { Section } from '@/shared/components/layout/Section';
import { LockedCard } from '@/shared/components/plans/LockedCard';
import { nutritionCopy } from '@/shared/copy/nutrition';
import { arrange, text } from '@/shared/theme';
import { joinFacts } from '@/shared/utils/format';
import { AddToListButton } from '../components/AddToListButton';
import { Emblem } from '../components/Emblem';
import { MissingPage } from '../components/MissingPage';
import { NumberedSection } from '../components/NumberedSection';
import { useRecipes } from '../hooks/useNutritionContent';
import { recipeEmblem } from '../utils/emblems';

function IngredientList({ ingredients }) {
  return (
    <Section title="Ingredients">
      <Card role="list">
        {ingredients.map((ingredient, index) => (
          <View key={index} role="listitem" style={arrange.row}>
            <Text style={styles.name}>{ingredient.name}</Text>
            <Text style={styles.quantity}>{formatQuantity(ingredient)}</Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

export function RecipeScreen({ route }) {
  const { query, items } = useRecipes();
  const recipe = items.find(({ id }) => id === route.params.recipeId);
  if (!recipe) {
    return <MissingPage title="Recipe" query={query} copy={nutritionCopy.recipeMissing} />;
  }

  const { kcal, protein, minutes, servings, locked } = recipe;
  const emblem = recipeEmblem(recipe);
  const figures = [
    { value: kcal, label: 'kcal' },
    { value: `${protein} g`, label: 'protein' },
    minutes && { value: `${minutes} min`, label: 'to make' },
  ].filter(Boolean);

  return (
    <Page
      back
      width="page"
      eyebrow={joinFacts(emblem.label, `Serves ${servings}`)}
      title={recipe.title}
      intro={recipe.description}
      footer={!locked && <AddToListButton meals={[recipe]} />}
    >
      <Columns
        first={
          <>
            <Emblem emblem={emblem} height={150} />
            <FigureTiles figures={figures} />
            {servings > 1 && (
              <Text style={text.caption}>Calories and protein are per serving.</Text>
            )}
            {!locked && <IngredientList ingredients={recipe.ingredients} />}
          </>
        }
        second={
          locked ? (
            <LockedCard {...nutritionCopy.recipeLocked} />
          ) : (
            <NumberedSection title="Steps" lines={recipe.steps} />
          )
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  name: { ...text.body, ...arrange.fill },
  quantity: { ...text.label, maxWidth: '50%' },
});
