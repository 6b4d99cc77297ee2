import { Text } from 'react-native';
import { Grid } from '@/shared/components/layout/Grid';
import { Section } from '@/shared/components/layout/Section';
import { Loaded } from '@/shared/components/status/Loaded';
import { ClassCard } from '@/shared/components/training/ClassCard';
import { useClassViewer } from '@/shared/hooks/useClassViewer';
import { useFormFactor } from '@/shared/hooks/useFormFactor';
import { useClasses } from '@/shared/state/useCatalog';
import { text } from '@/shared/theme';

export function PickedClasses({ picks, why }) {
  const { query } = useClasses();
  const { isPhone } = useFormFactor();
  const viewer = useClassViewer();
  if (query.data && picks.length === 0) return null;
  return (
    <Section title="Picked for you">
      {Boolean(why) && <Text style={text.secondary}>{why}</Text>}
      <Loaded query={query}>
        {() => (
          <Grid desktopColumns={Math.max(3, picks.length)}>
            {picks.map(({ lesson }) => (
              <ClassCard key={lesson.id} lesson={lesson} viewer={viewer} tile={!isPhone} />
            ))}
          </Grid>
        )}
      </Loaded>
    </Section>
  );
}
