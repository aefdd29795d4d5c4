// `language` is {locale, translate}.

import { followersByDay } from '../copying/followerHistory.js';
import { resultsOf } from '../copying/marks.js';
import { planHoldings } from '../copying/mirror.js';
import { budgetLeftOn, sharesToCome } from '../copying/planCopy.js';
import { investedIn } from '../copying/protections/budget.js';
import { growthPerSatang } from '../copying/stakes.js';
import { createDesk } from '../desk/desk.js';
import { holdingsOf, originOf } from '../desk/origins.js';
import { spendableCash } from '../desk/portfolio.js';
import { sumOf } from '../lists.js';
import { displayNameIn } from '../masters/voice.js';
import { toBaht, toSatang } from '../money.js';
import { isUnfilled } from '../orders/conditions.js';
import { toPercent } from '../statistics/returns.js';
import { followAt } from './followAtPrices.js';
import { avgCostView, bahtOrNull } from './orders.js';

/** `master` is a Profile, or undefined once the account is deleted. */
export const masterFields = (masterId, master, { locale, translate }) => ({
  masterId,
  masterName: master ? displayNameIn(master, locale) : translate('copying.formerMaster'),
  simulated: Boolean(master?.simulated),
});

export const noteFields = (code, translate) => ({
  note: code ? translate(`notes.${code}`) : null,
  noteCode: code ?? null,
});

/** A desk on which to size copies, and change nothing. */
export const deskToRead = (portfolio, orders) =>
  createDesk({ portfolios: [portfolio], orders: orders.filter(isUnfilled) });

/** What the ticket checks a buy against, before the server would refuse it. */
export const buyLimitFields = (desk, follow) => ({
  budgetLeft: bahtOrNull(budgetLeftOn(desk, follow)),
  pastLossLimit: Boolean(follow.halted),
  followCash: bahtOrNull(
    follow.amount && spendableCash(desk.portfolio(follow.followerId), follow._id),
  ),
});

function fundsView(follow, { cash, funded } = {}) {
  return {
    amountThb: bahtOrNull(follow.amount && (funded ?? follow.amount)),
    cash: cash == null ? null : toBaht(Math.max(0, cash)),
    // Taken out, and waiting for the sales that raise it.
    cashOwed: toBaht(Math.max(0, -(cash ?? 0))),
  };
}

function resultsView(follow, portfolio, prices) {
  const results = follow.results ?? resultsOf(portfolio, follow._id, prices);
  const stake = follow.stakes.at(-1);
  return {
    copies: results.copies,
    invested: toBaht(investedIn(portfolio, follow._id)),
    realizedPnl: toBaht(results.realizedPnl),
    dividends: toBaht(results.dividends),
    fees: toBaht(results.fees),
    // Positive when the Follower's prices were worse than the Master's.
    averageGapPct: results.copies ? Math.round(results.gapBps / results.copies) / 100 : null,
    basis: {
      value: toBaht(stake.value),
      profit: toBaht(stake.profit),
      returnPct: 100 * (stake.growth - 1),
      pctPerBaht: 100 * toSatang(1) * growthPerSatang(stake),
    },
    holdings: holdingsOf(portfolio, follow._id).map(({ symbol, qty, cost }) => ({
      symbol,
      qty,
      avgCost: avgCostView(cost, qty),
      // At cost, until `followAt` prices them.
      value: toBaht(cost),
      unrealizedPnl: 0,
    })),
  };
}

/** A starting buy as it turned out, which a protection may have changed at the fill. */
function mirroredView({ symbol, qty = 0, note, orderId }, orders, translate) {
  const order = orders.find(({ _id }) => _id === orderId);
  if (!order?.reason) return { symbol, qty: order?.qty ?? qty, ...noteFields(note, translate) };
  return { symbol, qty: 0, note: translate(`reasons.${order.reason}`), noteCode: order.reason };
}

