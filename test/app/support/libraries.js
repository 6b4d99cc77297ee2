// Where it can, a library's own JavaScript runs, over a stand-in for its native half.
import './native/bluetooth';
import './native/cast';
import './native/video';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
// The app uses only its root view, and the real one would bring in all of reanimated to compile.
jest.mock('react-native-gesture-handler', () => ({
  GestureHandlerRootView: 'GestureHandlerRootView',
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Its own jest helpers take the place of Android's dialogs, but not of the modules behind them.
for (const picker of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  jest.doMock(
    `@react-native-community/datetimepicker/src/specs/NativeModule${picker}Picker`,
    () => ({}),
  );
}

jest.mock('expo-audio', () => require('./native/sound').audio);
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: require('../../../app.config').default, executionEnvironment: 'bare' },
}));
jest.mock('react-native-blob-util', () => ({ ios: { async excludeFromBackupKey() {} } }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-network', () => require('./phone').network);
jest.mock('expo-notifications', () => require('./native/notifications').notifications);
jest.mock('expo-secure-store', () => require('./phone').secureStore);
jest.mock('expo-speech', () => require('./native/sound').speech);
jest.mock('expo-sqlite', () => require('../../support/sqlite'));
jest.mock('expo-sqlite/kv-store', () => require('../../support/sqlite').keyValueStore);
