const BACKGROUND = '#120E14';
const ACCENT = '#FF7A85';

const { BUILD_NUMBER = '1', EXPO_PUBLIC_SERVER_URL = '' } = process.env;

/** The web app's host, whose links open in the app. A development build has none. */
const linkedHosts = EXPO_PUBLIC_SERVER_URL.match(/(?<=^https:\/\/)[^/:]+/g) ?? [];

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
  version: '2.0.0',
  description: 'Home workouts and nutrition for women, in under three hours a week.',
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND,
  ios: {
    bundleIdentifier: 'app.fourte',
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    associatedDomains: linkedHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: WHY_WE_ASK.localNetwork,
      // Keeps AirPlay going on a locked phone. expo-video's own switch would add an Android service too.
      UIBackgroundModes: ['audio'],
    },
  },
  android: {
    package: 'app.fourte',
    versionCode: Number(BUILD_NUMBER),
    intentFilters: linkedHosts.map((host) => ({
      action: 'VIEW',
      category: ['BROWSABLE', 'DEFAULT'],
      data: { scheme: 'https', host, pathPrefix: '/app/' },
      autoVerify: true,
    })),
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
    './scripts/phone/withUploadKey.cjs',
    [
      'expo-build-properties',
      {
        ios: {
          // Built with the iOS 27 SDK, an app with no scene manifest closes at launch.
          enableSceneSupport: true,
          // react-native-google-cast would take whichever Cast SDK is newest, here and on Android.
          extraPods: [{ name: 'google-cast-sdk', version: '~> 4.8.3' }],
        },
      },
    ],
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
    [
      'react-native-google-cast',
      {
        iosSuspendSessionsWhenBackgrounded: false,
        androidPlayServicesCastFrameworkVersion: '21.5.0',
      },
    ],
  ],
};
