import pLimit from 'p-limit';
import { createListeners } from '@/lib/listeners';
import { ReadableError } from '@/lib/ReadableError';
import { reportProblem } from '../reportProblem';

const signedOutError = () =>
  new ReadableError('Please sign in again.', { status: 401, code: 'signed_out' });

/**
 * Who is signed in on this device, and her tokens. `current()` is undefined until `restore` has run,
 * then null or `{memberId, profile}`, with the profile as it was at her last sign-in or refresh.
 * Every call that can change the refresh token takes its turn at the vault, so their replies never cross.
 */
export function createAuth(send, vault) {
  const listeners = createListeners();
  const inWritingTurn = pLimit(1);
  let member;
  let tokens = {};
  let refreshing;
  let leaverId;

  const post = (url, data) => send({ method: 'post', url, data, headers: vault.headers });

  function adopt({ profile, ...nextTokens }) {
    tokens = nextTokens;
    if (profile && profile.id === member?.memberId) return;
    member = profile ? { memberId: profile.id, profile } : null;
    refreshing = undefined;
    listeners.notify();
  }

  const keep = (session, isStillWanted = () => true) =>
    inWritingTurn(async () => {
      if (!isStillWanted()) throw signedOutError();
      await vault.write(session);
      adopt(session);
    });

  async function refresh(asker) {
    const isStillHer = () => member === asker;
    try {
      const session = await post('/auth/refresh', { refreshToken: tokens.refreshToken });
      await keep(session, () => isStillHer() && session.profile.id === asker.memberId);
      return session.accessToken;
    } catch (error) {
      // Only a refusal signs her out; with no network she stays in.
      if (error.status === 401) await keep({}, isStillHer);
      throw error;
    } finally {
      if (isStillHer()) refreshing = undefined;
    }
  }

  // Offline the server can't be told, so the vault remembers that it is owed a sign-out.
  async function settleSignOut() {
    const { isSignOutPending, refreshToken } = await vault.read();
    if (!isSignOutPending) return;
    await post('/auth/signout', { refreshToken });
    await keep({});
  }

  const tellServerOfSignOut = () => vault.inTurn(settleSignOut).catch(reportProblem);

  const signInAt = (url) => (details) =>
    vault.inTurn(async () => {
      await settleSignOut();
      await keep(await post(url, details));
    });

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
    checkLeftovers: (accounts) => post('/auth/leftovers', { accounts }),

    /** The member who last chose to sign out here, given once. */
    takeLeaverId() {
      const memberId = leaverId;
      leaverId = undefined;
      return memberId;
    },

    async signOut() {
      leaverId = member?.memberId;
      await keep({ isSignOutPending: true, refreshToken: tokens.refreshToken });
      tellServerOfSignOut();
    },

    /** A token to call with. Name the one that was `refused` to get another; callers share one refresh. */
    async accessToken(memberId, { refused } = {}) {
      const asker = member;
      if (!asker || asker.memberId !== memberId) throw signedOutError();
      if (tokens.accessToken && tokens.accessToken !== refused) return tokens.accessToken;
      refreshing ??= vault.inTurn(() => refresh(asker));
      return refreshing;
    },
  };
}
