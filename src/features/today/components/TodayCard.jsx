import { StyleSheet, Text, View } from 'react-native';
import { Tappable } from '@/shared/components/controls/Tappable';
import { Picture } from '@/shared/components/display/Picture';
import { arrange, colors, spacing, surfaces, text } from '@/shared/theme';

/** Today's main card. Its picture and words open `onOpen`; its children are its buttons. */
export function TodayCard({
  picture,
  eyebrow,
  color = colors.accent,
  title,
  detail,
  note,
  onOpen,
  children,
}) {
  const Top = onOpen ? Tappable : View;
  return (
    <View style={styles.card}>
      <Top onPress={onOpen}>
        {Boolean(picture) && <Picture uri={picture} style={styles.picture} />}
        <View style={styles.words}>
          <Text style={[text.eyebrow, { color }]}>{eyebrow}</Text>
          <Text style={text.heading}>{title}</Text>
          <Text style={text.secondary}>{detail}</Text>
          {note}
        </View>
      </Top>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.card, overflow: 'hidden' },
  picture: { aspectRatio: 16 / 9 },
  words: { ...arrange.tight, padding: spacing.md },
  buttons: { ...arrange.stack, padding: spacing.md, paddingTop: 0 },
});
