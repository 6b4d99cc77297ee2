import { countOf } from '@fourte/rules/basics/text';
import { CHOICE_FILTERS } from '@fourte/rules/classes/filters';
import { Text } from 'react-native';
import { Button } from '@/shared/components/controls/Button';
import { ChipChoice } from '@/shared/components/controls/ChipChoice';
import { Section } from '@/shared/components/layout/Section';
import { Sheet } from '@/shared/components/sheets/Sheet';
import { text } from '@/shared/theme';
import { SORT_LABELS } from '../utils/filterParams';
import { ChoiceBoxes, SwitchBoxes } from './FilterBoxes';

function Choices({ filter, library }) {
  return (
    <>
      {filter === 'equipment' && (
        <Text style={text.secondary}>
          Choose what you have. Classes that need nothing always show.
        </Text>
      )}
      <ChoiceBoxes filter={filter} library={library} />
    </>
  );
}

function Everything({ library }) {
  return (
    <>
      <Section title="Sort by">
        <ChipChoice
          label="Sort by"
          options={SORT_LABELS}
          value={library.filters.sort}
          onChange={(sort) => library.change({ sort })}
        />
      </Section>
      <Section title="Show only">
        <SwitchBoxes library={library} />
      </Section>
      {Object.entries(CHOICE_FILTERS).map(([filter, { label }]) => (
        <Section key={filter} title={label}>
          <Choices filter={filter} library={library} />
        </Section>
      ))}
    </>
  );
}

/** @param {string} props.filter - One of CHOICE_FILTERS, or "all". */
export function FilterSheet({ filter, library, onClose }) {
  return (
    <Sheet
      title={CHOICE_FILTERS[filter]?.label ?? 'Filter and sort'}
      onClose={onClose}
      footer={
        <Button
          label={`Show ${countOf(library.matches.length, 'class', 'classes')}`}
          onPress={onClose}
        />
      }
    >
      {filter === 'all' ? (
        <Everything library={library} />
      ) : (
        <Choices filter={filter} library={library} />
      )}
    </Sheet>
  );
}
