import { StyleSheet, View } from 'react-native';
import { useFormFactor } from '../../hooks/useFormFactor';
import { arrange, sizes, spacing } from '../../theme';

/**
 * `first` beside `second` from tablet width, and above it on a phone. They line up with a Grid's columns.
 *
 * @param {boolean} [props.apart] - Leaves more room between them, for words that no card frames.
 */
export function Columns({ first, second, apart }) {
  const { isPhone } = useFormFactor();
  const column = isPhone ? arrange.stack : styles.column;
  return (
    <View style={isPhone ? arrange.stack : [styles.columns, apart && styles.apart]}>
      <View style={column}>{first}</View>
      <View style={column}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: sizes.columnGap },
  apart: { gap: spacing.xl },
  column: { ...arrange.stack, ...arrange.fill },
});