/** `orders` must hold the follow's starting buys and its unfilled orders. */
export function followView(follow, { master, portfolio, orders, prices, ...language }) {
  const view = {
    id: follow._id,
    followerId: follow.followerId,
    ...masterFields(follow.masterId, master, language),
    mode: follow.mode,
    allocationPct: follow.allocationPct,
    perTradeCapThb: bahtOrNull(follow.perTradeCap),
    ...fundsView(follow, originOf(portfolio, follow._id)),
    lossLimitThb: bahtOrNull(follow.lossLimit),
    sellOnLossLimit: follow.sellOnLossLimit,
    budgetThb: bahtOrNull(follow.budget),
    maxPriceMovePct: follow.maxPriceMoveBps && follow.maxPriceMoveBps / 100,
    keepOwnShares: follow.keepOwnShares,
    active: follow.active,
    stopReason: follow.stopReason,
    paused: follow.paused || follow.halted,
    pausedBy: (follow.halted && 'lossLimit') || (follow.paused && 'owner') || null,
    selling: orders.some(
      (order) => order.origin === follow._id && order.kind === 'promised' && isUnfilled(order),
    ),
    createdAt: follow.createdAt,
    endedAt: follow.endedAt ?? null,
    mirrored: follow.mirrored.map((entry) => mirroredView(entry, orders, language.translate)),
    ...resultsView(follow, portfolio, prices),
  };
  return followAt(view, prices);
}

/** What the follows that have ended since the last reset made together, in baht. */
export function pastProfitOf(portfolio, prices) {
  const copied = ({ source }) => source === 'copy';
  const closing = portfolio.origins.filter((origin) => copied(origin) && origin.closing);
  return toBaht(
    sumOf(portfolio.pastOrigins.filter(copied), ({ profit }) => profit) +
      sumOf(closing, ({ id }) => resultsOf(portfolio, id, prices).profit),
  );
}

/** What the Master holds, each with the quantity that "Buy the same" suggests. */
export function masterHoldingsView(follow, { master, portfolio, orders, prices, translate }) {
  const desk = deskToRead(portfolio, orders);
  const holdings = follow.active && master ? planHoldings(desk, follow, master, prices) : [];
  return {
    items: holdings.map(({ symbol, weight, qty = 0, note }) => ({
      symbol,
      weightPct: toPercent(weight),
      heldQty: sharesToCome(desk, follow, symbol),
      suggestedQty: qty,
      ...noteFields(note, translate),
    })),
    next: null,
    ...buyLimitFields(desk, follow),
  };
}

/** Sizing is what the others leave (lots of 100, idle cash, sales by hand), so the parts add up. */
function gapView({ fees, price, skips }, { returnPct, masterReturnPct }) {
  const [feesPct, pricePct, skipsPct] = [fees, price, skips].map(toPercent);
  const totalPct = toPercent((returnPct - masterReturnPct) / 100);
  const sizingPct = toPercent((totalPct - feesPct - pricePct - skipsPct) / 100);
  return { totalPct, feesPct, pricePct, sizingPct, skipsPct };
}

export function comparisonView({ points, gap }) {
  const history = points.map(({ at, me, master, index }) => ({
    at,
    returnPct: toPercent(me),
    masterReturnPct: toPercent(master),
    indexReturnPct: toPercent(index),
  }));
  const latest = history.at(-1);
  return { ...latest, gap: gap && gapView(gap, latest), history };
}

/** What a Master sees of their own following. `totals` is their CopyTotals, if any. */
export function followersView({ changes, totals, prices, now }) {
  const { copies = 0, points = 0, cash = 0, shares = {} } = totals ?? {};
  const held = sumOf(Object.entries(shares), ([symbol, qty]) => qty * prices[symbol]);
  return {
    followers: changes[changes.length - 1]?.count ?? 0,
    copies,
    points,
    followersProfit: toBaht(cash + held),
    history: followersByDay(changes, now),
  };
}
