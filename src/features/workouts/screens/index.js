export { ExerciseProgressScreen } from './ExerciseProgressScreen';
export { WorkoutHistoryScreen } from './WorkoutHistoryScreen';
export { WorkoutRecapScreen } from './WorkoutRecapScreen';
