// All that Welcome and Today don't need. It is one chunk, because whatever two chunks share loads first.
export { EmailCodeScreen } from '@/features/account/screens/EmailCodeScreen';
export { SignInScreen } from '@/features/account/screens/SignInScreen';
export { SignUpScreen } from '@/features/account/screens/SignUpScreen';
export { CommunityScreen } from '@/features/community/screens/CommunityScreen';
export { MemberScreen } from '@/features/community/screens/MemberScreen';
export { PostScreen } from '@/features/community/screens/PostScreen';
export { DownloadsScreen } from '@/features/downloads/screens/DownloadsScreen';
export { MonitorsScreen } from '@/features/heartRate/screens/MonitorsScreen';
export { ClassDetailScreen } from '@/features/library/screens/ClassDetailScreen';
export { LibraryScreen } from '@/features/library/screens/LibraryScreen';
export { LiveClassScreen } from '@/features/live/screens/LiveClassScreen';
export { LiveScreen } from '@/features/live/screens/LiveScreen';
export { BlockedMembersScreen } from '@/features/messages/screens/BlockedMembersScreen';
export {
  MessagesScreen,
  MessagesScreen as ThreadScreen,
} from '@/features/messages/screens/MessagesScreen';
export { GuideScreen } from '@/features/nutrition/screens/GuideScreen';
export { NutritionScreen } from '@/features/nutrition/screens/NutritionScreen';
export { RecipeScreen } from '@/features/nutrition/screens/RecipeScreen';
export { ShoppingListScreen } from '@/features/nutrition/screens/ShoppingListScreen';
export { LegalScreen } from '@/features/paywall/screens/LegalScreen';
export { PaywallScreen } from '@/features/paywall/screens/PaywallScreen';
export { LiveLogScreen } from '@/features/player/screens/LiveLogScreen';
export { PlayerScreen } from '@/features/player/screens/PlayerScreen';
export { OnboardingScreen } from '@/features/profile/screens/OnboardingScreen';
export { TrainingProfileScreen } from '@/features/profile/screens/TrainingProfileScreen';
export { MethodScreen } from '@/features/programs/screens/MethodScreen';
export { ProgramDetailScreen } from '@/features/programs/screens/ProgramDetailScreen';
export { ProgramsScreen } from '@/features/programs/screens/ProgramsScreen';
export { MeasurementsScreen } from '@/features/progress/screens/MeasurementsScreen';
export { ProgressScreen } from '@/features/progress/screens/ProgressScreen';
export { EditProfileScreen } from '@/features/settings/screens/EditProfileScreen';
export { RemindersScreen } from '@/features/reminders/screens/RemindersScreen';
export { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
export { ExerciseProgressScreen } from '@/features/workouts/screens/ExerciseProgressScreen';
export { WorkoutHistoryScreen } from '@/features/workouts/screens/WorkoutHistoryScreen';
export { WorkoutRecapScreen } from '@/features/workouts/screens/WorkoutRecapScreen';
export { keepAppOffline } from '@/services/offlineApp/offlineApp';
export { BackgroundWork } from './BackgroundWork';
