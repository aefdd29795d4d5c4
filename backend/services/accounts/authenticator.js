import { LRUCache } from 'lru-cache';
import { Profile } from '../../models/Profile.js';
import { Session } from '../../models/Session.js';
import { readById } from '../batchedReads.js';
import { readToken } from './sessions.js';

const REMEMBERED = 50_000;

/**
 * Tells whose a token is, from memory once it has been seen. Only live sessions with a profile are
 * remembered: what another process has just created is then found at once, and what it takes away
 * arrives as a fact.
 */
export function createAuthenticator({ config, bus }) {
  const claimsByToken = new LRUCache({ max: REMEMBERED });
  const sessionsByAccount = new LRUCache({ max: REMEMBERED });
  bus.on(['profileChanged', 'sessionRevoked', 'suspensionChanged', 'accountDeleted'], ({ ids }) =>
    ids.forEach((id) => sessionsByAccount.delete(id)),
  );
  bus.on('factsMissed', () => sessionsByAccount.clear());

  async function load({ accountId, sessionId }) {
    // Taken before the read: a fact that arrives meanwhile drops this map, and the result with it.
    const sessions = sessionsByAccount.get(accountId) ?? new Map();
    sessionsByAccount.set(accountId, sessions);
    const [live, profile] = await Promise.all([
      readById(Session, sessionId),
      readById(Profile, accountId),
    ]);
    if (!live) return null;
    if (!profile) return { id: accountId, sessionId };
    const { displayName, locale, role, suspended } = profile;
    const user = { id: accountId, sessionId, displayName, locale, role, suspended };
    sessions.set(sessionId, user);
    return user;
  }

  /** The user, null for a bad token, or a promise of either. With no profile there is no `role`. */
  return function authenticate(token) {
    let claims = claimsByToken.get(token);
    if (!claims) {
      claims = readToken(config.tokenKey, token);
      if (!claims) return null;
      claimsByToken.set(token, claims);
    }
    if (claims.expiresAt <= Date.now()) return null;
    return sessionsByAccount.get(claims.accountId)?.get(claims.sessionId) ?? load(claims);
  };
}
