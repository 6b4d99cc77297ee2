import { listOf } from '@fourte/rules/basics/text';
import { WEIGHT_UNITS } from '@fourte/rules/basics/units';
import { judgeFit } from '@fourte/rules/classes/fit';
import { dumbbellsToSetOut } from '@fourte/rules/loads/overload';
import { BODY_PARTS, DEMANDS, describeEquipment, describeLevel } from '@fourte/rules/vocabulary';
import { loadedStepsOf } from '@fourte/rules/workouts/sets';
import { Text, View } from 'react-native';
import { FigureTiles } from '@/shared/components/display/FigureTiles';
import { Card } from '@/shared/components/layout/Card';
import { ClinicianNote } from '@/shared/components/training/ClinicianNote';
import { FitNote } from '@/shared/components/training/FitNote';
import { useExerciseHistories } from '@/shared/state/useExerciseHistories';
import { useTrainingProfile } from '@/shared/state/useTrainingProfile';
import { useWorkoutLogs } from '@/shared/state/useWorkoutLogs';
import { text } from '@/shared/theme';
import { joinFacts, formatDay } from '@/shared/utils/format';

function describeSetUp(lesson, personal, histories, profile) {
  const steps = personal?.moves ?? [];
  const lifts = personal ? loadedStepsOf(personal, histories, profile) : [];
  const { show, symbol } = WEIGHT_UNITS[profile.units];
  const weights = dumbbellsToSetOut(lifts, histories, profile).map((kg) => String(show(kg)));
  const things = {
    bands: 'a band',
    dumbbells: weights.length > 0 ? `your ${listOf(weights)} ${symbol} dumbbells` : 'dumbbells',
  };
  const needed = new Set(
    steps.length > 0 ? steps.flatMap(({ move }) => move.equipment) : lesson.equipment,
  );
  return listOf(['A mat', ...[...needed].map((item) => things[item])]);
}

/** @param [props.personal] - Her version of the class, once its moves have loaded. */
export function ClassOverview({ lesson, personal, children }) {
  const profile = useTrainingProfile();
  const histories = useExerciseHistories();
  const lastLog = useWorkoutLogs()
    .logs.filter(({ classId }) => classId === lesson.id)
    .at(-1);
  const demands = (lesson.demands ?? [...new Set(lesson.moveDemands.flat())]).map(
    (demand) => DEMANDS[demand],
  );
  const facts = {
    Works: lesson.bodyParts.map((part) => BODY_PARTS[part]).join(', '),
    'You’ll need': describeSetUp(lesson, personal, histories, profile),
    'As filmed': demands.length > 0 && `Includes ${listOf(demands)}`,
    // A class that was downloaded before captions existed doesn't say.
    Captions: { true: 'Available', false: 'None for this class' }[lesson.hasCaptions],
    'Your last time':
      lastLog &&
      joinFacts(formatDay(lastLog.day), `${lastLog.minutes} min`, `Effort ${lastLog.rpe}/10`),
  };

  return (
    <>
      <FigureTiles
        figures={[
          { value: `${(personal ?? lesson).durationMin} min`, label: 'Length' },
          { value: describeLevel(lesson), label: 'Level' },
          {
            value: lesson.equipment.length > 0 ? describeEquipment(lesson.equipment) : 'None',
            label: 'Equipment',
          },
        ]}
      />
      <FitNote fit={judgeFit(lesson, profile)} />
      <Text style={text.body}>{lesson.description}</Text>
      {children}
      <Card>
        {Object.entries(facts)
          .filter(([, fact]) => fact)
          .map(([label, fact]) => (
            <View key={label}>
              <Text style={text.eyebrow}>{label}</Text>
              <Text style={text.body}>{fact}</Text>
            </View>
          ))}
      </Card>
      <ClinicianNote />
    </>
  );
}
