import { openPortfolio } from '../../../rules/desk/portfolio.js';
import { nameKeyOf } from '../../../rules/displayName.js';
import { Refusal } from '../../../rules/refusal.js';
import { profileView } from '../../../rules/views/profile.js';
import { duplicateKeyOf } from '../../database/connection.js';
import { Account } from '../../models/Account.js';
import { Portfolio } from '../../models/Portfolio.js';
import { Profile } from '../../models/Profile.js';
import { readById } from '../batchedReads.js';
import { setOptIn } from '../masters/membership.js';

const named = (displayName) => displayName && { displayName, nameKey: nameKeyOf(displayName) };

function refuseClash(error) {
  const key = duplicateKeyOf(error);
  if (!key) throw error;
  if (key.nameKey) throw new Refusal('displayNameTaken', { status: 409, field: 'displayName' });
  throw new Refusal('profileExists', { status: 409 });
}

/** The profile as its owner sees it, or null before it is created. */
export async function readProfile(ctx, id) {
  const [account, profile, portfolio] = await Promise.all(
    [Account, Profile, Portfolio].map((Model) => readById(Model, id)),
  );
  if (!account || !profile || !portfolio) return null;
  return profileView({ profile, portfolio, username: account.username, now: ctx.market.now() });
}

export async function createProfile(ctx, id, { displayName, locale }) {
  const createdAt = ctx.market.now();
  await ctx.bus
    .transaction(async (session) => {
      await Profile.create([{ _id: id, ...named(displayName), locale, createdAt }], { session });
      const startLevel = ctx.market.state.index.last;
      await Portfolio.collection.insertOne(
        { ...openPortfolio(id, createdAt), startLevel },
        { session },
      );
    })
    .catch(refuseClash);
  return readProfile(ctx, id);
}

export async function updateProfile(ctx, id, { displayName, locale, bio, isMaster }) {
  // The name comes first: it is the part that can be refused, and a refusal changes nothing.
  if (displayName || locale || bio !== undefined) {
    await ctx.bus
      .transaction(async (session, publish) => {
        await Profile.updateOne({ _id: id }, { ...named(displayName), locale, bio }, { session });
        publish('profileChanged', { ids: [id] });
      })
      .catch(refuseClash);
  }
  if (isMaster !== undefined) await setOptIn(ctx, id, isMaster);
  return readProfile(ctx, id);
}
