/** Returns `inTurn(work)`, which starts each piece of work once the one before it has ended, however it ended. */
export function createTurns() {
  let lastTurn = Promise.resolve();
  return (work) => {
    const start = () => work();
    lastTurn = lastTurn.then(start, start);
    return lastTurn;
  };
}
