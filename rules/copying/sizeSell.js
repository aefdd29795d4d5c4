import { BOARD_LOT } from '../fees.js';

// So that a binary fraction never tips an exact half lot the wrong way.
const tidy = (shares) => Math.round(shares * 1e6) / 1e6;

export const sellsOut = ({ side, qty, positionBefore }) => side === 'sell' && qty >= positionBefore;

/**
 * The fraction that the Master sold, to the nearest lot: {qty, carry}. `carry` is the shares that
 * rounding has left unsold, or if negative sold early, so many small sells equal one large one.
 */
export function sizeSell(shares, fill, carry = 0) {
  if (sellsOut(fill)) return { qty: shares, carry: 0 };
  const due = carry + ((shares - carry) * fill.qty) / fill.positionBefore;
  const qty = Math.min(shares, Math.max(0, Math.round(tidy(due) / BOARD_LOT) * BOARD_LOT));
  return { qty, carry: qty < shares ? due - qty : 0 };
}
