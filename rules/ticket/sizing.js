// How many shares: a part of the cash or the position, or as many as a stop lets one risk.

import { saleProfit } from '../desk/saleProfit.js';
import { affordableQty, BOARD_LOT, orderTotals, roundDownToLots } from '../fees.js';
import { bahtText, mulDivFloor } from '../money.js';
import { isMetBy } from '../orders/conditions.js';
import { stepPrice } from '../tickTable.js';
import { exitArmedBy, levelsOf } from './progress.js';

// A buy without a ceiling fills at a price not yet known, and is rejected if that no longer fits. The
// next quote is seldom far off, but one that triggers days later may come with a headline.
const NEXT_QUOTE_PER_THOUSAND = 5;
const LATER_PER_THOUSAND = 50;

const raised = (price, perThousand) =>
  Math.max(stepPrice(price, 1), mulDivFloor(price, 1000 + perThousand, 1000));

/** Whether a waiting buy could fill at any price, however high. */
export const hasNoCeiling = (draft, quote) =>
  draft.type === 'conditional' &&
  draft.limitPrice == null &&
  (draft.condPriceOp !== 'lte' || draft.condJoin === 'or') &&
  !isMetBy(draft, quote);

/** The price a share that a buy's cash should cover: when it is placed, and again when it fills. */
export function priceToAfford(draft, range, quote) {
  const named = Math.max(draft.limitPrice ?? 0, draft.condPrice ?? 0);
  if (draft.limitPrice > 0) return named;
  const margin = hasNoCeiling(draft, quote) ? LATER_PER_THOUSAND : NEXT_QUOTE_PER_THOUSAND;
  return Math.max(named, raised(range.high, margin));
}

/** The whole lots that `percent` of the cash buys, or of the shares that the order may sell. */
export function qtyForShare({ draft, range, protects }, percent, { means, quote }) {
  if (draft.side === 'sell') {
    return roundDownToLots(((protects ? means.owned : means.shares) * percent) / 100);
  }
  const budget = mulDivFloor(Math.max(0, means.cash), percent, 100);
  return affordableQty(budget, priceToAfford(draft, range, quote));
}

/** The profit of buying at one price and selling at another, after both fees. */
export const roundTripProfit = (qty, bought, sold) =>
  saleProfit({ qty, cost: orderTotals('buy', qty, bought).net }, qty, sold);

/** The largest buy that the cash covers and whose stop loses at most `risk`: { qty } or { problem }. */
export function qtyForRisk(draft, risk, range, setting) {
  const exit = exitArmedBy(draft);
  const stop = exit && levelsOf(exit, range.high).find((level) => !level.rising)?.price;
  if (!(stop > 0 && stop < range.high)) return { problem: { code: 'riskNeedsStop' } };

  const lossOf = (lots) => -roundTripProfit(lots * BOARD_LOT, range.high, stop);
  if (lossOf(1) > risk) {
    return { problem: { code: 'riskTooSmall', params: { least: bahtText(lossOf(1)) } } };
  }
  let [fits, most] = [1, qtyForShare({ draft, range }, 100, setting) / BOARD_LOT];
  while (fits < most) {
    const middle = Math.ceil((fits + most) / 2);
    if (lossOf(middle) <= risk) fits = middle;
    else most = middle - 1;
  }
  return { qty: fits * BOARD_LOT };
}
