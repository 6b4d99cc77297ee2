import { GO_EASY_CHOICES } from '@fourte/rules/vocabulary';
import { useWatch } from 'react-hook-form';
import { ClinicianNote } from '@/shared/components/training/ClinicianNote';
import { AnswerList } from './AnswerList';

// Pregnancy is asked with her life stage.
const { pregnancy, ...TITLES } = GO_EASY_CHOICES;

const DETAILS = {
  no_jumping: { detail: 'Your feet stay on the ground' },
  knees: { detail: 'No jumping, deep bends or kneeling' },
  wrists: { detail: 'No weight on your hands' },
  back: { detail: 'No swings, or bending or twisting under load' },
  shoulders: { detail: 'No overhead work or dips' },
  floor: { detail: 'Standing or seated moves only' },
  postpartum: { detail: 'No jumping, swings or strong abdominal work' },
};

export function GoEasyQuestion({ form: { control } }) {
  return (
    <AnswerList
      control={control}
      name="goEasyOn"
      label="Go easy on"
      titles={TITLES}
      details={DETAILS}
    />
  );
}

/** Stands beside the main button, where she can't miss it however far the answers scroll. */
export function PelvicFloorNote({ form: { control } }) {
  return <ClinicianNote answers={{ goEasyOn: useWatch({ control, name: 'goEasyOn' }) }} />;
}
