import Check from '@lucide/icons/icons/check';
import { StyleSheet, Text, View } from 'react-native';
import { Icon } from '@/shared/components/display/Icon';
import { Card } from '@/shared/components/layout/Card';
import { Page } from '@/shared/components/layout/Page';
import { LockedCard } from '@/shared/components/plans/LockedCard';
import { nutritionCopy } from '@/shared/copy/nutrition';
import { arrange, sizes, text } from '@/shared/theme';
import { MissingPage } from '../components/MissingPage';
import { NumberedSection } from '../components/NumberedSection';
import { useGuides } from '../hooks/useNutritionContent';
import { guideEmblem } from '../utils/emblems';

function GuideSection({ section: { heading, body, points }, color }) {
  return (
    <Card>
      <Text role="heading" aria-level={2} style={text.heading}>
        {heading}
      </Text>
      {Boolean(body) && <Text style={text.body}>{body}</Text>}
      {points.map((point, index) => (
        <View key={index} style={styles.point}>
          <Icon icon={Check} size={text.body.lineHeight} color={color} />
          <Text style={styles.words}>{point}</Text>
        </View>
      ))}
    </Card>
  );
}

export function GuideScreen({ route }) {
  const { query, items } = useGuides();
  const guide = items.find(({ id }) => id === route.params.guideId);
  if (!guide) return <MissingPage thing="guide" query={query} />;

  const { title, description, sections, locked } = guide;
  const { label, color } = guideEmblem(guide);
  return (
    <Page back eyebrow={label} title={title} intro={description}>
      {locked ? (
        <>
          <NumberedSection title="What’s inside" lines={sections.map(({ heading }) => heading)} />
          <LockedCard {...nutritionCopy.guideLocked} />
        </>
      ) : (
        sections.map((section, index) => (
          <GuideSection key={index} section={section} color={color} />
        ))
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: sizes.rowGap },
  words: { ...text.body, ...arrange.fill },
});
