import { check } from '@fourte/rules/schemas/check';

/** An expected "no", with a message that a member can read. Routes and sockets send it as `{error}`. */
export class Refusal extends Error {
  constructor(status, code, message, { fields, retryAfterSec } = {}) {
    super(message);
    Object.assign(this, { status, code, fields, retryAfterSec });
  }

  toJSON() {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

/** `fields` maps each field's path to its message. */
export const invalid = (fields) =>
  new Refusal(400, 'invalid', Object.values(fields)[0], { fields });

export const signedOut = () => new Refusal(401, 'signed_out', 'Please sign in again.');

export const planNeeded = () =>
  new Refusal(403, 'plan_needed', 'This needs an active Fourte plan.');

export const tooLarge = () => new Refusal(413, 'too_large', 'That’s too much to send at once.');

export const unreadable = (status = 400) =>
  new Refusal(status, 'unreadable', 'We couldn’t read that request.');

export const tooManyAtOnce = () =>
  new Refusal(429, 'too_many', 'That’s too much at once. Please try again in a moment.', {
    retryAfterSec: 5,
  });

export const unavailable = () =>
  new Refusal(503, 'unavailable', 'Fourte is unavailable for a moment. Please try again.');

export const notFound = (thing) => new Refusal(404, 'not_found', `We couldn’t find that ${thing}.`);

/** The input as its schema cleans it, or a refusal that names each bad field. */
export function validate(schema, input) {
  const { value, problems } = check(schema, input ?? {});
  if (!problems) return value;
  // A field can have any name, such as "constructor".
  const fields = Object.create(null);
  for (const { path, message } of problems) fields[path[0] ?? 'input'] ??= message;
  throw invalid(fields);
}

/** An id from a path. One of the wrong form names nothing, so it is not found. */
export function validateId(schema, id, thing) {
  const { value, problems } = check(schema, id);
  if (problems) throw notFound(thing);
  return value;
}
