import { StyleSheet, Text, View } from 'react-native';
import { arrange, colors, radius, sizes, text, trainingColors } from '../../theme';
import { Picture } from './Picture';

/** A member's photo, or her initial. */
export function Avatar({ member: { displayName, avatarUrl }, size = sizes.target }) {
  const circle = { width: size, height: size, borderRadius: radius.pill };
  if (avatarUrl) return <Picture uri={avatarUrl} style={circle} />;
  const [initial] = displayName.toUpperCase();
  const backgroundColor = trainingColors[initial.codePointAt(0) % trainingColors.length];
  return (
    <View aria-hidden style={[circle, arrange.center, { backgroundColor }]}>
      <Text
        allowFontScaling={false}
        style={[size > sizes.button ? text.display : text.subheading, styles.initial]}
      >
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  initial: { color: colors.onColor },
});
