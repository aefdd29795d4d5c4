import { followView } from '../../../rules/views/follows.js';
import { Follow } from '../../models/Follow.js';
import { Portfolio } from '../../models/Portfolio.js';
import { Profile } from '../../models/Profile.js';
import { findPage } from '../paging.js';
import { translatorFor } from '../translate.js';

/** Id → {displayName, simulated}. Names are never copied elsewhere, so none outlives its account. */
export async function readMasters(ids) {
  const projection = { displayName: 1, simulated: 1 };
  const profiles = await Profile.collection.find({ _id: { $in: ids } }, { projection }).toArray();
  return new Map(profiles.map((profile) => [profile._id, profile]));
}

async function presentFollows({ market }, followerId, follows, locale) {
  const [portfolio, masters] = await Promise.all([
    Portfolio.collection.findOne({ _id: followerId }),
    readMasters(follows.map((follow) => follow.masterId)),
  ]);
  const setting = { portfolio, prices: market.prices(), translate: translatorFor(locale) };
  return follows.map((follow) =>
    followView(follow, { ...setting, master: masters.get(follow.masterId) }),
  );
}

export async function presentFollow(ctx, follow, locale) {
  const [view] = await presentFollows(ctx, follow.followerId, [follow], locale);
  return view;
}

export async function listFollows(ctx, followerId, page, locale) {
  const { items, next } = await findPage(Follow, { followerId }, page);
  return { items: await presentFollows(ctx, followerId, items, locale), next };
}
