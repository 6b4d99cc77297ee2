import { DEMANDS_TO_AVOID, describeDemands } from '@fourte/rules/classes/demands';
import { GO_EASY_CHOICES } from '@fourte/rules/vocabulary';
import { useWatch } from 'react-hook-form';
import { ClinicianNote } from '@/shared/components/training/ClinicianNote';
import { AnswerList } from './AnswerList';

const DETAILS = Object.fromEntries(
  Object.entries(DEMANDS_TO_AVOID).map(([choice, demands]) => [
    choice,
    { detail: `Swaps for ${describeDemands(demands)}` },
  ]),
);

export function GoEasyQuestion({ form: { control } }) {
  return (
    <>
      <AnswerList
        control={control}
        name="goEasyOn"
        label="Go easy on"
        titles={GO_EASY_CHOICES}
        details={DETAILS}
      />
      <ClinicianNote goEasyOn={useWatch({ control, name: 'goEasyOn' })} />
    </>
  );
}
