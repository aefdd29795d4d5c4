import { Refusal } from '../../rules/refusal.js';
import { stopFollowsBy, stopFollowsOn } from '../copying.js';
import { closeSessions } from '../people.js';
import { change, removeWhere, where } from '../world.js';

function requireAnotherAdmin(world, id) {
  const admins = where([...world.profiles.values()], { role: 'admin', suspended: false });
  if (admins.length === 1 && admins[0]._id === id) throw new Refusal('lastAdmin', { status: 409 });
}

function stopActivity(world, desk, id) {
  desk.cancelAll(id, 'suspended');
  for (const strategy of where(world.strategies, { ownerId: id })) strategy.enabled = false;
  stopFollowsBy(world, desk, id);
  stopFollowsOn(world, desk, id, 'suspended');
}

export function setSuspension(world, profile, suspended) {
  const { _id: id } = profile;
  if (suspended) requireAnotherAdmin(world, id);
  change(world, (desk) => {
    if (suspended) stopActivity(world, desk, id);
    profile.suspended = suspended;
    desk.touch(id).suspended = suspended;
    desk.notify(id, suspended ? 'accountSuspended' : 'accountRestored');
  });
}

function closePortfolio(world, desk, id) {
  desk.cancelAll(id, 'accountDeleted');
  stopFollowsBy(world, desk, id, { remove: true });
  stopFollowsOn(world, desk, id, 'deleted');
}

const forget = (list, field, id) =>
  where(list, { [field]: id }).forEach((item) => delete item[field]);

export default {
  'delete /account'(world, { user: { id } }) {
    requireAnotherAdmin(world, id);
    if (world.portfolios.has(id)) change(world, (desk) => closePortfolio(world, desk, id));
    removeWhere(world.strategies, { ownerId: id });
    forget(world.entries, 'profileId', id);
    forget(world.actions, 'adminId', id);
    forget(world.actions, 'userId', id);
    closeSessions(world, id);
    [world.accounts, world.profiles, world.portfolios].forEach((byId) => byId.delete(id));
  },
};
