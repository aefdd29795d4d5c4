// One run of one strategy on a desk that holds its owner's portfolio and unfilled orders.

import { Refusal } from '../refusal.js';
import { nextRunAfter } from './lifecycle.js';
import { sizeSignal } from './sizing.js';

export const ERRORS_TO_SWITCH_OFF = 3;

/** Cancels the strategy's buys that the price ran away from, before they fill on an old signal. */
export function withdrawBuys(desk, strategy, reason) {
  for (const order of desk.unfilledOf(strategy.ownerId)) {
    if (order.sourceRef === strategy._id && order.side === 'buy') desk.cancel(order, reason);
  }
}

function act(desk, strategy, { symbol, side, candleAt }) {
  const { draft, skipped } = sizeSignal(side, {
    portfolio: desk.portfolio(strategy.ownerId),
    unfilled: desk.unfilledOf(strategy.ownerId),
    quote: desk.quoteOf(symbol),
    maxPosition: strategy.maxPosition,
  });
  if (skipped) return { symbol, side, skipped };
  try {
    const order = desk.place(strategy.ownerId, {
      ...draft,
      source: 'strategy',
      sourceRef: strategy._id,
      key: `strategy:${strategy._id}:${symbol}:${+candleAt}`,
    });
    return { symbol, side, qty: order.qty, orderId: order._id };
  } catch (error) {
    if (error instanceof Refusal) return { symbol, side, skipped: 'refused' };
    throw error;
  }
}

function succeed(desk, strategy, { signals, candleAt }) {
  const lastOutcomes = Object.entries(signals)
    // A signal that lasts for several runs is one signal.
    .filter(([symbol, side]) => side !== strategy.signals[symbol])
    .map(([symbol, side]) => act(desk, strategy, { symbol, side, candleAt }));
  return { signals, lastOutcomes, lastError: null, errorsInARow: 0 };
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
 * `reading` is { signals: { SYMBOL: side }, candleAt }, or { error }, a code under `errors`.
 * Returns the strategy's changed fields.
 */
export function runStrategy(desk, strategy, reading) {
  withdrawBuys(desk, strategy, 'signalPassed');
  return {
    lastRunAt: desk.now,
    nextRunAt: nextRunAfter(desk.now),
    ...(reading.error ? fail(desk, strategy, reading.error) : succeed(desk, strategy, reading)),
  };
}
