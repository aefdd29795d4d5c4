import { isDeepStrictEqual } from 'node:util';
import { SCRIPTED_START } from '../../../rules/scriptedClock.js';
import { MarketState, MARKET_ID } from '../../models/MarketState.js';
import { packMarket, unpackMarket } from '../market/packedMarket.js';
import { createPriceSource } from '../market/priceSource.js';

/** The engine's copy of the market. A state is always stored before anyone hears of it. */
export async function openMarketStore({ config, market, lanes, log }, term) {
  const { calendar } = market;
  const source = createPriceSource({ mode: config.marketMode, calendar });
  let stored = await MarketState.collection.findOne({ _id: MARKET_ID });

  const store = {
    source,
    state: stored && unpackMarket(stored),

    /** `alongside(session, publish)` adds its own writes to the same transaction. */
    async save(changes, alongside) {
      const next = { ...store.state, ...changes, version: (stored?.version ?? 0) + 1 };
      const packed = packMarket(next);
      // Only what differs, since this reaches the disk every second for as long as TamTrade runs.
      const $set = Object.fromEntries(
        Object.entries(packed).filter(([name, value]) => !isDeepStrictEqual(value, stored?.[name])),
      );
      await lanes.run('tick', { term }, async (session, publish) => {
        const options = { session, upsert: true };
        await MarketState.collection.updateOne({ _id: MARKET_ID }, { $set }, options);
        publish('marketStored', $set);
        await alongside?.(session, publish);
      });
      [store.state, stored] = [next, packed];
    },
  };

  if (!stored) {
    log.info('Making the market’s history');
    const at = config.marketMode === 'scripted' ? SCRIPTED_START : new Date();
    const { state, ...past } = source.create({ seed: config.marketSeed, at });
    await source.storeHistory(past);
    const dayEndsAt = calendar.dayEnd(at);
    await store.save({
      ...state,
      seq: 0,
      now: at,
      dayEndsAt,
      marks: {},
      payouts: [],
      ready: false,
    });
  }
  await market.reload();
  return store;
}
