export { AddToCalendarButton } from './components/AddToCalendarButton';
