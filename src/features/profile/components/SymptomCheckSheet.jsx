import { useState } from 'react';
import { Text, View } from 'react-native';
import { toggled } from '@/lib/lists';
import { Button } from '@/shared/components/controls/Button';
import { OptionRow } from '@/shared/components/controls/OptionRow';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Sheet } from '@/shared/components/sheets/Sheet';
import { Notice } from '@/shared/components/status/Notice';
import { STOP_SIGNS } from '@/shared/copy/lifeStages';
import { useAction } from '@/shared/hooks/useAction';
import { useProfile } from '@/shared/state/useProfile';
import { arrange, text } from '@/shared/theme';
import { useCheckInSnooze } from '../hooks/useCheckInSnooze';

/** What stands between her and jumping after a birth. Her symptoms are never stored. */
export function SymptomCheckSheet({ onClose }) {
  const { changeProfile } = useProfile();
  const { snooze } = useCheckInSnooze();
  // Null until she answers, so that "None of these" is her own word.
  const [symptoms, setSymptoms] = useState(null);
  const hasSymptoms = symptoms?.length > 0;
  const finish = useAction(async () => {
    if (hasSymptoms) await snooze();
    else await changeProfile({ resumedImpact: true, removed: { goEasyOn: ['postpartum'] } });
    onClose();
  });

  function toggle(sign) {
    const next = toggled(symptoms ?? [], sign);
    setSymptoms(next.length > 0 ? next : null);
  }

  return (
    <Sheet
      title="Symptom check"
      onClose={onClose}
      footer={
        <>
          {hasSymptoms && (
            <Notice message="A clinician or pelvic floor therapist can help with this. See one before you add jumping or strong abdominal work." />
          )}
          <FieldError message={finish.failure} />
          <Button
            label={hasSymptoms ? 'Keep going easy' : 'Bring them back'}
            disabled={!symptoms}
            onPress={finish.run}
          />
        </>
      }
    >
      <Text style={text.secondary}>
        Before you bring back jumping and strong abdominal work: have you noticed any of these, in a
        workout or in daily life?
      </Text>
      <View role="group" aria-label="Symptoms" style={arrange.stack}>
        {STOP_SIGNS.after_birth.signs.map((sign) => (
          <OptionRow
            key={sign}
            role="checkbox"
            title={sign}
            selected={hasSymptoms && symptoms.includes(sign)}
            onPress={() => toggle(sign)}
          />
        ))}
        <OptionRow
          role="checkbox"
          title="None of these"
          selected={symptoms?.length === 0}
          onPress={() => setSymptoms(symptoms?.length === 0 ? null : [])}
        />
      </View>
    </Sheet>
  );
}
