import { countAutomaticCopies } from '../../../rules/copying/digest.js';
import { closeAccounts, releasedFollows } from '../../../rules/copying/ending.js';
import { finishRaising, raisingFollows } from '../../../rules/copying/funds.js';
import { marketFor } from '../../../rules/copying/marks.js';
import { withDividends } from '../../../rules/desk/dividends.js';
import { Refusal } from '../../../rules/refusal.js';
import { Follow } from '../../models/Follow.js';
import { PastFollow } from '../../models/PastFollow.js';
import { Portfolio } from '../../models/Portfolio.js';
import { readById } from '../batchedReads.js';
import { countFollowers } from './followerCounts.js';

/** Another user's follow is not found either. */
export async function requireFollow(followerId, id, { session, orPast } = {}) {
  const find = (model) => model.collection.findOne({ _id: id, followerId }, { session });
  const follow = (await find(Follow)) ?? (orPast && (await find(PastFollow)));
  if (!follow) throw new Refusal('followNotFound', { status: 404 });
  return follow;
}

/** A portfolio to read and not to change, or null. */
export const readPortfolio = async ({ market }, id) =>
  withDividends(await readById(Portfolio, id), market.state.payouts);

/** A sale, a cancel or a reset may end a follow, or a withdrawal, in any change of its portfolio. */
async function finishFollows(ctx, desk) {
  const [released, raising] = [releasedFollows(desk), raisingFollows(desk)];
  if (released.length + raising.length === 0) return;
  const filter = { _id: { $in: [...released, ...raising].map(({ id }) => id) } };
  const find = (model) =>
    model.collection.find(filter, { session: desk.storage.session }).toArray();
  const follows = [
    ...(await find(Follow)),
    ...(await find(PastFollow)),
    ...desk.journal.follows.map(({ after }) => after),
  ];
  const latest = new Map(follows.map((follow) => [follow._id, follow]));

  for (const { id } of raising) {
    await desk.storage.loadUnfilled(latest.get(id).followerId);
    finishRaising(desk, latest.get(id), ctx.market.prices());
  }

  const masters = new Map();
  for (const origin of released.filter(({ id }) => latest.has(id))) {
    const { id, masterId } = origin;
    if (!masters.has(masterId)) masters.set(masterId, await readPortfolio(ctx, masterId));
    const facts = { master: masters.get(masterId), market: marketFor(ctx.market) };
    closeAccounts(desk, latest.get(id), origin, facts);
  }
}

const replace = (follow) => ({
  replaceOne: { filter: { _id: follow._id }, replacement: follow, upsert: true },
});

/** Stores the follows that a desk has changed. It is part of every change of the ledger. */
export async function storeFollows(ctx, desk) {
  countAutomaticCopies(desk);
  await finishFollows(ctx, desk);
  const changes = desk.journal.follows.splice(0);
  if (changes.length === 0) return;

  const { session, publish } = desk.storage;
  const follows = [...new Map(changes.map(({ after }) => [after._id, after])).values()];
  const past = follows.filter((follow) => follow.endedAt);
  const write = (follow) =>
    follow.endedAt ? { deleteOne: { filter: { _id: follow._id } } } : replace(follow);
  await Follow.collection.bulkWrite(follows.map(write), { session });
  if (past.length > 0) await PastFollow.collection.bulkWrite(past.map(replace), { session });
  await countFollowers(desk, changes);
  publish('followChanged', { ids: [...new Set(follows.map((follow) => follow.followerId))] });
}
