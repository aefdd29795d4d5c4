import { Signal } from '../../models/Signal.js';

/** Every market state that was ever published. Signals last a minute, so `collect` often. */
export function createTickLog() {
  const seen = new Set();
  const states = [];

  return {
    states,

    async collect() {
      const filter = { 'messages.topic': 'tick' };
      const unseen = (await Signal.collection.distinct('_id', filter)).filter(
        (id) => !seen.has(id),
      );
      const options = { readConcern: { level: 'majority' } };
      for await (const signal of Signal.collection.find({ _id: { $in: unseen } }, options)) {
        seen.add(signal._id);
        const { version, seq, at, quotes } = signal.messages.find(
          ({ topic }) => topic === 'tick',
        ).payload;
        const prices = Object.fromEntries(quotes.map(({ symbol, last }) => [symbol, last]));
        states.push({ version, seq, at, prices });
      }
    },
  };
}
