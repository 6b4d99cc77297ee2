export { TodayScreen } from './screens/TodayScreen';
