import { addDays } from '@fourte/rules/basics/days';
import { LIFE_STAGES } from '@fourte/rules/profile/answers';
import { RECOVERY_WEEKS } from '@fourte/rules/profile/lifeStage';
import { useController, useWatch } from 'react-hook-form';
import { Text } from 'react-native';
import { Button } from '@/shared/components/controls/Button';
import { OptionRow } from '@/shared/components/controls/OptionRow';
import { FormDayField } from '@/shared/components/forms/FormDayField';
import { Card } from '@/shared/components/layout/Card';
import { ClinicianNote } from '@/shared/components/training/ClinicianNote';
import { StopSigns } from '@/shared/components/training/StopSigns';
import { useToday } from '@/shared/hooks/useToday';
import { text } from '@/shared/theme';
import { AnswerList } from './AnswerList';

const FURTHEST_DUE_DAYS = 300;

const TITLES = { ...LIFE_STAGES, none: 'None of these' };

const DETAILS = {
  pregnant: { detail: 'Steady weights, and classes made for pregnancy' },
  after_birth: { detail: 'A gentle return, one stage at a time' },
  menopause: { detail: 'Strength first, for your muscles and bones' },
  none: {},
};

function YesOrNo({ control, name, title }) {
  const { field } = useController({ control, name });
  return (
    <OptionRow
      role="checkbox"
      title={title}
      selected={field.value}
      onPress={() => field.onChange(!field.value)}
    />
  );
}

function PregnancyAnswers({ control }) {
  const today = useToday();
  const { field: dueDate } = useController({ control, name: 'dueDate' });
  return (
    <Card>
      <FormDayField
        control={control}
        name="dueDate"
        label="Due date (optional)"
        latest={addDays(today, FURTHEST_DUE_DAYS)}
      />
      {dueDate.value && (
        <Button variant="quiet" label="Clear the date" onPress={() => dueDate.onChange(null)} />
      )}
      <StopSigns stage="pregnant" />
    </Card>
  );
}

function BirthAnswers({ control }) {
  const today = useToday();
  const birthDate = useWatch({ control, name: 'birthDate' });
  const isRecent = birthDate > addDays(today, -7 * RECOVERY_WEEKS);
  return (
    <Card>
      <FormDayField control={control} name="birthDate" label="Day of the birth" latest={today} />
      <Text style={text.caption}>A rough date is fine. It sets how fast we ease you back in.</Text>
      <YesOrNo control={control} name="hadCesarean" title="It was a cesarean" />
      {isRecent && (
        <YesOrNo control={control} name="hadPostnatalCheck" title="I’ve had my postnatal check" />
      )}
      <StopSigns stage="after_birth" />
    </Card>
  );
}

export function LifeStageQuestion({ form: { control } }) {
  return (
    <AnswerList
      control={control}
      name="lifeStage"
      label="Life stage"
      titles={TITLES}
      details={DETAILS}
      followUps={{
        pregnant: <PregnancyAnswers control={control} />,
        after_birth: <BirthAnswers control={control} />,
      }}
    />
  );
}

export function LifeStageNote({ form: { control } }) {
  return <ClinicianNote answers={{ lifeStage: useWatch({ control, name: 'lifeStage' }) }} />;
}
