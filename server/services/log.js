import pino from 'pino';

const withoutEmails = (text) => text?.replace(/[^\s<>@/]{1,64}@[^\s<>@/]+/g, '[email]');

// Database errors carry their SQL and bound values, which hold members' data.
const describeError = ({ name, message, stack, code }) => ({
  name,
  message: withoutEmails(message),
  stack: withoutEmails(stack),
  code,
});

export function createLog({ level = 'info', destination } = {}) {
  return pino({ level, serializers: { err: describeError } }, destination);
}
