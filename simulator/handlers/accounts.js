import { Refusal } from '../../rules/refusal.js';
import { profileView } from '../../rules/views/profile.js';
import { setOptIn } from '../copying.js';
import {
  accountNamed,
  addAccount,
  addProfile,
  claimName,
  closeSessions,
  openSession,
} from '../people.js';

function profileOf(world, id) {
  if (!world.profiles.has(id)) return null;
  return profileView({
    profile: world.profiles.get(id),
    portfolio: world.portfolios.get(id),
    username: world.accounts.get(id).username,
    now: world.market.now(),
  });
}

const signedIn = (world, { _id }) => ({
  token: openSession(world, _id),
  profile: profileOf(world, _id),
});

function replacePassword(world, account, password) {
  Object.assign(account, { password, resetCode: undefined });
  closeSessions(world, account._id);
  return signedIn(world, account);
}

export default {
  'post /auth/signup': (world, { body }) => signedIn(world, addAccount(world, body)),

  'post /auth/signin'(world, { body }) {
    const account = accountNamed(world, body.username);
    if (account?.password !== body.password) throw new Refusal('signInFailed', { status: 401 });
    return signedIn(world, account);
  },

  'post /auth/signout'(world, { user }) {
    world.tokens.delete(user.sessionId);
  },

  'post /auth/password'(world, { user, body }) {
    const account = world.accounts.get(user.id);
    if (account.password !== body.currentPassword) {
      throw new Refusal('passwordWrong', { field: 'currentPassword' });
    }
    return replacePassword(world, account, body.newPassword);
  },

  'post /auth/reset'(world, { body }) {
    const account = accountNamed(world, body.username);
    if (account?.resetCode !== body.code.trim().toUpperCase()) {
      throw new Refusal('resetCodeWrong', { field: 'code' });
    }
    return replacePassword(world, account, body.newPassword);
  },

  'post /profile'(world, { user, body }) {
    addProfile(world, user.id, body);
    return profileOf(world, user.id);
  },

  'get /profile'(world, { user }) {
    if (!user.role) throw new Refusal('profileRequired', { status: 404 });
    return profileOf(world, user.id);
  },

  'patch /profile'(world, { user, body }) {
    const { displayName = user.displayName, locale = user.locale, bio = user.bio, isMaster } = body;
    Object.assign(world.profiles.get(user.id), claimName(world, user.id, displayName), {
      locale,
      bio,
    });
    if (isMaster !== undefined) setOptIn(world, user.id, isMaster);
    return profileOf(world, user.id);
  },
};
