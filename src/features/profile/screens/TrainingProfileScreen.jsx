import { useState } from 'react';
import { Row } from '@/shared/components/controls/Row';
import { Page } from '@/shared/components/layout/Page';
import { useProfile } from '@/shared/state/useProfile';
import { AnswerSheet } from '../components/AnswerSheet';
import { QUESTIONS } from '../questions';

export function TrainingProfileScreen() {
  const { profile } = useProfile();
  const [openQuestion, setOpenQuestion] = useState(null);
  return (
    <Page
      back
      eyebrow="Only you see this"
      title="Training profile"
      intro="Your plan, reps, swaps and suggestions follow these answers."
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
