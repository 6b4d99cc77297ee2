export const settingsCopy = {
  alertsOff: 'Notifications are off for Fourte. Allow them in Settings to get your reminders.',
  remindersNeedApp:
    'A browser can’t remind you once Fourte is closed. Turn on training reminders in the phone or tablet app.',
  signOut: {
    title: 'Sign out?',
    message:
      'Your history, messages and reminders will be removed from this device. Downloads, and anything that hasn’t been sent yet, stay here until you sign in again.',
    confirmLabel: 'Sign out',
  },
  signOutOthers: {
    title: 'Sign out your other devices?',
    message:
      'You stay signed in here. If someone else knows your password, change it as well, or they can sign in again.',
    confirmLabel: 'Sign them out',
  },
  deleteAccount: {
    intro:
      'This removes your profile, workouts, measurements, photos, posts and messages, and your plan stops working. It can’t be undone.',
    billing:
      'It doesn’t cancel a subscription: the store keeps billing you until you cancel there.',
    offline: 'You’re offline, so nothing was deleted. Connect and try again.',
    unanswered:
      'Fourte didn’t answer, so your account may or may not be deleted. Try again to be sure.',
  },
};
