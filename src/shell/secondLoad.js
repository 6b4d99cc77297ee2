// All that Welcome and Today don't need. It is one chunk, because whatever two chunks share loads first.
export * from '@/features/account/screens';
export * from '@/features/community/screens';
export * from '@/features/downloads/screens';
export * from '@/features/heartRate/screens';
export * from '@/features/library/screens';
export * from '@/features/live/screens';
export * from '@/features/messages/screens';
export * from '@/features/nutrition/screens';
export * from '@/features/paywall/screens';
export * from '@/features/player/screens';
export * from '@/features/profile/screens';
export * from '@/features/programs/screens';
export * from '@/features/progress/screens';
export * from '@/features/settings/screens';
export * from '@/features/workouts/screens';
export { keepAppOffline } from '@/services/offlineApp';
export { BackgroundWork } from './BackgroundWork';
