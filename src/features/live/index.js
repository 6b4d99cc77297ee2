export { NextLiveRow } from './components/NextLiveRow';
export { useLiveSchedule } from './hooks/useLiveSchedule';
