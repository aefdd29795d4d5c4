import { affordableQty, roundDownToLots } from '../fees.js';
import { mulDivFloor } from '../money.js';

/** The allocation of `cash`, capped, in whole lots; fewer lots if the fee would exceed the cash. */
export function sizeBuy({ allocationPct, perTradeCap }, cash, price) {
  const gross = Math.min(mulDivFloor(cash, allocationPct, 100), perTradeCap);
  return Math.min(roundDownToLots(gross / price), affordableQty(cash, price));
}
