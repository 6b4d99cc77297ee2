import { StyleSheet, View } from 'react-native';
import { radius, trainingColors } from '../../theme';

/** Four rising bars, one for each training day. */
export function BrandMark({ size = 32 }) {
  return (
    <View aria-hidden style={[styles.mark, { width: size, height: size }]}>
      {trainingColors.map((backgroundColor, index) => (
        <View
          key={backgroundColor}
          style={[styles.bar, { backgroundColor, height: `${40 + 20 * index}%` }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  bar: { width: '19%', borderRadius: radius.pill },
});
