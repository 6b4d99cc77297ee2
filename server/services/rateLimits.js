import { countOf } from '@fourte/rules/basics/text';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal } from './refusal.js';
import { digest } from './secrets.js';

function tooMany({ msBeforeNext }) {
  const retryAfterSec = Math.max(1, Math.ceil(msBeforeNext / 1000));
  const wait = countOf(Math.ceil(retryAfterSec / 60), 'minute');
  return new Refusal(429, 'too_many', `That’s too many tries. Please try again in ${wait}.`, {
    retryAfterSec,
  });
}

function allowance(limiter, toKey) {
  return {
    async spend(subject) {
      try {
        await limiter.consume(toKey(subject));
      } catch (outcome) {
        throw outcome instanceof RateLimiterRes ? tooMany(outcome) : outcome;
      }
    },
    refund: (subject) => limiter.reward(toKey(subject)),
    reset: (subject) => limiter.delete(toKey(subject)),
  };
}

/** Middleware that spends from an allowance, for the caller's address. */
export const limitedBy =
  ({ spend }) =>
  async (request, response, next) => {
    await spend(request.ip);
    next();
  };

/** Allowances of `count` uses in `seconds`, for a subject such as a member, an email or an address. */
export function createRateLimits({ db }) {
  return {
    /** Counted in PostgreSQL, across processes. Subjects are hashed, so the table names nobody. */
    shared(name, { count, seconds }) {
      const limiter = new RateLimiterPostgres({
        storeClient: db.sequelize,
        storeType: 'sequelize',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: name,
        points: count,
        duration: seconds,
      });
      return allowance(limiter, digest);
    },

    /** Counted in this process, for calls that cost less than the query that would count them. */
    local: ({ count, seconds }) =>
      allowance(new RateLimiterMemory({ points: count, duration: seconds }), String),
  };
}
