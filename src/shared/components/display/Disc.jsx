import { StyleSheet, Text, View } from 'react-native';
import { arrange, colors, sizes, surfaces, text } from '../../theme';
import { Icon } from './Icon';

/** A number or an icon in a circle, filled with `color` if there is one. */
export function Disc({ number, icon, color, size = sizes.target }) {
  const ink = color ? colors.onColor : colors.text;
  return (
    <View
      style={[
        styles.disc,
        { minWidth: size, minHeight: size },
        color && { backgroundColor: color, borderColor: color },
      ]}
    >
      {icon ? (
        <Icon icon={icon} size={size / 2} color={ink} />
      ) : (
        <Text style={[text.subheading, { color: ink }]}>{number}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { ...surfaces.pill, ...arrange.center, backgroundColor: colors.raised },
});
