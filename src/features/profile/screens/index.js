export { OnboardingScreen } from './OnboardingScreen';
export { TrainingProfileScreen } from './TrainingProfileScreen';
