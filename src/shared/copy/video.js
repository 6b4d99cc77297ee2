export const videoCopy = {
  failure: {
    offline: 'Offline. We’ll pick up right here when you’re back.',
    slow: 'The video isn’t coming through. Your connection may be slow. We’re still trying.',
    unreachable: 'We can’t reach the video. Check your connection. We’ve saved your place.',
    missing: 'This class’s video is missing on our side. Please try again later.',
    refused: 'We couldn’t send this video. Please try again in a moment.',
    serverDown: 'We’re having trouble sending this video. Your place is saved.',
    unplayable: 'This video couldn’t be played on this device.',
    damaged: 'This download can’t be played. Remove it and download it again.',
    plan_needed: 'This class needs an active plan.',
    liveOver: 'This class is over. Tap Finish to log what you did.',
    liveOffline: 'Offline. You’ll rejoin the class as soon as you’re back.',
    liveStalled: 'The stream has stalled, at the studio or on your connection. We’re still trying.',
    liveDown: 'We’ve lost the instructor’s stream. Keep moving while we reconnect.',
  },
};
