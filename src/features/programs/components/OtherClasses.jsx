import { gentleClassFor, standInsFor } from '@fourte/rules/classes/recommend';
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

/** Classes that complete `programDay` in place of `lesson`, which is missing if it has left the catalog. */
export function StandIns({ lesson, programDay, onLeave }) {
  const navigation = useNavigation();
  const { viewer, playable } = usePlayableClasses();
  const standIns = useMemo(
    () => standInsFor(lesson, playable, viewer.profile),
    [lesson, playable, viewer],
  );

  function open({ id }) {
    onLeave?.();
    navigation.navigate('ClassDetail', { classId: id, ...programDay });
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
