import { affordableQty, roundDownToLots } from '../fees.js';
import { mulDivFloor } from '../money.js';

/** The allocation of `cash`, capped. */
export const buyAmount = ({ allocationPct, perTradeCap }, cash) =>
  Math.min(mulDivFloor(cash, allocationPct, 100), perTradeCap);

/** That amount in whole lots, and fewer lots if the fee would then exceed the cash. */
export const sizeBuy = (follow, cash, price) =>
  Math.min(roundDownToLots(buyAmount(follow, cash) / price), affordableQty(cash, price));
