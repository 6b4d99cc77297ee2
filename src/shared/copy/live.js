export const liveCopy = {
  nothingScheduled: {
    title: 'No live classes scheduled',
    message: 'New ones appear here as soon as they’re announced. The library is always open.',
  },
  noReplays: { title: 'No replays yet', message: 'Classes that have ended will show up here.' },
  closed: { ended: 'This class has ended', canceled: 'This class was canceled' },
  company(otherCount) {
    if (!otherCount) return 'You’re training live';
    return otherCount === 1
      ? '1 other member is training with you'
      : `${otherCount} others are training with you`;
  },
  scheduleOffline: 'Offline. The schedule may have changed.',
  classOffline: 'Offline. You’ll need a connection to join.',
  stillTrying: 'We can’t reach this class right now. We’ll keep trying.',
  alertsOff: 'Notifications are off for Fourte. Allow them in settings to get this reminder.',
  alertMayBeLate: 'Android may deliver it late, unless you allow Fourte to set alarms.',
  alertSet: 'Reminder set.',
  alertSetInTab: 'Reminder set. Keep Fourte open in a tab.',
};
