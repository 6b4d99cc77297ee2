import { unitSystemOf } from '@fourte/rules/basics/units';
import { answersOf, storedAnswers } from '@fourte/rules/profile/trainingAnswers';
import { USUAL_WEEKDAYS } from '@fourte/rules/programs/schedule';
import { trainingAnswersSchema } from '@fourte/rules/schemas/profile';
import { getLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { reportProblem } from '@/services/reportProblem';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { useDeviceValue } from '@/shared/state/useDeviceValue';
import { useProfile } from '@/shared/state/useProfile';

const emptyProfile = () => ({
  goal: null,
  level: null,
  equipment: [],
  dumbbellsKg: [],
  units: unitSystemOf(getLocales()[0].regionCode),
  daysPerWeek: 4,
  weekdays: USUAL_WEEKDAYS[4],
  goEasyOn: [],
});

// A draft from before life stages were asked has the shape of a stored profile.
const answersFrom = (draft) =>
  draft?.answers.lifeStage ? draft.answers : answersOf({ ...emptyProfile(), ...draft?.answers });

/** The profile that onboarding's answers make. */
export const firstProfile = (answers) => ({
  ...storedAnswers(answers),
  dumbbellsKg: answers.equipment.includes('dumbbells') ? answers.dumbbellsKg : [],
  answeredLifeStage: true,
});

/** Her way through `steps`. Her place and her answers stay on the device until the last step saves them. */
export function useOnboarding(steps) {
  const { changeProfile } = useProfile();
  const [draft, setDraft] = useDeviceValue('onboarding');
  const [index, setIndex] = useState(draft?.index ?? 0);
  const form = useSchemaForm({
    schema: trainingAnswersSchema,
    defaultValues: answersFrom(draft),
    async onSubmit(answers) {
      await changeProfile(firstProfile(answers));
      await setDraft(undefined);
    },
  });

  const { subscribe, getValues, clearErrors } = form;
  useEffect(() => {
    const keep = (answers) => setDraft({ index, answers }).catch(reportProblem);
    keep(getValues());
    return subscribe({
      formState: { values: true },
      callback({ values, type }) {
        if (type !== 'change') return;
        keep(values);
        clearErrors();
      },
    });
  }, [index, subscribe, getValues, clearErrors, setDraft]);

  const isLast = index === steps.length - 1;
  async function goOn() {
    if (isLast) await form.submit();
    else if (await form.trigger(steps[index].fields)) setIndex(index + 1);
  }

  return { form, index, isLast, goOn, goBack: index > 0 ? () => setIndex(index - 1) : null };
}
