import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { usePictureRetry } from '../../hooks/usePictureRetry';
import { colors } from '../../theme';

/** An image that covers the box that `style` gives it. Without `label` it is decoration. */
export function Picture({ uri, label, style }) {
  const { source, onError } = usePictureRetry(uri);
  return (
    <Image
      source={source}
      recyclingKey={uri}
      alt={label}
      accessible={Boolean(label)}
      style={[styles.frame, style]}
      onError={onError}
    />
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.raised },
});
