import { searchPatternOf } from '../../../rules/foldText.js';
import { adminUserView } from '../../../rules/views/admin.js';
import { Account } from '../../models/Account.js';
import { Profile } from '../../models/Profile.js';
import { issueResetCode } from '../accounts/passwordChanges.js';
import { findPage } from '../paging.js';
import { recordAction } from './actionLog.js';

const PEOPLE = { simulated: { $ne: true } };

// Anchored, so that it walks only a part of the index.
const beginningWith = (Model, field, text, limit) =>
  Model.collection
    .find(
      { [field]: new RegExp(`^${searchPatternOf(text).source}`) },
      { sort: { [field]: 1 }, limit },
    )
    .project({ _id: 1 })
    .toArray();

/** The first matches of each kind. Typing more narrows them, so there is no second page. */
async function search(text, limit) {
  const matches = await Promise.all([
    beginningWith(Profile, 'nameKey', text, limit),
    beginningWith(Account, 'username', text.replace(/^@/, ''), limit),
  ]);
  const ids = matches.flat().map(({ _id }) => _id);
  const profiles = await Profile.collection.find({ _id: { $in: ids }, ...PEOPLE }).toArray();
  // The shortest names first, which puts an exact match on top.
  profiles.sort((a, b) => a.nameKey.length - b.nameKey.length);
  return { items: profiles.slice(0, limit), next: null };
}

export async function findUsers({ q, ...page }) {
  const { items, next } = await (q ? search(q, page.limit) : findPage(Profile, PEOPLE, page));
  return { items: items.map(adminUserView), next };
}

export const grantResetCode = (ctx, admin, userId) =>
  ctx.bus.transaction(async (session) => {
    await recordAction(ctx, admin, 'resetCodeIssued', { userId }, session);
    return issueResetCode(userId, session);
  });
