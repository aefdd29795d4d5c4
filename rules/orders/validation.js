import { BOARD_LOT, orderTotals } from '../fees.js';
import { bahtText, countText } from '../money.js';
import { Refusal } from '../refusal.js';
import { priceBand } from '../tickTable.js';
import { isExit, isTrailing, referencePrice } from './conditions.js';

export const MAX_QTY = 100_000_000;
export const MAX_PRICE = 100_000_00;
export const MAX_UNFILLED_ORDERS = 500;
export const TRAIL_PCT = { min: 0.1, max: 50 };

const CONDITION_FIELDS = ['condPriceOp', 'condPrice', 'condVolumeMin', 'condJoin'];
const EXIT_FIELDS = ['takeProfit', 'stopLoss'];
export const PRICE_FIELDS = ['limitPrice', 'condPrice', ...EXIT_FIELDS];
const OPTIONAL_TERMS = ['limitPrice', ...CONDITION_FIELDS, 'trailPct', ...EXIT_FIELDS];

/** What an owner chooses besides symbol, side and type, and may edit. */
export const TERMS = ['qty', ...OPTIONAL_TERMS, 'validUntil'];

function refuse(code, field, params) {
  throw new Refusal(code, { field, params });
}

function fieldsThatApply(order) {
  const attachable = order.side === 'buy' ? EXIT_FIELDS : [];
  if (order.type === 'market') return attachable;
  if (order.type === 'limit') return ['limitPrice', ...attachable];
  if (isExit(order)) return isTrailing(order) ? ['trailPct'] : EXIT_FIELDS;
  return [...CONDITION_FIELDS, ...attachable];
}

function checkQuantity({ qty }) {
  if (!(qty > 0) || qty % BOARD_LOT !== 0) refuse('boardLot', 'qty');
  if (qty > MAX_QTY) refuse('qtyTooLarge', 'qty', { max: countText(MAX_QTY) });
}

function checkLimitPrice({ limitPrice }, quote) {
  if (limitPrice == null) refuse('limitPriceRequired', 'limitPrice');
  const { floor, ceiling } = priceBand(quote.prevClose);
  if (limitPrice < floor || limitPrice > ceiling) {
    refuse('limitOutsideBand', 'limitPrice', {
      floor: bahtText(floor),
      ceiling: bahtText(ceiling),
    });
  }
}

function checkConditions({ condPriceOp, condPrice, condVolumeMin, condJoin }) {
  const [hasPrice, hasVolume] = [condPrice != null, condVolumeMin != null];
  if (!hasPrice && !hasVolume) refuse('conditionRequired', 'condPrice');
  if (!hasPrice && condPriceOp != null) refuse('condPriceRequired', 'condPrice');
  if (hasPrice && condPriceOp == null) refuse('condPriceOpRequired', 'condPriceOp');
  if (hasVolume && !(condVolumeMin > 0)) refuse('volumeNotPositive', 'condVolumeMin');
  if (hasPrice && hasVolume && condJoin == null) refuse('condJoinRequired', 'condJoin');
}

/** Throws a Refusal that names the field, unless the order's own terms make sense. */
export function checkTerms(order, quote) {
  checkQuantity(order);

  // A price that was silently ignored would leave its owner believing in a limit that is not there.
  const applies = fieldsThatApply(order);
  const stray = OPTIONAL_TERMS.find((field) => order[field] != null && !applies.includes(field));
  if (stray) refuse('fieldDoesNotApply', stray);

  const absurd = PRICE_FIELDS.find(
    (field) => order[field] != null && !(order[field] > 0 && order[field] <= MAX_PRICE),
  );
  if (absurd) refuse('orderPriceOutOfRange', absurd, { max: bahtText(MAX_PRICE) });

  if (order.type === 'limit') checkLimitPrice(order, quote);
  if (order.type === 'conditional' && !isExit(order)) checkConditions(order);
  if (isTrailing(order) && !(order.trailPct >= TRAIL_PCT.min && order.trailPct <= TRAIL_PCT.max)) {
    refuse('trailOutOfRange', 'trailPct', TRAIL_PCT);
  }
  if (order.stopLoss >= (order.takeProfit ?? Infinity)) refuse('stopAboveTarget', 'stopLoss');
}

/** Why `qty` shares cannot trade at `price` with these means, as an error code, or null. */
export function shortfallOf({ side, qty }, price, { cash, shares }) {
  const { net } = orderTotals(side, qty, price);
  if (side === 'buy') return net > cash ? 'insufficientCash' : null;
  if (qty > shares) return 'insufficientShares';
  return cash + net < 0 ? 'cannotCoverFee' : null;
}

/**
 * The whole check of a new order, as the ticket and the server both run it.
 * `means` is { cash, shares } not yet held by other orders, and `owned`, the whole position, which
 * an exit may cover because it cancels the sells in its way.
 */
export function checkOrder(order, quote, { cash, shares, owned = shares }) {
  checkTerms(order, quote);
  const means = { cash, shares: isExit(order) ? owned : shares };
  const shortfall = shortfallOf(order, referencePrice(order, quote.last), means);
  if (shortfall)
    refuse(shortfall, 'qty', { cash: bahtText(cash), shares: countText(means.shares) });
}
