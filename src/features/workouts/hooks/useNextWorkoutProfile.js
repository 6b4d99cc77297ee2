import { profileAtNextWorkout } from '@fourte/rules/programs/nextWorkout';
import { useAgenda } from '@/shared/state/useAgenda';
import { useWorkoutLogs } from '@/shared/state/useWorkoutLogs';

export const useNextWorkoutProfile = () => profileAtNextWorkout(useAgenda(), useWorkoutLogs().logs);
