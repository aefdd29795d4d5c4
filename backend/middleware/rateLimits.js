import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { Refusal } from '../../rules/refusal.js';
import { typedUsername } from '../../rules/requests/accounts.js';

const MINUTE = 60_000;

export const RATE_LIMITS = {
  // Per signed-in account. An open app makes about fifteen requests a minute.
  account: { limit: 1200, windowMs: MINUTE },
  // Per account, on the routes that cost far more than others, such as a follow's preview.
  heavy: { limit: 60, windowMs: MINUTE },
  // New accounts, per address. A class of 300 shares one address.
  signUps: { limit: 2000, windowMs: 5 * MINUTE },
  // Wrong passwords, per account.
  guesses: { limit: 10, windowMs: 5 * MINUTE },
  // Wrong passwords, per address. Past this it is not shut out, since the guesser's class is there
  // too: it only gets fewer guesses at each account.
  guessingAddress: { limit: 1000, windowMs: 5 * MINUTE },
};

export const GUESSES_FROM_SUSPECT = 2;

function refuse(request, response, next) {
  const seconds = Math.max(1, Math.ceil((request.rateLimit.resetTime - Date.now()) / 1000));
  response.setHeader('Retry-After', seconds);
  const params = { minutes: Math.ceil(seconds / 60) };
  next(new Refusal('tooManyRequests', { status: 429, params }));
}

function suspect(request, response, next) {
  request.isSuspect = true;
  next();
}

const limiter = (name, options) =>
  rateLimit({
    legacyHeaders: false,
    validate: false,
    handler: refuse,
    ...RATE_LIMITS[name],
    ...options,
  });

const byAccount = ({ user }) => user.id;
const byAddress = ({ ip }) => ipKeyGenerator(ip ?? '');
const nameKey = (username) => `name:${username}`;
const byGuessedAccount = ({ user, body }) =>
  user?.id ?? nameKey(typedUsername.safeParse(body.username).data);

/** The limiters that a route can name in `limits`. They count in this process's memory. */
export function createRateLimits({ bus }) {
  const limits = {
    account: limiter('account', { keyGenerator: byAccount }),
    heavy: limiter('heavy', { keyGenerator: byAccount }),
    signUps: limiter('signUps', { keyGenerator: byAddress, skipFailedRequests: true }),
    guesses: limiter('guesses', {
      keyGenerator: byGuessedAccount,
      limit: ({ isSuspect }) => (isSuspect ? GUESSES_FROM_SUSPECT : RATE_LIMITS.guesses.limit),
      skipSuccessfulRequests: true,
    }),
    guessingAddress: limiter('guessingAddress', {
      keyGenerator: byAddress,
      handler: suspect,
      requestWasSuccessful: (request, { statusCode }) => statusCode !== 401,
      skipSuccessfulRequests: true,
    }),
  };
  // The guesses were at the old password.
  bus.on('sessionRevoked', ({ newPasswordFor: username }) => {
    if (username) limits.guesses.resetKey(nameKey(username));
  });
  return limits;
}
