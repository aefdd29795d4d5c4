import { copyKeysOf } from '../../../rules/copying/alerts.js';
import { followsOf } from '../../../rules/copying/terms.js';
import { BY_KEY, BY_STATUS, Order, UNFILLED_ORDERS } from '../../models/Order.js';
import { Portfolio } from '../../models/Portfolio.js';
import { groupBy } from '../groupBy.js';
import { translatorFor } from '../translate.js';

const WHOLE_RESULT = 100_000;
const PORTFOLIO_FIELDS = 'cash heldCash positions origins unfilled';
const COPY_FIELDS =
  'portfolioId seq key source sourceRef origin reach kind type symbol side qty heldCash status reason fillPrice copy';

export const findAll = (model, filter, options) =>
  model.collection.find(filter, { batchSize: WHOLE_RESULT, ...options }).toArray();

export const onlyFields = (names) => ({
  projection: Object.fromEntries(names.split(' ').map((name) => [name, 1])),
});

const distinct = (values) => [...new Set(values.filter(Boolean))];

/** The orders that copied these alerts, and these portfolios' unfilled copies: owner → orders. */
async function readCopyOrders(alerts, tradingIds) {
  const find = (owners, filter, hint) =>
    owners.length === 0
      ? []
      : findAll(
          Order,
          { portfolioId: { $in: owners }, ...filter },
          { ...onlyFields(COPY_FIELDS), hint },
        );
  const keys = { key: { $in: distinct(alerts.flatMap(copyKeysOf)) } };
  const found = await Promise.all([
    find(distinct(alerts.map((alert) => alert.followerId)), keys, BY_KEY),
    find(tradingIds, { ...UNFILLED_ORDERS, source: 'copy' }, BY_STATUS),
  ]);
  const byId = new Map(found.flat().map((order) => [order._id, order]));
  return groupBy(byId.values(), (order) => order.portfolioId);
}

/**
 * The stored part of each feed's `reader` (see rules/views/alerts.js), or null for a deleted user.
 * `wanted` is [{userId, alerts, notices}], with the entries that are to be rendered.
 */
export async function readReaders({ market, readMasters }, wanted) {
  const readAt = market.now();
  const owners = { _id: { $in: wanted.map(({ userId }) => userId) } };
  const portfolios = await findAll(Portfolio, owners, onlyFields(PORTFOLIO_FIELDS));
  const portfolioOf = new Map(portfolios.map((portfolio) => [portfolio._id, portfolio]));

  const readers = wanted.map(({ userId, alerts, notices }) => {
    const portfolio = portfolioOf.get(userId);
    if (!portfolio) return null;
    const follows = followsOf(portfolio).filter((follow) => follow.active);
    const named = [...follows, ...alerts, ...notices.map((notice) => notice.params)];
    return { portfolio, follows, readAt, namedIds: distinct(named.map((item) => item?.masterId)) };
  });

  const found = readers.filter(Boolean);
  const trading = found.filter(({ portfolio, follows }) => portfolio.unfilled && follows.length);
  const [copyOrders, masters] = await Promise.all([
    readCopyOrders(
      wanted.flatMap(({ alerts }) => alerts),
      trading.map(({ portfolio }) => portfolio._id),
    ),
    readMasters(distinct(found.flatMap(({ namedIds }) => namedIds))),
  ]);
  return readers.map(
    (reader) =>
      reader && { ...reader, masters, copyOrders: copyOrders.get(reader.portfolio._id) ?? [] },
  );
}

/** One of those with the rest of a `reader`. */
export const liveReader = ({ market }, stored, locale) => ({
  ...stored,
  prices: market.prices(),
  now: market.now(),
  locale,
  translate: translatorFor(locale),
});
