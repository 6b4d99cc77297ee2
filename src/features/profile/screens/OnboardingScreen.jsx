import ChevronLeft from '@lucide/icons/icons/chevron-left';
import LogOut from '@lucide/icons/icons/log-out';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/shared/components/controls/Button';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Page } from '@/shared/components/layout/Page';
import { PageTitle } from '@/shared/components/layout/PageTitle';
import { useBackButton } from '@/shared/hooks/useBackButton';
import { useServices } from '@/shared/state/useServices';
import { arrange, colors, radius, spacing } from '@/shared/theme';
import { WeekPreview } from '../components/WeekPreview';
import { useOnboarding } from '../hooks/useOnboarding';
import { QUESTIONS } from '../questions';

const STEPS = [...QUESTIONS, { title: 'Your week', Answers: WeekPreview }];

export function OnboardingScreen() {
  const { auth } = useServices();
  const { form, index, isLast, goOn, goBack } = useOnboarding(STEPS);
  const { title, intro, Answers, Note } = STEPS[index];
  useBackButton(goBack);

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
