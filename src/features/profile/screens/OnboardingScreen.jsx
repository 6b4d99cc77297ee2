import { WEEKDAYS } from '@fourte/rules/basics/days';
import { sumOf } from '@fourte/rules/basics/numbers';
import { previewWeek } from '@fourte/rules/programs/weekPreview';
import { describeEquipment } from '@fourte/rules/vocabulary';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import LogOut from 'lucide-react-native/icons/log-out';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/shared/components/controls/Button';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { Row } from '@/shared/components/controls/Row';
import { Disc } from '@/shared/components/display/Disc';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Page } from '@/shared/components/layout/Page';
import { PageTitle } from '@/shared/components/layout/PageTitle';
import { ClinicianNote } from '@/shared/components/training/ClinicianNote';
import { TrainingDayRow } from '@/shared/components/training/TrainingDayRow';
import { useHardwareBack } from '@/shared/hooks/useHardwareBack';
import { useToday } from '@/shared/hooks/useToday';
import { useClasses } from '@/shared/state/useCatalog';
import { usePrograms } from '@/shared/state/usePrograms';
import { useServices } from '@/shared/state/useServices';
import { arrange, colors, radius, spacing, text } from '@/shared/theme';
import { joinFacts } from '@/shared/utils/format';
import { firstProfile, useOnboarding } from '../hooks/useOnboarding';
import { QUESTIONS } from '../questions';

function WeekPreview({ form }) {
  const answers = form.getValues();
  const profile = { ...firstProfile(answers), minutes: answers.usualMinutes, today: useToday() };
  const week = previewWeek(profile, usePrograms().blocks[0], useClasses().classesById);
  const minutes = sumOf(week, ({ lesson }) => lesson?.durationMin ?? 0);
  return (
    <>
      <ClinicianNote answers={answers} />
      {minutes > 0 && <Text style={text.eyebrow}>{minutes} minutes in all</Text>}
      {week.map(({ weekday, title, lesson, isOptional }, index) => {
        const detail = joinFacts(
          WEEKDAYS[weekday],
          lesson && `${lesson.durationMin} min`,
          isOptional ? 'Optional' : lesson && describeEquipment(lesson.equipment),
        );
        return isOptional ? (
          <Row key={weekday} leading={<Disc icon={Plus} />} title={title} detail={detail} />
        ) : (
          <TrainingDayRow key={weekday} number={index + 1} title={title} detail={detail} />
        );
      })}
    </>
  );
}

const STEPS = [
  ...QUESTIONS,
  {
    title: 'Your week',
    intro: 'The four-day method, fitted to you. Start it when you’re ready.',
    Answers: WeekPreview,
  },
];

export function OnboardingScreen() {
  const { auth } = useServices();
  const { form, index, isLast, goOn, goBack } = useOnboarding(STEPS);
  const { title, intro, Answers, Note } = STEPS[index];
  useHardwareBack(goBack);

  return (
    <Page
      key={index}
      width="form"
      footer={
        <>
          {Note && <Note form={form} />}
          <FieldError message={form.failure} />
          <Button label={isLast ? 'Looks good' : 'Continue'} busy={form.busy} onPress={goOn} />
        </>
      }
    >
      <View style={styles.progress}>
        {goBack ? (
          <RoundButton icon={ChevronLeft} label="Back" onPress={goBack} />
        ) : (
          <RoundButton icon={LogOut} label="Sign out" onPress={auth.signOut} />
        )}
        <View style={styles.steps}>
          {QUESTIONS.map(({ label }, step) => (
            <View key={label} style={[styles.step, step <= index && styles.reached]} />
          ))}
        </View>
      </View>
      <PageTitle
        eyebrow={isLast ? 'A preview' : `Step ${index + 1} of ${QUESTIONS.length}`}
        title={title}
        intro={intro}
      />
      <Answers form={form} />
    </Page>
  );
}

const styles = StyleSheet.create({
  progress: { ...arrange.row, gap: spacing.md },
  steps: { ...arrange.row, ...arrange.fill, gap: spacing.xs },
  step: { flex: 1, height: 5, borderRadius: radius.pill, backgroundColor: colors.border },
  reached: { backgroundColor: colors.accent },
});
