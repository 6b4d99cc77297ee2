import { messageSchema } from '@fourte/rules/schemas/community';
import pLimit from 'p-limit';
import { Server } from 'socket.io';
import { toRefusal } from '../../http/errors.js';
import { validate } from '../../services/refusal.js';
import { requireUnsuspended } from '../community/members.js';
import { requireKindWords } from '../community/wordFilter.js';
import { storeMessage } from './messages.js';
import { createRelay } from './relay.js';
import { guardSockets } from './socketSessions.js';

const SEND_LIMIT = { count: 600, seconds: 60 };

/**
 * Private messages over Socket.IO. A client sends `message:send`, and hears `message:new`,
 * `conversation:blocked`, and `chat:gap` when it may have missed something and should read again.
 */
export async function startChat(httpServer, context) {
  const { entitlements, rateLimits, signals, log } = context;
  // Every process's clients hear of a gap, since what this one failed to pass on was meant for them.
  const relay = createRelay(context, () => io.emit('chat:gap'));
  const io = new Server(httpServer, {
    adapter: relay.adapter,
    serveClient: false,
    connectTimeout: 15_000,
    // The longest message takes 12 kB, if every character is escaped.
    maxHttpBufferSize: 16_000,
  });
  const stopGuarding = guardSockets(io, context);

  const sends = rateLimits.shared('message', SEND_LIMIT);
  // Refuses a flood before it can queue.
  const sendsHere = rateLimits.local(SEND_LIMIT);

  async function send(senderId, draft) {
    await Promise.all([
      entitlements.require(senderId),
      requireUnsuspended(context, senderId),
      sends.spend(senderId),
    ]);
    requireKindWords('text', draft.text);
    const { message, recipientId, isRepeat } = await storeMessage(context, senderId, draft);
    const both = io.to([senderId, recipientId]);
    // The first try may have been stored and never passed on.
    if (isRepeat) both.emit('chat:gap');
    else both.emit('message:new', message);
    return message;
  }

  io.on('connection', (socket) => {
    const { memberId } = socket.data;
    // Her messages are stored in the order that she sent them, whatever became of the one before.
    const inTurn = pLimit(1);

    socket.on('message:send', async (...args) => {
      const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : undefined;
      try {
        await sendsHere.spend(memberId);
        // Taken out of `args`, so that only what was checked waits in line.
        const draft = validate(messageSchema, args.splice(0)[0]);
        const message = await inTurn(() => send(memberId, draft));
        acknowledge?.({ message });
      } catch (error) {
        const refusal = toRefusal(error, log);
        acknowledge?.({ error: refusal.toJSON() });
      }
    });
  });

  signals.on('conversationBlocked', ({ conversationId, memberIds }) => {
    io.local.to(memberIds).emit('conversation:blocked', { conversationId });
  });
  signals.on('conversationGone', ({ memberIds }) => io.local.to(memberIds).emit('chat:gap'));
  // Reminders follow a class that has moved, and those who are watching follow its stream.
  signals.on('liveChanged', () => io.local.emit('live:changed'));

  return {
    async close() {
      stopGuarding();
      await io.close();
      await relay.close();
    },
  };
}
