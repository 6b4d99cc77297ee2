export const settingsCopy = {
  alertsOff: 'Notifications are off for Fourte. Allow them in Settings to get your reminders.',
  remindersNeedApp:
    'A browser can’t remind you once Fourte is closed. Turn on training reminders in the phone or tablet app.',
  signOut: {
    title: 'Sign out?',
    message:
      'Reminders on this device will stop. Anything that hasn’t synced yet stays here until you sign in again.',
    confirmLabel: 'Sign out',
  },
  deleteAccount: {
    title: 'Delete your account?',
    message:
      'This removes your profile, workouts, measurements, photos, posts and messages for good, and your plan stops working. It doesn’t cancel a subscription: the store keeps billing you until you cancel there.',
    confirmLabel: 'Delete my account',
  },
};
