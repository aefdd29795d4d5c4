import { orderTotals } from '../fees.js';
import { toSatang } from '../money.js';
import { isExit, isMetBy, isTrailing, referencePrice } from '../orders/conditions.js';
import { checkOrder, checkTerms } from '../orders/validation.js';
import { expiryOf } from '../orders/validity.js';
import { Refusal } from '../refusal.js';
import { priceBand } from '../tickTable.js';
import { fieldsOf, readForm } from './form.js';

export const quoteFromApi = ({ last, prevClose, volume }) => ({
  last: toSatang(last),
  prevClose: toSatang(prevClose),
  volume,
});

/** What an order may use, from the API's portfolio. One being `edited` may reuse what it holds. */
export function meansFromApi(portfolio, symbol, edited) {
  const position = portfolio.positions.find((held) => held.symbol === symbol);
  const ownHold = edited?.status === 'open' && edited.side === 'sell' ? edited.qty : 0;
  return {
    cash: toSatang(portfolio.availableCash) + toSatang(edited?.heldCash ?? 0),
    shares: (position?.availableQty ?? 0) + ownHold,
    owned: position?.qty ?? 0,
  };
}

const isStop = (draft) =>
  isTrailing(draft) ||
  draft.stopLoss != null ||
  draft.condPriceOp === (draft.side === 'sell' ? 'lte' : 'gte');

function isOutOfReach({ condPrice, condPriceOp, validUntil }, quote) {
  const { floor, ceiling } = priceBand(quote.prevClose);
  return !validUntil && (condPriceOp === 'lte' ? condPrice < floor : condPrice > ceiling);
}

const hasSpentExit = (draft, price) =>
  !isExit(draft) && (draft.stopLoss >= price || draft.takeProfit <= price);

/** Things that are allowed but may surprise. The text of each is `ticket.warnings.<name>`. */
function warningsOf(draft, { quote, highWater, price, totals }) {
  const applies = {
    alreadyMet: draft.type === 'conditional' && isMetBy(draft, quote, highWater),
    limitMet: draft.type === 'limit' && isMetBy(draft, quote),
    outOfReach: isOutOfReach(draft, quote),
    exitMet: hasSpentExit(draft, price),
    feeExceedsSale: totals.net < 0,
    stopSlips: isStop(draft),
  };
  return Object.keys(applies).filter((name) => applies[name]);
}

/**
 * Everything that the ticket says about a form, by the rules that the server will apply to it.
 * `problems` is { field: { code, params } }, and empty when the order can be sent.
 */
export function reviewTicket(form, { quote, means, calendar, now, highWater = quote.last }) {
  const { draft, problems } = readForm(form);
  const readable = Object.keys(problems).length === 0;

  function attempt(check) {
    try {
      return check();
    } catch (refusal) {
      if (!(refusal instanceof Refusal)) throw refusal;
      const { field, code, params } = refusal;
      if (readable || fieldsOf(form).includes(field)) problems[field] ??= { code, params };
      return null;
    }
  }

  attempt(() => checkTerms(draft, quote));
  // Complete terms can be read back, even if the means fall short of them.
  const isComplete = Object.keys(problems).length === 0;
  if (isComplete) attempt(() => checkOrder(draft, quote, means));
  const expiresAt = attempt(() => expiryOf(draft, calendar, now));
  const from = isTrailing(draft) ? highWater : quote.last;
  const price = (!problems.trailPct && referencePrice(draft, from)) || quote.last;
  const totals = isComplete ? orderTotals(draft.side, draft.qty, price) : null;
  const warnings = isComplete ? warningsOf(draft, { quote, highWater, price, totals }) : [];
  return { draft, problems, isComplete, expiresAt, price, totals, warnings };
}
