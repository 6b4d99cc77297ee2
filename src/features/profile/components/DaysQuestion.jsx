import { WEEKDAYS } from '@fourte/rules/basics/days';
import { SHORTER_LENGTHS } from '@fourte/rules/profile/answers';
import { USUAL_WEEKDAYS } from '@fourte/rules/programs/schedule';
import { useController } from 'react-hook-form';
import { Text, View } from 'react-native';
import { toggled } from '@/lib/lists';
import { CheckChip } from '@/shared/components/controls/CheckChip';
import { ChipChoice } from '@/shared/components/controls/ChipChoice';
import { Tile } from '@/shared/components/controls/Tile';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Section } from '@/shared/components/layout/Section';
import { arrange, text } from '@/shared/theme';

const PACES = {
  2: 'The method’s four workouts, in order, over two weeks.',
  3: 'The method’s four workouts, in order, running into the next week.',
  4: 'The full method: all four workouts each week.',
  5: 'All four workouts, and an optional short class for your goal.',
};

const LENGTHS = {
  ...Object.fromEntries(SHORTER_LENGTHS.map((minutes) => [minutes, `${minutes} min`])),
  whole: 'The whole class',
};

function UsualLength({ control }) {
  const { field } = useController({ control, name: 'usualMinutes' });
  return (
    <Section title="How long do you usually have?">
      <ChipChoice
        label="Workout length"
        options={LENGTHS}
        value={String(field.value ?? 'whole')}
        onChange={(length) => field.onChange(length === 'whole' ? null : Number(length))}
      />
      {field.value && (
        <Text style={text.secondary}>
          Program workouts skip their later rounds to fit, and keep the warm-up and cool-down.
        </Text>
      )}
    </Section>
  );
}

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
      <View role="radiogroup" aria-label="Days a week" style={arrange.wrap}>
        {Object.entries(USUAL_WEEKDAYS).map(([days, usual]) => (
          <Tile
            key={days}
            label={days}
            spokenLabel={`${days} days`}
            selected={usual.length === count.value}
            onPress={() => choose(usual)}
          />
        ))}
      </View>
      <Section title="Which days?">
        <View style={arrange.wrap}>
          {Object.values(WEEKDAYS).map((name, index) => (
            <CheckChip
              key={name}
              share="23%"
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
      <UsualLength control={control} />
    </>
  );
}
