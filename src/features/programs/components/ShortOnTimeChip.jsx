import { expressSwapFor } from '@fourte/rules/classes/recommend';
import Zap from 'lucide-react-native/icons/zap';
import { useMemo } from 'react';
import { Chip } from '@/shared/components/controls/Chip';
import { FieldError } from '@/shared/components/forms/FieldError';
import { useAction } from '@/shared/hooks/useAction';
import { useClasses } from '@/shared/state/useCatalog';
import { useProfile } from '@/shared/state/useProfile';
import { useDayChoices } from '../hooks/useDayChoices';

/** Swaps a day's next class for an Express one, and back. It shows only where there is one to swap in. */
export function ShortOnTimeChip({ enrollment, day, lesson }) {
  const { classes } = useClasses();
  const { profile } = useProfile();
  const choose = useAction(useDayChoices().choose);
  const isSwapped = !day.slots.some(({ classIds }) => classIds.includes(lesson.id));
  // On a day that she does without her equipment, the swap does without it too.
  const swap = useMemo(
    () =>
      expressSwapFor(lesson, classes, {
        ...profile,
        equipment: lesson.equipment.filter((item) => profile.equipment.includes(item)),
      }),
    [lesson, classes, profile],
  );
  if (!isSwapped && !swap) return null;
  return (
    <>
      <Chip
        icon={Zap}
        label="Short on time"
        selected={isSwapped}
        onPress={() => choose.run(enrollment, day, isSwapped ? undefined : swap.id)}
      />
      <FieldError message={choose.failure} />
    </>
  );
}
