import { DEMANDS_TO_AVOID, describeDemands } from '@fourte/rules/classes/demands';
import { GO_EASY_CHOICES } from '@fourte/rules/vocabulary';
import { useWatch } from 'react-hook-form';
import { ClinicianNote } from '@/shared/components/training/ClinicianNote';
import { AnswerList } from './AnswerList';

// Pregnancy is asked with her life stage.
const { pregnancy, ...TITLES } = GO_EASY_CHOICES;

const DETAILS = Object.fromEntries(
  Object.entries(DEMANDS_TO_AVOID).map(([choice, demands]) => [
    choice,
    { detail: `Other moves instead of ${describeDemands(demands, 'and')}` },
  ]),
);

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
