import bcrypt from 'bcryptjs';
import { toSatang } from '../../../rules/money.js';
import { Account } from '../../models/Account.js';
import { Portfolio } from '../../models/Portfolio.js';
import { Profile } from '../../models/Profile.js';
import { openSession } from '../../services/accounts/sessions.js';
import { bodyOf } from './client.js';

export const PASSWORD = 'practice-makes-perfect';

// Hashed once and cheaply: a real sign-up would spend most of each test in bcrypt.
export const passwordHash = bcrypt.hashSync(PASSWORD, 4);
let created = 0;

/** A signed-in user with a profile, as an API client. `startCash` is in baht. */
export async function newUser(api, options = {}) {
  created += 1;
  const { username = `user${created}`, displayName = `Trader ${created}`, locale = 'en' } = options;
  const { id } = await Account.create({ username, passwordHash });
  const client = api.client(await openSession(api.config.tokenKey, id));
  bodyOf(await client.post('/profile', { displayName, locale }));

  // No request has read the new profile yet, so no process holds a copy that these would outdate.
  if (options.role) await Profile.updateOne({ _id: id }, { role: options.role });
  if (options.startCash !== undefined) {
    const cash = toSatang(options.startCash);
    await Portfolio.updateOne({ _id: id }, { cash, startCash: cash });
  }
  return { ...client, id, username, password: PASSWORD, displayName };
}
