import Lock from '@lucide/icons/icons/lock';
import { StyleSheet, Text, View } from 'react-native';
import { Icon } from '@/shared/components/display/Icon';
import { Card } from '@/shared/components/layout/Card';
import { arrange, colors, sizes, spacing, text } from '@/shared/theme';
import { joinFacts } from '@/shared/utils/format';
import { Emblem } from './Emblem';

/** A recipe or a guide in a list. */
export function ContentCard({ item, emblem, detail, warning, onPress }) {
  const { title, photoUrl, suitsGoal, locked } = item;
  const kind = joinFacts(emblem.label, suitsGoal && 'For your goal');
  return (
    <Card
      label={joinFacts(title, kind, detail, warning, locked && 'Locked')}
      onPress={onPress}
      style={styles.card}
    >
      <Emblem photoUrl={photoUrl} emblem={emblem} size={96} />
      <View style={styles.words}>
        <View style={arrange.row}>
          <Text style={[styles.kind, { color: emblem.color }]}>{kind}</Text>
          {locked && <Icon icon={Lock} size={14} color={colors.textSecondary} />}
        </View>
        <Text style={text.subheading}>{title}</Text>
        <Text style={text.caption}>{detail}</Text>
        {warning && <Text style={styles.warning}>{warning}</Text>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    ...arrange.row,
    flexGrow: 1,
    gap: sizes.rowGap,
    padding: spacing.sm,
    paddingRight: sizes.rowGap,
  },
  words: { ...arrange.fill, gap: 2 },
  warning: { ...text.captionStrong, color: colors.warm },
  kind: { ...text.captionStrong, ...arrange.fill },
});
