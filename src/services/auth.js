import { createListeners } from '@/storage/listeners';
import { ReadableError } from './ReadableError';
import { reportProblem } from './reportProblem';

const signedOutError = () =>
  new ReadableError('Please sign in again.', { status: 401, code: 'signed_out' });

/**
 * Who is signed in on this device, and her tokens. `current()` is undefined until `restore` has run,
 * then null or `{memberId, profile}`, with the profile as it was at her last sign-in or refresh.
 */
export function createAuth(send, vault) {
  const listeners = createListeners();
  let member;
  let tokens = {};
  let refreshing;
  let signingOut;

  const post = (url, data) => send({ method: 'post', url, data, headers: vault.headers });

  function adopt({ profile, ...nextTokens } = {}) {
    tokens = nextTokens;
    if (profile && profile.id === member?.memberId) return;
    member = profile ? { memberId: profile.id, profile } : null;
    refreshing = undefined;
    listeners.notify();
  }

  async function keep(session) {
    await vault.write(session);
    adopt(session);
  }

  async function refresh() {
    const asker = member;
    try {
      const session = await vault.inTurn(() =>
        post('/auth/refresh', { refreshToken: tokens.refreshToken }),
      );
      if (member !== asker || session.profile.id !== asker.memberId) throw signedOutError();
      await keep(session);
      return session.accessToken;
    } catch (error) {
      // Only a refusal signs her out; with no network she stays in.
      if (error.status === 401 && member === asker) await keep({});
      throw error;
    } finally {
      if (member === asker) refreshing = undefined;
    }
  }

  // Offline the server can't be told, so the vault remembers that it is owed a sign-out.
  function tellServerOfSignOut() {
    if (!tokens.owesSignOut) return;
    signingOut = post('/auth/signout', { refreshToken: tokens.refreshToken })
      .then(() => keep({}))
      .catch(reportProblem);
  }

  const signInAt = (url) => async (details) => {
    await signingOut;
    await keep(await post(url, details));
  };

  return {
    current: () => member,
    subscribe: listeners.subscribe,
    tellServerOfSignOut,

    async restore() {
      vault.watch(adopt);
      adopt(await vault.read());
      tellServerOfSignOut();
    },

    signUp: signInAt('/auth/signup'),
    signIn: signInAt('/auth/signin'),
    signInWithCode: signInAt('/auth/code/signin'),
    requestCode: (details) => post('/auth/code', details),

    async signOut() {
      await keep({ owesSignOut: true, refreshToken: tokens.refreshToken });
      tellServerOfSignOut();
    },

    /** A token to call with. Name the one that was `refused` to get another; callers share one refresh. */
    async accessToken(memberId, { refused } = {}) {
      if (!member || member.memberId !== memberId) throw signedOutError();
      if (tokens.accessToken && tokens.accessToken !== refused) return tokens.accessToken;
      refreshing ??= refresh();
      return refreshing;
    },
  };
}
