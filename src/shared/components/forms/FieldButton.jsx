import { StyleSheet } from 'react-native';
import { arrange, colors, sizes, spacing } from '../../theme';
import { Tappable } from '../controls/Tappable';

/** An icon that lies over the end of a text input. */
export function FieldButton({ icon: Icon, ...tappable }) {
  return (
    <Tappable style={styles.button} {...tappable}>
      <Icon size={sizes.icon} color={colors.text} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...arrange.center,
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: spacing.xxl,
  },
});
