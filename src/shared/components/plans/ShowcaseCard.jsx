import { CATEGORIES, describeLevel } from '@fourte/rules/vocabulary';
import { StyleSheet, Text, View } from 'react-native';
import { arrange, radius, sizes, spacing, text } from '../../theme';
import { joinFacts } from '../../utils/format';
import { Avatar } from '../display/Avatar';
import { Picture } from '../display/Picture';
import { Card } from '../layout/Card';

function Instructor({ instructor: { name, about, photoUrl }, compact }) {
  return (
    <View style={arrange.row}>
      <Avatar member={{ displayName: name, avatarUrl: photoUrl }} size={compact ? 28 : undefined} />
      <View style={arrange.fill}>
        <Text style={compact ? text.captionStrong : text.label}>With {name}</Text>
        {!compact && Boolean(about) && <Text style={text.caption}>{about}</Text>}
      </View>
    </View>
  );
}

/** A class and its instructor, from `GET /showcase`. `compact` sets the picture beside the words. */
export function ShowcaseCard({ showcase: { lesson, instructor }, compact }) {
  return (
    <Card style={[styles.card, compact && styles.compact]}>
      <Picture uri={lesson.thumbUrl} style={compact ? styles.smallPicture : styles.picture} />
      <View style={compact ? styles.wordsBeside : styles.wordsBelow}>
        <View>
          <Text style={compact ? text.label : text.subheading}>{lesson.title}</Text>
          <Text style={text.caption}>
            {joinFacts(
              `${lesson.durationMin} min`,
              CATEGORIES[lesson.category],
              !compact && describeLevel(lesson),
            )}
          </Text>
        </View>
        {instructor && <Instructor instructor={instructor} compact={compact} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.sm },
  compact: { ...arrange.row, gap: sizes.rowGap },
  picture: { aspectRatio: 16 / 9, borderRadius: radius.md },
  smallPicture: { width: 112, height: 92, borderRadius: radius.md },
  wordsBelow: { gap: sizes.rowGap, padding: spacing.sm, paddingTop: sizes.rowGap },
  wordsBeside: { ...arrange.fill, gap: spacing.xs },
});
