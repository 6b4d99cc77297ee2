export const messagesCopy = {
  noConversations: {
    title: 'No messages yet',
    message: 'Tap a member’s name in Community to say hello.',
  },
  noneChosen: {
    title: 'Just between you two',
    message: 'A conversation shows only to its two members.',
  },
  noMessages: 'Say hello. No other member can see this conversation.',
  conversationGone: {
    title: 'This conversation is gone',
    message: 'The other member may have left Fourte.',
  },
  noBlocks: {
    title: 'You haven’t blocked anyone',
    message: 'If you ever need to, open a member’s profile and choose Block.',
  },
  blockMeans: 'You can’t message each other, or see each other’s posts and comments.',
  blockWarning:
    'You won’t be able to message each other, or see each other’s posts. Her comments will be removed from your posts, and she won’t see your photo or any new name. You can unblock her in Settings.',
  planNeeded: 'Messaging comes with a plan.',
  notSent: 'Not sent',
};
