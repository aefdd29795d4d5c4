// A bot's turn, live and in a replay alike. Each order carries its reason as a `why`, whose text is
// `botReasons.<why>`; a buy's is the key of its style.

import { DAY } from '../../calendar.js';
import { availableCash, navOf, positionOf } from '../../desk/portfolio.js';
import { affordableQty, roundDownToLots } from '../../fees.js';
import { sumOf } from '../../lists.js';
import { Refusal } from '../../refusal.js';
import { TICKERS } from '../../tickers.js';
import { atMarket } from './entries.js';
import { STYLES } from './styles.js';

// Some cash is left over, so that a buy still fits when the next quote is higher.
const CASH_USED = 0.95;
const RECENT_DAYS = 10;

const sale = (symbol, qty, why) => ({ type: 'market', side: 'sell', symbol, qty, why });

function exitOf({ stopLoss, takeProfit }, price) {
  if (stopLoss) return { stopLoss: Math.round(price * (1 - stopLoss)), exitWhy: 'stopLoss' };
  if (takeProfit) return { takeProfit: Math.ceil(price * (1 + takeProfit)), exitWhy: 'takeProfit' };
  return {};
}

function purchase({ key, style, sight }, symbol, budget) {
  const terms = (style.entry ?? atMarket)(sight, symbol);
  const price = Math.max(sight.prices[symbol], terms.condPrice ?? 0);
  const qty = affordableQty(Math.floor(budget), price);
  return { side: 'buy', symbol, qty, why: key, ...terms, ...exitOf(style, price) };
}

/** The shares that a style would buy, best first. */
function wishList({ style, sight }, hasRoomFor) {
  const rated = [];
  for (const ticker of TICKERS) {
    const { symbol } = ticker;
    if (style.picks?.(ticker) === false || !hasRoomFor(symbol)) continue;
    const score = style.score(sight, symbol);
    if (score !== null) rated.push({ symbol, score });
  }
  return rated.sort((a, b) => b.score - a.score).map(({ symbol }) => symbol);
}

/** So that a bot does not buy back at once what its stop has just sold. */
const hasJustFallen = ({ style, sight }, symbol) =>
  style.stopLoss && sight.prices[symbol] <= sight.high(symbol, RECENT_DAYS) * (1 - style.stopLoss);

function reasonToLeave({ style, sight, now }, { symbol, openedAt }) {
  if (style.holdDays && now - openedAt >= style.holdDays * DAY) return 'timeUp';
  return style.leaves?.(sight, symbol);
}

/** Sells what is due, and fills the empty slots. */
function tendSlots(view) {
  const { style, portfolio, unfilled, sight } = view;
  const drafts = [];
  for (const position of portfolio.positions) {
    const why = reasonToLeave(view, position);
    if (why) drafts.push(sale(position.symbol, position.qty, why));
  }

  const waiting = unfilled.filter(({ side }) => side === 'buy');
  let empty = style.slots - portfolio.positions.length - waiting.length;
  if (empty <= 0) return drafts;
  const taken = new Set([...portfolio.positions, ...waiting].map(({ symbol }) => symbol));
  const slot = (navOf(portfolio, sight.prices) * style.invested) / style.slots;
  // A conditional order holds no cash, so the bot keeps that back itself.
  const promised = sumOf(waiting, ({ qty, condPrice }) => qty * (condPrice ?? 0));
  let cash = (availableCash(portfolio) - promised) * CASH_USED;
  if (cash < slot / 2) return drafts;

  for (const symbol of wishList(view, (wanted) => !taken.has(wanted))) {
    if (hasJustFallen(view, symbol)) continue;
    const draft = purchase(view, symbol, Math.min(slot, cash));
    if (draft.qty === 0) continue;
    drafts.push(draft);
    cash -= slot;
    empty -= 1;
    if (empty === 0 || cash < slot / 2) break;
  }
  return drafts;
}

/** Buys a piece of its favourite while it has the cash, and else sells one of its least favourite. */
function movePiece(view) {
  const { style, portfolio, sight } = view;
  const { prices } = sight;
  const piece = (navOf(portfolio, prices) * style.invested) / style.pieces;
  const piecesOf = (symbol) => ((positionOf(portfolio, symbol)?.qty ?? 0) * prices[symbol]) / piece;

  if (availableCash(portfolio) * CASH_USED >= piece) {
    const hasRoomFor = (symbol) => Math.round(piecesOf(symbol)) < style.piecesAShare;
    for (const symbol of wishList(view, hasRoomFor)) {
      const draft = purchase(view, symbol, piece);
      if (draft.qty > 0) return [draft];
    }
  }
  const [worst] = portfolio.positions
    .map(({ symbol, qty }) => ({
      symbol,
      qty,
      score: style.score(sight, symbol) ?? -Number.MAX_VALUE,
    }))
    .sort((a, b) => a.score - b.score);
  if (!worst) return [];
  const part = roundDownToLots(worst.qty / Math.max(1, Math.round(piecesOf(worst.symbol))));
  return [sale(worst.symbol, part || worst.qty, style.whySold)];
}

/** Places a bot's orders like anyone's, and returns them. What the desk refuses is left undone. */
export function takeTurn(desk, { id, style: key }, sight) {
  const style = STYLES[key];
  const unfilled = desk.unfilledOf(id);
  // Its market orders settle first, so that it never decides on cash or shares that are held.
  if (unfilled.some(({ type }) => type === 'market')) return [];

  const view = { key, style, sight, unfilled, portfolio: desk.portfolio(id), now: desk.now };
  return (style.pieces ? movePiece(view) : tendSlots(view)).flatMap((draft) => {
    try {
      return desk.place(id, draft);
    } catch (error) {
      if (error instanceof Refusal) return [];
      throw error;
    }
  });
}
