import { isDeepStrictEqual } from 'node:util';
import mongoose from 'mongoose';
import {
  budgetPassed,
  owesSale,
  salesLeftUndone,
  soldUnasked,
} from '../../../rules/copying/promises.js';
import { termsOf } from '../../../rules/copying/terms.js';
import { originOf, OWN } from '../../../rules/desk/origins.js';
import { Alert } from '../../models/Alert.js';
import { Follow } from '../../models/Follow.js';
import { FollowerCount } from '../../models/FollowerCount.js';
import { Order, UNFILLED_ORDERS } from '../../models/Order.js';
import { PastFollow } from '../../models/PastFollow.js';
import { Portfolio } from '../../models/Portfolio.js';
import { Task } from '../../models/Task.js';
import { Trade } from '../../models/Trade.js';

const PORTFOLIOS_PER_READ = 200;

/** Runs `check({find, aggregate})` at one instant, so the audit can run while the market does. */
const atOneInstant = (check) =>
  mongoose.connection.getClient().withSession({ snapshot: true }, (session) =>
    check({
      find: (Model, filter, options) =>
        Model.collection.find(filter, { ...options, session }).toArray(),
      aggregate: (Model, ...stages) => Model.collection.aggregate(stages, { session }).toArray(),
    }),
  );

async function checkNothingTwice({ aggregate }, owners) {
  async function repeats(what, Model, filter, _id) {
    const grouped = { $group: { _id, times: { $sum: 1 } } };
    const found = await aggregate(Model, { $match: filter }, grouped, {
      $match: { times: { $gt: 1 } },
    });
    return found.map(
      ({ _id: { owner, of }, times }) => `Portfolio ${owner}: ${times} ${what} of order ${of}`,
    );
  }
  const copies = { portfolioId: owners, source: 'copy', sourceRef: { $exists: true } };
  return [
    await repeats(
      'alerts',
      Alert,
      { followerId: owners },
      { owner: '$followerId', of: '$masterOrderId' },
    ),
    await repeats('copies', Order, copies, { owner: '$portfolioId', of: '$sourceRef' }),
  ];
}

/** From its oldest alert on, a running follow has one for every fill that is no longer owed. */
async function checkNoAlertMissing({ find, aggregate }, follows) {
  if (follows.length === 0) return [];
  const masters = { $in: follows.map(({ masterId }) => masterId) };
  const owed = await find(Task, { kind: 'masterFills', 'payload.masterId': masters });
  const sent = { $nin: owed.flatMap((task) => task.payload.fills.map((fill) => fill._id)) };
  const heard = follows.map(({ _id, sinceTick }) => ({
    followId: _id,
    tickSeq: { $gt: sinceTick },
  }));
  // Follows that began together are counted against the Master's fills together.
  const groups = await aggregate(
    Alert,
    { $match: { $or: heard, tradeId: sent } },
    {
      $group: {
        _id: '$followId',
        masterId: { $first: '$masterId' },
        first: { $min: '$tickSeq' },
        alerts: { $sum: 1 },
      },
    },
    { $group: { _id: { masterId: '$masterId', first: '$first' }, alerted: { $push: '$$ROOT' } } },
  );

  const problems = [];
  for (const { _id: since, alerted } of groups) {
    // A deleted Master's follows and trades are erased afterwards.
    if ((await find(Portfolio, { _id: since.masterId }, { projection: { _id: 1 } })).length === 0)
      continue;
    const filled = { portfolioId: since.masterId, tickSeq: { $gte: since.first }, _id: sent };
    const [{ fills } = { fills: 0 }] = await aggregate(
      Trade,
      { $match: filled },
      { $count: 'fills' },
    );
    for (const { _id, alerts } of alerted.filter((follow) => follow.alerts !== fills)) {
      problems.push(`Follow ${_id}: ${alerts} alerts for ${fills} fills`);
    }
  }
  return problems;
}

async function checkOwnSharesKept({ aggregate }, owners) {
  const mixed = await aggregate(
    Trade,
    {
      $match: {
        portfolioId: owners,
        origin: { $nin: [null, OWN] },
        lots: { $exists: true },
        $expr: { $ne: ['$lots.origin', ['$origin']] },
      },
    },
    {
      $lookup: {
        from: Order.collection.name,
        localField: 'orderId',
        foreignField: '_id',
        as: 'orders',
      },
    },
  );
  return mixed.map((trade) => soldUnasked(trade, trade.orders[0] ?? {}));
}

/** `follows` are the owner's, and the past ones whose shares are still on sale. */
function checkFollower(portfolio, follows, sales) {
  const strays = portfolio.origins
    .filter(({ id, source }) => source === 'copy' && !follows.some(({ _id }) => _id === id))
    .map(({ id }) => `Portfolio ${portfolio._id}: keeps accounts of the ended follow ${id}`);
  const inForce = (follow) => {
    const { terms, closing } = originOf(portfolio, follow._id) ?? {};
    return follow.endedAt ? closing : !closing && isDeepStrictEqual(terms, termsOf(follow));
  };
  const broken = follows.map((follow) => [
    inForce(follow) ? [] : `Follow ${follow._id}: its portfolio has other terms`,
    budgetPassed(follow, portfolio),
    salesLeftUndone(follow, portfolio, sales),
  ]);
  return [strays, broken];
}

async function checkNextFollowers(read, afterId) {
  const options = {
    sort: { _id: 1 },
    limit: PORTFOLIOS_PER_READ,
    projection: { positions: 1, origins: 1 },
  };
  const portfolios = await read.find(Portfolio, { _id: { $gt: afterId } }, options);
  const owners = { $in: portfolios.map(({ _id }) => _id) };
  const follows = [
    ...(await read.find(Follow, { followerId: owners })),
    ...(await read.find(PastFollow, { followerId: owners, results: null })),
  ];
  const sales = await read.find(Order, {
    portfolioId: { $in: follows.filter(owesSale).map((follow) => follow.followerId) },
    side: 'sell',
    source: 'copy',
    $or: [UNFILLED_ORDERS, { status: 'cancelled', reason: 'byOwner' }],
  });
  const followsOf = ({ _id }) => follows.filter((follow) => follow.followerId === _id);
  const problems = [
    await checkNothingTwice(read, owners),
    await checkNoAlertMissing(
      read,
      follows.filter((follow) => follow.active),
    ),
    await checkOwnSharesKept(read, owners),
    portfolios.map((portfolio) => checkFollower(portfolio, followsOf(portfolio), sales)),
  ];
  return { problems: problems.flat(Infinity), lastId: owners.$in.at(-1) };
}

async function checkFollowerCounts({ aggregate }) {
  const counts = { coll: FollowerCount.collection.name };
  const wrong = await aggregate(
    Follow,
    { $match: { active: true } },
    { $group: { _id: '$masterId', has: { $sum: 1 } } },
    { $unionWith: counts },
    { $group: { _id: '$_id', has: { $sum: '$has' }, count: { $sum: '$count' } } },
    { $match: { $expr: { $ne: ['$has', '$count'] } } },
  );
  return wrong.map(({ _id, count, has }) => `Master ${_id}: counts ${count} Followers, has ${has}`);
}

export async function checkCopying() {
  const problems = await atOneInstant(checkFollowerCounts);
  for (let afterId = ''; afterId !== undefined;) {
    const batch = await atOneInstant((read) => checkNextFollowers(read, afterId));
    problems.push(...batch.problems);
    afterId = batch.lastId;
  }
  return problems;
}
