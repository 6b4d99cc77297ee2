import { useMemo } from 'react';
import { useDeviceValue } from '@/shared/state/useDeviceValue';

const keyOf = (enrollment, day) =>
  `${enrollment?.id}/${day.dayIndex}/${day.slots.findIndex(({ log }) => !log)}`;

/** The classes that she has put in place of her usual ones, each for one day: another version, or an Express swap. */
export function useDayChoices() {
  const [choices, setChoices] = useDeviceValue('programDayChoices');
  return useMemo(
    () => ({
      chosenIdOf: (enrollment, day) => choices?.[keyOf(enrollment, day)],
      choose: (enrollment, day, classId) =>
        setChoices((stored) => ({ ...stored, [keyOf(enrollment, day)]: classId })),
    }),
    [choices, setChoices],
  );
}
