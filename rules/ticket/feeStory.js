import { MINIMUM_FEE, orderTotals } from '../fees.js';
import { stepPrice } from '../tickTable.js';

/** What a buy's fee means: its share of the order, and the lowest price at which selling loses nothing. */
export function feeStoryOf(qty, price) {
  const { gross, fee, net } = orderTotals('buy', qty, price);
  let breakEven = price;
  while (orderTotals('sell', qty, breakEven).net < net) breakEven = stepPrice(breakEven, 1);
  return { feePct: (fee * 100) / gross, breakEven, isMinimum: fee === MINIMUM_FEE };
}
