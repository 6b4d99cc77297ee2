import { WEEKDAYS } from '@fourte/rules/days';
import { USUAL_WEEKDAYS } from '@fourte/rules/schedule';
import { useController } from 'react-hook-form';
import { Text, View } from 'react-native';
import { Chip } from '@/shared/components/Chip';
import { ChipChoice } from '@/shared/components/ChipChoice';
import { FieldError } from '@/shared/components/FieldError';
import { Section } from '@/shared/components/Section';
import { arrange, text } from '@/shared/theme';
import { toggled } from '@/shared/utils/toggled';

const PACES = {
  2: 'The method’s four workouts, in order, over two weeks.',
  3: 'The method’s four workouts, in order, running into the next week.',
  4: 'The method as written: all four workouts each week.',
  5: 'All four workouts, and an optional short class for your goal.',
};

const COUNT_OPTIONS = Object.fromEntries(
  Object.keys(PACES).map((count) => [count, `${count} days`]),
);

/** The count and the weekdays follow each other, so that she can answer with either. */
export function DaysQuestion({ form: { control } }) {
  const { field: count, fieldState } = useController({ control, name: 'daysPerWeek' });
  const { field: weekdays } = useController({ control, name: 'weekdays' });

  function choose(chosen) {
    weekdays.onChange(chosen);
    count.onChange(chosen.length);
  }

  return (
    <>
      <ChipChoice
        label="Days a week"
        options={COUNT_OPTIONS}
        value={String(count.value)}
        onChange={(days) => choose(USUAL_WEEKDAYS[days])}
      />
      <Section title="Which days?">
        <View style={arrange.wrap}>
          {Object.values(WEEKDAYS).map((name, index) => (
            <Chip
              key={name}
              label={name.slice(0, 3)}
              spokenLabel={name}
              selected={weekdays.value.includes(index + 1)}
              onPress={() => choose(toggled(weekdays.value, index + 1))}
            />
          ))}
        </View>
      </Section>
      <FieldError message={fieldState.error?.message} />
      <Text style={text.secondary}>{PACES[count.value]}</Text>
    </>
  );
}
