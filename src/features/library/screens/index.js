export { ClassDetailScreen } from './ClassDetailScreen';
export { LibraryScreen } from './LibraryScreen';
