import { SCRIPTED_START } from '../../../rules/scriptedClock.js';
import { MarketState, MARKET_ID } from '../../models/MarketState.js';
import { createPriceSource } from '../market/priceSource.js';

export { SCRIPTED_START };

/** The engine's copy of the market. A state is always stored before anyone hears of it. */
export async function openMarketStore({ config, market, lanes, log }, term) {
  const { calendar } = market;
  const source = createPriceSource({ mode: config.marketMode, calendar });

  const store = {
    source,
    state: await MarketState.collection.findOne({ _id: MARKET_ID }),

    /** `alongside(session, publish)` adds its own writes to the same transaction. */
    async save(changes, alongside) {
      const next = { ...store.state, ...changes, version: (store.state?.version ?? 0) + 1 };
      const { hidden: _secret, ...published } = next;
      await lanes.run('tick', { term }, async (session, publish) => {
        const options = { session, upsert: true };
        await MarketState.collection.replaceOne({ _id: MARKET_ID }, next, options);
        publish('marketMoved', published);
        await alongside?.(session, publish);
      });
      store.state = next;
    },
  };

  if (!store.state) {
    log.info('Making the market’s history');
    const at = config.marketMode === 'scripted' ? SCRIPTED_START : new Date();
    const { state, history } = source.create({ seed: config.marketSeed, at });
    await source.storeHistory(history);
    const dayEndsAt = calendar.dayEnd(at);
    await store.save({ ...state, seq: 0, now: at, dayEndsAt, marks: {}, ready: false });
  }
  await market.reload();
  return store;
}
