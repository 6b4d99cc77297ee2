import { programToSwitchTo } from '@fourte/rules/programs/choose';
import Heart from '@lucide/icons/icons/heart';
import { useNavigation } from '@react-navigation/native';
import { Row } from '@/shared/components/controls/Row';
import { usePrograms } from '@/shared/state/usePrograms';

/** Points a member who is pregnant, or has just given birth, from another program to the one made for her. */
export function StageProgramRow({ agenda }) {
  const navigation = useNavigation();
  const program = programToSwitchTo(usePrograms().programs, agenda);
  if (!program) return null;
  return (
    <Row
      icon={Heart}
      title={program.title}
      detail="A program made for where you are now"
      onPress={() => navigation.navigate('ProgramDetail', { programId: program.id })}
    />
  );
}
