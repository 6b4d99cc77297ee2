export { LiveLogScreen } from './LiveLogScreen';
export { PlayerScreen } from './PlayerScreen';
