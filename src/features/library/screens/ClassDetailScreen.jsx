import { personalClass } from '@fourte/rules/classes/personalClass';
import { isLocked } from '@fourte/rules/plans/entitlement';
import { CATEGORIES } from '@fourte/rules/vocabulary';
import Bookmark from '@lucide/icons/icons/bookmark';
import Lock from '@lucide/icons/icons/lock';
import Play from '@lucide/icons/icons/play';
import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddToCalendarButton } from '@/features/calendar/components/AddToCalendarButton';
import { DownloadButton } from '@/features/downloads/components/DownloadButton';
import { useClassPicture } from '@/features/downloads/hooks/useClassPicture';
import { useDownloadedClass } from '@/features/downloads/hooks/useDownloadedClass';
import { useClassLink } from '@/features/player/hooks/useClassLink';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { Tappable } from '@/shared/components/controls/Tappable';
import { Disc } from '@/shared/components/display/Disc';
import { Picture } from '@/shared/components/display/Picture';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Columns } from '@/shared/components/layout/Columns';
import { Page } from '@/shared/components/layout/Page';
import { Loaded } from '@/shared/components/status/Loaded';
import { NotFoundCard } from '@/shared/components/status/NotFoundCard';
import { PlayButton } from '@/shared/components/training/PlayButton';
import { WithdrawnClassCard } from '@/shared/components/training/WithdrawnClassCard';
import { useAction } from '@/shared/hooks/useAction';
import { useFormFactor } from '@/shared/hooks/useFormFactor';
import { usePlayClass } from '@/shared/hooks/usePlayClass';
import { useClasses, useClassQuery, useWithdrawnClasses } from '@/shared/state/useCatalog';
import { useEntitlement } from '@/shared/state/useEntitlement';
import { useMemberData } from '@/shared/state/useMemberData';
import { useTrainingProfile } from '@/shared/state/useTrainingProfile';
import { keptWorkoutOf } from '@/shared/state/useWorkoutDrafts';
import { colorOfWorkout, colors, radius, spacing } from '@/shared/theme';
import { joinFacts } from '@/shared/utils/format';
import { ClassOverview } from '../components/ClassOverview';
import { ClassSections } from '../components/ClassSections';
import { LengthChoice, ShortAlternatives } from '../components/LengthChoice';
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

/** The class as she would do it from this page. There is none until its moves have loaded. */
function useHerVersion(lesson, params) {
  const profile = useTrainingProfile();
  // Her kept workout is read when she comes back here, and not each second while it plays over this page.
  useIsFocused();
  const { limitMin } = useClassLink(params, keptWorkoutOf(useMemberData(), params.classId));
  return useMemo(
    () => lesson?.moves && personalClass(lesson, profile, limitMin),
    [lesson, profile, limitMin],
  );
}

export function ClassDetailScreen({ route, navigation }) {
  const { classId, ...link } = route.params;
  const { isPhone } = useFormFactor();
  const { entitled } = useEntitlement();
  const { savedIds, toggleSaved } = useSavedClasses();
  const saving = useAction(() => toggleSaved(classId));
  const play = usePlayClass();
  const query = useClassQuery(classId);
  const download = useDownloadedClass(classId);
  const withdrawn = useWithdrawnClasses().get(classId);
  // The catalog has all but the moves, so the page shows at once.
  const preview = useClasses().classesById.get(classId);
  const lesson = query.data ?? download?.lesson ?? preview;
  const personal = useHerVersion(lesson, route.params);

  if (withdrawn) {
    return (
      <Page back title={withdrawn.title}>
        <WithdrawnClassCard withdrawn={withdrawn} />
      </Page>
    );
  }
  if (!lesson) {
    return (
      <Page back title="Class">
        {query.error?.status === 404 ? <NotFoundCard thing="class" /> : <Loaded query={query} />}
      </Page>
    );
  }

  const isSaved = savedIds.has(classId);
  const color = colorOfWorkout(link.dayIndex);
  const playing = { lesson, onPress: () => play(lesson, link) };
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
            <ClassOverview lesson={lesson} personal={personal}>
              {personal && (
                <LengthChoice
                  lesson={lesson}
                  minutes={personal.minutes}
                  onChange={(minutes) => navigation.setParams({ minutes })}
                />
              )}
            </ClassOverview>
            <DownloadButton lesson={lesson} />
            <AddToCalendarButton lesson={lesson} />
          </>
        }
        second={
          personal ? (
            <>
              <ClassSections personal={personal} color={color} />
              {lesson.moves.length === 0 && <ShortAlternatives lesson={lesson} />}
            </>
          ) : (
            <Loaded query={query} />
          )
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 16 / 9, borderRadius: radius.lg },
  corner: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
