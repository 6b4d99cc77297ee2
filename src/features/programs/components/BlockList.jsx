import { enrollmentIn } from '@fourte/rules/programs/enrollments';
import { useNavigation } from '@react-navigation/native';
import { Row } from '@/shared/components/controls/Row';
import { describeStanding, nameOf } from '../utils/programWords';
import { ComingBlockRow } from './ComingBlockRow';

export function BlockList({ blocks, agenda }) {
  const navigation = useNavigation();
  return blocks.map((block) => {
    if (!block.released) return <ComingBlockRow key={block.id} block={block} />;
    const enrollment = enrollmentIn(block, agenda.enrollments);
    return (
      <Row
        key={block.id}
        title={nameOf(block)}
        detail={enrollment ? describeStanding(enrollment) : (block.whatsNew ?? 'Open any time')}
        onPress={() => navigation.push('ProgramDetail', { programId: block.id })}
      />
    );
  });
}
