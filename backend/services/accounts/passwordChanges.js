import { createHash, randomInt } from 'node:crypto';
import { Refusal } from '../../../rules/refusal.js';
import { Account } from '../../models/Account.js';
import { Session } from '../../models/Session.js';
import { hashPassword, passwordMatches } from './passwords.js';
import { readProfile } from './profiles.js';
import { openSession } from './sessions.js';

const CODE_MS = 60 * 60 * 1000;
// The code is read aloud or copied by hand, so it has no 0, O, 1 or I.
const CODE_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

const hashCode = (code) =>
  createHash('sha256').update(code.replace(/[\s-]/g, '').toUpperCase()).digest('hex');

const randomLetters = () =>
  Array.from({ length: 4 }, () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]).join('');

export const newResetCode = () => ({
  code: [randomLetters(), randomLetters(), randomLetters()].join('-'),
  expiresAt: new Date(Date.now() + CODE_MS),
});

/** Sets the password of the account that matches, and signs out all but the calling device. */
async function replacePassword(ctx, match, newPassword, refusal) {
  const { username } = (await Account.findOne(match, 'username').lean()) ?? {};
  if (!username) throw refusal;
  const change = {
    $set: { passwordHash: await hashPassword(newPassword, username) },
    $unset: { resetCodeHash: 1, resetCodeExpiresAt: 1 },
  };
  const { id, token } = await ctx.bus.transaction(async (session, publish) => {
    const account = await Account.findOneAndUpdate(match, change, { session });
    if (!account) throw refusal;
    await Session.deleteMany({ accountId: account.id }, { session });
    publish('sessionRevoked', { ids: [account.id], newPasswordFor: username });
    return { id: account.id, token: await openSession(ctx.config.tokenKey, account.id, session) };
  });
  return { token, profile: await readProfile(ctx, id) };
}

export async function changePassword(ctx, id, { currentPassword, newPassword }) {
  const wrong = new Refusal('passwordWrong', { field: 'currentPassword' });
  const account = await Account.findById(id).lean();
  if (!(await passwordMatches(account, currentPassword))) throw wrong;
  return replacePassword(ctx, { _id: id, passwordHash: account.passwordHash }, newPassword, wrong);
}

/** A code that sets a new password once, within the hour. It replaces any earlier code. */
export async function issueResetCode(accountId, session) {
  const { code, expiresAt } = newResetCode();
  const { matchedCount } = await Account.updateOne(
    { _id: accountId },
    { resetCodeHash: hashCode(code), resetCodeExpiresAt: expiresAt },
    { session },
  );
  if (matchedCount === 0) throw new Refusal('notFound', { status: 404 });
  return { code, expiresAt };
}

export function resetPassword(ctx, { username, code, newPassword }) {
  const match = {
    username,
    resetCodeHash: hashCode(code),
    resetCodeExpiresAt: { $gt: new Date() },
  };
  return replacePassword(ctx, match, newPassword, new Refusal('resetCodeWrong', { field: 'code' }));
}
