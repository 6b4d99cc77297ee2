import { ForeignKeyConstraintError } from 'sequelize';
import { isDatabaseOutage } from '../db/connection.js';
import { withoutSignature } from '../services/mediaLinks.js';
import { notFound, Refusal, tooLarge, unavailable, unreadable } from '../services/refusal.js';

/** The refusal that a member gets for any error. What wasn't expected is logged and not shown. */
export function toRefusal(error, log) {
  if (error instanceof Refusal) return error;
  // What the request pointed at was deleted while it ran.
  if (error instanceof ForeignKeyConstraintError || error.status === 404) return notFound('item');
  if (error.status === 413) return tooLarge();
  if (error.status >= 400 && error.status < 500) return unreadable(error.status);
  log.error({ err: error }, 'A request failed');
  return isDatabaseOutage(error)
    ? unavailable()
    : new Refusal(500, 'failed', 'Something went wrong on our side. Please try again.');
}

export const sendErrors = (log) => (error, request, response, next) => {
  if (response.headersSent) return next(error);
  const refusal = toRefusal(error, log);
  const path = withoutSignature(request.path);
  log.info({ method: request.method, path, status: refusal.status }, refusal.code);
  if (refusal.retryAfterSec) response.set('Retry-After', refusal.retryAfterSec);
  response
    .status(refusal.status)
    .set('Cache-Control', 'no-store')
    .type('json')
    .json({ error: refusal });
};
