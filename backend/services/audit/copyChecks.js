import mongoose from 'mongoose';
import { Alert } from '../../models/Alert.js';
import { Follow } from '../../models/Follow.js';
import { FollowerCount } from '../../models/FollowerCount.js';
import { Order } from '../../models/Order.js';
import { Portfolio } from '../../models/Portfolio.js';
import { Task } from '../../models/Task.js';
import { Trade } from '../../models/Trade.js';
import { groupBy } from '../groupBy.js';

const repeats = (Model, filter, _id, session) =>
  Model.collection
    .aggregate(
      [
        { $match: filter },
        { $group: { _id, times: { $sum: 1 } } },
        { $match: { times: { $gt: 1 } } },
      ],
      { session },
    )
    .toArray();

async function checkNothingTwice(session) {
  const alerts = await repeats(Alert, {}, { owner: '$followerId', of: '$masterOrderId' }, session);
  const copies = await repeats(
    Order,
    { source: 'copy', sourceRef: { $exists: true } },
    { owner: '$portfolioId', of: '$sourceRef' },
    session,
  );
  const say = (what) => (found) =>
    `Portfolio ${found._id.owner}: ${found.times} ${what} of order ${found._id.of}`;
  return [...alerts.map(say('alerts')), ...copies.map(say('copies'))];
}

/** From its oldest alert on, a running follow has one for every fill that is no longer owed. */
async function checkNoAlertMissing(masterId, follows, session) {
  const owed = await Task.collection
    .find({ queue: `master:${masterId}`, kind: 'masterFills' }, { session })
    .toArray();
  const owedIds = owed.flatMap((task) => task.payload.fills.map((fill) => fill._id));
  const trades = await Trade.collection
    .find(
      { portfolioId: masterId, _id: { $nin: owedIds } },
      { session, projection: { tickSeq: 1 } },
    )
    .toArray();
  const alerted = await Alert.collection
    .aggregate(
      [
        {
          $match: { followId: { $in: follows.map(({ _id }) => _id) }, tradeId: { $nin: owedIds } },
        },
        { $group: { _id: '$followId', ticks: { $push: '$tickSeq' } } },
      ],
      { session },
    )
    .toArray();
  const ticksOf = new Map(alerted.map(({ _id, ticks }) => [_id, ticks]));

  return follows.flatMap(({ _id, sinceTick }) => {
    const ticks = (ticksOf.get(_id) ?? []).filter((tick) => tick > sinceTick);
    const first = ticks.reduce((least, tick) => Math.min(least, tick), Infinity);
    const fills = trades.filter((trade) => trade.tickSeq >= first).length;
    return fills === ticks.length ? [] : `Follow ${_id}: ${ticks.length} alerts for ${fills} fills`;
  });
}

async function checkMasters(follows, session) {
  const running = groupBy(
    follows.filter((follow) => follow.active),
    (follow) => follow.masterId,
  );
  const counts = await FollowerCount.collection.find({}, { session }).toArray();
  const countOf = new Map(counts.map(({ _id, count }) => [_id, count]));
  const problems = [];
  for (const masterId of new Set([...running.keys(), ...countOf.keys()])) {
    // A deleted Master's follows and trades are erased afterwards.
    if (!(await Portfolio.collection.findOne({ _id: masterId }, { session }))) continue;
    const own = running.get(masterId) ?? [];
    if (countOf.get(masterId) !== own.length) {
      problems.push(
        `Master ${masterId}: counts ${countOf.get(masterId)} Followers, has ${own.length}`,
      );
    }
    problems.push(await checkNoAlertMissing(masterId, own, session));
  }
  return problems.flat();
}

async function checkFollowers(follows, session) {
  const followsOf = groupBy(follows, (follow) => follow.followerId);
  const projection = { following: 1, origins: 1 };
  const problems = [];
  for await (const portfolio of Portfolio.collection.find({}, { session, projection })) {
    const { _id, following = 0, origins } = portfolio;
    const ids = (followsOf.get(_id) ?? []).map((follow) => follow._id);
    if (following !== ids.length) {
      problems.push(`Portfolio ${_id}: counts ${following} follows, has ${ids.length}`);
    }
    const copied = origins.filter(({ source, closing }) => source === 'copy' && !closing);
    for (const { id: followId } of copied.filter(({ id }) => !ids.includes(id))) {
      problems.push(`Portfolio ${_id}: holds shares of the ended follow ${followId}`);
    }
  }
  return problems;
}

/** Read at one instant, so the audit can run while the market does. */
export const checkCopying = () =>
  mongoose.connection.getClient().withSession({ snapshot: true }, async (session) => {
    const projection = { followerId: 1, masterId: 1, active: 1, sinceTick: 1 };
    const follows = await Follow.collection.find({}, { session, projection }).toArray();
    return [
      ...(await checkNothingTwice(session)),
      ...(await checkMasters(follows, session)),
      ...(await checkFollowers(follows, session)),
    ];
  });
