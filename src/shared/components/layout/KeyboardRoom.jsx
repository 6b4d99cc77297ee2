import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

/** A view that shrinks to stay above the keyboard. */
export function KeyboardRoom(props) {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}
