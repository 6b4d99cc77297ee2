const KEY = 'fourte.session';

/** An entry with no profile stands for a session which the server has yet to end. */
function readSession() {
  const stored = JSON.parse(localStorage.getItem(KEY));
  return { profile: stored?.profile, isSignOutPending: Boolean(stored && !stored.profile) };
}

/** No token is ever put in web storage: the refresh token is an HttpOnly cookie, and the other is in memory. */
export const tokenVault = {
  headers: { 'X-Refresh-Token': 'cookie' },

  read: async () => readSession(),

  async write({ profile, isSignOutPending }) {
    if (profile || isSignOutPending) localStorage.setItem(KEY, JSON.stringify({ profile }));
    else localStorage.removeItem(KEY);
  },

  /** Tabs share the cookie, so they use it one at a time. */
  inTurn: (work) => navigator.locks.request(KEY, work),

  /** Signing in or out in one tab does so in all. */
  watch(onChange) {
    window.addEventListener('storage', ({ key, oldValue }) => {
      if (key !== KEY) return;
      const session = readSession();
      if (session.profile?.id !== JSON.parse(oldValue)?.profile?.id) onChange(session);
    });
  },
};
