import { BOARD_LOT, orderTotals } from '../fees.js';
import { bahtText, countText } from '../money.js';
import { referencePrice } from './conditions.js';
import { CONDITION_TERMS, hasExitPrices, rulesOf } from './kinds.js';
import { refuse } from './termChecks.js';

export const MAX_QTY = 100_000_000;
export const MAX_PRICE = 100_000_00;
export const MAX_PRICE_ALERTS = 100;
export const MAX_UNFILLED_ORDERS = 500;
export const MAX_NOTE = 140;
export const TRAIL_PCT = { min: 0.1, max: 50 };

const EXIT_TERMS = ['trailPct', 'takeProfit', 'stopLoss'];
const OPTIONAL_TERMS = ['limitPrice', ...CONDITION_TERMS, ...EXIT_TERMS, 'untilSold'];
export const PRICE_FIELDS = ['limitPrice', 'condPrice', 'takeProfit', 'stopLoss'];

/** What an owner chooses besides symbol, side and type, and may edit. */
export const TERMS = ['qty', ...OPTIONAL_TERMS, 'validUntil', 'note'];

/** A switch that is off and an empty note are terms that were not set. */
export const isSet = (value) => value != null && value !== false && value !== '';

function checkQuantity({ qty }) {
  if (!(qty > 0) || qty % BOARD_LOT !== 0) refuse('boardLot', 'qty');
  if (qty > MAX_QTY) refuse('qtyTooLarge', 'qty', { max: countText(MAX_QTY) });
}

function checkExitTerms(order) {
  const { trailPct, stopLoss, takeProfit, untilSold, validUntil } = order;
  if (trailPct != null) {
    if (hasExitPrices(order)) refuse('trailWithExitPrices', 'trailPct');
    if (!(trailPct >= TRAIL_PCT.min && trailPct <= TRAIL_PCT.max)) {
      refuse('trailOutOfRange', 'trailPct', TRAIL_PCT);
    }
  }
  if (stopLoss >= (takeProfit ?? Infinity)) refuse('stopAboveTarget', 'stopLoss');
  if (untilSold && validUntil != null) refuse('untilSoldWithDate', 'validUntil');
}

/** Throws a Refusal that names the field, unless the order's own terms make sense. */
export function checkTerms(order, quote) {
  const { terms, checks } = rulesOf(order);
  checkQuantity(order);

  // A price that was silently ignored would leave its owner believing in a limit that is not there.
  const applies = order.side === 'buy' ? [...terms, ...EXIT_TERMS] : terms;
  const stray = OPTIONAL_TERMS.find((field) => isSet(order[field]) && !applies.includes(field));
  if (stray) refuse('fieldDoesNotApply', stray);

  const absurd = PRICE_FIELDS.find(
    (field) => order[field] != null && !(order[field] > 0 && order[field] <= MAX_PRICE),
  );
  if (absurd) refuse('orderPriceOutOfRange', absurd, { max: bahtText(MAX_PRICE) });

  for (const check of checks) check(order, quote);
  checkExitTerms(order);
  if ([...(order.note ?? '')].length > MAX_NOTE) refuse('noteTooLong', 'note', { max: MAX_NOTE });
}

/** Why `qty` shares cannot trade at `price` with these means, as an error code, or null. */
export function shortfallOf({ side, qty }, price, { cash, shares }) {
  const { net } = orderTotals(side, qty, price);
  if (side === 'buy') return net > cash ? 'insufficientCash' : null;
  if (qty > shares) return 'insufficientShares';
  return cash + net < 0 ? 'cannotCoverFee' : null;
}

/** Picks the wording of `insufficientShares` that names the open sell which holds them. */
const holderParams = ({ qty, limitPrice }) => ({
  context: limitPrice ? 'heldAtLimit' : 'heldAtMarket',
  held: countText(qty),
  ...(limitPrice && { price: bahtText(limitPrice) }),
});

/**
 * The whole check of a new order, as the ticket and the server both run it.
 *
 *   cash, shares  what no other order holds
 *   owned         the shares held or not, which an exit may cover since it clears its own way
 *   holder        an open sell that holds some of them, for a refusal to name
 */
export function checkOrder(order, quote, { cash, shares, owned = shares, holder }) {
  checkTerms(order, quote);
  const means = { cash, shares: rulesOf(order).protects ? owned : shares };
  const shortfall = shortfallOf(order, referencePrice(order, quote.last), means);
  if (!shortfall) return;
  refuse(shortfall, 'qty', {
    cash: bahtText(cash),
    shares: countText(means.shares),
    ...(holder && means.shares < owned && holderParams(holder)),
  });
}
