const MOST_WAITING = 32;

/**
 * Has `app` answer the requests of one connection in turn. Node would start on pipelined ones at once,
 * and never tell their replies that the connection has closed, so each file that they opened stayed open.
 */
export function oneRequestAtATime(app) {
  const waitingOn = new WeakMap();

  return (request, response) => {
    if (response.socket) return app(request, response);
    const { socket } = request;
    waitingOn.set(socket, (waitingOn.get(socket) ?? 0) + 1);
    if (waitingOn.get(socket) > MOST_WAITING) return socket.destroy();
    response.once('socket', () => {
      waitingOn.set(socket, waitingOn.get(socket) - 1);
      setImmediate(app, request, response);
    });
  };
}
