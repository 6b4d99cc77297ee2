import { WEEKDAYS } from '@fourte/rules/days';
import { sumOf } from '@fourte/rules/numbers';
import { describeEquipment } from '@fourte/rules/vocabulary';
import { previewWeek } from '@fourte/rules/weekPreview';
import Plus from 'lucide-react-native/icons/plus';
import { Text } from 'react-native';
import { ClinicianNote } from '@/shared/components/ClinicianNote';
import { Disc } from '@/shared/components/Disc';
import { Row } from '@/shared/components/Row';
import { TrainingDayRow } from '@/shared/components/TrainingDayRow';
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
