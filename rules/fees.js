import { mulDivFloor, mulDivRound } from './money.js';

export const BOARD_LOT = 100;
export const MINIMUM_FEE = 50_00;

// 0.157%, as a fraction of whole numbers.
const FEE_PARTS = 157;
const FEE_WHOLE = 100_000;

export const feeOf = (gross) => Math.max(MINIMUM_FEE, mulDivRound(gross, FEE_PARTS, FEE_WHOLE));

/** `net` is what a buy costs or a sell brings. It is negative for a sell worth less than its fee. */
export function orderTotals(side, qty, price) {
  const gross = qty * price;
  const fee = feeOf(gross);
  return { gross, fee, net: side === 'buy' ? gross + fee : gross - fee };
}

export const roundDownToLots = (qty) => Math.floor(qty / BOARD_LOT) * BOARD_LOT;

/** The most shares, in whole lots, that `cash` buys at `price` with the fee paid. */
export function affordableQty(cash, price) {
  if (cash <= MINIMUM_FEE) return 0;
  const grossLimit = Math.min(
    cash - MINIMUM_FEE,
    // One satang over, since the fee may round down; the check below settles it.
    mulDivFloor(cash, FEE_WHOLE, FEE_WHOLE + FEE_PARTS) + 1,
  );
  const qty = roundDownToLots(grossLimit / price);
  return orderTotals('buy', qty, price).net <= cash ? qty : qty - BOARD_LOT;
}
