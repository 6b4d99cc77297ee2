import { trainingAnswersSchema } from '@fourte/rules/schemas/profile';
import { useState } from 'react';
import { Text } from 'react-native';
import { Row } from '@/shared/components/controls/Row';
import { SubmitButton } from '@/shared/components/forms/SubmitButton';
import { Page } from '@/shared/components/layout/Page';
import { Sheet } from '@/shared/components/sheets/Sheet';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { useProfile } from '@/shared/state/useProfile';
import { text } from '@/shared/theme';
import { QUESTIONS } from '../questions';

function AnswerSheet({ question: { title, intro, fields, Answers }, onClose }) {
  const { profile, changeProfile } = useProfile();
  const form = useSchemaForm({
    schema: trainingAnswersSchema,
    defaultValues: profile,
    async onSubmit(answers) {
      await changeProfile(Object.fromEntries(fields.map((field) => [field, answers[field]])));
      onClose();
    },
  });
  return (
    <Sheet
      title={title}
      hasChanges={form.formState.isDirty}
      onClose={onClose}
      footer={<SubmitButton form={form} label="Save" />}
    >
      <Text style={text.secondary}>{intro}</Text>
      <Answers form={form} />
    </Sheet>
  );
}

export function TrainingProfileScreen() {
  const { profile } = useProfile();
  const [openQuestion, setOpenQuestion] = useState(null);
  return (
    <Page
      back
      eyebrow="Only you see this"
      title="Training profile"
      intro="Your workouts, reps, swaps and suggestions follow these answers."
    >
      {QUESTIONS.map((question) => (
        <Row
          key={question.label}
          title={question.label}
          detail={question.summarize(profile)}
          onPress={() => setOpenQuestion(question)}
        />
      ))}
      {openQuestion && (
        <AnswerSheet question={openQuestion} onClose={() => setOpenQuestion(null)} />
      )}
    </Page>
  );
}
