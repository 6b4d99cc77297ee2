import { toClockSec, secondsOf } from '@fourte/rules/classes/classLength';
import Check from '@lucide/icons/icons/check';
import Play from '@lucide/icons/icons/play';
import { useNavigation } from '@react-navigation/native';
import { Row } from '@/shared/components/controls/Row';
import { Disc } from '@/shared/components/display/Disc';
import { useWorkoutDrafts } from '@/shared/state/useWorkoutDrafts';
import { colorOfWorkout, highlight } from '@/shared/theme';
import { formatSeconds } from '@/shared/utils/format';
import { todaysLessonOf } from '../utils/scheduledLessons';

function describeDraft({ liveSessionId, title, hasEnded, positionSec, parts }) {
  if (liveSessionId) return { title: `Log ${title}`, detail: 'A live class that you joined' };
  if (hasEnded) return { title: `Log ${title}`, detail: 'You finished this class' };
  return {
    title: `Resume ${title}`,
    detail: `At ${formatSeconds(toClockSec({ parts }, positionSec))} of ${formatSeconds(secondsOf(parts))}`,
  };
}

/** The workouts that she left unfinished today, or on `earlier` days. Her planned one is resumed from its card. */
export function ResumeRows({ agenda, earlier = false }) {
  const navigation = useNavigation();
  const todaysId = todaysLessonOf(agenda)?.id;
  const open = ({ classId, liveSessionId }) =>
    classId
      ? navigation.navigate('Player', { classId })
      : navigation.navigate('LiveLog', { liveSessionId });
  const isEarlier = (day) => day !== agenda.today;
  return useWorkoutDrafts()
    .filter(({ classId, day }) => classId !== todaysId && isEarlier(day) === earlier)
    .map((draft) => (
      <Row
        key={draft.classId ?? draft.liveSessionId}
        leading={
          <Disc
            icon={draft.liveSessionId || draft.hasEnded ? Check : Play}
            color={colorOfWorkout(draft.dayIndex)}
          />
        }
        {...describeDraft(draft)}
        style={highlight(colorOfWorkout(draft.dayIndex))}
        onPress={() => open(draft)}
      />
    ));
}
