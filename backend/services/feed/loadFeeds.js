import { FEED_PAGE } from '../../../rules/copying/limits.js';
import { positionOf } from '../../../rules/desk/portfolio.js';
import { Alert } from '../../models/Alert.js';
import { Notice } from '../../models/Notice.js';
import { Order, UNFILLED_ORDERS } from '../../models/Order.js';
import { Portfolio } from '../../models/Portfolio.js';
import { readMasters } from '../copying/readFollows.js';
import { groupBy } from '../groupBy.js';
import { findAll, onlyFields, readCopyOrders, readFollowers } from './readers.js';

/**
 * Each owner's newest page: id → documents. One query serves the whole batch. When it runs into
 * its limit, it has met owners with long histories, and the rest are read one by one.
 */
async function newestPages(model, ownerField, orderField, ownerIds) {
  const read = (owner, limit) =>
    findAll(model, { [ownerField]: owner }, { sort: { [ownerField]: 1, [orderField]: -1 }, limit });

  const limit = ownerIds.length * FEED_PAGE;
  const found = await read({ $in: ownerIds }, limit);
  const pages = groupBy(found, (document) => document[ownerField]);
  if (found.length === limit) {
    const last = found.at(-1)[ownerField];
    const cutShort = (id) => id >= last && !(pages.get(id)?.length >= FEED_PAGE);
    await Promise.all(
      ownerIds.filter(cutShort).map(async (id) => pages.set(id, await read(id, FEED_PAGE))),
    );
  }
  return new Map(ownerIds.map((id) => [id, (pages.get(id) ?? []).slice(0, FEED_PAGE)]));
}

/** These Masters' unfilled limit and conditional orders, newest first. */
async function readPending(masterIds) {
  if (masterIds.length === 0) return [];
  const filter = { portfolioId: { $in: masterIds }, ...UNFILLED_ORDERS, type: { $ne: 'market' } };
  const orders = await findAll(Order, filter);
  if (orders.length === 0) return [];

  const portfolios = await findAll(Portfolio, { _id: { $in: masterIds } }, onlyFields('positions'));
  const byId = new Map(portfolios.map((portfolio) => [portfolio._id, portfolio]));
  return orders
    .filter((order) => byId.has(order.portfolioId))
    .map((order) => ({
      ...order,
      positionBefore: positionOf(byId.get(order.portfolioId), order.symbol)?.qty ?? 0,
    }))
    .sort((a, b) => (a._id < b._id ? 1 : -1));
}

const distinct = (values) => [...new Set(values.filter(Boolean))];

/**
 * Reads many users' feeds with the queries that one would take. `onMasters(index, ids)` hears
 * whose orders and names each feed is about to be given. A deleted user's feed is null.
 */
export async function loadFeeds(userIds, onMasters) {
  const ids = distinct(userIds);
  const [followers, alertsOf, noticesOf] = await Promise.all([
    readFollowers(ids),
    newestPages(Alert, 'followerId', 'tradeId', ids),
    newestPages(Notice, 'profileId', '_id', ids),
  ]);

  const followedBy = (id) => (followers.get(id)?.follows ?? []).map((follow) => follow.masterId);
  const named = userIds.map((id, index) => {
    const masterIds = distinct([
      ...followedBy(id),
      ...alertsOf.get(id).map((alert) => alert.masterId),
      ...noticesOf.get(id).map((notice) => notice.params?.masterId),
    ]);
    onMasters(index, masterIds);
    return masterIds;
  });

  const [copyOrders, pending, masters] = await Promise.all([
    readCopyOrders(followers, [...alertsOf.values()].flat()),
    readPending(distinct(ids.flatMap(followedBy))),
    readMasters(distinct(named.flat())),
  ]);

  return userIds.map((id) => {
    if (!followers.has(id)) return null;
    const followed = new Set(followedBy(id));
    return {
      stored: {
        alerts: alertsOf.get(id),
        pending: pending.filter((order) => followed.has(order.portfolioId)).slice(0, FEED_PAGE),
        notices: noticesOf.get(id),
      },
      reader: { ...followers.get(id), copyOrders: copyOrders.get(id) ?? [], masters },
    };
  });
}
