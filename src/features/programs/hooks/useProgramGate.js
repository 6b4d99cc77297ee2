import { useNavigation } from '@react-navigation/native';
import { useAction } from '@/shared/hooks/useAction';
import { useClassViewer } from '@/shared/hooks/useClassViewer';
import { useClasses } from '@/shared/state/useCatalog';

/** An action that opens the Paywall if any of a program's classes is locked, and otherwise does `work`. */
export function useProgramGate(program, work) {
  const navigation = useNavigation();
  const { isLocked } = useClassViewer();
  const { classesById } = useClasses();
  return useAction(() => {
    const lessons = program.days.flatMap(({ classIds }) =>
      classIds.flatMap((id) => classesById.get(id) ?? []),
    );
    return lessons.some(isLocked) ? navigation.navigate('Paywall') : work();
  });
}
