import { countOf } from '@fourte/rules/basics/text';
import { byBestFit } from '@fourte/rules/classes/fit';
import { BODY_PARTS } from '@fourte/rules/vocabulary';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/shared/components/controls/Button';
import { Card } from '@/shared/components/layout/Card';
import { GridRow } from '@/shared/components/layout/Grid';
import { Section } from '@/shared/components/layout/Section';
import { Shelf } from '@/shared/components/layout/Shelf';
import { ClassCard } from '@/shared/components/training/ClassCard';
import { colorOfWorkout, sizes, text, tint } from '@/shared/theme';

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

/** What she sees above the whole list while nothing is chosen. */
export function BrowseShelves({ library: { query, counts, change }, viewer, columns }) {
  const newClasses = byBestFit(query.data.filter(viewer.isNew), viewer.profile);
  return (
    <>
      {newClasses.length > 0 && (
        <Section
          title="New in the last two weeks"
          action={
            <Button label="See all" variant="quiet" onPress={() => change({ sort: 'newest' })} />
          }
        >
          <NewClasses classes={newClasses} viewer={viewer} columns={columns} />
        </Section>
      )}
      <Section title="By body part">
        <Shelf>
          {Object.entries(BODY_PARTS).map(([part, label], index) => (
            <Card
              key={part}
              style={[styles.bodyPart, { backgroundColor: tint(colorOfWorkout(index + 1)) }]}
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
  newClass: { width: 230 },
  bodyPart: { gap: 0, paddingVertical: sizes.rowGap },
});
