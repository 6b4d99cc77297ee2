import { createApi } from '@/services/server/api';
import { createAuth } from '@/services/server/auth';
import { createChat } from '@/services/server/chat';
import { createHttpClient } from '@/services/server/httpClient';
import { createServerClock } from '@/services/server/serverClock';
import { serverUrl } from '@/services/server/serverUrl';
import { tokenVault } from '@/storage/tokenVault';

/**
 * The app's outside parts.
 *
 * @param [adapters.billing] - A store's Billing. Without one, plans can't be bought in the app.
 * @param [adapters.myzone] - Myzone's HeartRateSource. Without one, a belt can't be linked.
 * @param [adapters.MailPreview] - Stands under a code's field, and is given `email` and `onCode(code)` to fill it.
 * @param [adapters.chat] - What carries private messages; see `createChat`.
 * @param [adapters.send] - What carries requests to the server; see `createHttpClient`.
 */
export function createServices({ send = createHttpClient(serverUrl), ...adapters } = {}) {
  const auth = createAuth(send, tokenVault);
  return {
    auth,
    // Begun here, so that in a browser the very first draw knows who is signed in.
    restoringAuth: auth.restore(),
    api: createApi(send, auth),
    // The one thing that the app reads before she signs in.
    readShowcase: () => send({ url: '/showcase' }),
    chat: createChat(serverUrl, auth),
    clock: createServerClock(),
    ...adapters,
  };
}
