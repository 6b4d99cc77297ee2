import { lessonsOfDay } from '@fourte/rules/programs/agenda';
import { isUnderWay, programDayOf } from '@fourte/rules/programs/enrollments';
import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { Text, View } from 'react-native';
import { Chip } from '@/shared/components/controls/Chip';
import { Sheet } from '@/shared/components/sheets/Sheet';
import { ClassCard } from '@/shared/components/training/ClassCard';
import { PlayButton } from '@/shared/components/training/PlayButton';
import { useClassViewer } from '@/shared/hooks/useClassViewer';
import { usePlayClass } from '@/shared/hooks/usePlayClass';
import { useWithdrawnClasses } from '@/shared/state/useCatalog';
import { arrange, text } from '@/shared/theme';
import { describeDay } from '../utils/programWords';
import { workoutLinkOf } from '../utils/workoutLink';
import { StandIns } from './OtherClasses';
import { WorkoutSheets } from './WorkoutSheets';

/** What became of a slot's own class, where `lesson` is its replacement or there is none. */
function SlotNote({ slot, lesson }) {
  const withdrawn = useWithdrawnClasses();
  const former = slot.classIds
    .flatMap((id) => withdrawn.get(id) ?? [])
    .find(({ replacementId }) => !lesson || replacementId === lesson.id);
  if (lesson && !former) return null;
  return (
    <Text style={text.secondary}>
      {former
        ? `The instructor has taken ${former.title} down${lesson ? ', and chose this class in its place' : ''}.`
        : 'This class isn’t available right now.'}
    </Text>
  );
}

/** A day's classes. While her program is active or paused, she can start it out of order, or adjust it. */
export function ProgramDaySheet({ program, enrollment, day, agenda, onClose }) {
  const navigation = useNavigation();
  const viewer = useClassViewer();
  const play = usePlayClass();
  const [sheet, setSheet] = useState(null);
  const programDay = programDayOf(enrollment, day);
  const isOpen = isUnderWay(enrollment) && !day.restDay && !day.isDone;
  const workout = agenda.workoutOf(enrollment, day);
  const next = isOpen ? workout.lesson : undefined;

  function open(lesson) {
    const left = workout.left.filter((each) => each.lesson === lesson);
    const link =
      isOpen && left.length > 0
        ? workoutLinkOf({ ...workout, lesson, left }, agenda.profile)
        : programDay;
    onClose();
    navigation.navigate('ClassDetail', { classId: lesson.id, ...link });
  }

  function start() {
    onClose();
    play(next, workoutLinkOf(workout, agenda.profile));
  }

  if (sheet) {
    return (
      <WorkoutSheets
        sheet={sheet}
        workout={workout}
        agenda={agenda}
        onChange={(other) => (other ? setSheet(other) : onClose())}
      />
    );
  }
  return (
    <Sheet
      title={day.title ?? describeDay(program, day)}
      onClose={onClose}
      footer={next && <PlayButton lesson={next} label="Start workout" onPress={start} />}
    >
      {Boolean(day.title) && <Text style={text.eyebrow}>{describeDay(program, day)}</Text>}
      {day.restDay && (
        <Text style={text.secondary}>No workout on this day. Rest is when you get stronger.</Text>
      )}
      {lessonsOfDay(day, agenda.profile, agenda.classesById).map(
        ({ lesson, isDone, minutes }, slot) => (
          <Fragment key={slot}>
            {lesson && (
              <ClassCard
                lesson={lesson}
                minutes={minutes}
                viewer={{ ...viewer, open, isDone: () => isDone }}
              />
            )}
            <SlotNote slot={day.slots[slot]} lesson={lesson} />
          </Fragment>
        ),
      )}
      {isOpen && !next && <StandIns workout={workout} onLeave={onClose} />}
      {next && (
        <View style={arrange.wrap}>
          <Chip label="Adjust today" onPress={() => setSheet('adjust')} />
          {agenda.schedule.some((entry) => entry.day === day) && (
            <Chip label="Move to another day" onPress={() => setSheet('move')} />
          )}
        </View>
      )}
    </Sheet>
  );
}
