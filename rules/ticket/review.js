import { DAY } from '../calendar.js';
import { saleProfit } from '../desk/saleProfit.js';
import { orderTotals } from '../fees.js';
import { isMetBy } from '../orders/conditions.js';
import { kindOf } from '../orders/kinds.js';
import { checkOrder, checkTerms } from '../orders/validation.js';
import { expiryOf, MAX_VALIDITY_DAYS } from '../orders/validity.js';
import { Refusal } from '../refusal.js';
import { priceBand } from '../tickTable.js';
import { fieldsOf, isExitForm, readForm } from './form.js';
import { exitArmedBy, levelsOf } from './progress.js';
import { priceToAfford, roundTripProfit } from './sizing.js';

const hasStop = (draft) =>
  (draft.trailPct ?? draft.stopLoss) != null ||
  draft.condPriceOp === (draft.side === 'sell' ? 'lte' : 'gte');

function isOutOfReach({ condPrice, condPriceOp, validUntil }, quote) {
  const { floor, ceiling } = priceBand(quote.prevClose);
  return !validUntil && (condPriceOp === 'lte' ? condPrice < floor : condPrice > ceiling);
}

const limitFallsShort = ({ side, limitPrice, condPrice }) =>
  side === 'buy' ? limitPrice < condPrice : limitPrice > condPrice;

const namesOf = (applies) => Object.keys(applies).filter((name) => applies[name]);

/** What is allowed but is probably not what was meant. The text of each is `ticket.warnings.<name>`. */
function warningsOf({ draft, range, totals }, { quote, highWater, means, follow }) {
  const isBuy = draft.side === 'buy';
  const isMet = isMetBy(draft, quote, highWater);
  const mostNeeded = orderTotals('buy', draft.qty, priceToAfford(draft, range, quote)).net;
  return namesOf({
    pastLossLimit: isBuy && follow?.pastLossLimit,
    pastBudget: isBuy && totals.net > (follow?.budgetLeft ?? Infinity),
    alreadyMet: draft.type === 'conditional' && isMet,
    limitMet: draft.type === 'limit' && isMet && draft.limitPrice !== quote.last,
    outOfReach: isOutOfReach(draft, quote),
    mayNotFit: isBuy && kindOf(draft) === 'conditional' && mostNeeded > means?.cash,
    limitFallsShort: limitFallsShort(draft),
    exitMet: isBuy && (draft.stopLoss >= range.low || draft.takeProfit <= range.high),
    feeExceedsSale: totals.net < 0,
  });
}

/** How this kind of order can disappoint. The text of each is `ticket.cautions.<name>`. */
const cautionsOf = (draft) =>
  namesOf({
    limitMayMiss: kindOf(draft) === 'stopLimit',
    stopSlips: kindOf(draft) === 'stopLimit' ? hasStop(exitArmedBy(draft) ?? {}) : hasStop(draft),
  });

/** The profit, after fees, of each way that the order's shares would be sold: [{ name, price, profit }]. */
function outcomesOf({ draft, range, protects }, { quote, means, highWater = quote.last }) {
  if (draft.side === 'buy') {
    const exit = exitArmedBy(draft);
    return (exit ? levelsOf(exit, range.high) : []).map(({ name, price, rising }) => {
      // An exit that the buy price has already passed sells at once, at about that price.
      const sold = (rising ? Math.max : Math.min)(price, range.high);
      return { name, price: sold, profit: roundTripProfit(draft.qty, range.high, sold) };
    });
  }
  if (!(draft.qty <= means?.owned)) return [];
  const waits = protects && !isMetBy(draft, quote, highWater);
  return (waits ? levelsOf(draft, highWater) : [{ name: 'sale', price: range.low }]).map(
    ({ name, price }) => ({
      name,
      price,
      profit: saleProfit({ qty: means.owned, cost: means.cost }, draft.qty, price),
    }),
  );
}

/**
 * Everything that the ticket says about a form, by the rules that the server will apply to it.
 * `problems` is { field: { code, params } }, and empty when the order can be sent. A `setting` without
 * `means` checks the terms alone, as a price alert needs.
 */
export function reviewTicket(form, setting) {
  const { quote, means, calendar, now } = setting;
  const reading = readForm(form, setting);
  const { draft, problems, range } = reading;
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
  if (isComplete && means) attempt(() => checkOrder(draft, quote, means));
  const expiresAt = attempt(() => expiryOf(draft, calendar, now));

  // The total is the least favourable one to expect. For a limit order that is also the cash held.
  const expected = draft.side === 'buy' ? range.high : range.low;
  const price = (draft.type === 'limit' && draft.limitPrice) || expected;
  const totals = isComplete ? orderTotals(draft.side, draft.qty, price) : null;
  const review = { ...reading, protects: isExitForm(form), isComplete, expiresAt, price, totals };
  return {
    ...review,
    warnings: isComplete ? warningsOf(review, setting) : [],
    cautions: isComplete ? cautionsOf(draft) : [],
    outcomes: isComplete ? outcomesOf(review, setting) : [],
  };
}

/** The calendar's events that an order lives to see. One without an end looks 30 days ahead. */
export function eventsWithin(events, { draft, expiresAt }, now) {
  const isOpenEnded = draft.untilSold || exitArmedBy(draft) !== null;
  const end = isOpenEnded ? +now + MAX_VALIDITY_DAYS * DAY : +expiresAt;
  return events.filter(({ at }) => new Date(at) > now && new Date(at) < end);
}
