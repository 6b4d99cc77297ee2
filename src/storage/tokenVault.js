import * as SecureStore from 'expo-secure-store';
import Storage from 'expo-sqlite/kv-store';
import pLimit from 'p-limit';

const TOKENS_KEY = 'fourte.tokens';
const PROFILE_KEY = 'fourte.profile';

// A refresh can happen while the phone is locked, as when she is casting.
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * Keeps the session: `{profile, accessToken, refreshToken, isSignOutPending}`, each of them optional.
 * The profile stays out of the keychain, which outlives the app on iOS, so a new install starts signed out.
 * A token with no profile is that of a session which the server has yet to end.
 */
export const tokenVault = {
  headers: {},

  async read() {
    const [tokens, profile] = await Promise.all([
      SecureStore.getItemAsync(TOKENS_KEY, KEYCHAIN),
      Storage.getItemAsync(PROFILE_KEY),
    ]);
    const session = { ...JSON.parse(tokens), profile: JSON.parse(profile) };
    return { ...session, isSignOutPending: Boolean(session.refreshToken && !session.profile) };
  },

  async write({ profile = null, isSignOutPending, ...tokens }) {
    await SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), KEYCHAIN);
    await Storage.setItemAsync(PROFILE_KEY, JSON.stringify(profile));
  },

  inTurn: pLimit(1),

  // A phone runs one copy of the app, so there is no other to hear from.
  watch() {},
};
