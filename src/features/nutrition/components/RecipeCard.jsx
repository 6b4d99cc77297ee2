import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { dotted } from '@/shared/utils/format';
import { recipeEmblem } from '../utils/emblems';
import { ContentCard } from './ContentCard';

export const RecipeCard = memo(function RecipeCard({ recipe }) {
  const navigation = useNavigation();
  return (
    <ContentCard
      item={recipe}
      emblem={recipeEmblem(recipe)}
      detail={dotted(`${recipe.kcal} kcal`, `${recipe.protein} g protein`)}
      onPress={() => navigation.navigate('Recipe', { recipeId: recipe.id })}
    />
  );
});
