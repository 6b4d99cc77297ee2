import { StyleSheet } from 'react-native';
import { arrange, colors, highlight, sizes, surfaces } from '../../theme';
import { Icon } from '../display/Icon';
import { Tappable } from './Tappable';

/**
 * An icon in a circle.
 *
 * @param {string} props.label - What a screen reader says.
 * @param {boolean} [props.active] - Lights it up, as when a class is saved.
 */
export function RoundButton({ icon, active, style, ...rest }) {
  return (
    <Tappable style={[styles.circle, active && styles.active, style]} {...rest}>
      <Icon icon={icon} color={active ? colors.accent : colors.text} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  circle: { ...surfaces.pill, ...arrange.center, width: sizes.target, height: sizes.target },
  active: highlight(colors.accent),
});
