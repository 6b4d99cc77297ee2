export { MessagesButton } from './components/MessagesButton';
export { RecentConversations } from './components/RecentConversations';
export { useBlocking } from './hooks/useBlocking';
export { useChatConnection } from './hooks/useChatConnection';
export { useStartConversation } from './hooks/useConversations';
