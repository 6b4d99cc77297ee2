import Minus from '@lucide/icons/icons/minus';
import Plus from '@lucide/icons/icons/plus';
import { StyleSheet, Text, View } from 'react-native';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { arrange, text } from '@/shared/theme';

/**
 * A count from 1 to `most`, between buttons for one fewer and one more.
 *
 * @param {string} props.label - The count in words, such as "2 servings".
 * @param {string} props.things - Completes the buttons' names, as in "More servings".
 */
export function Stepper({ label, things, value, most, onChange }) {
  return (
    <View style={arrange.wrap}>
      <RoundButton
        repeats
        icon={Minus}
        label={`Fewer ${things}`}
        disabled={value <= 1}
        onPress={() => onChange(value - 1)}
      />
      <Text aria-live="polite" style={styles.count}>
        {label}
      </Text>
      <RoundButton
        repeats
        icon={Plus}
        label={`More ${things}`}
        disabled={value >= most}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  count: { ...text.label, minWidth: 88, textAlign: 'center' },
});
