export { RemindersScreen } from './RemindersScreen';
export { SettingsScreen } from './SettingsScreen';
