import { TodayScreen } from '@/features/today/screens/TodayScreen';
import { GUEST_ROUTES } from './guestRoutes';
import { later } from './later';

// Every screen of a member's, with its address under /app/ on the web. A `fullScreen` one covers the side rail too.
// When a link or a reload opens a screen, its `parent` is put beneath it, for Back to lead to.

export const CONFIRMING_ROUTES = {
  ConfirmEmail: {
    path: 'confirm-email',
    title: 'Confirm your email',
    component: later((screens) => screens.ConfirmEmailScreen),
  },
};

export const ONBOARDING_ROUTES = {
  Onboarding: {
    path: 'onboarding',
    title: 'About you',
    component: later((screens) => screens.OnboardingScreen),
    fullScreen: true,
  },
};

export const TAB_ROUTES = {
  Today: { path: '', title: 'Today', component: TodayScreen },
  Library: {
    path: 'library',
    title: 'Library',
    component: later((screens) => screens.LibraryScreen),
  },
  Nutrition: {
    path: 'nutrition',
    title: 'Nutrition',
    component: later((screens) => screens.NutritionScreen),
  },
  Community: {
    path: 'community',
    title: 'Community',
    component: later((screens) => screens.CommunityScreen),
  },
};

// A card that rises like a modal. On iOS, a true modal can't open while a sheet is closing.
const overTabs = {
  fullScreen: true,
  options: { animation: 'slide_from_bottom', gestureEnabled: false },
};

export const MEMBER_ROUTES = {
  Paywall: {
    path: 'plans',
    title: 'Plans',
    component: later((screens) => screens.PaywallScreen),
    ...overTabs,
  },
  Legal: { ...GUEST_ROUTES.Legal, parent: 'Settings' },
  ClassDetail: {
    path: 'classes/:classId',
    title: 'Class',
    parent: 'Library',
    component: later((screens) => screens.ClassDetailScreen),
  },
  Player: {
    path: 'classes/:classId/play',
    title: 'Class in progress',
    parent: 'ClassDetail',
    component: later((screens) => screens.PlayerScreen),
    ...overTabs,
  },
  WorkoutRecap: {
    path: 'workouts/:logId/recap',
    title: 'Workout saved',
    component: later((screens) => screens.WorkoutRecapScreen),
    ...overTabs,
  },
  Programs: {
    path: 'programs',
    title: 'Programs',
    component: later((screens) => screens.ProgramsScreen),
  },
  ProgramDetail: {
    path: 'programs/:programId',
    title: 'Program',
    parent: 'Programs',
    component: later((screens) => screens.ProgramDetailScreen),
  },
  Method: {
    path: 'method',
    title: 'The four-day method',
    parent: 'Programs',
    component: later((screens) => screens.MethodScreen),
  },
  Live: { path: 'live', title: 'Live', component: later((screens) => screens.LiveScreen) },
  LiveClass: {
    path: 'live/:liveSessionId',
    title: 'Live class',
    parent: 'Live',
    component: later((screens) => screens.LiveClassScreen),
    ...overTabs,
  },
  LiveLog: {
    path: 'live/:liveSessionId/log',
    title: 'Log a live class',
    parent: 'Live',
    component: later((screens) => screens.LiveLogScreen),
  },
  Progress: {
    path: 'progress',
    title: 'Progress',
    component: later((screens) => screens.ProgressScreen),
  },
  Measurements: {
    path: 'progress/measurements',
    title: 'Measurements',
    parent: 'Progress',
    component: later((screens) => screens.MeasurementsScreen),
  },
  WorkoutHistory: {
    path: 'workouts',
    title: 'Your workouts',
    parent: 'Progress',
    component: later((screens) => screens.WorkoutHistoryScreen),
  },
  ExerciseProgress: {
    path: 'exercises/:moveId',
    title: 'Exercise history',
    parent: 'Progress',
    component: later((screens) => screens.ExerciseProgressScreen),
  },
  Downloads: {
    path: 'downloads',
    title: 'Downloads',
    component: later((screens) => screens.DownloadsScreen),
  },
  Recipe: {
    path: 'recipes/:recipeId',
    title: 'Recipe',
    parent: 'Nutrition',
    component: later((screens) => screens.RecipeScreen),
  },
  Guide: {
    path: 'guides/:guideId',
    title: 'Guide',
    parent: 'Nutrition',
    component: later((screens) => screens.GuideScreen),
  },
  ShoppingList: {
    path: 'shopping-list',
    title: 'Shopping list',
    parent: 'Nutrition',
    component: later((screens) => screens.ShoppingListScreen),
  },
  Post: {
    path: 'posts/:postId',
    title: 'Post',
    parent: 'Community',
    component: later((screens) => screens.PostScreen),
  },
  Member: {
    path: 'members/:memberId',
    title: 'Member',
    parent: 'Community',
    component: later((screens) => screens.MemberScreen),
  },
  Messages: {
    path: 'messages',
    title: 'Messages',
    parent: 'Community',
    component: later((screens) => screens.MessagesScreen),
  },
  Thread: {
    path: 'messages/:conversationId',
    title: 'Conversation',
    parent: 'Messages',
    component: later((screens) => screens.MessagesScreen),
  },
  Settings: {
    path: 'settings',
    title: 'Settings',
    component: later((screens) => screens.SettingsScreen),
  },
  EditProfile: {
    path: 'settings/profile',
    title: 'Profile',
    parent: 'Settings',
    component: later((screens) => screens.EditProfileScreen),
  },
  TrainingProfile: {
    path: 'settings/training',
    title: 'Training profile',
    parent: 'Settings',
    component: later((screens) => screens.TrainingProfileScreen),
  },
  Monitors: {
    path: 'settings/monitors',
    title: 'Heart rate monitors',
    parent: 'Settings',
    component: later((screens) => screens.MonitorsScreen),
  },
  Reminders: {
    path: 'settings/notifications',
    title: 'Notifications',
    parent: 'Settings',
    component: later((screens) => screens.RemindersScreen),
  },
  ChangePlan: {
    path: 'settings/plan',
    title: 'Change your plan',
    parent: 'Settings',
    component: later((screens) => screens.PaywallScreen),
    ...overTabs,
  },
  Email: {
    path: 'settings/email',
    title: 'Your email',
    parent: 'Settings',
    component: later((screens) => screens.EmailScreen),
  },
  Password: {
    path: 'settings/password',
    title: 'Your password',
    parent: 'Settings',
    component: later((screens) => screens.PasswordScreen),
  },
  YourData: {
    path: 'settings/data',
    title: 'Download your data',
    parent: 'Settings',
    component: later((screens) => screens.YourDataScreen),
  },
  DeleteAccount: {
    path: 'settings/delete',
    title: 'Delete your account',
    parent: 'Settings',
    component: later((screens) => screens.DeleteAccountScreen),
  },
  BlockedMembers: {
    path: 'settings/blocked',
    title: 'Blocked members',
    parent: 'Settings',
    component: later((screens) => screens.BlockedMembersScreen),
  },
};
