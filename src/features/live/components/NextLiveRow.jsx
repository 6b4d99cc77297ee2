import { nextLiveSession } from '@fourte/rules/live/live';
import Radio from '@lucide/icons/icons/radio';
import { useNavigation } from '@react-navigation/native';
import { Row } from '@/shared/components/controls/Row';
import { useServerNow } from '@/shared/hooks/useServerNow';
import { useLiveSchedule } from '@/shared/state/useLiveSchedule';
import { useWorkoutLogs } from '@/shared/state/useWorkoutLogs';
import { describeStart } from '../utils/describeStart';

/** The class that is on now or next, and always the way to the schedule. */
export function NextLiveRow() {
  const navigation = useNavigation();
  const now = useServerNow(1000);
  const { logs } = useWorkoutLogs();
  const next = nextLiveSession(useLiveSchedule().data ?? [], logs, now);
  return (
    <Row
      icon={Radio}
      title={next ? `Live: ${next.title}` : 'Live classes'}
      detail={next ? describeStart(next, now) : 'Schedule and replays'}
      onPress={() => navigation.navigate('Live')}
    />
  );
}
