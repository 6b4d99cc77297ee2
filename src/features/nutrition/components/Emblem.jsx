import { StyleSheet, View } from 'react-native';
import { Icon } from '@/shared/components/display/Icon';
import { Picture } from '@/shared/components/display/Picture';
import { arrange, radius, tint } from '@/shared/theme';

const LARGEST_ICON = 64;

/** A recipe's photo. A guide, or a recipe without one, gets its kind's icon. */
export function Emblem({ photoUrl, emblem: { icon, color }, size, style }) {
  const frame = [styles.frame, { width: size, height: size }, style];
  if (photoUrl) return <Picture uri={photoUrl} style={frame} />;
  return (
    <View aria-hidden style={[frame, arrange.center, { backgroundColor: tint(color) }]}>
      <Icon
        icon={icon}
        size={Math.min(LARGEST_ICON, 0.45 * size)}
        strokeWidth={1.5}
        color={color}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.md },
});
