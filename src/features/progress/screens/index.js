export { MeasurementsScreen } from './MeasurementsScreen';
export { ProgressScreen } from './ProgressScreen';
