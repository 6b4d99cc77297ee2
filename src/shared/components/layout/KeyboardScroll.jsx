import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../../theme';

/** A ScrollView that keeps the focused field above the keyboard. */
export function KeyboardScroll(props) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={spacing.xxl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}
