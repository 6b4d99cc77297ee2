import { isLocked } from '@fourte/rules/plans/entitlement';
import { CATEGORIES } from '@fourte/rules/vocabulary';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { AddToCalendarButton } from '@/features/calendar/components/AddToCalendarButton';
import { DownloadButton } from '@/features/downloads/components/DownloadButton';
import { useClassPicture } from '@/features/downloads/hooks/useClassPicture';
import { useDownloadedClass } from '@/features/downloads/hooks/useDownloadedClass';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { Tappable } from '@/shared/components/controls/Tappable';
import { Disc } from '@/shared/components/display/Disc';
import { Picture } from '@/shared/components/display/Picture';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Columns } from '@/shared/components/layout/Columns';
import { Page } from '@/shared/components/layout/Page';
import { Loaded } from '@/shared/components/status/Loaded';
import { PlayButton } from '@/shared/components/training/PlayButton';
import { useAction } from '@/shared/hooks/useAction';
import { useFormFactor } from '@/shared/hooks/useFormFactor';
import { usePlayClass } from '@/shared/hooks/usePlayClass';
import { useClasses, useClassQuery } from '@/shared/state/useCatalog';
import { useEntitlement } from '@/shared/state/useEntitlement';
import { colorOfWorkout, colors, radius, spacing } from '@/shared/theme';
import { joinFacts } from '@/shared/utils/format';
import { ClassOverview } from '../components/ClassOverview';
import { ClassSections } from '../components/ClassSections';
import { useSavedClasses } from '../hooks/useSavedClasses';

function ClassPoster({ lesson, locked, onPress }) {
  return (
    <Tappable label={`${locked ? 'Unlock' : 'Watch'} ${lesson.title}`} onPress={onPress}>
      <Picture uri={useClassPicture(lesson)} style={styles.picture} />
      <View style={styles.corner}>
        <Disc icon={locked ? Lock : Play} color={colors.text} />
      </View>
    </Tappable>
  );
}

export function ClassDetailScreen({ route }) {
  const { classId, ...programDay } = route.params;
  const { isPhone } = useFormFactor();
  const { entitled } = useEntitlement();
  const { savedIds, toggleSaved } = useSavedClasses();
  const saving = useAction(() => toggleSaved(classId));
  const play = usePlayClass();
  const query = useClassQuery(classId);
  const download = useDownloadedClass(classId);
  // The catalog has all but the moves, so the page shows at once.
  const preview = useClasses().classesById.get(classId);
  const lesson = query.data ?? download?.lesson ?? preview;

  if (!lesson) {
    return (
      <Page back title="Class">
        <Loaded query={query} />
      </Page>
    );
  }

  const isSaved = savedIds.has(classId);
  const color = colorOfWorkout(programDay.dayIndex);
  const playing = { lesson, onPress: () => play(lesson, programDay) };
  const playButton = <PlayButton {...playing} label="Play" color={color} />;
  return (
    <Page
      back
      width="page"
      eyebrow={joinFacts(
        CATEGORIES[lesson.category],
        lesson.isExpress && 'Express',
        !lesson.premium && 'Free',
      )}
      title={lesson.title}
      actions={
        <RoundButton
          icon={Bookmark}
          label="Save class"
          role="checkbox"
          checked={isSaved}
          active={isSaved}
          onPress={saving.run}
        />
      }
      footer={isPhone && playButton}
    >
      <FieldError message={saving.failure} />
      <Columns
        first={
          <>
            <ClassPoster {...playing} locked={isLocked(lesson, entitled)} />
            {!isPhone && playButton}
            <ClassOverview lesson={lesson} />
            <DownloadButton lesson={lesson} />
            <AddToCalendarButton lesson={lesson} />
          </>
        }
        second={
          lesson.moves ? <ClassSections lesson={lesson} color={color} /> : <Loaded query={query} />
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 16 / 9, borderRadius: radius.lg },
  corner: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
