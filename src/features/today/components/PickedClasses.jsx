import { picksFor } from '@fourte/rules/classes/recommend';
import { slotsOf } from '@fourte/rules/programs/enrollments';
import { useMemo } from 'react';
import { Grid } from '@/shared/components/layout/Grid';
import { Section } from '@/shared/components/layout/Section';
import { Loaded } from '@/shared/components/status/Loaded';
import { ClassCard } from '@/shared/components/training/ClassCard';
import { useClassViewer } from '@/shared/hooks/useClassViewer';
import { useFormFactor } from '@/shared/hooks/useFormFactor';
import { useClasses } from '@/shared/state/useCatalog';
import { usePrograms } from '@/shared/state/usePrograms';
import { useDoneClassIds } from '@/shared/state/useWorkoutLogs';

export function PickedClasses() {
  const { query, classes } = useClasses();
  const { isPhone } = useFormFactor();
  const { programs } = usePrograms();
  const viewer = useClassViewer();
  const doneIds = useDoneClassIds();
  const picks = useMemo(() => {
    // The method's workouts come to her through the method.
    const inMethod = new Set(
      programs
        .filter(({ blockNumber }) => blockNumber)
        .flatMap(({ days }) => days.flatMap(slotsOf).flat()),
    );
    const others = classes.filter(({ id }) => !inMethod.has(id));
    const playable = others.filter((lesson) => !viewer.isLocked(lesson));
    return picksFor(playable.length > 0 ? playable : others, viewer.profile, doneIds);
  }, [classes, programs, viewer, doneIds]);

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
