import { StyleSheet, View } from 'react-native';
import { arrange, colors, radius, tint } from '@/shared/theme';

/** An icon in an arch, which stands where a class has its picture. */
export function Emblem({ emblem: { icon: Icon, color }, height }) {
  const arch = { width: 0.68 * height, height: 0.84 * height, backgroundColor: color };
  return (
    <View
      aria-hidden
      style={[styles.ground, { minHeight: height, minWidth: height, backgroundColor: tint(color) }]}
    >
      <View style={[styles.arch, arch]}>
        <Icon size={0.4 * height} strokeWidth={1.5} color={colors.onColor} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { alignItems: 'center', justifyContent: 'flex-end', borderRadius: radius.md },
  arch: { ...arrange.center, borderTopLeftRadius: radius.pill, borderTopRightRadius: radius.pill },
});
