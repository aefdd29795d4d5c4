import { Refusal } from '../../rules/refusal.js';

const forbidden = (code) => new Refusal(code, { status: 403 });

export const ACCESS_LEVELS = ['public', 'account', 'user', 'trader', 'admin'];

export const bearerToken = (request) =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/** Throws unless `user` may call a route of this access level. */
export function checkAccess(access, user) {
  if (!user) throw new Refusal('signInRequired', { status: 401 });
  if (access === 'account') return;
  if (!user.role) throw forbidden('profileRequired');
  if (access === 'admin' && user.role !== 'admin') throw forbidden('adminOnly');
  if (access !== 'user' && user.suspended) throw forbidden('accountSuspended');
}
