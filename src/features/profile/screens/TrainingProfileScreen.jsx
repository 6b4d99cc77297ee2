import { changeBetween } from '@fourte/rules/profile/changes';
import { lifeStageOf } from '@fourte/rules/profile/lifeStage';
import { answersOf, storedAnswers } from '@fourte/rules/profile/trainingAnswers';
import { trainingAnswersSchema } from '@fourte/rules/schemas/profile';
import { useState } from 'react';
import { Text } from 'react-native';
import { Row } from '@/shared/components/controls/Row';
import { FormSheet } from '@/shared/components/forms/FormSheet';
import { SubmitButton } from '@/shared/components/forms/SubmitButton';
import { Columns } from '@/shared/components/layout/Columns';
import { Page } from '@/shared/components/layout/Page';
import { OfflineNotice } from '@/shared/components/status/OfflineNotice';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { useToday } from '@/shared/hooks/useToday';
import { useProfile } from '@/shared/state/useProfile';
import { text } from '@/shared/theme';
import { LifeStageCard } from '../components/LifeStageCard';
import { SymptomCheckSheet } from '../components/SymptomCheckSheet';
import { LIFE_STAGE_QUESTION, QUESTIONS } from '../questions';

/** Saves only what she changed since it opened, so that a change from another device holds. */
function AnswerSheet({ profile, question, preset, onClose }) {
  const { title, intro, Answers, Note } = question;
  const { changeProfile } = useProfile();
  const [opened] = useState(() => answersOf(profile));
  const form = useSchemaForm({
    schema: trainingAnswersSchema,
    defaultValues: { ...opened, ...preset },
    async onSubmit(answers) {
      await changeProfile({
        ...changeBetween(storedAnswers(opened, opened), storedAnswers(answers, opened)),
        ...(question === LIFE_STAGE_QUESTION && { answeredLifeStage: true }),
      });
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={title}
      onClose={onClose}
      footer={
        <>
          {Note && <Note form={form} />}
          <SubmitButton form={form} label="Save" />
        </>
      }
    >
      <Text style={text.secondary}>{intro}</Text>
      <Answers form={form} />
    </FormSheet>
  );
}

// The sheets that Today's check-in opens, by the route's `sheet`.
const LINKED_SHEETS = {
  birth: { question: LIFE_STAGE_QUESTION, preset: { lifeStage: 'after_birth' } },
  symptoms: { isSymptomCheck: true },
};

export function TrainingProfileScreen({ route, navigation }) {
  const profile = { ...useProfile().profile, today: useToday() };
  const [sheet, setSheet] = useState(LINKED_SHEETS[route.params?.sheet]);
  const { kind, phase } = lifeStageOf(profile);

  function closeSheet() {
    setSheet(null);
    if (route.params?.sheet) navigation.setParams({ sheet: undefined });
  }

  const answers = QUESTIONS.filter((question) => !kind || question !== LIFE_STAGE_QUESTION).map(
    (question) => (
      <Row
        key={question.label}
        title={question.label}
        detail={question.summarize(profile)}
        onPress={() => setSheet({ question })}
      />
    ),
  );

  return (
    <Page
      back
      width={kind ? 'page' : 'form'}
      eyebrow="Only you see this"
      title="Training profile"
      intro="Your workouts, reps, swaps and suggestions follow these answers."
    >
      <OfflineNotice message="Offline. Your changes apply now, and sync later." />
      {kind ? (
        <Columns
          first={
            <LifeStageCard
              onEdit={() => setSheet({ question: LIFE_STAGE_QUESTION })}
              onSymptomCheck={() => setSheet(LINKED_SHEETS.symptoms)}
            />
          }
          second={answers}
        />
      ) : (
        answers
      )}
      {sheet?.question && <AnswerSheet {...sheet} profile={profile} onClose={closeSheet} />}
      {sheet?.isSymptomCheck && phase === 'later' && <SymptomCheckSheet onClose={closeSheet} />}
    </Page>
  );
}
