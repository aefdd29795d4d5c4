import { Refusal } from '../../../rules/refusal.js';
import { duplicateKeyOf } from '../../database/connection.js';
import { Account } from '../../models/Account.js';
import { Profile } from '../../models/Profile.js';
import { Session } from '../../models/Session.js';
import { hashPassword, passwordMatches } from './passwords.js';
import { readProfile } from './profiles.js';
import { openSession } from './sessions.js';

const signInFailed = () => new Refusal('signInFailed', { status: 401 });

export async function signUp(ctx, { username, password }) {
  const passwordHash = await hashPassword(password);
  const account = await Account.create({ username, passwordHash }).catch((error) => {
    if (!duplicateKeyOf(error)) throw error;
    throw new Refusal('usernameTaken', { status: 409, field: 'username' });
  });
  return { token: await openSession(ctx.config.tokenKey, account.id), profile: null };
}

export async function signIn(ctx, { username, password }) {
  const account = await Account.findOne({ username }).lean();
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

/** Removes the sign-in, its tokens and the profile. The caller publishes 'users'. */
export async function removeAccount(id, session) {
  await Account.deleteOne({ _id: id }, { session });
  await Session.deleteMany({ accountId: id }, { session });
  await Profile.deleteOne({ _id: id }, { session });
}
