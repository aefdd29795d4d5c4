import { Refusal } from '../../../rules/refusal.js';
import { duplicateKeyOf } from '../../database/connection.js';
import { Account } from '../../models/Account.js';
import { Profile } from '../../models/Profile.js';
import { Session } from '../../models/Session.js';
import { hashPassword, passwordMatches } from './passwords.js';
import { readProfile } from './profiles.js';
import { openSession } from './sessions.js';

const signInFailed = () => new Refusal('signInFailed', { status: 401 });

const REPEATABLE_MS = 10 * 60_000;

/** Resolves with nothing if the username is taken. */
async function createAccount({ username, password }, key) {
  if (await Account.exists({ username })) return undefined;
  const passwordHash = await hashPassword(password, username);
  const repeat = key && { signUpKey: key, signUpKeyExpiresAt: Date.now() + REPEATABLE_MS };
  return Account.create({ username, passwordHash, ...repeat }).catch((error) => {
    if (!duplicateKeyOf(error)) throw error;
  });
}

/** A repeat with the same idempotency `key` signs in, since no token is ever stored. */
export async function signUp(ctx, credentials, key) {
  const account = await createAccount(credentials, key);
  if (account) return { token: await openSession(ctx.config.tokenKey, account.id), profile: null };
  const own = { signUpKey: key, signUpKeyExpiresAt: { $gt: new Date() } };
  if (key && (await Account.exists({ username: credentials.username, ...own }))) {
    return signIn(ctx, credentials);
  }
  throw new Refusal('usernameTaken', { status: 409, field: 'username' });
}

export async function signIn(ctx, { username, password }, { isSuspect } = {}) {
  const account = await Account.findOne({ username }).lean();
  // A known guesser's invented names are not worth the hashing that others would wait for.
  if (!account && isSuspect) throw signInFailed();
  if (!(await passwordMatches(account, password))) throw signInFailed();
  const { _id: id, passwordHash } = account;
  const token = await ctx.bus.transaction(async (session) => {
    // A write, so that a password change or a deletion made meanwhile cannot miss this session.
    const signedIn = { $currentDate: { signedInAt: true } };
    const found = await Account.updateOne({ _id: id, passwordHash }, signedIn, { session });
    if (found.matchedCount === 0) throw signInFailed();
    return openSession(ctx.config.tokenKey, id, session);
  });
  return { token, profile: await readProfile(ctx, id) };
}

/** Removes the sign-in, its tokens and the profile. The caller tells 'accountDeleted'. */
export async function removeAccount(id, session) {
  await Account.deleteOne({ _id: id }, { session });
  await Session.deleteMany({ accountId: id }, { session });
  await Profile.deleteOne({ _id: id }, { session });
}
