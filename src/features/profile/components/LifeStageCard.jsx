import { addDays } from '@fourte/rules/basics/days';
import { countOf } from '@fourte/rules/basics/text';
import { LIFE_STAGES } from '@fourte/rules/profile/answers';
import {
  lifeStageOf,
  openLifeStageQuestion,
  POSTNATAL_CHECK_WEEKS,
  rebuildingWeeksOf,
  RECOVERY_WEEKS,
} from '@fourte/rules/profile/lifeStage';
import { LIFE_STAGE_REMOVAL } from '@fourte/rules/profile/trainingAnswers';
import Check from '@lucide/icons/icons/check';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/shared/components/controls/Button';
import { Chip } from '@/shared/components/controls/Chip';
import { Disc } from '@/shared/components/display/Disc';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Card } from '@/shared/components/layout/Card';
import { ClinicianNote } from '@/shared/components/training/ClinicianNote';
import { StopSigns } from '@/shared/components/training/StopSigns';
import { useAction } from '@/shared/hooks/useAction';
import { useProfile } from '@/shared/state/useProfile';
import { useTrainingProfile } from '@/shared/state/useTrainingProfile';
import { arrange, colors, spacing, text } from '@/shared/theme';
import { formatDay, joinFacts } from '@/shared/utils/format';

const WHAT_CHANGES = {
  pregnant:
    'Pregnancy classes come first, and your weights stay steady. Work at an effort that lets you talk.',
  menopause:
    'We’ll suggest strength classes first. Lifting helps keep muscle and bone through these years.',
};

function describeDates({ kind, weeks }, { dueDate, hadCesarean }) {
  if (kind === 'pregnant') {
    return joinFacts(
      weeks && countOf(weeks, 'week'),
      dueDate && `Due ${formatDay(dueDate, 'year')}`,
    );
  }
  if (kind !== 'after_birth') return '';
  const span = weeks > 26 ? countOf(Math.floor(weeks / 4.345), 'month') : countOf(weeks, 'week');
  return joinFacts(weeks === 0 ? 'The first week' : `${span} ago`, hadCesarean && 'Cesarean');
}

function phasesOfReturn(profile) {
  const dayAfter = (weeks) => formatDay(addDays(profile.birthDate, 7 * weeks));
  return [
    {
      phase: 'recovery',
      title: 'Recover',
      detail: `Gentle classes, with no dumbbells. Until you’ve had your check and ${POSTNATAL_CHECK_WEEKS} weeks have passed, or until ${dayAfter(RECOVERY_WEEKS)}.`,
    },
    {
      phase: 'rebuilding',
      title: 'Rebuild',
      detail: `Beginner and low-impact classes, from your lightest dumbbells. Until ${dayAfter(rebuildingWeeksOf(profile))}.`,
    },
    {
      phase: 'later',
      title: 'Get stronger',
      detail: profile.resumedImpact
        ? 'Your weights go up as usual, and jumping and strong abdominal work are back.'
        : 'Your weights go up as usual. You choose when to bring back jumping and strong abdominal work.',
    },
  ];
}

/** The three stages after a birth, and the answer that moves her on from the one that she is in. */
function StagedReturn({ profile, onChange, onSymptomCheck }) {
  const phases = phasesOfReturn(profile);
  const current = phases.findIndex(({ phase }) => phase === lifeStageOf(profile).phase);
  const nextSteps = {
    postnatalCheck: {
      label: 'I’ve had my postnatal check',
      onPress: () => onChange({ hadPostnatalCheck: true }),
    },
    symptomCheck: { label: 'Take the symptom check', onPress: onSymptomCheck },
  };
  const nextStep = profile.resumedImpact
    ? { label: 'Go easy on them again', onPress: () => onChange({ resumedImpact: false }) }
    : nextSteps[openLifeStageQuestion(profile)];
  return (
    <>
      {phases.map(({ phase, title, detail }, index) => (
        <View key={phase} style={styles.phase}>
          <Disc
            size={spacing.xl}
            number={index + 1}
            icon={index < current ? Check : undefined}
            color={index === current ? colors.lilac : undefined}
          />
          <View style={styles.phaseWords}>
            <Text style={text.label}>{joinFacts(title, index === current && 'Now')}</Text>
            {index >= current && <Text style={text.secondary}>{detail}</Text>}
          </View>
        </View>
      ))}
      {nextStep && <Button variant="secondary" {...nextStep} />}
    </>
  );
}

/** Her life stage in full. Remove asks nothing, since a pregnancy can end in loss. */
export function LifeStageCard({ onEdit, onSymptomCheck }) {
  const profile = useTrainingProfile();
  const change = useAction(useProfile().changeProfile);
  const stage = lifeStageOf(profile);
  const dates = describeDates(stage, profile);
  return (
    <Card>
      <View style={arrange.spread}>
        <View style={[arrange.tight, arrange.shrink]}>
          <Text style={text.eyebrow}>Life stage</Text>
          <Text role="heading" aria-level={2} style={text.heading}>
            {LIFE_STAGES[stage.kind]}
          </Text>
          {dates !== '' && <Text style={text.secondary}>{dates}</Text>}
        </View>
        <View style={arrange.wrap}>
          <Chip label="Change" spokenLabel="Change life stage" onPress={onEdit} />
          <Chip
            label="Remove"
            spokenLabel="Remove life stage"
            onPress={() => change.run(LIFE_STAGE_REMOVAL)}
          />
        </View>
      </View>
      <FieldError message={change.failure} />
      <ClinicianNote />
      {stage.kind === 'after_birth' ? (
        <StagedReturn profile={profile} onChange={change.run} onSymptomCheck={onSymptomCheck} />
      ) : (
        <Text style={text.body}>{WHAT_CHANGES[stage.kind]}</Text>
      )}
      <StopSigns />
    </Card>
  );
}

const styles = StyleSheet.create({
  phase: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  phaseWords: { ...arrange.fill, minHeight: spacing.xl, justifyContent: 'center' },
});
