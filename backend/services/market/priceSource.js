import { saveCandles } from './candles.js';
import { createMarketWithHistory } from './history.js';
import { createSimulation, rollDay, scriptTick } from './simulation.js';

function changed(state, change) {
  const next = structuredClone(state);
  next.hidden.closed = [];
  change(next);
  return next;
}

/**
 * Where the engine's quotes come from. A state is `{at, quotes, index, candles, traded, hidden}`;
 * `tick` and `roll` give a new one and leave the old as it was. `hidden` must never be published.
 */
export function createPriceSource({ mode, calendar }) {
  const live = mode === 'live';
  const { liveTick } = createSimulation(calendar);
  return {
    create: ({ seed, at }) => createMarketWithHistory({ seed, at, calendar, tradesToday: live }),
    storeHistory: (history) => saveCandles(history),
    tick: (state, at, scriptedQuotes = []) =>
      changed(state, (next) => (live ? liveTick(next, at) : scriptTick(next, at, scriptedQuotes))),
    roll: (state, at) => changed(state, (next) => rollDay(next, at)),
    store: (previous, next, session) => saveCandles(next.hidden.closed, session),
  };
}
