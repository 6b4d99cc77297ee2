import { SESSION_IDLE_MS } from '../../services/sessions.js';

const NAME = 'fourte_refresh';

/**
 * A browser keeps its refresh token where scripts can't read it, and asks for that with a header.
 * Another site can't send that header, so it can't use the cookie either.
 */
export function createRefreshCookie({ publicUrl }) {
  const options = {
    httpOnly: true,
    sameSite: 'strict',
    path: '/auth',
    secure: publicUrl.startsWith('https:'),
  };
  return {
    isWanted: (request) => request.get('X-Refresh-Token') === 'cookie',
    read: (request) => request.cookies[NAME],
    write: (response, token) =>
      response.cookie(NAME, token, { ...options, maxAge: SESSION_IDLE_MS }),
    clear: (response) => response.clearCookie(NAME, options),
  };
}
