export const paywallCopy = {
  noStore: {
    title: 'Plans can’t be bought here yet',
    message:
      'The free classes and recipes are yours to enjoy. If you already have a plan, sign in with the account that has it.',
  },
  soldElsewhere: {
    title: 'Plans are sold on our website',
    message: 'Use the email that you sign in with, and your plan will be added to this account.',
  },
  noProducts: {
    title: 'No plans on offer right now',
    message: 'Please look again later. The free classes are open to you in the meantime.',
  },
  allSet: { title: 'You’re all set', message: 'Your plan is active, and everything is unlocked.' },
  ended: 'Your plan has ended. Your workouts and progress are right where you left them.',
  unconfirmed:
    'Your purchase went through, but we couldn’t unlock it yet. You won’t be charged again.',
  unreachable: 'We can’t reach Fourte. You weren’t charged.',
  alreadyHers: 'You already have a plan. You weren’t charged.',
  cancelAfterBuying:
    'This starts today, and doesn’t end your subscription. Cancel that in your store account once you’ve bought it.',
  stillRenewing:
    'Your subscription still renews, on top of this plan. Cancel it in your store account if you no longer need it.',
  nothingToRestore: 'We found no purchase on this store account.',
  purchaseEnded: 'That purchase has ended. Choose a plan to keep going.',
};
