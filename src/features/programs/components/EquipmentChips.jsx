import { EQUIPMENT } from '@fourte/rules/vocabulary';
import { View } from 'react-native';
import { toggled } from '@/lib/lists';
import { Chip } from '@/shared/components/controls/Chip';
import { Section } from '@/shared/components/layout/Section';
import { arrange } from '@/shared/theme';

/** What she has with her: nothing, or bands, dumbbells or both. */
export function EquipmentChips({ value, onChange }) {
  return (
    <Section title="With me">
      <View role="group" aria-label="With me" style={arrange.wrap}>
        <Chip label="Nothing" selected={value.length === 0} onPress={() => onChange([])} />
        {Object.entries(EQUIPMENT).map(([item, label]) => (
          <Chip
            key={item}
            label={label}
            selected={value.includes(item)}
            onPress={() => onChange(toggled(value, item))}
          />
        ))}
      </View>
    </Section>
  );
}
