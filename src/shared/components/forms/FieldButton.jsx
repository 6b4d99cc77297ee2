import { StyleSheet } from 'react-native';
import { arrange, colors, spacing } from '../../theme';
import { Tappable } from '../controls/Tappable';
import { Icon } from '../display/Icon';

/** An icon that lies over the end of a text input. */
export function FieldButton({ icon, ...tappable }) {
  return (
    <Tappable style={styles.button} {...tappable}>
      <Icon icon={icon} color={colors.text} />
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
