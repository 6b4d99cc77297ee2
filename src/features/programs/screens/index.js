export { MethodScreen } from './MethodScreen';
export { ProgramDetailScreen } from './ProgramDetailScreen';
export { ProgramsScreen } from './ProgramsScreen';
