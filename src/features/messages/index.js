export function useChatConnection() {}
