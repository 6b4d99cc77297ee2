import { capitalized, countOf } from '@fourte/rules/basics/text';
import SearchX from '@lucide/icons/icons/search-x';
import Utensils from '@lucide/icons/icons/utensils';
import { Text } from 'react-native';
import { CheckChip } from '@/shared/components/controls/CheckChip';
import { SearchField } from '@/shared/components/forms/SearchField';
import { Shelf } from '@/shared/components/layout/Shelf';
import { EmptyCard } from '@/shared/components/status/EmptyCard';
import { Loaded } from '@/shared/components/status/Loaded';
import { nutritionCopy } from '@/shared/copy/nutrition';
import { text } from '@/shared/theme';

export function RecipeFilters({ finder }) {
  const { query, matches } = finder;
  if (!query.data) return <Loaded query={query} />;
  if (query.data.length === 0) return <EmptyCard icon={Utensils} {...nutritionCopy.noRecipes} />;
  return (
    <>
      <SearchField
        label="Search recipes"
        value={finder.searchText}
        onChange={finder.setSearchText}
      />
      <Shelf>
        {finder.tags.map((tag) => (
          <CheckChip
            key={tag}
            label={capitalized(tag)}
            selected={finder.chosenTags.includes(tag)}
            onPress={() => finder.toggleTag(tag)}
          />
        ))}
      </Shelf>
      {finder.searchedFor && (
        <Text style={text.secondary}>Showing recipes for “{finder.searchedFor}”</Text>
      )}
      <Text role="status" style={text.eyebrow}>
        {countOf(matches.length, 'recipe')}
      </Text>
      {matches.length === 0 && (
        <EmptyCard
          icon={SearchX}
          {...nutritionCopy.noMatches}
          action={{ label: 'Show all recipes', onPress: finder.clear }}
        />
      )}
    </>
  );
}
