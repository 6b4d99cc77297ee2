import { historiesByExercise } from '@fourte/rules/loads/history';
import { oncePer } from '@/lib/oncePer';
import { useWorkoutLogs } from './useWorkoutLogs';

export const historiesOf = oncePer(historiesByExercise);

export const useExerciseHistories = () => historiesOf(useWorkoutLogs().logs);
