const BACKGROUND = '#120E14';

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
  ios: { bundleIdentifier: 'app.fourte', supportsTablet: true },
  android: {
    package: 'app.fourte',
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BACKGROUND },
  },
  web: { favicon: './assets/favicon.png', themeColor: BACKGROUND, output: 'single' },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: BACKGROUND },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-sqlite',
    'expo-video',
  ],
};
