import { crc32 } from 'node:zlib';
import { sharesHeldBy } from '../../../rules/desk/holds.js';
import { cashFlowOf } from '../../../rules/desk/origins.js';
import { availableCash, originOf } from '../../../rules/desk/portfolio.js';
import { sumOf } from '../../../rules/lists.js';
import { isUnfilled } from '../../../rules/orders/conditions.js';
import { replayBooks } from './replayedBooks.js';

const total = (items, field) => sumOf(items, (item) => item[field]);

// Summed over filled orders and over trades, it shows that they pair off, with neither in memory.
const fingerprintOf = (orderId, qty, price) => crc32(`${orderId} ${qty} ${price}`);

/** Two streams that are each in `seq` order, as one. */
async function* inSequence(...streams) {
  const heads = await Promise.all(streams.map((stream) => stream.next()));
  while (heads.some(({ done }) => !done)) {
    const [one, other] = heads.map(({ value }) => value?.seq ?? Infinity);
    const first = one < other ? 0 : 1;
    yield heads[first].value;
    heads[first] = await streams[first].next();
  }
}

function checkPositions({ positions }, { books, unfilled, unswept }, compare) {
  const stored = new Map(positions.map((position) => [position.symbol, position]));
  for (const symbol of new Set([...stored.keys(), ...books.holdings.keys()])) {
    const { qty = 0, cost = 0, heldQty = 0, lots = [] } = stored.get(symbol) ?? {};
    const sells = unfilled.filter((order) => order.symbol === symbol);
    compare(`${symbol} shares`, qty, books.holdingOf(symbol).qty);
    compare(`${symbol} cost`, cost, books.holdingOf(symbol).cost);
    compare(`${symbol} shares in lots`, total(lots, 'qty'), qty);
    compare(`${symbol} held shares`, heldQty, sumOf(sells, sharesHeldBy));
    compare(`${symbol} held beyond the position`, heldQty > qty, false);
    books.checkPaidUpTo(symbol, unswept - 1);
  }
}

function checkOrigins(portfolio, unfilled, compare) {
  const { cash, startCash, origins, pastOrigins, positions } = portfolio;
  const cashFrom = (origin) => cashFlowOf(portfolio, origin);
  const fromAll = sumOf(origins, cashFrom) + total(pastOrigins, 'profit');
  compare('cash by origin', startCash + fromAll, cash);

  for (const origin of origins) {
    const name = `origin ${origin.id}`;
    const orders = unfilled.filter((order) => order.origin === origin.id);
    compare(`held cash of ${name}`, origin.heldCash, total(orders, 'heldCash'));
    if (origin.cash != null) {
      compare(`cash of ${name}`, origin.cash, origin.funded + cashFrom(origin) - origin.flowBefore);
    }
    if (origin.closing) compare(`closing ${name} has a sale under way`, orders.length > 0, true);
  }
  for (const { origin: id } of [...positions.flatMap(({ lots }) => lots), ...unfilled]) {
    if (id && !originOf(portfolio, id)) compare(`origin ${id}`, 'missing', 'open');
  }
}

/**
 * What is wrong with one portfolio, in words. Its records come as streams, trades and cash records
 * oldest first. `unswept` is the tick from which dividends may rightly be still unpaid.
 */
export async function problemsIn(portfolio, records, { dividendTicks, unswept }) {
  const problems = [];
  function compare(what, stored, expected) {
    if (stored === expected) return;
    problems.push(`Portfolio ${portfolio._id}: ${what} is ${stored}, should be ${expected}`);
  }

  const books = replayBooks(portfolio, dividendTicks, compare);
  const unfilled = [];
  let [unpaired, points] = [0, 0];
  for await (const record of inSequence(records.trades, records.cashRecords)) {
    books.add(record);
    if (record.orderId) unpaired += fingerprintOf(record.orderId, record.qty, record.price);
  }
  for await (const order of records.orders) {
    if (order.status === 'filled') unpaired -= fingerprintOf(order._id, order.qty, order.fillPrice);
    if (isUnfilled(order)) unfilled.push(order);
  }
  for await (const entry of records.pointEntries) points += entry.amount;

  compare('epoch', portfolio.epoch, books.epoch);
  compare('cash', portfolio.cash, books.cash);
  compare('held cash', portfolio.heldCash, total(unfilled, 'heldCash'));
  compare('held or set aside beyond the cash', availableCash(portfolio) < 0, false);
  compare('unfilled orders', portfolio.unfilled, unfilled.length);
  compare('one trade for each filled order', unpaired === 0, true);
  compare('points', portfolio.points, points);
  for (const [name, sum] of Object.entries(books.totals)) compare(name, portfolio.stats[name], sum);
  checkPositions(portfolio, { books, unfilled, unswept }, compare);
  checkOrigins(portfolio, unfilled, compare);
  return problems;
}
