import { StyleSheet, Text, View } from 'react-native';
import { FormCounter } from '@/shared/components/forms/FormCounter';
import { FormDayField } from '@/shared/components/forms/FormDayField';
import { useToday } from '@/shared/hooks/useToday';
import { arrange, text } from '@/shared/theme';

const MINUTES = { symbol: 'min' };

/** When she trained, and for how long. `step` is how the buttons move the minutes. */
export function DayAndMinutesFields({ control, step }) {
  const today = useToday();
  return (
    <View style={styles.fields}>
      <View style={styles.half}>
        <FormDayField control={control} name="day" label="Day" latest={today} />
      </View>
      <View style={styles.half}>
        <Text style={text.label}>Minutes</Text>
        <View style={arrange.row}>
          <FormCounter
            control={control}
            name="minutes"
            label="Minutes"
            unit={MINUTES}
            step={step}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { ...arrange.wrap, alignItems: 'flex-start' },
  half: { ...arrange.tight, flexGrow: 1, flexBasis: 150 },
});
