import pino from 'pino';

// Database errors carry their SQL and bound values, which hold members' data.
const describeError = ({ name, message, stack, code }) => ({ name, message, stack, code });

export function createLog({ level = 'info', destination } = {}) {
  return pino({ level, serializers: { err: describeError } }, destination);
}
