import { capitalized, countOf, listOf } from '@fourte/rules/basics/text';
import { batchSizeOf, MOST_SERVINGS, stepsFor } from '@fourte/rules/nutrition/servings';
import { itemsForRecipe } from '@fourte/rules/nutrition/shoppingList';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { FigureTiles } from '@/shared/components/display/FigureTiles';
import { Card } from '@/shared/components/layout/Card';
import { Columns } from '@/shared/components/layout/Columns';
import { Page } from '@/shared/components/layout/Page';
import { Section } from '@/shared/components/layout/Section';
import { LockedCard } from '@/shared/components/plans/LockedCard';
import { UnlockButton } from '@/shared/components/plans/UnlockButton';
import { Notice } from '@/shared/components/status/Notice';
import { nutritionCopy } from '@/shared/copy/nutrition';
import { useFormFactor } from '@/shared/hooks/useFormFactor';
import { useProfile } from '@/shared/state/useProfile';
import { arrange, text } from '@/shared/theme';
import { joinFacts } from '@/shared/utils/format';
import { AddToListButton } from '../components/AddToListButton';
import { Emblem } from '../components/Emblem';
import { MissingPage } from '../components/MissingPage';
import { NumberedSection } from '../components/NumberedSection';
import { Stepper } from '../components/Stepper';
import { useRecipes } from '../hooks/useNutritionContent';
import { recipeEmblem } from '../utils/emblems';

const PICTURE_HEIGHTS = { icon: 140, photo: 240, widePhoto: 340 };

function RecipeOverview({ recipe }) {
  const { kcal, protein, minutes, photoUrl, cautions } = recipe;
  const photoHeight = useFormFactor().isDesktop ? PICTURE_HEIGHTS.widePhoto : PICTURE_HEIGHTS.photo;
  const figures = [
    { value: kcal, label: 'kcal' },
    { value: `${protein} g`, label: 'protein' },
    minutes && { value: `${minutes} min`, label: 'to make' },
  ].filter(Boolean);
  return (
    <>
      {cautions.length > 0 && (
        <Notice
          tone="warning"
          message={`Best left until after pregnancy: it has ${listOf(cautions)}. It won’t be in your meal plan.`}
        />
      )}
      <Emblem
        photoUrl={photoUrl}
        emblem={recipeEmblem(recipe)}
        size={photoUrl ? photoHeight : PICTURE_HEIGHTS.icon}
        style={styles.picture}
      />
      <FigureTiles figures={figures} />
      <Text style={text.caption}>Calories and protein are for one serving.</Text>
      {recipe.tags.length > 0 && (
        <Text style={text.captionStrong}>{joinFacts(...recipe.tags.map(capitalized))}</Text>
      )}
    </>
  );
}

function IngredientList({ ingredients, servings, onChangeServings }) {
  return (
    <Section
      title="Ingredients"
      action={
        <Stepper
          label={countOf(servings, 'serving')}
          things="servings"
          value={servings}
          most={MOST_SERVINGS}
          onChange={onChangeServings}
        />
      }
    >
      <Card role="list">
        {ingredients.map(({ name, qty }, index) => (
          <View key={index} role="listitem" style={arrange.row}>
            <Text style={styles.name}>{name}</Text>
            <Text style={styles.quantity}>{qty}</Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

function StepList({ recipe, servings, units }) {
  const steps = stepsFor(recipe, servings, units);
  return (
    <NumberedSection
      title="Steps"
      lines={steps.map((step) => step.text)}
      notes={steps.map(({ note }) => note)}
    >
      {servings !== recipe.servings && (
        <Text style={text.secondary}>
          These are written for {countOf(recipe.servings, 'serving')}. Take your amounts from the
          ingredients, which are for {servings}.
        </Text>
      )}
    </NumberedSection>
  );
}

export function RecipeScreen({ route }) {
  const { query, items } = useRecipes();
  const { profile } = useProfile();
  const [chosenServings, setChosenServings] = useState(null);
  const recipe = items.find(({ id }) => id === route.params.recipeId);
  if (!recipe) {
    return <MissingPage thing="recipe" query={query} />;
  }

  const { locked } = recipe;
  const servings = chosenServings ?? batchSizeOf(recipe, profile);
  const ingredients = itemsForRecipe(recipe, servings, profile.units);
  return (
    <Page
      back
      width="page"
      eyebrow={recipeEmblem(recipe).label}
      title={recipe.title}
      intro={recipe.description}
      footer={
        locked ? (
          <UnlockButton label="Unlock this recipe" />
        ) : (
          <AddToListButton key={servings} what="this recipe" additions={ingredients} />
        )
      }
    >
      <Columns
        first={<RecipeOverview recipe={recipe} />}
        second={
          locked ? (
            <LockedCard {...nutritionCopy.recipeLocked} />
          ) : (
            <>
              <IngredientList
                ingredients={ingredients}
                servings={servings}
                onChangeServings={setChosenServings}
              />
              <StepList recipe={recipe} servings={servings} units={profile.units} />
            </>
          )
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%' },
  name: { ...text.body, ...arrange.fill },
  quantity: { ...text.label, maxWidth: '50%' },
});
