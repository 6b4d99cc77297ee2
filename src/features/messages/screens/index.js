export { BlockedMembersScreen } from './BlockedMembersScreen';
export { MessagesScreen, MessagesScreen as ThreadScreen } from './MessagesScreen';
