import { useNavigation } from '@react-navigation/native';
import { Row } from '@/shared/components/controls/Row';
import { describeStanding, nameOf } from '../utils/programWords';
import { ComingBlockRow } from './ComingBlockRow';

export function BlockList({ blocks, agenda }) {
  const navigation = useNavigation();
  return blocks.map((block) => {
    if (!block.released) return <ComingBlockRow key={block.id} block={block} />;
    const enrollment = agenda.enrollmentIn(block);
    return (
      <Row
        key={block.id}
        title={nameOf(block)}
        detail={enrollment ? describeStanding(enrollment) : 'Open any time'}
        onPress={() => navigation.push('ProgramDetail', { programId: block.id })}
      />
    );
  });
}
