import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { Refusal } from '../../rules/refusal.js';
import { typedUsername } from '../../rules/requests/accounts.js';

const MINUTE = 60_000;

export const RATE_LIMITS = {
  // Per signed-in account. An open app makes about a hundred requests a minute.
  account: { limit: 1200, windowMs: MINUTE },
  // Per address, on the routes that hash a password. A class of 300 shares one address.
  address: { limit: 2000, windowMs: 5 * MINUTE },
  // Wrong passwords or codes, per account and route.
  guesses: { limit: 10, windowMs: 5 * MINUTE },
};

function refuse(request, response, next) {
  const seconds = Math.max(1, Math.ceil((request.rateLimit.resetTime - Date.now()) / 1000));
  response.setHeader('Retry-After', seconds);
  const params = { minutes: Math.ceil(seconds / 60) };
  next(new Refusal('tooManyRequests', { status: 429, params }));
}

const limiter = (options) =>
  rateLimit({ legacyHeaders: false, validate: false, handler: refuse, ...options });

const guessedAccount = ({ user, body }) => user?.id ?? typedUsername.safeParse(body.username).data;

/** The limiters that a route can name in `limits`. They count in this process's memory. */
export const createRateLimits = () => ({
  account: limiter({ ...RATE_LIMITS.account, keyGenerator: ({ user }) => user.id }),
  address: limiter({ ...RATE_LIMITS.address, keyGenerator: ({ ip }) => ipKeyGenerator(ip ?? '') }),
  guesses: limiter({
    ...RATE_LIMITS.guesses,
    keyGenerator: (request) => `${request.route.path} ${guessedAccount(request)}`,
    skipSuccessfulRequests: true,
  }),
});
