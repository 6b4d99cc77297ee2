import { Page } from '@/shared/components/layout/Page';
import { LockedCard } from '@/shared/components/plans/LockedCard';
import { nutritionCopy } from '@/shared/copy/nutrition';
import { GuideSection } from '../components/GuideSection';
import { MissingPage } from '../components/MissingPage';
import { NumberedSection } from '../components/NumberedSection';
import { useGuides } from '../hooks/useNutritionContent';
import { guideEmblem } from '../utils/emblems';

export function GuideScreen({ route }) {
  const { query, items } = useGuides();
  const guide = items.find(({ id }) => id === route.params.guideId);
  if (!guide) return <MissingPage title="Guide" query={query} copy={nutritionCopy.guideMissing} />;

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
