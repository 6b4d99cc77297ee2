import { useController } from 'react-hook-form';
import { Text, View } from 'react-native';
import { Tile } from '@/shared/components/controls/Tile';
import { FieldError } from '@/shared/components/forms/FieldError';
import { EFFORT_WORDS } from '@/shared/copy/training';
import { arrange, text } from '@/shared/theme';

const SCALE = Object.keys(EFFORT_WORDS).map(Number);

export function EffortPicker({ control }) {
  const { field, fieldState } = useController({ control, name: 'rpe' });
  return (
    <>
      <View role="radiogroup" aria-label="Effort" style={arrange.wrap}>
        {SCALE.map((rpe) => (
          <Tile
            key={rpe}
            label={rpe}
            spokenLabel={`RPE ${rpe}`}
            selected={rpe === field.value}
            onPress={() => field.onChange(rpe)}
          />
        ))}
      </View>
      <Text style={text.secondary}>
        {field.value
          ? `RPE ${field.value} · ${EFFORT_WORDS[field.value]}`
          : '1 is barely any effort, and 10 is all you had.'}
      </Text>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}
