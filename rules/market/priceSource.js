import { createMarketWithHistory } from './history.js';
import { createSimulation, rollDay } from './simulation.js';

const copyOf = (object) => ({ ...object });

// Copies just what the simulation changes in place. Every other part it replaces whole.
function changed(state, change) {
  const next = {
    ...state,
    quotes: state.quotes.map(copyOf),
    index: copyOf(state.index),
    hidden: { ...state.hidden, shares: state.hidden.shares.map(copyOf), closed: [] },
  };
  change(next);
  return next;
}

/**
 * Where quotes and news come from. A state is `{at, traded, isOpening, quotes, index, candles,
 * companies, newsCount, news, dividends, hidden}`, where `news` and `dividends` are the newest
 * tick's alone. `tick` and `roll` give a new state and leave the old as it was.
 * `hidden` must never be published.
 */
export function createPriceSource({ mode, calendar }) {
  const live = mode === 'live';
  const { liveTick, scriptTick } = createSimulation(calendar);
  const tick = live ? liveTick : scriptTick;
  return {
    create: (options) => createMarketWithHistory({ ...options, calendar, tradesToday: live }),
    tick: (state, at, script) => changed(state, (next) => tick(next, at, script)),
    roll: (state, at) => changed(state, (next) => rollDay(next, at, calendar)),
  };
}
