import { countOf } from '@fourte/rules/basics/text';
import { collectionsOf, variedFirst } from '@fourte/rules/classes/browsing';
import { BODY_PARTS, TAGS } from '@fourte/rules/vocabulary';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/shared/components/controls/Button';
import { Picture } from '@/shared/components/display/Picture';
import { Card } from '@/shared/components/layout/Card';
import { GridRow } from '@/shared/components/layout/Grid';
import { Section } from '@/shared/components/layout/Section';
import { Shelf } from '@/shared/components/layout/Shelf';
import { ClassCard } from '@/shared/components/training/ClassCard';
import { colorOfWorkout, radius, sizes, spacing, text, tint } from '@/shared/theme';

const NEW_ON_A_PHONE = 5;

function NewClasses({ classes, viewer, columns }) {
  const cardOf = (lesson) => <ClassCard key={lesson.id} tile lesson={lesson} viewer={viewer} />;
  if (columns > 1) {
    return <GridRow columns={columns}>{classes.slice(0, columns).map(cardOf)}</GridRow>;
  }
  return (
    <Shelf>
      {classes.slice(0, NEW_ON_A_PHONE).map((lesson) => (
        <View key={lesson.id} style={styles.newClass}>
          {cardOf(lesson)}
        </View>
      ))}
    </Shelf>
  );
}

function Collections({ library: { listed, counts, change }, profile, columns }) {
  const collections = collectionsOf(listed, profile);
  if (collections.length === 0) return null;
  return (
    <Section title="Collections">
      <Shelf>
        {collections.map(({ tag, cover }) => (
          <Card
            key={tag}
            style={[styles.collection, columns > 1 ? styles.sharingRow : styles.onShelf]}
            onPress={() => change({ tags: [tag] })}
          >
            <Picture uri={cover.thumbUrl} style={styles.cover} />
            <View style={styles.collectionName}>
              <Text style={text.label}>{TAGS[tag]}</Text>
              <Text style={text.caption}>{countOf(counts.tags[tag], 'class', 'classes')}</Text>
            </View>
          </Card>
        ))}
      </Shelf>
    </Section>
  );
}

/** What she sees above the whole list while nothing is chosen. */
export function BrowseShelves({ library, viewer, columns }) {
  const { listed, counts, change } = library;
  const newClasses = variedFirst(listed.filter(viewer.isNew), viewer.isDone);
  return (
    <>
      {newClasses.length > 0 && (
        <Section
          title="New in the last two weeks"
          action={
            <Button
              label="See all"
              variant="quiet"
              style={styles.seeAll}
              onPress={() => change({ sort: 'newest' })}
            />
          }
        >
          <NewClasses classes={newClasses} viewer={viewer} columns={columns} />
        </Section>
      )}
      <Collections library={library} profile={viewer.profile} columns={columns} />
      <Section title="By body part">
        <Shelf>
          {Object.entries(BODY_PARTS).map(([part, label], index) => (
            <Card
              key={part}
              style={[
                styles.bodyPart,
                columns > 1 && styles.quarter,
                { backgroundColor: tint(colorOfWorkout(index + 1)) },
              ]}
              onPress={() => change({ bodyParts: [part] })}
            >
              <Text style={text.subheading}>{label}</Text>
              <Text style={text.caption}>
                {countOf(counts.bodyParts[part], 'class', 'classes')}
              </Text>
            </Card>
          ))}
        </Shelf>
      </Section>
      <Section title="All classes" />
    </>
  );
}

const styles = StyleSheet.create({
  seeAll: { paddingHorizontal: 0 },
  newClass: { width: 230 },
  collection: { gap: 0, padding: spacing.sm },
  onShelf: { minWidth: 140 },
  sharingRow: { flexGrow: 1, flexBasis: '18.5%', alignSelf: 'stretch', maxWidth: 260 },
  cover: { aspectRatio: 3 / 2, borderRadius: radius.md },
  collectionName: { padding: spacing.xs, paddingTop: spacing.sm },
  bodyPart: { gap: 0, paddingVertical: sizes.rowGap },
  quarter: { flexGrow: 1, flexBasis: '22%' },
});
