import { shortAlternativesTo } from '@fourte/rules/classes/recommend';
import { shorterLengthsOf } from '@fourte/rules/classes/shorterVersion';
import { WHOLE_CLASS } from '@fourte/rules/profile/answers';
import { useMemo } from 'react';
import { Text } from 'react-native';
import { ChipChoice } from '@/shared/components/controls/ChipChoice';
import { Section } from '@/shared/components/layout/Section';
import { ClassCard } from '@/shared/components/training/ClassCard';
import { useClassViewer } from '@/shared/hooks/useClassViewer';
import { useClasses } from '@/shared/state/useCatalog';
import { useTrainingProfile } from '@/shared/state/useTrainingProfile';
import { text } from '@/shared/theme';

/** The lengths that a timed class comes in. `onChange` gets the `minutes` of a link to it. */
export function LengthChoice({ lesson, minutes, onChange }) {
  const lengths = useMemo(() => shorterLengthsOf(lesson), [lesson]);
  // On a day with several classes, its share of her time can be another length.
  const offered = minutes ? [...lengths, minutes] : lengths;
  if (offered.length === 0) return null;
  const options = Object.fromEntries(offered.map((length) => [length, `${length} min`]));
  return (
    <Section title="I have">
      <ChipChoice
        label="How long you have"
        options={{ ...options, [WHOLE_CLASS]: 'All of it' }}
        value={String(minutes ?? WHOLE_CLASS)}
        onChange={onChange}
      />
      {Boolean(minutes) && (
        <Text style={text.caption}>
          {`Your ${minutes}-minute version keeps a warm-up, the main work and a cool-down, and skips the rest.`}
        </Text>
      )}
    </Section>
  );
}

/** A class without timings can't be shortened, so she is offered short ones like it. */
export function ShortAlternatives({ lesson }) {
  const { classes } = useClasses();
  const profile = useTrainingProfile();
  const viewer = useClassViewer();
  const others = useMemo(
    () => shortAlternativesTo(lesson, classes, profile),
    [lesson, classes, profile],
  );
  if (others.length === 0) return null;
  return (
    <Section title="Less time today?">
      {others.map((other) => (
        <ClassCard key={other.id} lesson={other} viewer={viewer} />
      ))}
    </Section>
  );
}
