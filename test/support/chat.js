import { io } from 'socket.io-client';

/** A socket as `member`, with the messages that it has heard so far. */
export async function connectChat(url, member, options) {
  const socket = io(url, {
    auth: { token: member.accessToken },
    transports: ['websocket'],
    forceNew: true,
    ...options,
  });
  const heard = [];
  socket.on('message:new', (message) => heard.push(message));
  const next = (event) => new Promise((resolve) => socket.once(event, resolve));
  const refusal = await Promise.race([next('connect'), next('connect_error')]);
  if (refusal) {
    socket.close();
    throw refusal;
  }
  return { socket, heard, next, send: (draft) => socket.emitWithAck('message:send', draft) };
}

/** Two new subscribers and their conversation. */
export async function startPair(server) {
  const [ana, bea] = await Promise.all(
    ['Ana', 'Bea'].map((displayName) => server.signUp({ displayName, subscribed: true })),
  );
  const { id } = await ana.ask('POST /conversations', { memberId: bea.id });
  return { ana, bea, conversationId: id };
}

/** Sends `texts` as `member` from a device that then goes away. */
export async function say(url, member, conversationId, ...texts) {
  const { socket, send } = await connectChat(url, member);
  const replies = await Promise.all(texts.map((text) => send({ conversationId, text })));
  socket.close();
  return replies.map(({ message, error }) => {
    if (error) throw new Error(error.message);
    return message;
  });
}

/** Every item of a paged list, newest first. */
export async function readAllPages(member, path, cursor = '') {
  const { items, nextCursor } = await member.ask(`GET ${path}?cursor=${cursor}`);
  return nextCursor ? [...items, ...(await readAllPages(member, path, nextCursor))] : items;
}
