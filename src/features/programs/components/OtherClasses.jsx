import { gentleClassFor, standInsFor } from '@fourte/rules/classes/recommend';
import { programDayOf } from '@fourte/rules/programs/enrollments';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Text } from 'react-native';
import { Section } from '@/shared/components/layout/Section';
import { ClassCard } from '@/shared/components/training/ClassCard';
import { useClassViewer } from '@/shared/hooks/useClassViewer';
import { useClasses } from '@/shared/state/useCatalog';
import { text } from '@/shared/theme';

function usePlayableClasses() {
  const viewer = useClassViewer();
  const { classes } = useClasses();
  const playable = useMemo(
    () => classes.filter((each) => !viewer.isLocked(each)),
    [classes, viewer],
  );
  return { viewer, playable };
}

/** Other classes that complete a workout's `day` in place of its `lesson`, which is missing if it has left the catalog. */
export function StandIns({ workout: { lesson, enrollment, day }, onLeave }) {
  const navigation = useNavigation();
  const { viewer, playable } = usePlayableClasses();
  const standIns = useMemo(() => {
    const ownIds = day.slots.flatMap(({ classIds }) => classIds);
    const others = playable.filter(({ id }) => !ownIds.includes(id));
    return standInsFor(lesson, others, viewer.profile);
  }, [lesson, day, playable, viewer]);

  function open({ id }) {
    onLeave?.();
    navigation.navigate('ClassDetail', { classId: id, ...programDayOf(enrollment, day) });
  }

  if (standIns.length === 0) return null;
  return (
    <Section title="Do one of these instead">
      <Text style={text.secondary}>Any of them counts as this workout.</Text>
      {standIns.map((standIn) => (
        <ClassCard key={standIn.id} lesson={standIn} viewer={{ ...viewer, open }} />
      ))}
    </Section>
  );
}

/** Offered beside her workout on a day when she is low on energy or sore. */
export function GentleClass({ onLeave }) {
  const { viewer, playable } = usePlayableClasses();
  const lesson = useMemo(() => gentleClassFor(playable, viewer.profile), [playable, viewer]);

  function open() {
    onLeave?.();
    viewer.open(lesson);
  }

  if (!lesson) return null;
  return (
    <Section title="Or something gentle">
      <ClassCard lesson={lesson} viewer={{ ...viewer, open }} />
    </Section>
  );
}
