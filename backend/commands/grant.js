import { typedUsername } from '../../rules/requests/accounts.js';
import { createLog } from '../config/log.js';
import { SetupError } from '../config/SetupError.js';
import { migrate } from '../database/migrate.js';
import { Account } from '../models/Account.js';
import { Profile } from '../models/Profile.js';
import { createBus } from '../services/bus.js';
import { withDatabase } from './withDatabase.js';

async function makeAdmin(bus, username) {
  const account = await Account.findOne({ username }, '_id');
  if (!account) throw new SetupError(`Nobody has the username "${username}". Sign up first.`);
  await bus.transaction(async (session, publish) => {
    const profile = await Profile.findByIdAndUpdate(account.id, { role: 'admin' }, { session });
    if (!profile)
      throw new SetupError(`${username} has no profile yet. Choose a display name first.`);
    publish('profileChanged', { ids: [account.id] });
  });
}

export default async function grant(config, typed) {
  const username = typedUsername.catch('').parse(typed);
  await withDatabase(config, async () => {
    await migrate();
    const bus = await createBus({ log: createLog(config) });
    await makeAdmin(bus, username).finally(() => bus.close());
  });
  console.log(`${username} is now an admin.`);
}
