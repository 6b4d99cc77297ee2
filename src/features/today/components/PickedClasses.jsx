import { picksFor } from '@fourte/rules/recommend';
import { useMemo } from 'react';
import { ClassCard } from '@/shared/components/ClassCard';
import { Grid } from '@/shared/components/Grid';
import { Loaded } from '@/shared/components/Loaded';
import { Section } from '@/shared/components/Section';
import { useClassViewer } from '@/shared/hooks/useClassViewer';
import { useFormFactor } from '@/shared/hooks/useFormFactor';
import { useClasses } from '@/shared/state/useCatalog';
import { useDoneClassIds } from '@/shared/state/useWorkoutLogs';

export function PickedClasses() {
  const { query, classes } = useClasses();
  const { isPhone } = useFormFactor();
  const viewer = useClassViewer();
  const doneIds = useDoneClassIds();
  const picks = useMemo(() => {
    const playable = classes.filter((lesson) => !viewer.isLocked(lesson));
    return picksFor(playable.length > 0 ? playable : classes, viewer.profile, doneIds);
  }, [classes, viewer, doneIds]);

  if (query.data && picks.length === 0) return null;
  return (
    <Section title="Picked for you">
      <Loaded query={query}>
        {() => (
          <Grid desktopColumns={4}>
            {picks.map((lesson) => (
              <ClassCard key={lesson.id} lesson={lesson} viewer={viewer} tile={!isPhone} />
            ))}
          </Grid>
        )}
      </Loaded>
    </Section>
  );
}
