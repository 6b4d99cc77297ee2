import { act, screen, waitFor } from '@testing-library/react-native';
import { GUEST_ROUTES } from '@/shell/guestRoutes';
import { MEMBER_ROUTES, TAB_ROUTES } from '@/shell/routes';
import { createSandboxBilling } from '../../dev/standIns/sandboxBilling';
import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/testLogins';
import { tv } from './support/native/cast';
import { videoPlayer } from './support/native/video';
import { nativeFaults } from './support/nativeFaults';
import { fill, openApp, tap } from './support/openApp';
import { phone } from './support/phone';
import { startSampleServer } from './support/sampleServer';

const SUBSCRIBER = { email: TEST_LOGINS.subscriber.email, password: TEST_PASSWORD };

let server;
let params;

async function findSampleParams() {
  const { send } = server;
  const { accessToken, profile } = await send({
    method: 'post',
    url: '/auth/signin',
    data: SUBSCRIBER,
  });
  const headers = { Authorization: `Bearer ${accessToken}` };
  const ask = (url, data) => send({ method: data ? 'post' : 'get', url, data, headers });
  const listOf = (url) => ask(url).then((reply) => reply.items ?? reply);
  const firstIdOf = async (url) => (await listOf(url))[0].id;
  const post = (await listOf('/posts')).find(({ authorId }) => authorId !== profile.id);
  return {
    page: 'terms',
    classId: 'squat-school',
    moveId: 'goblet-squat',
    programId: await firstIdOf('/programs'),
    recipeId: await firstIdOf('/recipes'),
    guideId: await firstIdOf('/guides'),
    liveSessionId: (await listOf('/live')).find(({ state }) => state === 'live').id,
    logId: (await ask('/sync', {})).changes.find(({ kind }) => kind === 'workoutLog').id,
    postId: post.id,
    memberId: post.authorId,
    conversationId: (await ask('/conversations', { memberId: post.authorId })).id,
  };
}

beforeAll(async () => {
  server = await startSampleServer();
  params = await findSampleParams();
});

afterAll(() => server.close());

test('she signs up, answers, subscribes, finds a class, plays it, logs it and sees her minutes', async () => {
  await openApp({ member: null, send: server.send, billing: createSandboxBilling() });
  await tap('Create account');
  await fill({ Name: 'Ana', Email: 'ana@example.test', Password: TEST_PASSWORD });
  await tap('Create account');
  const mail = await waitFor(
    async () => (await server.send({ url: '/dev/mail?to=ana@example.test' })).text,
  );
  await fill({ Code: mail.match(/\d{6}/)[0] });
  await tap('Confirm email');

  await tap(/^Tone/, 'radio');
  await tap('Continue');
  await tap(/^Beginner/, 'radio');
  await tap('Continue');
  await tap(/^Dumbbells/, 'checkbox');
  await tap('10 lb', 'checkbox');
  await tap('Continue');
  await tap('4 days', 'radio');
  await tap('Continue');
  await tap(/^Pelvic floor/, 'checkbox');
  await tap('Continue');
  await tap(/^Perimenopause/, 'radio');
  await tap('Continue');
  await tap('Looks good');

  await tap('Start free trial');
  await screen.findByText(/^0 \/ 180 min/);
  await tap('Library', 'tab');
  await fill({ 'Search classes or moves': 'squat school' });
  await tap(/^Squat School/);
  await tap('Play');
  await waitFor(() => expect(videoPlayer()?.playing).toBe(true));
  expect(videoPlayer().source.uri).toMatch(/squat-school\.mp4/);

  await tap('Finish');
  await tap('The whole class', 'radio');
  await tap('RPE 6', 'radio');
  await tap('Save workout');
  await tap('Done');
  expect(await screen.findByText(/^20 \/ 180 min/)).toBeOnTheScreen();
});

test('a cast lasts through turning the phone, and the class comes back where the TV left it', async () => {
  await openApp({ member: SUBSCRIBER, send: server.send, path: '/classes/squat-school/play' });
  await screen.findByText('Finish');
  await waitFor(() => expect(videoPlayer().playing).toBe(true));
  act(() => videoPlayer().playTo(90));
  await tv.connect();
  await screen.findByText('Playing on Living Room TV');
  // The TV is sent the class once the server has given new links.
  await waitFor(() => expect(tv.commands).not.toEqual([]));

  act(() => phone.setSize(844, 390));
  await tv.reportProgress(600);
  expect(screen.getByText('10:00 left')).toBeOnTheScreen();
  const loads = tv.commands.filter(([name]) => name === 'loadMedia');
  expect(loads).toMatchObject([['loadMedia', { startTime: 90 }]]);
  await tv.disconnect();
  await waitFor(() => expect(videoPlayer().currentTime).toBe(600));

  await tv.connect();
  await tap('Leave class');
  await tap('Keep for later');
  await waitFor(() => expect(tv.commands.at(-1)).toEqual(['endCurrentSession', true]));
});

describe.each([
  ['a guest', null, GUEST_ROUTES],
  ['a subscriber', SUBSCRIBER, { ...TAB_ROUTES, ...MEMBER_ROUTES }],
])('%s', (who, member, routes) => {
  test.each(Object.entries(routes))('opens %s by its link', async (name, { path }) => {
    const calls = new Set();
    const send = (call) => {
      calls.add(call);
      return server.send(call).then((reply) => calls.delete(call) && reply);
    };
    await openApp({ member, send, path: `/${path.replace(/:(\w+)/, (_, key) => params[key])}` });

    await waitFor(() => {
      expect([...calls]).toEqual([]);
      expect(screen.queryByLabelText('Loading')).toBeNull();
      expect(screen.getAllByRole('heading')).not.toHaveLength(0);
    });
    expect(screen.UNSAFE_root.findAll(({ props }) => props.route?.name === name)).not.toEqual([]);
    expect(nativeFaults()).toEqual([]);
  });
});
