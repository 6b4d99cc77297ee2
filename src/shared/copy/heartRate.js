export const monitorKinds = {
  ble_hr: {
    title: 'Bluetooth monitor',
    detail: 'A chest strap, armband or watch that shares your heart rate.',
    unavailable: 'This browser can’t use Bluetooth. Link your monitor in Chrome or the phone app.',
  },
  myzone: {
    title: 'Myzone belt',
    detail: 'Wear your belt in class to earn effort points.',
    unavailable:
      'Linking through Myzone isn’t available yet. If your belt has Bluetooth, link it as a Bluetooth monitor.',
  },
};

export const heartRateCopy = {
  wakeMonitor: 'Put your monitor on so it wakes up, and keep it close.',
  noneFound: {
    title: 'No monitor found',
    message:
      'Check that Bluetooth is on, you’re wearing the monitor, and no other app is using it.',
  },
  noMonitor: {
    title: 'Train by your zones',
    message: 'Link a monitor to see how hard you’re working. Every class works without one, too.',
  },
  noBirthYear: {
    title: 'See your zones',
    message: 'Add your birth year to get your zones and earn effort points.',
  },
};
