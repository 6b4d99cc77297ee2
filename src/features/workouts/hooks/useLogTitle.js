import { useClasses } from '@/shared/state/useCatalog';

export function useLogTitle() {
  const { classesById } = useClasses();
  return ({ classId }) => (classId ? (classesById.get(classId)?.title ?? 'Workout') : 'Live class');
}
