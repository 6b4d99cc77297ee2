import { MINUTE_MS } from '@fourte/rules/basics/days';

const AS_BYTES = {
  responseType: 'arraybuffer',
  timeout: 5 * MINUTE_MS,
  // A refusal still comes as JSON.
  transformResponse: (bytes, headers, status) =>
    status < 300 ? bytes : JSON.parse(new TextDecoder().decode(bytes)),
};

/** Calls as the signed-in member. A 401 leads to one refresh and one more try. */
export function createApi(send, auth, onlyMemberId) {
  async function request(config) {
    // Named from the start, so that a call which one member began is never made as the next one.
    const memberId = onlyMemberId ?? auth.current()?.memberId;
    const sendWith = (token) =>
      send({ ...config, headers: { ...config.headers, Authorization: `Bearer ${token}` } });
    const token = await auth.accessToken(memberId);
    try {
      return await sendWith(token);
    } catch (error) {
      if (error.status !== 401) throw error;
      return sendWith(await auth.accessToken(memberId, { refused: token }));
    }
  }

  const withBody = (method) => (url, data, config) => request({ method, url, data, ...config });
  return {
    get: (url, params) => request({ url, params }),
    getFile: (url) => request({ url, ...AS_BYTES }),
    getAsGuest: (url) => send({ url }),
    post: withBody('post'),
    put: withBody('put'),
    patch: withBody('patch'),
    delete: withBody('delete'),
    /** The same calls, for work that may outlast her sign-out: they fail once she has left. */
    onlyAs: (memberId) => createApi(send, auth, memberId),
  };
}
