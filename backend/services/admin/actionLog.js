import { adminActionView } from '../../../rules/views/admin.js';
import { AdminAction } from '../../models/AdminAction.js';
import { readDisplayNames } from '../accounts/displayNames.js';
import { findPage } from '../paging.js';

/** Pass the session of the action itself, so that neither is stored without the other. */
export const recordAction = ({ market }, admin, action, { userId, details }, session) =>
  AdminAction.create([{ adminId: admin.id, action, userId, details, at: market.now() }], {
    session,
  });

export async function listActions(page) {
  const { items, next } = await findPage(AdminAction, {}, page);
  const names = await readDisplayNames(items.flatMap(({ adminId, userId }) => [adminId, userId]));
  return { items: items.map((action) => adminActionView(action, names)), next };
}

/** Keeps what was done, and forgets that it was done by or to this account. */
export async function anonymiseActions(id, session) {
  for (const field of ['adminId', 'userId']) {
    await AdminAction.collection.updateMany(
      { [field]: id },
      { $unset: { [field]: 1 } },
      { session },
    );
  }
}
