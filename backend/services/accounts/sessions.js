import jwt from 'jsonwebtoken';
import { Session } from '../../models/Session.js';

const SESSION_SECONDS = 30 * 24 * 60 * 60;

/** Resolves with the new session's token. Sessions go by the wall clock in every market mode. */
export async function openSession(tokenKey, accountId, session) {
  const expiresAt = new Date(Date.now() + SESSION_SECONDS * 1000);
  const [{ id }] = await Session.create([{ accountId, expiresAt }], { session });
  return jwt.sign({}, tokenKey, { subject: accountId, jwtid: id, expiresIn: SESSION_SECONDS });
}

/** What a token claims, or null if it is forged, malformed or expired. */
export function readToken(tokenKey, token) {
  try {
    const { sub, jti, exp } = jwt.verify(token, tokenKey, { algorithms: ['HS256'] });
    return { accountId: sub, sessionId: jti, expiresAt: exp * 1000 };
  } catch {
    return null;
  }
}

export const closeSession = (ctx, accountId, sessionId) =>
  ctx.bus.transaction(async (session, publish) => {
    await Session.deleteOne({ _id: sessionId }, { session });
    publish('sessionRevoked', { ids: [accountId] });
  });
