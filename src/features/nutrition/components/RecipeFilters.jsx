import { countOf } from '@fourte/rules/text';
import SearchX from 'lucide-react-native/icons/search-x';
import Utensils from 'lucide-react-native/icons/utensils';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { Chip } from '@/shared/components/Chip';
import { EmptyCard } from '@/shared/components/EmptyCard';
import { Loaded } from '@/shared/components/Loaded';
import { SearchField } from '@/shared/components/SearchField';
import { nutritionCopy } from '@/shared/copy/nutrition';
import { useFormFactor } from '@/shared/hooks/useFormFactor';
import { arrange, spacing, text } from '@/shared/theme';

function TagChips({ tags, chosenTags, toggleTag }) {
  const { isPhone } = useFormFactor();
  const chips = tags.map((tag) => (
    <Chip
      key={tag}
      label={tag.replace(/^./, (initial) => initial.toUpperCase())}
      selected={chosenTags.includes(tag)}
      onPress={() => toggleTag(tag)}
    />
  ));
  if (!isPhone) return <View style={arrange.wrap}>{chips}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.toScreenEdges}
      contentContainerStyle={styles.tags}
    >
      {chips}
    </ScrollView>
  );
}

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
      <TagChips {...finder} />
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

const styles = StyleSheet.create({
  toScreenEdges: { marginHorizontal: -spacing.md },
  tags: { ...arrange.row, paddingHorizontal: spacing.md },
});
