import { toClockSec, secondsOf } from '@fourte/rules/classes/classLength';
import Play from '@lucide/icons/icons/play';
import { useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useClassPicture } from '@/features/downloads/hooks/useClassPicture';
import { Button } from '@/shared/components/controls/Button';
import { Picture } from '@/shared/components/display/Picture';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Page } from '@/shared/components/layout/Page';
import { useAction } from '@/shared/hooks/useAction';
import { useToday } from '@/shared/hooks/useToday';
import { radius, text } from '@/shared/theme';
import { formatFarDay, formatSeconds } from '@/shared/utils/format';
import { useWorkoutClass } from '../hooks/useGuide';
import { useWorkoutDraft } from '../hooks/useWorkoutDraft';
import { LogSheet } from './LogSheet';

/** Asks what to do with a workout that she left on an earlier day, before anything plays. */
export function KeptWorkoutPage({ lesson, onResume, onStartOver }) {
  const draft = useWorkoutDraft({ classId: lesson.id, liveSessionId: null });
  const { sets } = useWorkoutClass(lesson, draft);
  const [isLogging, setIsLogging] = useState(false);
  const startOver = useAction(() => draft.remove().then(onStartOver));
  const kept = draft.current();
  const day = formatFarDay(kept.day, useToday(), 'weekday');
  const [played, length] = [kept.playedSec, secondsOf(kept.parts)].map(formatSeconds);

  return (
    <Page
      back
      width="form"
      eyebrow="Welcome back"
      title={lesson.title}
      intro={`On ${day} you played ${played} of ${length}, and didn’t log it.`}
    >
      <Picture uri={useClassPicture(lesson)} style={styles.picture} />
      <FieldError message={startOver.failure} />
      {!kept.hasEnded && (
        <Button
          icon={Play}
          label={`Resume at ${formatSeconds(toClockSec(kept, kept.positionSec))}`}
          onPress={onResume}
        />
      )}
      <Button label="Start over" variant="secondary" onPress={startOver.run} />
      <Button
        label="Log what I did"
        variant={kept.hasEnded ? 'main' : 'secondary'}
        onPress={() => setIsLogging(true)}
      />
      <Text style={text.caption}>
        {`If you play now, it counts today. If you log what you did, it counts on ${day}. If you start over, that workout won’t be saved.`}
      </Text>
      {isLogging && <LogSheet draft={draft} sets={sets} onClose={() => setIsLogging(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 16 / 9, borderRadius: radius.lg },
});
