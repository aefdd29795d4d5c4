// Orders that a Follower places by hand through a follow. `edits` are the ticket's order fields.
// The follow's protections hold for these buys too, and refuse at once what they would stop.

import { positionOf } from '../desk/portfolio.js';
import { orderTotals } from '../fees.js';
import { bahtText } from '../money.js';
import { referencePrice } from '../orders/conditions.js';
import { Refusal } from '../refusal.js';
import { copyOf, handCopyKey, requireNewAlert } from './alerts.js';
import { planHoldings } from './mirror.js';
import { copyDraftFor, draftFor } from './placeCopy.js';
import { budgetLeftOn, suggestCopy } from './planCopy.js';
import { highestCopyPrice } from './protections/priceMove.js';

function requireProtectionsAllow(desk, follow, order, note) {
  const refuse = (code, params) => new Refusal(code, { field: 'qty', params });
  if (follow.halted) throw refuse('lossLimitHalted');
  const price = referencePrice(order, desk.quoteOf(order.symbol).last);
  const highest = highestCopyPrice(follow, order.copy.masterPrice);
  if (Math.min(price, desk.quoteOf(order.symbol).last) > highest) {
    throw refuse('priceGuardPassed', { price: bahtText(highest) });
  }
  const left = budgetLeftOn(desk, follow);
  const isOver = order.qty
    ? orderTotals('buy', order.qty, price).net > left
    : note === 'budgetUsed';
  if (left !== null && isOver) throw refuse('budgetPassed', { left: bahtText(left) });
}

function placeByHand(desk, follow, draft, { edits, note }) {
  for (const field of ['symbol', 'side']) {
    if ((edits[field] ?? draft[field]) !== draft[field])
      throw new Refusal('copyDiffers', { field });
  }
  const order = { ...edits, ...draft, type: edits.type ?? draft.type, qty: edits.qty ?? draft.qty };
  order.copy.byHand = true;
  if (order.side === 'buy') requireProtectionsAllow(desk, follow, order, note);
  else order.reach = 'all';
  if (edits.qty === undefined && !draft.qty) throw new Refusal('nothingToCopy', { field: 'qty' });
  return desk.place(follow.followerId, order);
}

/** "Copy now". A second copy is refused, unless it repeats the first one's `requestKey`. */
export function copyByHand(desk, { follow, alert, keyedOrders, edits, requestKey, prices }) {
  const earlier = copyOf(alert, keyedOrders);
  if (requestKey && earlier?.copy.requestKey === requestKey) return earlier;
  requireNewAlert(alert, { keyedOrders, follow, now: desk.now });
  if (keyedOrders.some((order) => order.key === handCopyKey(alert))) {
    throw new Refusal('alertCopiedElsewhere', { status: 409 });
  }
  const { qty, note } = suggestCopy(desk, follow, alert, prices);
  const draft = copyDraftFor(follow, alert, qty, handCopyKey(alert));
  if (requestKey) draft.copy.requestKey = requestKey;
  return placeByHand(desk, follow, draft, { edits, note });
}

/** "Buy the same": one of the Master's holdings, which the follow then looks after. */
export function buyTheSame(desk, { follow, master, edits, prices }) {
  const { symbol } = edits;
  if (!follow.active || !master) throw new Refusal('followStopped', { status: 409 });
  if (!positionOf(master, symbol)) throw new Refusal('masterHoldsNone', { field: 'symbol' });
  const { qty, note } = planHoldings(desk, follow, master, prices).find(
    (holding) => holding.symbol === symbol,
  );
  const draft = draftFor(follow, { symbol, side: 'buy', price: prices[symbol] }, qty);
  return placeByHand(desk, follow, draft, { edits, note });
}
