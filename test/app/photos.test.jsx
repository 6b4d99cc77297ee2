import { screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { pickPhoto } from '@/services/device/pickPhoto';
import { anyPasswordServer } from './support/anyPasswordServer';
import { openApp, tap } from './support/openApp';
import { phone } from './support/phone';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const PICKED = { canceled: false, assets: [{ uri: 'file:///mat.heic' }] };

// Its saved file is named after what was done to it.
function editorOf(size) {
  const saveAsync = async ({ format }) => ({ uri: `file:///${Object.entries(size)}.${format}` });
  const release = () => {};
  return { release, resize: editorOf, renderAsync: async () => ({ ...size, saveAsync, release }) };
}

async function startPost() {
  const send = anyPasswordServer({
    replies: { 'POST /media': { url: 'https://fourte.test/a.jpg' } },
  });
  await openApp({ path: '/community', send });
  await tap('Write a post');
  return () => send.calls.filter(({ route }) => route === 'POST /media');
}

test('she cancels the picker, and then attaches a photo, with no permission asked', async () => {
  const uploads = await startPost();
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  await tap('Add a photo');
  expect(uploads()).toEqual([]);

  // Android's picker is another app, so Fourte is in the background until just after the result.
  ImageManipulator.manipulate.mockReturnValue(editorOf({ width: 800, height: 600 }));
  let choose;
  launchImageLibraryAsync.mockReturnValueOnce(new Promise((resolve) => (choose = resolve)));
  await tap('Add a photo');
  await phone.setAppState('background');
  choose(PICKED);
  await phone.setAppState('active');
  await screen.findByText('Remove photo');
  expect(uploads()).toHaveLength(1);
  expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test('a photo that the phone can’t load, such as one left in iCloud, is named as the cause', async () => {
  const uploads = await startPost();
  launchImageLibraryAsync.mockRejectedValue(new Error('Failed to read picked image'));
  await tap('Add a photo');
  await screen.findByText(/We couldn’t read that photo/);
  expect(uploads()).toEqual([]);
});

test.each([
  [{ width: 3024, height: 4032 }, 'file:///height,1600.jpeg'],
  [{ width: 800, height: 600 }, 'file:///width,800.jpeg'],
])('a picked HEIC of %j leaves the phone as %s', async (size, uri) => {
  launchImageLibraryAsync.mockResolvedValue(PICKED);
  ImageManipulator.manipulate.mockReturnValue(editorOf(size));
  expect(await pickPhoto()).toEqual({ uri, name: 'photo.jpg', type: 'image/jpeg' });
});
