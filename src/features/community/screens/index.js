export { CommunityScreen } from './CommunityScreen';
export { MemberScreen } from './MemberScreen';
export { PostScreen } from './PostScreen';
