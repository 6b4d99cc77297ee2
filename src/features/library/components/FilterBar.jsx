import { CHOICE_FILTERS } from '@fourte/rules/classes/filters';
import ArrowUpDown from '@lucide/icons/icons/arrow-up-down';
import ChevronDown from '@lucide/icons/icons/chevron-down';
import X from '@lucide/icons/icons/x';
import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { CheckChip } from '@/shared/components/controls/CheckChip';
import { Chip } from '@/shared/components/controls/Chip';
import { SearchField } from '@/shared/components/forms/SearchField';
import { Shelf } from '@/shared/components/layout/Shelf';
import { useFormFactor } from '@/shared/hooks/useFormFactor';
import { colors, highlight, text } from '@/shared/theme';
import { SORT_LABELS, SWITCH_LABELS } from '../utils/filterParams';
import { ChoiceBoxes } from './FilterBoxes';

// The most used come first, because a phone shows only three without scrolling.
const FILTERS_IN_BAR = [
  'lengths',
  'express',
  'bodyParts',
  'equipment',
  'levels',
  'fitsMe',
  'noJumping',
  'standing',
  'free',
];

/** A switch, or the way to a filter's choices. Most taps and keystrokes leave it as it is. */
const FilterChip = memo(function FilterChip({ name, isInUse, change, onOpenSheet }) {
  if (name in SWITCH_LABELS) {
    const toggle = () => change({ [name]: !isInUse });
    return <CheckChip label={SWITCH_LABELS[name]} selected={isInUse} onPress={toggle} />;
  }
  return (
    <Chip
      label={CHOICE_FILTERS[name].label}
      trailingIcon={ChevronDown}
      style={isInUse && styles.inUse}
      onPress={() => onOpenSheet(name)}
    />
  );
});

function ChosenFilters({ library: { chosen, change, clearAll } }) {
  const removable = chosen.filter(({ key }) => key !== 'search');
  if (removable.length === 0) return null;
  return (
    <Shelf>
      <Chip label="Clear all" onPress={clearAll} />
      {removable.map(({ key, label, without }) => (
        <Chip
          key={key + label}
          label={label}
          spokenLabel={`Remove ${label}`}
          trailingIcon={X}
          style={styles.inUse}
          onPress={() => change({ [key]: without })}
        />
      ))}
    </Shelf>
  );
}

export function FilterBar({ library, onOpenSheet }) {
  const { filters, chosen, searchedFor, change } = library;
  const { isPhone, isDesktop } = useFormFactor();
  // While she types on a phone, the categories fold into a chip, so that results show above the keyboard.
  const isFolded = isPhone && filters.search !== '';
  return (
    <>
      <SearchField
        label="Search classes or moves"
        value={filters.search}
        onChange={(search) => change({ search })}
      />
      {!isFolded && (
        <ChoiceBoxes filter="categories" library={library} share={isDesktop ? '10%' : '30%'} />
      )}
      <Shelf>
        {[...(isFolded ? ['categories'] : []), ...FILTERS_IN_BAR].map((name) => (
          <FilterChip
            key={name}
            name={name}
            isInUse={chosen.some(({ key }) => key === name)}
            change={change}
            onOpenSheet={onOpenSheet}
          />
        ))}
        <Chip
          icon={ArrowUpDown}
          label={SORT_LABELS[filters.sort]}
          onPress={() => onOpenSheet('all')}
        />
      </Shelf>
      <ChosenFilters library={library} />
      {searchedFor && (
        <Text role="status" style={text.secondary}>
          Showing classes for “{searchedFor}”
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inUse: highlight(colors.accent),
});
