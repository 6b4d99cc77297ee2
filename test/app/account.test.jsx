import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { memberIdsOnDevice } from '@/storage/memberStorage';
import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/testLogins';
import { openApp, tap } from './support/openApp';
import { startSampleServer } from './support/sampleServer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

// As on a phone, each database has a file in the documents' SQLite folder.
jest.mock('expo-sqlite', () => {
  const sqlite = require('../support/sqlite');
  const files = require('expo-file-system');
  const fileOf = (name) => new files.File(files.Paths.document, 'SQLite', name);
  return {
    openDatabaseAsync(name) {
      fileOf(name).create({ intermediates: true, overwrite: true });
      return sqlite.openDatabaseAsync(name);
    },
    deleteDatabaseAsync: (name) =>
      sqlite.deleteDatabaseAsync(name).then(() => fileOf(name).delete()),
  };
});

let server;
beforeAll(async () => {
  server = await startSampleServer();
});
afterAll(() => server.close());

test('her workouts go to the share sheet, and signing out removes that copy and her store', async () => {
  const member = { email: TEST_LOGINS.subscriber.email, password: TEST_PASSWORD };
  await openApp({ path: '/settings/data', member, send: server.send });
  await tap(/^Workouts/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([uri.split('/').at(-1), mimeType]).toEqual(['fourte-workouts.csv', 'text/csv']);
  expect(await new File(uri).text()).toMatch(/"Date","Workout","Minutes".*\r\n"20\d\d-/);
  expect(await memberIdsOnDevice()).toHaveLength(1);

  await tap('Back');
  await tap('Sign out');
  await screen.findByText('Sign out?');
  await fireEventAsync.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await waitFor(async () => expect(await memberIdsOnDevice()).toEqual([]));
  expect(new File(uri).exists).toBe(false);
});
