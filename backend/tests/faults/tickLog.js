import { Bulletin } from '../../models/Bulletin.js';

/** Every market state that was ever published. Bulletins last a minute, so `collect` often. */
export function createTickLog() {
  const seen = new Set();
  const states = [];

  return {
    states,

    async collect() {
      const filter = { 'facts.fact': 'marketMoved' };
      const unseen = (await Bulletin.collection.distinct('_id', filter)).filter(
        (id) => !seen.has(id),
      );
      const options = { readConcern: { level: 'majority' } };
      for await (const bulletin of Bulletin.collection.find({ _id: { $in: unseen } }, options)) {
        seen.add(bulletin._id);
        const { version, seq, at, quotes } = bulletin.facts.find(
          ({ fact }) => fact === 'marketMoved',
        ).payload;
        const prices = Object.fromEntries(quotes.map(({ symbol, last }) => [symbol, last]));
        states.push({ version, seq, at, prices });
      }
    },
  };
}
