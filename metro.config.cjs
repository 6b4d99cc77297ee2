const { getDefaultConfig } = require('expo/metro-config');

// Xcode and Gradle bundle a release with this command, and the server's address is compiled in.
const isPhoneRelease =
  process.argv.includes('export:embed') && process.env.NODE_ENV === 'production';
if (isPhoneRelease && !/^https:\/\/[^/]+$/.test(process.env.EXPO_PUBLIC_SERVER_URL)) {
  throw new Error(
    'Set EXPO_PUBLIC_SERVER_URL to an address like https://fourte.example, with no path.',
  );
}

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('woff2');

module.exports = config;
