import { packMarket } from '../services/market/packedMarket.js';

// A format-1 tick did not keep the high that triggered a trailing stop. Any price is far under this.
const UNKNOWN_HIGH = 1e9;

export async function up(db) {
  const states = db.collection('marketstates');
  const state = await states.findOne({ quotes: { $exists: true } });
  if (state) await states.replaceOne({ _id: state._id }, packMarket({ ...state, payouts: [] }));

  // The book is built from the orders themselves at every start.
  await db.collection('bookchanges').deleteMany({});

  const tasks = db.collection('tasks');
  for await (const { _id, queue, tickSeq, payload } of tasks.find({
    'payload.refs': { $exists: true },
  })) {
    const due = payload.refs.map((ref) => {
      const [owner, id, revision] = ref.split(' ');
      return { owner, id, revision: Number(revision) };
    });
    const { at, prices } = payload;
    for (const quote of Object.values(prices))
      quote.marks = [{ until: tickSeq, high: UNKNOWN_HIGH }];
    const $set = { queue: queue.replace('settle:', 'settle:own:'), payload: { due, at, prices } };
    await tasks.updateOne({ _id }, { $set });
  }
}
