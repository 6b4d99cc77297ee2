import { randomUUID } from 'node:crypto';
import { MEMBER_FEATURES, OPEN_FEATURES } from '@fourte/server/http/createHttpApp';
import { USUAL_ANSWERS } from './client.js';
import { eventually } from './eventually.js';
import { formOf, pictureOf, uploadPhoto } from './photos.js';
import { changeOf, logOf } from './records.js';

export const routesOf = ({ context }) =>
  [...OPEN_FEATURES, ...MEMBER_FEATURES].flatMap((feature) => Object.keys(feature(context)));

const newEmail = () => `${randomUUID()}@fourte.test`;
const newMember = (world) => world.signUp({ answers: null });
const asNewMember = (bodyFor) => async (world) => {
  const caller = await newMember(world);
  return { caller, body: bodyFor?.(caller) };
};
const herSession = async (world) => ({
  body: { refreshToken: (await world.signIn(world.ana)).refreshToken },
});
const herPost =
  (body) =>
  ({ postId }) => ({ id: postId, body });
const herConversation = ({ conversationId }) => ({ id: conversationId });

async function herVideo({ ana }) {
  return { id: (await ana.ask('GET /classes/class-0')).videoUrl.split('/media/')[1] };
}

async function mailedCode(world) {
  const caller = await newMember(world);
  const { email } = caller;
  await world.ask('POST /auth/code', { email });
  const code = await eventually(() => world.lastMailTo.get(email).match(/\d{6}/)[0]);
  return { caller, body: { email, code, newPassword: '' } };
}

async function blockSomeone(world) {
  const { id } = await newMember(world);
  await world.ana.ask('POST /blocks', { memberId: id });
  return { id };
}

// What a route needs beyond its path: the `id` in it, a `body`, or a `caller` other than Ana.
const NEEDS = {
  'POST /crashes': () => ({
    body: { screen: 'Today', platform: 'web', errorName: 'TypeError', frames: ['index.js:1:2'] },
  }),
  'OPTIONS /media/*key': herVideo,
  'GET /media/*key': herVideo,
  'POST /auth/signup': () => ({
    body: { email: newEmail(), password: 'long enough', displayName: 'Noor' },
  }),
  'POST /auth/signin': ({ ana: { email, password } }) => ({ body: { email, password } }),
  'POST /auth/code': () => ({ body: { email: newEmail() } }),
  'POST /auth/code/signin': mailedCode,
  'POST /auth/refresh': herSession,
  'POST /auth/signout': herSession,
  'POST /auth/leftovers': ({ ana }) => ({
    body: { accounts: [{ memberId: ana.id, cursor: '1' }] },
  }),
  'POST /account/email/code': asNewMember(({ password }) => ({ email: newEmail(), password })),
  'PUT /account/email': mailedCode,
  'PUT /account/password': asNewMember(({ password }) => ({ password, newPassword: password })),
  'DELETE /account/other-sessions': asNewMember(),
  // Her export reads a list only if it has rows, and a small world gives her no blocks.
  'GET /account/export': async (world) => void (await blockSomeone(world)),
  'GET /classes/:id': () => ({ id: 'class-0' }),
  'GET /classes/:id/download': () => ({ id: 'class-0' }),
  'POST /sync': ({ logId }) => ({
    body: { cursor: null, changes: [changeOf('workoutLog', logOf(), { id: logId })] },
  }),
  'POST /purchases': async ({ ana }) => {
    const body = { productId: 'monthly', receipt: `sandbox-${randomUUID()}` };
    await ana.ask('POST /purchases', body);
    return { body };
  },
  'PATCH /profile': () => ({ body: { ...USUAL_ANSWERS, displayName: 'Ana', birthYear: 1987 } }),
  'DELETE /account': asNewMember(),
  'POST /media': async () => ({ body: formOf(await pictureOf().jpeg().toBuffer()) }),
  'PUT /profile/avatar': async ({ ana }) => ({ body: { photoUrl: await uploadPhoto(ana) } }),
  'GET /live/:id': () => ({ id: 'live-0' }),
  'PUT /live/:id/presence': () => ({ id: 'live-0' }),
  'DELETE /live/:id/presence': () => ({ id: 'live-0' }),
  'PUT /live/:id/reminder': () => ({ id: 'live-0', body: { timeZone: 'Europe/Lisbon' } }),
  'DELETE /live/:id/reminder': () => ({ id: 'live-0' }),
  'POST /posts': async ({ ana }) => ({
    body: { id: null, text: 'Day two', photoUrl: await uploadPhoto(ana) },
  }),
  'GET /posts/:id': herPost(),
  'DELETE /posts/:id': ({ ana }) => ana.ask('POST /posts', { text: 'Oops' }),
  'PUT /posts/:id/like': herPost(),
  'DELETE /posts/:id/like': herPost(),
  'GET /posts/:id/comments': herPost(),
  'POST /posts/:id/comments': herPost({ id: null, text: 'Thank you' }),
  'DELETE /comments/:id': ({ ana, postId }) =>
    ana.ask(`POST /posts/${postId}/comments`, { text: 'Oops' }),
  'POST /posts/:id/report': async ({ bea }) => ({
    id: (await bea.ask('POST /posts', { text: 'Buy my tea' })).id,
    body: { reason: 'spam' },
  }),
  'POST /comments/:id/report': async ({ bea, postId }) => ({
    id: (await bea.ask(`POST /posts/${postId}/comments`, { text: 'Buy my tea' })).id,
    body: { reason: 'spam' },
  }),
  'GET /members/:id': ({ bea }) => ({ id: bea.id }),
  'POST /members/:id/report': ({ bea }) => ({ id: bea.id, body: { reason: 'spam' } }),
  'POST /conversations': ({ bea }) => ({ body: { memberId: bea.id } }),
  'GET /conversations/:id': herConversation,
  'GET /conversations/:id/messages': herConversation,
  'POST /conversations/:id/read': ({ conversationId, messageId }) => ({
    id: conversationId,
    body: { messageId },
  }),
  'POST /blocks': async (world) => ({ body: { memberId: (await newMember(world)).id } }),
  'DELETE /blocks/:id': blockSomeone,
};

/** Sets up, in a world from `startWorld`, a call of `route` that succeeds: `{caller, id, body}`. */
export async function prepareCall(world, route) {
  const { caller = world.ana, id, body } = (await NEEDS[route]?.(world)) ?? {};
  return { caller, id, body };
}

export const makeCall = (client, route, { caller, id, body, query = '' }) =>
  client.call(route.replace(/[:*]\w+/, () => id) + query, body, { token: caller?.accessToken });

/** For each event that a socket can send, what succeeds for Ana. */
export const SOCKET_EVENTS = {
  'message:send': ({ conversationId }) => ({ id: null, conversationId, text: 'Hello' }),
};
