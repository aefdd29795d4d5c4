import { openPortfolio } from '../rules/desk/portfolio.js';
import { nameKeyOf } from '../rules/displayName.js';
import { Refusal } from '../rules/refusal.js';
import { findOne } from './world.js';

export const accountNamed = (world, username) =>
  findOne([...world.accounts.values()], { username });

/** The password is kept as it is: nothing here outlives the process. */
export function addAccount(world, { username, password }) {
  if (accountNamed(world, username)) {
    throw new Refusal('usernameTaken', { status: 409, field: 'username' });
  }
  const account = { _id: world.newId(), username, password };
  world.accounts.set(account._id, account);
  return account;
}

export function openSession(world, accountId) {
  const token = world.newId();
  world.tokens.set(token, accountId);
  return token;
}

export function closeSessions({ tokens }, accountId) {
  for (const [token, ownerId] of tokens) if (ownerId === accountId) tokens.delete(token);
}

/** The `user` of a route, or null for a bad token. */
export function authenticate(world, token) {
  const id = world.tokens.get(token);
  return id ? { ...world.profiles.get(id), id, sessionId: token } : null;
}

/** The name's fields for this profile, unless another has taken it. */
export function claimName(world, id, displayName) {
  const nameKey = nameKeyOf(displayName);
  const holder = findOne([...world.profiles.values()], { nameKey });
  if (holder && holder._id !== id) {
    throw new Refusal('displayNameTaken', { status: 409, field: 'displayName' });
  }
  return { displayName, nameKey };
}

export function addProfile(world, id, { displayName, startCash, ...fields }) {
  if (world.profiles.has(id)) throw new Refusal('profileExists', { status: 409 });
  const createdAt = world.market.now();
  const name = claimName(world, id, displayName);
  world.profiles.set(id, {
    _id: id,
    role: 'user',
    suspended: false,
    createdAt,
    ...name,
    ...fields,
  });
  const startLevel = world.market.state.index.last;
  world.portfolios.set(id, { ...openPortfolio(id, createdAt, startCash), startLevel });
}
