import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { Disc } from '@/shared/components/Disc';
import { Row } from '@/shared/components/Row';
import { useWorkoutDrafts } from '@/shared/state/useWorkoutDrafts';
import { colorOfWorkout, highlight } from '@/shared/theme';
import { formatSeconds } from '@/shared/utils/format';

export function ResumeRows() {
  const navigation = useNavigation();
  return useWorkoutDrafts().map(
    ({ id, classId, liveSessionId, title, positionSec, durationMin, dayIndex }) => (
      <Row
        key={id}
        leading={<Disc icon={Play} color={colorOfWorkout(dayIndex)} />}
        title={`${classId ? 'Resume' : 'Log'} ${title}`}
        detail={
          classId
            ? `At ${formatSeconds(positionSec)} of ${formatSeconds(durationMin * 60)}`
            : 'A live class that you joined'
        }
        style={highlight(colorOfWorkout(dayIndex))}
        onPress={() =>
          classId
            ? navigation.navigate('Player', { classId })
            : navigation.navigate('LiveLog', { liveSessionId })
        }
      />
    ),
  );
}
