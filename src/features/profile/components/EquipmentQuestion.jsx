import { EQUIPMENT_CHOICES } from '@fourte/rules/vocabulary';
import Dumbbell from '@lucide/icons/icons/dumbbell';
import Loop from '@lucide/icons/icons/infinity';
import PersonStanding from '@lucide/icons/icons/person-standing';
import { AnswerList } from './AnswerList';
import { DumbbellPicker } from './DumbbellPicker';

const DETAILS = {
  none: { icon: PersonStanding, detail: 'Just you and a mat' },
  bands: { icon: Loop, detail: 'Loops or long bands' },
  dumbbells: { icon: Dumbbell, detail: 'Any weight counts' },
};

export function EquipmentQuestion({ form: { control } }) {
  return (
    <AnswerList
      control={control}
      name="equipment"
      label="Equipment"
      titles={EQUIPMENT_CHOICES}
      details={DETAILS}
      followUps={{ dumbbells: <DumbbellPicker control={control} /> }}
    />
  );
}
