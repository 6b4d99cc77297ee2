import Archive from '@lucide/icons/icons/archive';
import { useNavigation } from '@react-navigation/native';
import { useBrowseActions } from '../../hooks/useBrowseActions';
import { useClasses } from '../../state/useCatalog';
import { EmptyCard } from '../status/EmptyCard';

/** Says what became of a class, and leads to its replacement or to the Library. */
export function WithdrawnClassCard({ withdrawn }) {
  const navigation = useNavigation();
  const browse = useBrowseActions();
  const replacement = useClasses().classesById.get(withdrawn.replacementId);
  const action = replacement
    ? {
        label: `Try ${replacement.title}`,
        onPress: () => navigation.replace('ClassDetail', { classId: replacement.id }),
      }
    : browse.classes;
  return (
    <EmptyCard
      icon={Archive}
      title="The instructor has taken this class down"
      message="Any workouts that you did with it stay in your history."
      action={action}
    />
  );
}
