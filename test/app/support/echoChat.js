import { ReadableError } from '@/lib/ReadableError';

/**
 * One conversation in memory, which echoes each message to the other account.
 * `chatOf()` is a Chat for one device, and a test may set `refusal` to fail each send with that message.
 */
export function createEchoChat() {
  const devices = new Map();

  function chatOf() {
    let senderId;
    return {
      status: () => 'online',
      subscribe: () => () => {},
      connect(memberId, listeners) {
        senderId = memberId;
        devices.set(memberId, listeners);
        listeners.onGap();
        return () => devices.delete(memberId);
      },
      async send(draft) {
        if (echo.refusal) throw new ReadableError(echo.refusal);
        const position = echo.messages.length + 1;
        const sentAt = new Date().toISOString();
        const message = { ...draft, senderId, position, sentAt, state: 'sent' };
        echo.messages.push(message);
        for (const [memberId, { onMessage }] of devices) {
          if (memberId !== senderId) onMessage(message);
        }
        return message;
      },
    };
  }

  const echo = { messages: [], refusal: null, chatOf };
  return echo;
}
