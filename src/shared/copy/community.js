export const communityCopy = {
  noPosts: { title: 'No posts yet', message: 'Share how today’s class went, and get us started.' },
  noComments: 'No comments yet. A kind word goes a long way.',
  postGone: { title: 'This post is gone', message: 'It was deleted, or isn’t available to you.' },
  postHidden: 'A moderator hid this post. Only you can see it.',
  commentHidden: 'A moderator hid this comment. Only you can see it.',
  memberGone: { title: 'This member has left', message: 'Her account is no longer on Fourte.' },
  ownProfile: 'This is you. Other members see only your name and photo.',
  planToPost: 'Posting comes with a plan.',
  planToComment: 'Commenting comes with a plan.',
  draftKept: 'Offline. We’ll keep your draft until you’re back.',
  reported: 'Thank you. We’ll take a look, and she won’t know it was you.',
  houseRules: [
    'Cheer each other on, at every level.',
    'Talk about what bodies do, not how they look.',
    'No selling and no medical advice.',
  ],
};
