import { selectionAsync } from 'expo-haptics';
import { Pressable, StyleSheet } from 'react-native';
import { reportProblem } from '@/services/reportProblem';
import { isSecondTap, shieldSpot } from './secondTap';

const CHECKABLE_ROLES = ['checkbox', 'radio', 'switch'];

function tapFeedback() {
  selectionAsync().catch(reportProblem);
}

/**
 * The base of everything that can be tapped: haptics, a pressed look and accessibility props.
 *
 * @param {string} [props.label] - What a screen reader says, where the visible text isn't enough.
 * @param {boolean} [props.checked] - For the checkbox, radio and switch roles.
 * @param {boolean} [props.repeats] - It is meant to be tapped quickly, so a double tap counts twice.
 */
export function Tappable({
  role = 'button',
  label,
  checked,
  disabled,
  repeats,
  onPress,
  style,
  ...rest
}) {
  const isCheckable = CHECKABLE_ROLES.includes(role);

  function press(event) {
    if (isSecondTap(event)) return;
    if (!repeats) shieldSpot(event);
    tapFeedback();
    onPress();
  }

  // In a browser, Pressable answers the space bar only for buttons.
  function pressOnSpace(event) {
    if (event.key !== ' ') return;
    event.preventDefault();
    press(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isCheckable ? Boolean(checked) : undefined}
      disabled={disabled}
      onPress={press}
      onKeyDown={isCheckable && !disabled ? pressOnSpace : undefined}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
