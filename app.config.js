const BACKGROUND = '#120E14';
const ACCENT = '#FF7A85';

const WHY_WE_ASK = {
  bluetooth: 'Fourte connects to your heart rate monitor to show your heart rate in class.',
  calendar: 'Fourte adds the classes that you plan to your calendar.',
  localNetwork: 'Fourte looks for TVs on your Wi-Fi so you can cast a class.',
  photos: 'Fourte uses only the photos that you choose, for your posts and profile picture.',
};

export default {
  name: 'Fourte',
  slug: 'fourte',
  scheme: 'fourte',
  version: '1.0.0',
  description: 'Home workouts and nutrition for women, in under three hours a week.',
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND,
  ios: {
    bundleIdentifier: 'app.fourte',
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: WHY_WE_ASK.localNetwork,
      // Keeps AirPlay going on a locked phone. expo-video's own switch would add an Android service too.
      UIBackgroundModes: ['audio'],
    },
  },
  android: {
    package: 'app.fourte',
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BACKGROUND },
    // Without it, the alert for a live class can come after the class has started.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Libraries ask for these, but the system's own photo picker and new-event form need none.
    blockedPermissions: [
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { favicon: './assets/favicon.png', themeColor: BACKGROUND, output: 'single' },
  plugins: [
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-calendar', { calendarPermission: WHY_WE_ASK.calendar, remindersPermission: false }],
    [
      'expo-image-picker',
      { photosPermission: WHY_WE_ASK.photos, cameraPermission: false, microphonePermission: false },
    ],
    'expo-localization',
    ['expo-notifications', { icon: './assets/mark.png', color: ACCENT }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: BACKGROUND },
    ],
    'expo-sqlite',
    'expo-video',
    [
      'react-native-ble-plx',
      {
        bluetoothAlwaysPermission: WHY_WE_ASK.bluetooth,
        neverForLocation: true,
        modes: ['central'],
      },
    ],
    ['react-native-google-cast', { iosSuspendSessionsWhenBackgrounded: false }],
  ],
};
