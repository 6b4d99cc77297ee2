// Every screen, with its address under /app/ on the web. Its component is `${name}Screen`.
// A `fullScreen` one covers the side rail too.

export const GUEST_ROUTES = {
  Welcome: { path: '', title: 'Welcome' },
  SignUp: { path: 'sign-up', title: 'Create your account' },
  SignIn: { path: 'sign-in', title: 'Sign in' },
  EmailCode: { path: 'email-code', title: 'Sign in with a code' },
  Legal: { path: 'legal/:page', title: 'Terms and privacy' },
};

export const ONBOARDING_ROUTES = {
  Onboarding: { path: 'onboarding', title: 'About you', fullScreen: true },
};

export const TAB_ROUTES = {
  Today: { path: '', title: 'Today' },
  Library: { path: 'library', title: 'Library' },
  Nutrition: { path: 'nutrition', title: 'Nutrition' },
  Community: { path: 'community', title: 'Community' },
};

// A card that rises like a modal. On iOS, a true modal can't open while a sheet is closing.
const overTabs = {
  fullScreen: true,
  options: { animation: 'slide_from_bottom', gestureEnabled: false },
};

export const MEMBER_ROUTES = {
  Paywall: { path: 'plans', title: 'Plans', ...overTabs },
  Legal: GUEST_ROUTES.Legal,
  ClassDetail: { path: 'classes/:classId', title: 'Class' },
  Player: { path: 'classes/:classId/play', title: 'Class in progress', ...overTabs },
  WorkoutRecap: { path: 'workouts/:logId/recap', title: 'Workout saved', ...overTabs },
  Programs: { path: 'programs', title: 'Programs' },
  ProgramDetail: { path: 'programs/:programId', title: 'Program' },
  Method: { path: 'method', title: 'The four-day method' },
  Live: { path: 'live', title: 'Live' },
  LiveClass: { path: 'live/:liveSessionId', title: 'Live class', ...overTabs },
  LiveLog: { path: 'live/:liveSessionId/log', title: 'Log a live class' },
  Progress: { path: 'progress', title: 'Progress' },
  Measurements: { path: 'progress/measurements', title: 'Measurements' },
  WorkoutHistory: { path: 'workouts', title: 'Your workouts' },
  ExerciseProgress: { path: 'exercises/:moveId', title: 'Exercise history' },
  Downloads: { path: 'downloads', title: 'Downloads' },
  Recipe: { path: 'recipes/:recipeId', title: 'Recipe' },
  Guide: { path: 'guides/:guideId', title: 'Guide' },
  ShoppingList: { path: 'shopping-list', title: 'Shopping list' },
  Post: { path: 'posts/:postId', title: 'Post' },
  Member: { path: 'members/:memberId', title: 'Member' },
  Messages: { path: 'messages', title: 'Messages' },
  Thread: { path: 'messages/:conversationId', title: 'Conversation' },
  Settings: { path: 'settings', title: 'Settings' },
  EditProfile: { path: 'settings/profile', title: 'Profile' },
  TrainingProfile: { path: 'settings/training', title: 'Training profile' },
  Monitors: { path: 'settings/monitors', title: 'Heart rate monitors' },
  Reminders: { path: 'settings/notifications', title: 'Notifications' },
  BlockedMembers: { path: 'settings/blocked', title: 'Blocked members' },
};
