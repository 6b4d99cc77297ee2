export { ReminderOffer } from './components/ReminderOffer';
export { useTrainingReminders } from './hooks/useTrainingReminders';
