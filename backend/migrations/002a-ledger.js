// Orders get their kind, shares their origin, resets their cash record and portfolios their running
// totals. Every step may be repeated, and a portfolio is written last, so a crash loses nothing.

import { openJournal } from '../../rules/desk/journal.js';
import { addToLot, lotsFor, qtyOf, sellFromLots } from '../../rules/desk/lots.js';
import { lotOf, openOrigin, OWN, OWN_ORIGIN } from '../../rules/desk/origins.js';
import { freshEpoch, originOf, positionOf } from '../../rules/desk/portfolio.js';
import { bookBuy, bookSell } from '../../rules/desk/positions.js';
import { sumOf } from '../../rules/lists.js';
import { mulDivRound } from '../../rules/money.js';
import { isExit, UNFILLED } from '../../rules/orders/conditions.js';
import { newId } from '../models/ids.js';
import { byOwner } from '../services/byOwner.js';
import { groupBy } from '../services/groupBy.js';

const PORTFOLIOS_PER_BATCH = 500;

const has = (field) => ({ $gt: [`$${field}`, null] });
const is = (field, value) => ({ $eq: [`$${field}`, value] });
const firstOf = (cases, otherwise = '$$REMOVE') => ({
  $switch: { branches: cases.map(([when, then]) => ({ case: when, then })), default: otherwise },
});
const mergeInto = (into) => ({ $merge: { into, whenNotMatched: 'discard' } });

async function upgradeOrdersAndTrades(db) {
  const [orders, trades] = [db.collection('orders'), db.collection('trades')];
  const kind = firstOf(
    [
      [{ $ne: ['$type', 'conditional'] }, '$type'],
      [has('trailPct'), 'trailing'],
      [{ $and: [is('side', 'sell'), { $or: [has('takeProfit'), has('stopLoss')] }] }, 'bracket'],
    ],
    'conditional',
  );
  const exit = firstOf([
    [{ $ne: ['$status', 'filled'] }, '$$REMOVE'],
    [is('kind', 'trailing'), 'trailing'],
    [{ $and: [is('kind', 'bracket'), { $lte: ['$fillPrice', '$stopLoss'] }] }, 'stopLoss'],
    [is('kind', 'bracket'), 'takeProfit'],
  ]);
  const origin = firstOf([
    [has('copy'), '$copy.followId'],
    [is('source', 'strategy'), '$sourceRef'],
    [is('side', 'buy'), OWN],
  ]);
  await orders.updateMany({ kind: null }, [{ $set: { kind, origin } }, { $set: { exit } }]);

  await trades
    .aggregate([
      { $match: { $or: [{ source: { $ne: 'manual' } }, { side: 'sell' }] } },
      { $lookup: { from: 'orders', localField: 'orderId', foreignField: '_id', as: 'order' } },
      { $unwind: '$order' },
      { $project: { origin: '$order.origin', exit: '$order.exit', sourceRef: '$order.sourceRef' } },
      mergeInto('trades'),
    ])
    .toArray();
  await trades
    .aggregate([
      { $match: { side: 'sell' } },
      { $project: { _id: '$orderId', realizedPnl: 1 } },
      mergeInto('orders'),
    ])
    .toArray();
  await trades.updateMany({ followId: { $exists: true } }, { $unset: { followId: 1 } });
}

/** Empty books with the origins that are still alive, and as much of a desk as booking needs. */
function openBooks({ startCash, resetAt, copyBooks }, strategies) {
  const books = freshEpoch(startCash, resetAt);
  const desk = { journal: openJournal(), touch: () => books, unfilledOf: () => [] };
  const origins = [
    OWN_ORIGIN,
    ...strategies.map(({ _id, name }) => ({ id: _id, source: 'strategy', name })),
    ...copyBooks.map(({ followId, masterId }) => ({ id: followId, source: 'copy', masterId })),
  ];
  for (const origin of origins) openOrigin(desk, null, origin);
  return { books, desk };
}

/** Books the trades again. Returns the present epoch's books, and what each reset did to the cash. */
async function replay(old, strategies, trades) {
  let { books, desk } = openBooks(old, strategies);
  const resets = [];
  let lastSeq = 0;
  function reach(epoch) {
    while (resets.length < epoch) {
      // Only the latest reset's time was kept. An earlier one came after its epoch's last fill.
      const at = resets.length === old.epoch - 1 ? old.resetAt : (books.stats.lastFillAt ?? null);
      // The whole numbers are taken, so it goes between that fill and whatever came next.
      const seq = lastSeq + (resets.length + 1) / (old.epoch + 1);
      const amount = old.startCash - books.cash;
      resets.push({ kind: 'reset', epoch: resets.length, seq, amount, at });
      ({ books, desk } = openBooks(old, strategies));
    }
  }
  for await (const stored of trades) {
    reach(stored.epoch);
    lastSeq = stored.seq;
    // The shares of a follow or strategy that is gone have become the owner's own.
    const origin = originOf(books, stored.origin)?.id ?? OWN;
    const trade = { ...stored, origin, reach: 'all', tickSeq: 0 };
    if (trade.side === 'buy') {
      bookBuy(books, trade);
      addToLot(desk, books, trade, trade.qty * trade.price + trade.fee);
    } else {
      sellFromLots(desk, books, trade, trade);
      bookSell(books, trade);
    }
  }
  reach(old.epoch);
  return { books, desk, resets };
}

