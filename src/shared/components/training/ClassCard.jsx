import { judgeFit } from '@fourte/rules/classes/fit';
import { CATEGORIES, describeEquipment, describeLevel } from '@fourte/rules/vocabulary';
import Lock from '@lucide/icons/icons/lock';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { arrange, colors, radius, sizes, spacing, text } from '../../theme';
import { joinFacts } from '../../utils/format';
import { Icon } from '../display/Icon';
import { Picture } from '../display/Picture';
import { Card } from '../layout/Card';
import { FitNote } from './FitNote';

/** A word on a dark pill, readable over any picture. */
const Badge = memo(function Badge({ label, icon, color = colors.text }) {
  return (
    <View style={styles.badge}>
      {icon && <Icon icon={icon} size={12} color={color} />}
      <Text style={[text.tab, { color }]}>{label}</Text>
    </View>
  );
});

/**
 * A class with its picture beside it, or above it as a `tile`. It opens Class Detail.
 *
 * @param props.viewer - From `useClassViewer`, read once for a whole list.
 * @param [props.minutes] - How long it takes her, where that may be less than all of it.
 */
export const ClassCard = memo(function ClassCard({ lesson, viewer, tile, minutes }) {
  const { durationMin } = lesson;
  const length = minutes < durationMin ? `${minutes} of ${durationMin} min` : `${durationMin} min`;
  return (
    <Card style={tile ? styles.tile : styles.row} onPress={() => viewer.open(lesson)}>
      <View>
        <Picture uri={lesson.thumbUrl} style={tile ? styles.widePicture : styles.picture} />
        <View style={styles.badges}>
          {viewer.isLocked(lesson) && <Badge icon={Lock} label="Locked" />}
          {viewer.isDone(lesson) && <Badge label="Done" color={colors.success} />}
          {viewer.isNew(lesson) && !viewer.isDone(lesson) && (
            <Badge label="New" color={colors.warm} />
          )}
        </View>
      </View>
      <View style={tile ? styles.wordsBelow : styles.wordsBeside}>
        <Text style={text.subheading}>{lesson.title}</Text>
        <Text style={text.caption}>{joinFacts(length, CATEGORIES[lesson.category])}</Text>
        <Text style={text.caption}>
          {joinFacts(describeLevel(lesson), describeEquipment(lesson.equipment))}
        </Text>
        <FitNote brief fit={judgeFit(lesson, viewer.profile)} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  badge: {
    ...arrange.row,
    gap: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.background,
  },
  row: { ...arrange.row, gap: sizes.rowGap, padding: spacing.sm },
  tile: { flexGrow: 1, gap: 0, padding: spacing.sm },
  picture: { width: 116, height: 96, borderRadius: radius.md },
  widePicture: { aspectRatio: 16 / 9, borderRadius: radius.md },
  badges: {
    ...arrange.spread,
    position: 'absolute',
    bottom: spacing.xs,
    left: spacing.xs,
    right: spacing.xs,
    gap: 0,
  },
  wordsBeside: { ...arrange.fill, gap: 2 },
  wordsBelow: { gap: 2, padding: spacing.sm },
});
