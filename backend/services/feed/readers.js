import { copyKeysOf } from '../../../rules/copying/alerts.js';
import { Follow } from '../../models/Follow.js';
import { Order, UNFILLED_ORDERS } from '../../models/Order.js';
import { Portfolio } from '../../models/Portfolio.js';
import { groupBy } from '../groupBy.js';

const WHOLE_RESULT = 100_000;
const COPY_FIELDS = 'portfolioId key sourceRef symbol side qty status reason fillPrice copy';

export const findAll = (model, filter, options) =>
  model.collection.find(filter, { batchSize: WHOLE_RESULT, ...options }).toArray();

export const onlyFields = (names) => ({
  projection: Object.fromEntries(names.split(' ').map((name) => [name, 1])),
});

/** Each user's portfolio and active follows: id → {portfolio, follows}. */
export async function readFollowers(ids) {
  const [portfolios, follows] = await Promise.all([
    findAll(Portfolio, { _id: { $in: ids } }, onlyFields('cash heldCash positions unfilled')),
    findAll(Follow, { followerId: { $in: ids }, active: true }),
  ]);
  const followsOf = groupBy(follows, (follow) => follow.followerId);
  return new Map(
    portfolios.map((portfolio) => [
      portfolio._id,
      { portfolio, follows: followsOf.get(portfolio._id) ?? [] },
    ]),
  );
}

/** The orders that copied these alerts, and the owners' other unfilled copies: id → orders. */
export async function readCopyOrders(followers, alerts) {
  const ownersOf = (items, idOf) => ({ $in: [...new Set(items.map(idOf))] });
  const trading = [...followers.values()].filter(
    ({ portfolio, follows }) => portfolio.unfilled > 0 && follows.length > 0,
  );
  const find = (needed, filter) => (needed ? findAll(Order, filter, onlyFields(COPY_FIELDS)) : []);

  const found = await Promise.all([
    find(alerts.length > 0, {
      portfolioId: ownersOf(alerts, (alert) => alert.followerId),
      key: { $in: [...new Set(alerts.flatMap(copyKeysOf))] },
    }),
    find(trading.length > 0, {
      portfolioId: ownersOf(trading, ({ portfolio }) => portfolio._id),
      ...UNFILLED_ORDERS,
      source: 'copy',
    }),
  ]);
  const distinct = new Map(found.flat().map((order) => [order._id, order]));
  return groupBy(distinct.values(), (order) => order.portfolioId);
}
