import { ScrollView } from 'react-native';

// The browser scrolls a focused field into view itself. A tab stop lets the arrow keys scroll plain text.
export function KeyboardScroll(props) {
  return <ScrollView tabIndex={0} {...props} />;
}