/** Copied lots were stored, and stand. Strategies keep what the replay left them; the rest is own. */
function lotsOf(books, position, copied) {
  const lots = copied.map(({ followId, qty, cost }) => ({ origin: followId, qty, cost }));
  function putFirst(origin, wanted, basis) {
    const qty = Math.min(wanted, position.qty - qtyOf(lots));
    if (qty > 0) lots.unshift({ origin, qty, cost: mulDivRound(basis.cost, qty, basis.qty) });
  }
  for (const lot of position.lots.toReversed()) {
    if (originOf(books, lot.origin).source === 'strategy') putFirst(lot.origin, lot.qty, lot);
  }
  putFirst(OWN, Infinity, lotOf(position, OWN) ?? position);
  return lots;
}

function keepStoredCopies(books, old) {
  for (const position of books.positions) {
    position.lots = lotsOf(books, position, positionOf(old, position.symbol).copied);
  }
  for (const { followId, fills, fees, realizedPnl, gapBps } of old.copyBooks) {
    Object.assign(originOf(books, followId), { copies: fills, fees, realizedPnl, gapBps });
  }
  // The owner's own results are whatever the others leave, so that all of them add up.
  const [own, ...others] = books.origins;
  const invested = sumOf(books.positions, ({ lots }) => sumOf(lots, (lot) => lot.cost));
  own.realizedPnl = old.cash + invested - old.startCash - sumOf(others, (o) => o.realizedPnl);
  own.fees = Math.max(0, books.stats.fees - sumOf(others, (other) => other.fees));
}

/** What changes in an unfilled order. Its hold is counted against its origin. */
function adopt({ books, desk }, order, parent) {
  const { copy, side, symbol, qty } = order;
  if (copy && side === 'buy') {
    openOrigin(desk, null, { id: copy.followId, source: 'copy', masterId: copy.masterId });
  }
  const alive = originOf(books, order.origin)?.id ?? null;
  if (side === 'buy') {
    originOf(books, alive ?? OWN).heldCash += order.heldCash;
    return { origin: alive ?? OWN };
  }
  // A sell that automation has already placed was sized against the whole position.
  const fields = parent
    ? {
        origin: lotOf(positionOf(books, symbol), parent.origin)?.origin ?? null,
        untilSold: true,
        validUntil: null,
        expiresAt: null,
      }
    : { origin: alive, reach: alive && 'all' };
  const guarded = qtyOf(lotsFor(books, { symbol, ...fields }));
  return { ...fields, coveredQty: isExit(order) && guarded < qty ? guarded : null };
}

function upgraded(old, books, orders) {
  const { copyBooks: _books, following: _following, strategyEdits: _edits, ...kept } = old;
  const isInUse = ({ id, fees }) => fees > 0 || orders.some((order) => order.origin === id);
  const origins = books.origins.filter((origin) => origin.source !== 'strategy' || isInUse(origin));
  return { ...kept, positions: books.positions, origins, pastOrigins: [], stats: books.stats };
}

async function upgradePortfolios(db, portfolios) {
  const ids = portfolios.map(({ _id }) => _id);
  const owned = { portfolioId: { $in: ids } };
  const find = (name, filter) => db.collection(name).find(filter).toArray();
  const strategies = groupBy(await find('strategies', { ownerId: { $in: ids } }), (s) => s.ownerId);
  const unfilled = await find('orders', { ...owned, status: { $in: UNFILLED } });
  const parentIds = unfilled.flatMap(({ parentId }) => parentId ?? []);
  const parents = groupBy(await find('orders', { _id: { $in: parentIds } }), ({ _id }) => _id);
  const unfilledOf = groupBy(unfilled, (order) => order.portfolioId);
  const tradesOf = byOwner(db.collection('trades').find(owned).sort({ portfolioId: -1, seq: 1 }));

  const writes = { orders: [], cashrecords: [{ deleteMany: { filter: owned } }], portfolios: [] };
  for (const old of portfolios.toReversed()) {
    const { _id } = old;
    const replayed = await replay(old, strategies.get(_id) ?? [], tradesOf(_id));
    const { books, resets } = replayed;
    // What is held and what it cost was stored, and no replay may change that.
    books.positions = old.positions.map(({ copied: _copied, ...stored }) => ({
      ...{ realizedPnl: 0, paidThrough: 0, lots: [] },
      ...positionOf(books, stored.symbol),
      ...stored,
    }));
    keepStoredCopies(books, old);

    const orders = unfilledOf.get(_id) ?? [];
    for (const order of orders) {
      const $set = adopt(replayed, order, parents.get(order.parentId)?.[0]);
      writes.orders.push({ updateOne: { filter: { _id: order._id }, update: { $set } } });
    }
    const replacement = upgraded(old, books, orders);
    for (const reset of resets) {
      const document = { _id: newId(), portfolioId: _id, ...reset };
      writes.cashrecords.push({ insertOne: { document } });
    }
    writes.portfolios.push({ replaceOne: { filter: { _id }, replacement } });
  }
  for (const [name, operations] of Object.entries(writes)) {
    if (operations.length > 0) await db.collection(name).bulkWrite(operations);
  }
}

export async function up(db) {
  await upgradeOrdersAndTrades(db);
  for (let afterId = ''; ;) {
    const portfolios = await db
      .collection('portfolios')
      .find({ _id: { $gt: afterId }, origins: { $exists: false } })
      .sort({ _id: 1 })
      .limit(PORTFOLIOS_PER_BATCH)
      .toArray();
    if (portfolios.length === 0) return;
    await upgradePortfolios(db, portfolios);
    afterId = portfolios.at(-1)._id;
  }
}
