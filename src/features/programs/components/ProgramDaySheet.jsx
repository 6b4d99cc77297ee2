import { EQUIPMENT_CHOICES } from '@fourte/rules/vocabulary';
import { useNavigation } from '@react-navigation/native';
import { Text, View } from 'react-native';
import { ChipChoice } from '@/shared/components/controls/ChipChoice';
import { FieldError } from '@/shared/components/forms/FieldError';
import { Section } from '@/shared/components/layout/Section';
import { Sheet } from '@/shared/components/sheets/Sheet';
import { ClassCard } from '@/shared/components/training/ClassCard';
import { PlayButton } from '@/shared/components/training/PlayButton';
import { useAction } from '@/shared/hooks/useAction';
import { useClassViewer } from '@/shared/hooks/useClassViewer';
import { usePlayClass } from '@/shared/hooks/usePlayClass';
import { arrange, text } from '@/shared/theme';
import { useDayChoices } from '../hooks/useDayChoices';
import { describeDay, programDayOf } from '../utils/programWords';
import { ShortOnTimeChip } from './ShortOnTimeChip';

/** A day's classes. While she is enrolled, she can start it out of order, or change its class for this once. */
export function ProgramDaySheet({ program, enrollment, day, onClose }) {
  const navigation = useNavigation();
  const viewer = useClassViewer();
  const play = usePlayClass();
  const choose = useAction(useDayChoices().choose);
  const programDay = programDayOf(enrollment, day);
  const next = enrollment?.state === 'active' ? day.nextLesson : undefined;

  function open({ id }) {
    onClose();
    navigation.navigate('ClassDetail', { classId: id, ...programDay });
  }

  function start() {
    onClose();
    play(next, programDay);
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
      {day.lessons.map(({ lesson, isDone }, slot) => (
        <ClassCard key={slot} lesson={lesson} viewer={{ ...viewer, open, isDone: () => isDone }} />
      ))}
      {next && (
        <Section title="For this day only">
          {day.versions && (
            <ChipChoice
              label="Version"
              options={EQUIPMENT_CHOICES}
              value={Object.keys(EQUIPMENT_CHOICES).find(
                (version) => day.versions[version] === next.id,
              )}
              onChange={(version) => choose.run(enrollment, day, day.versions[version])}
            />
          )}
          <FieldError message={choose.failure} />
          <View style={arrange.wrap}>
            <ShortOnTimeChip enrollment={enrollment} day={day} lesson={next} />
          </View>
        </Section>
      )}
    </Sheet>
  );
}
