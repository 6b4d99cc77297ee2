import { StyleSheet, View } from 'react-native';
import { useFormFactor } from '../../hooks/useFormFactor';
import { arrange, spacing } from '../../theme';

/** `first` beside `second` from tablet width, and above it on a phone. */
export function Columns({ first, second }) {
  const { isPhone } = useFormFactor();
  const column = isPhone ? arrange.stack : styles.column;
  return (
    <View style={isPhone ? arrange.stack : styles.columns}>
      <View style={column}>{first}</View>
      <View style={column}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  column: { ...arrange.stack, ...arrange.fill },
});
