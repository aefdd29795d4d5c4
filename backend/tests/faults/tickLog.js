import mongoose from 'mongoose';
import { pricesOf } from '../../services/marketView.js';
import { MarketState, MARKET_ID } from '../../models/MarketState.js';
import { unpackMarket } from '../../services/market/packedMarket.js';

/** Every market state that is stored from the first `collect` on, read back from the oplog. */
export function createTickLog() {
  const states = [];
  let stored;
  let position;

  return {
    states,

    async collect() {
      const { db } = mongoose.connection;
      const { operationTime } = await db.command({ ping: 1 });
      const readConcern = { level: 'majority' };
      const newest = await MarketState.collection.findOne({ _id: MARKET_ID }, { readConcern });
      position ??= { startAtOperationTime: operationTime };
      stored ??= newest;

      const changes = db.collection(MarketState.collection.name).watch([], position);
      try {
        while (stored.version < newest.version) {
          const { _id, updateDescription } = await changes.next();
          position = { resumeAfter: _id };
          if (!updateDescription.updatedFields.version) continue;
          stored = { ...stored, ...updateDescription.updatedFields };
          const { version, seq, at, quotes, marks } = unpackMarket(stored);
          states.push({ version, seq, at, prices: pricesOf(quotes), marks });
        }
      } finally {
        await changes.close();
      }
    },
  };
}
