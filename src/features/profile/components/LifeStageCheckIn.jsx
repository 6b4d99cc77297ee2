import { openLifeStageQuestion } from '@fourte/rules/profile/lifeStage';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, Text, View } from 'react-native';
import { Chip } from '@/shared/components/controls/Chip';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Card } from '@/shared/components/layout/Card';
import { useAction } from '@/shared/hooks/useAction';
import { useProfile } from '@/shared/state/useProfile';
import { useTrainingProfile } from '@/shared/state/useTrainingProfile';
import { arrange, colors, text } from '@/shared/theme';
import { useCheckInSnooze } from '../hooks/useCheckInSnooze';

const CHECK_INS = {
  recentBirth: {
    title: 'Have you given birth lately?',
    detail: 'You go easy on your pelvic floor. If that follows a birth, we’ll ease you back in.',
    answers: {
      'Yes, I have': ({ open }) => open('birth'),
      No: ({ changeProfile }) => changeProfile({ answeredLifeStage: true }),
    },
  },
  postnatalCheck: {
    title: 'Have you had your postnatal check?',
    detail: 'Once you have, beginner and low-impact classes fit you too.',
    answers: {
      'Yes, I have': ({ changeProfile }) => changeProfile({ hadPostnatalCheck: true }),
      'Not yet': ({ snooze }) => snooze(),
    },
  },
  symptomCheck: {
    title: 'Ready for jumping and stronger core work?',
    detail: 'There’s no hurry. A short symptom check comes first.',
    answers: {
      'Take the check': ({ open }) => open('symptoms'),
      'Not yet': ({ snooze }) => snooze(),
    },
  },
};

/** The one question about her life stage that is waiting for an answer, if any. */
export function LifeStageCheckIn() {
  const navigation = useNavigation();
  const { changeProfile } = useProfile();
  const { isSnoozed, snooze } = useCheckInSnooze();
  const question = openLifeStageQuestion(useTrainingProfile());
  const open = (sheet) => navigation.navigate('TrainingProfile', { sheet });
  const answer = useAction((act) => act({ open, changeProfile, snooze }));
  if (!question || (isSnoozed && question !== 'recentBirth')) return null;

  const { title, detail, answers } = CHECK_INS[question];
  return (
    <Card>
      <View style={arrange.tight}>
        <Text style={styles.eyebrow}>Only you see this</Text>
        <Text style={text.heading}>{title}</Text>
        <Text style={text.secondary}>{detail}</Text>
      </View>
      <FieldError message={answer.failure} />
      <View style={arrange.wrap}>
        {Object.entries(answers).map(([label, act]) => (
          <Chip key={label} label={label} onPress={() => answer.run(act)} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  eyebrow: { ...text.eyebrow, color: colors.lilac },
});
