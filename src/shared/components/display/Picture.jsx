import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme';

/** An image that covers the box that `style` gives it. Without `label` it is decoration. */
export function Picture({ uri, label, style }) {
  return (
    <Image
      source={uri}
      recyclingKey={uri}
      alt={label}
      accessible={Boolean(label)}
      style={[styles.frame, style]}
    />
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.raised },
});
