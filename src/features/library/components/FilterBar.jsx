import { CHOICE_FILTERS } from '@fourte/rules/classes/filters';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { Chip } from '@/shared/components/controls/Chip';
import { SearchField } from '@/shared/components/forms/SearchField';
import { Shelf } from '@/shared/components/layout/Shelf';
import { colors, highlight } from '@/shared/theme';
import { SORT_LABELS } from '../utils/filterParams';
import { ChoiceChips, SwitchChips } from './FilterChips';

const FILTERS_IN_SHEETS = ['bodyParts', 'lengths', 'equipment', 'levels'];

export function FilterBar({ library, onOpenSheet }) {
  const { filters, chosen, change, clearAll } = library;
  const removable = chosen.filter(({ key }) => key !== 'search');
  return (
    <>
      <SearchField
        label="Search classes or moves"
        value={filters.search}
        onChange={(search) => change({ search })}
      />
      <Shelf>
        <ChoiceChips filter="categories" library={library} />
      </Shelf>
      <Shelf>
        <SwitchChips names={['express', 'fitsMe']} library={library} />
        {FILTERS_IN_SHEETS.map((filter) => (
          <Chip
            key={filter}
            label={CHOICE_FILTERS[filter].label}
            trailingIcon={ChevronDown}
            style={filters[filter].length > 0 && styles.inUse}
            onPress={() => onOpenSheet(filter)}
          />
        ))}
        <SwitchChips names={['free']} library={library} />
        <Chip
          icon={ArrowUpDown}
          label={SORT_LABELS[filters.sort]}
          onPress={() => onOpenSheet('all')}
        />
      </Shelf>
      {removable.length > 0 && (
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
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inUse: highlight(colors.accent),
});
