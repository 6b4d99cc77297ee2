export { EditProfileScreen } from './EditProfileScreen';
export { RemindersScreen } from './RemindersScreen';
export { SettingsScreen } from './SettingsScreen';
