// One run of one strategy on a desk that holds its owner's portfolio and unfilled orders.

import { Refusal } from '../refusal.js';
import { nextRunAfter, withdrawBuys } from './lifecycle.js';
import { sizeSignal } from './sizing.js';
import { ERRORS_TO_SWITCH_OFF } from './terms.js';

const ACTIONS_KEPT = 5;

function act(desk, strategy, { symbol, side, candleAt }) {
  const { draft, skipped } = sizeSignal(side, {
    portfolio: desk.portfolio(strategy.ownerId),
    unfilled: desk.unfilledOf(strategy.ownerId),
    shares: desk.sharesFor(strategy.ownerId, { symbol, origin: strategy._id }),
    quote: desk.quoteOf(symbol),
    maxPosition: strategy.maxPosition,
  });
  if (skipped) return { symbol, side, skipped };
  try {
    const order = desk.place(strategy.ownerId, {
      ...draft,
      source: 'strategy',
      sourceRef: strategy._id,
      sourceName: strategy.name,
      key: `strategy:${strategy._id}:${symbol}:${+candleAt}`,
    });
    return { symbol, side, qty: order.qty, orderId: order._id };
  } catch (error) {
    if (error instanceof Refusal) return { symbol, side, skipped: 'refused' };
    throw error;
  }
}

/** Newest first: orders, and skips that the run before did not make too. */
function recentActionsAfter({ recentActions, lastOutcomes }, outcomes, at) {
  const isNewSkip = ({ symbol, skipped }) =>
    skipped &&
    skipped !== 'nothingToSell' &&
    !lastOutcomes.some((last) => last.symbol === symbol && last.skipped === skipped);
  const actions = [...outcomes.filter(({ orderId }) => orderId), ...outcomes.filter(isNewSkip)];
  return [...actions.map((action) => ({ ...action, at })), ...recentActions].slice(0, ACTIONS_KEPT);
}

// A signal that lasts for several runs is one signal. It is used up only by an order that stood.
function succeed(desk, strategy, { signals, confidences, candleAt }, withdrawn) {
  const used = {};
  const lastOutcomes = [];
  for (const [symbol, side] of Object.entries(signals)) {
    if (side !== strategy.signals[symbol] || withdrawn.includes(symbol)) {
      const outcome = act(desk, strategy, { symbol, side, candleAt });
      lastOutcomes.push({ ...outcome, ...(confidences && { confidence: confidences[symbol] }) });
      if (outcome.skipped) continue;
    }
    used[symbol] = side;
  }
  const recentActions = recentActionsAfter(strategy, lastOutcomes, desk.now);
  return { signals: used, lastOutcomes, recentActions, lastError: null, errorsInARow: 0 };
}

function fail(desk, strategy, lastError) {
  const errorsInARow = strategy.errorsInARow + 1;
  const enabled = errorsInARow < ERRORS_TO_SWITCH_OFF;
  if (!enabled) {
    desk.notify(strategy.ownerId, 'strategySwitchedOff', {
      strategyId: strategy._id,
      name: strategy.name,
    });
  }
  return { enabled, lastOutcomes: [], lastError, errorsInARow };
}

/**
 * `reading` is { signals: { SYMBOL: side }, candleAt }, with a model's `confidences`, or with
 * `waiting` and no signals; or else { error }, a code under `errors`.
 * Returns the strategy's changed fields.
 */
export function runStrategy(desk, strategy, reading) {
  // Buys that the price ran away from must not fill later, on an old signal.
  const withdrawn = withdrawBuys(desk, strategy, 'signalPassed');
  return {
    lastRunAt: desk.now,
    waiting: Boolean(reading.waiting),
    nextRunAt: nextRunAfter(desk.now),
    ...(reading.error
      ? fail(desk, strategy, reading.error)
      : succeed(desk, strategy, reading, withdrawn)),
  };
}
