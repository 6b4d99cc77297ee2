import { createListeners } from '@/lib/listeners';
import { ReadableError } from '@/lib/ReadableError';
import { retryDelayMs } from '@/lib/retry';
import { reportProblem } from '../reportProblem';

const SOCKET_OPTIONS = {
  // With no polling, any server process can take the connection.
  transports: ['websocket'],
  // The library's own retries stop at a refusal, and can't fetch a new token.
  reconnection: false,
  forceNew: true,
  ackTimeout: 5000,
};

/**
 * @typedef {object} Chat
 * @property {(memberId, {onLiveChange, onMessage, onGap}) => () => void} connect - Stays connected until the function
 *   that it returns is called. `onGap` means that what the device holds may be out of date.
 * @property {({id, conversationId, text}) => Promise<object>} send - Resolves to the stored message.
 * @property {() => 'connecting'|'online'|'offline'} status
 * @property {(listener) => () => void} subscribe - Follows `status`.
 */

/** @returns {Chat} */
export function createChat(url, auth) {
  const listeners = createListeners();
  let status = 'connecting';
  let socket;

  function setStatus(next) {
    status = next;
    listeners.notify();
  }

  function connect(memberId, { onLiveChange, onMessage, onGap }) {
    let failures = 0;
    let refused;
    let timer;
    let isStopped = false;

    async function open() {
      const [{ io }, token] = await Promise.all([
        import('socket.io-client'),
        auth.accessToken(memberId, { refused }),
      ]);
      if (isStopped) return;
      socket = io(url, { ...SOCKET_OPTIONS, auth: { token } })
        .on('connect', () => {
          failures = 0;
          setStatus('online');
          onGap();
        })
        .on('connect_error', (error) => {
          if (error.data?.code === 'signed_out') refused = token;
          socket.close();
          retry();
        })
        .on('disconnect', retry)
        .on('live:changed', onLiveChange)
        .on('message:new', onMessage)
        .on('conversation:blocked', onGap)
        .on('chat:gap', onGap);
    }

    function attempt() {
      open().catch((error) => {
        reportProblem(error);
        retry();
      });
    }

    function retry() {
      if (isStopped) return;
      setStatus('offline');
      clearTimeout(timer);
      failures += 1;
      timer = setTimeout(attempt, retryDelayMs(failures));
    }

    setStatus('connecting');
    attempt();
    return () => {
      isStopped = true;
      clearTimeout(timer);
      socket?.close();
    };
  }

  async function send(draft) {
    const carrier = socket;
    const { message, error } = await carrier.emitWithAck('message:send', draft).catch((cause) => {
      // A change of network can leave a socket open but dead, so Retry gets a new one.
      if (carrier.connected) carrier.close();
      throw new ReadableError('Not sent', { cause });
    });
    if (error) throw new ReadableError(error.message, error);
    return message;
  }

  return { connect, send, status: () => status, subscribe: listeners.subscribe };
}
