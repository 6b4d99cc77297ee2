import { act, screen, waitFor } from '@testing-library/react-native';
import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/testLogins';
import { tv } from './support/native/cast';
import { speaker } from './support/native/sound';
import { openApp, tap } from './support/openApp';
import { phone } from './support/phone';
import { startSampleServer } from './support/sampleServer';

const SUBSCRIBER = { email: TEST_LOGINS.subscriber.email, password: TEST_PASSWORD };

let server;
beforeAll(async () => {
  server = await startSampleServer();
});
afterAll(() => server.close());

test('while a TV plays the class, the phone counts her in, names her move and shows it', async () => {
  const { api } = await openApp({
    member: SUBSCRIBER,
    send: server.send,
    path: '/classes/squat-school/play',
  });
  const { moves } = await api.get('/classes/squat-school');
  const index = moves.findIndex(({ move }) => move.id === 'goblet-squat');
  const restAt = moves[index].startSec + moves[index].lengthSec;
  await screen.findByText('Finish');
  await waitFor(() => expect(speaker.heard).toHaveLength(1));
  await tv.connect();
  await screen.findByText('Playing on Living Room TV');

  await tv.reportProgress(restAt - 4);
  expect(screen.getByLabelText('Goblet squat, demonstrated')).toBeOnTheScreen();
  speaker.heard = [];
  for (const leftSec of [3, 2, 1, 0]) await tv.reportProgress(restAt - leftSec);
  expect(speaker.heard).toEqual([
    ...['tick', 'tick', 'tick'],
    expect.stringContaining(`Rest. Next: ${moves[index + 1].move.name}, `),
  ]);
  expect(speaker.mode.interruptionMode).toBe('mixWithOthers');

  await tap('Just right', 'radio');
  await tap('Full screen');
  act(() => phone.setSize(844, 390));
  expect(screen.getByRole('radio', { name: 'Just right' })).toBeChecked();
  await tap('+15 s rest');
  expect(tv.commands.at(-1)[0]).toBe('pause');
});
