import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Linking, Platform } from 'react-native';
import { pickPhoto } from '@/services/device/pickPhoto';
import { openApp, tap } from './support/openApp';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

// Its saved file is named after what was done to it.
function editorOf(size) {
  const saveAsync = async ({ format }) => ({ uri: `file:///${Object.entries(size)}.${format}` });
  const release = () => {};
  return { release, resize: editorOf, renderAsync: async () => ({ ...size, saveAsync, release }) };
}

test('access is asked for only at the tap, and only by iOS, whose denial links to Settings', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  await openApp({ path: '/community' });
  await tap('Write a post');
  expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();

  await tap('Add a photo');
  if (Platform.OS === 'ios') {
    Linking.openSettings.mockResolvedValue();
    await tap('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  }
  expect(launchImageLibraryAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
});

test.each([
  [{ width: 3024, height: 4032 }, 'file:///height,1600.jpeg'],
  [{ width: 800, height: 600 }, 'file:///width,800.jpeg'],
])('a picked HEIC of %j leaves the phone as %s', async (size, uri) => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///mat.heic' }] });
  ImageManipulator.manipulate.mockReturnValue(editorOf(size));
  expect(await pickPhoto()).toEqual({ file: { uri, name: 'photo.jpg', type: 'image/jpeg' } });
});
