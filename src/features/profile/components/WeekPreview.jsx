import { WEEKDAYS } from '@fourte/rules/basics/days';
import { sumOf } from '@fourte/rules/basics/numbers';
import { lifeStageOf } from '@fourte/rules/profile/lifeStage';
import { suggestedProgram } from '@fourte/rules/programs/choose';
import { previewProgramWeek, previewWeek } from '@fourte/rules/programs/weekPreview';
import { describeEquipment } from '@fourte/rules/vocabulary';
import Plus from '@lucide/icons/icons/plus';
import { Text } from 'react-native';
import { Row } from '@/shared/components/controls/Row';
import { Disc } from '@/shared/components/display/Disc';
import { ClinicianNote } from '@/shared/components/training/ClinicianNote';
import { TrainingDayRow } from '@/shared/components/training/TrainingDayRow';
import { useToday } from '@/shared/hooks/useToday';
import { useClasses } from '@/shared/state/useCatalog';
import { usePrograms } from '@/shared/state/usePrograms';
import { text } from '@/shared/theme';
import { joinFacts } from '@/shared/utils/format';
import { firstProfile } from '../hooks/useOnboarding';

function firstWeek(profile, programs, classesById) {
  const program = suggestedProgram(programs, { profile, enrollments: [], classesById });
  if (program?.lifeStage) {
    return {
      intro: `${program.title} is made for where you are. Start it when you’re ready.`,
      week: previewProgramWeek(profile, program, classesById),
    };
  }
  if (lifeStageOf(profile).phase === 'recovery') {
    return { intro: 'Rest and gentle recovery classes come first. The method can wait.', week: [] };
  }
  return {
    intro: 'The four-day method, fitted to you. Start it when you’re ready.',
    week: previewWeek(profile, program, classesById),
  };
}

/** The first week of the program that Today will offer for her answers. */
export function WeekPreview({ form }) {
  const answers = form.getValues();
  const profile = { ...firstProfile(answers), today: useToday() };
  const { intro, week } = firstWeek(profile, usePrograms().programs, useClasses().classesById);
  const totalMinutes = sumOf(week, ({ minutes }) => minutes);
  return (
    <>
      <Text style={text.secondary}>{intro}</Text>
      <ClinicianNote answers={answers} />
      {totalMinutes > 0 && <Text style={text.eyebrow}>{totalMinutes} minutes in all</Text>}
      {week.map(({ weekday, dayIndex, title, lesson, minutes, isOptional }, index) => {
        const when = weekday ? WEEKDAYS[weekday] : `Day ${dayIndex}`;
        const detail = joinFacts(
          when,
          lesson && `${minutes} min`,
          isOptional ? 'Optional' : lesson && describeEquipment(lesson.equipment),
        );
        return isOptional ? (
          <Row key={when} leading={<Disc icon={Plus} />} title={title} detail={detail} />
        ) : (
          <TrainingDayRow
            key={when}
            number={weekday ? index + 1 : dayIndex}
            title={title}
            detail={detail}
          />
        );
      })}
    </>
  );
}
