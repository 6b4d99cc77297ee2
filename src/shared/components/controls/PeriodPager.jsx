import ChevronLeft from '@lucide/icons/icons/chevron-left';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import { StyleSheet, Text, View } from 'react-native';
import { arrange, text } from '../../theme';
import { RoundButton } from './RoundButton';

/**
 * The name of a week or month, between buttons to the one before and the one after.
 *
 * @param {string} props.period - Completes the buttons' names, as in "Next week".
 * @param {(step: -1|1) => void} props.onStep
 */
export function PeriodPager({ title, period, hasEarlier, hasLater, onStep }) {
  return (
    <View style={arrange.row}>
      <RoundButton
        repeats
        icon={ChevronLeft}
        label={`Previous ${period}`}
        disabled={!hasEarlier}
        onPress={() => onStep(-1)}
      />
      <Text aria-live="polite" style={styles.title}>
        {title}
      </Text>
      <RoundButton
        repeats
        icon={ChevronRight}
        label={`Next ${period}`}
        disabled={!hasLater}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  title: { ...text.subheading, ...arrange.fill, textAlign: 'center' },
});
