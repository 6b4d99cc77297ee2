export { AvatarPicker } from './components/AvatarPicker';
