import { DAY } from '../../calendar.js';
import { availableCash, availableQty, navOf } from '../../desk/portfolio.js';
import { affordableQty } from '../../fees.js';
import { growth } from '../../statistics/returns.js';
import { TICKERS } from '../../tickers.js';

// Each decision takes `{style, portfolio, now, prices, closes}` and gives order drafts. `closes` is
// `{SYMBOL: [close, ...]}` of the days that have ended, so a bot cannot see what comes next.

// Some cash is left over, so that a buy still fits when the next quote is higher.
const CASH_USED = 0.95;
// Below this the minimum fee weighs more than the usual rate.
const SMALLEST_BUY = 32_000_00;

const marketOrder = (side, symbol, qty) => ({ type: 'market', side, symbol, qty });

const sellAll = (portfolio, { symbol }) =>
  marketOrder('sell', symbol, availableQty(portfolio, symbol));

function isDue({ style, now, prices }, position) {
  const change = growth(position.cost, position.qty * prices[position.symbol]);
  return (
    now - position.openedAt >= style.holdDays * DAY ||
    change >= (style.takeProfit ?? Infinity) ||
    change <= -(style.stopLoss ?? Infinity)
  );
}

function bestOf(tickers, { style, prices, closes }) {
  const scored = tickers.map(({ symbol }) => ({
    symbol,
    score: style.score([...closes[symbol], prices[symbol]]),
  }));
  return scored.sort((a, b) => b.score - a.score)[0]?.symbol;
}

/** One slot's worth of the best of `tickers`, or nothing when cash is short. */
function buyBest(tickers, view) {
  const { style, portfolio, prices } = view;
  const slot = (navOf(portfolio, prices) * style.invested) / style.slots;
  const cash = availableCash(portfolio) * CASH_USED;
  if (cash < Math.min(slot, SMALLEST_BUY)) return [];
  const symbol = bestOf(tickers, view);
  const qty = symbol && affordableQty(Math.floor(Math.min(slot, cash)), prices[symbol]);
  return qty ? [marketOrder('buy', symbol, qty)] : [];
}

const universeOf = (style) => (style.picks ? TICKERS.filter(style.picks) : TICKERS);

/** An ordinary turn: sell what is due, and fill one empty slot. */
export function decideTurn(view) {
  const { style, portfolio } = view;
  const held = new Set(portfolio.positions.map(({ symbol }) => symbol));
  const sells = portfolio.positions
    .filter((position) => isDue(view, position))
    .map((position) => sellAll(portfolio, position));
  const unheld = universeOf(style).filter(({ symbol }) => !held.has(symbol));
  return [...sells, ...(held.size < style.slots ? buyBest(unheld, view) : [])];
}
