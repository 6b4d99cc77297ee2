import { WEEKDAYS } from '@fourte/rules/basics/days';
import { sumOf } from '@fourte/rules/basics/numbers';
import { previewWeek } from '@fourte/rules/programs/weekPreview';
import { describeEquipment } from '@fourte/rules/vocabulary';
import Plus from 'lucide-react-native/icons/plus';
import { Text } from 'react-native';
import { Row } from '@/shared/components/controls/Row';
import { Disc } from '@/shared/components/display/Disc';
import { ClinicianNote } from '@/shared/components/training/ClinicianNote';
import { TrainingDayRow } from '@/shared/components/training/TrainingDayRow';
import { useClasses } from '@/shared/state/useCatalog';
import { usePrograms } from '@/shared/state/usePrograms';
import { text } from '@/shared/theme';
import { dotted } from '@/shared/utils/format';

export function WeekPreview({ form }) {
  const answers = form.getValues();
  const week = previewWeek(answers, usePrograms().latestBlock, useClasses().classesById);
  const minutes = sumOf(week, ({ lesson }) => lesson?.durationMin ?? 0);
  return (
    <>
      <ClinicianNote goEasyOn={answers.goEasyOn} />
      {minutes > 0 && <Text style={text.eyebrow}>{minutes} minutes in all</Text>}
      {week.map(({ weekday, title, lesson, isOptional }, index) => {
        const detail = dotted(
          WEEKDAYS[weekday],
          lesson && `${lesson.durationMin} min`,
          isOptional ? 'Optional' : lesson && describeEquipment(lesson.equipment),
        );
        return isOptional ? (
          <Row key={weekday} leading={<Disc icon={Plus} />} title={title} detail={detail} />
        ) : (
          <TrainingDayRow key={weekday} number={index + 1} title={title} detail={detail} />
        );
      })}
    </>
  );
}
