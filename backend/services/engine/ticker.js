// The order of things as the clock moves:
// 1. Each day that has ended is settled, expired, handed to the jobs and rolled.
// 2. Jobs finish what fell due, still at the old prices.
// 3. Every committed order is admitted, and only then is the tick matched against them.
// 4. The tick and what it triggered are stored together, then published, then settled.

import { bangkokDate } from '../../../rules/calendar.js';
import { BookChange } from '../../models/BookChange.js';
import { admitChanges, loadOrderBook } from './admission.js';
import { expireOrders, settlementTasks } from './settlement.js';
import { storeTasks } from '../ledger/tasks.js';

export async function createTicker(ctx, { store, jobs }) {
  const { config, market } = ctx;
  const { source } = store;
  let book = await loadOrderBook(market, store.state.marks);

  async function rollDay() {
    const at = store.state.dayEndsAt;
    await ctx.engine.settled();
    await expireOrders(ctx, at);
    const day = { at, date: bangkokDate(at), prices: market.prices() };
    for (const job of jobs) await job.dayEnd?.(ctx, day);

    const previous = store.state;
    const next = { ...source.roll(previous, at), now: at, dayEndsAt: market.calendar.dayEnd(at) };
    await store.save(next, async (session, publish) => {
      await source.store(previous, next, session);
      publish('dayRolled');
    });
  }

  async function publishTick(prices, at) {
    const previous = store.state;
    const { changeIds, overdue } = await admitChanges(book, at);
    const triggered = market.calendar.isOpen(at) ? book.trigger(prices.quotes) : [];
    const next = { ...prices, seq: previous.seq + 1, now: at, marks: book.marks() };
    const tasks = settlementTasks([...overdue, ...triggered], { at, quotes: next.quotes });

    await store.save(next, async (session, publish) => {
      await source.store(previous, next, session);
      if (changeIds.length > 0) {
        await BookChange.collection.deleteMany({ _id: { $in: changeIds } }, { session });
      }
      await storeTasks(tasks, { tickSeq: next.seq, session, publish });
    });
  }

  /** Moves the market's clock to `at`, and publishes one tick there unless told not to. */
  return async function advance({ at, publish, quotes }) {
    if (store.state.dayEndsAt <= at) {
      while (store.state.dayEndsAt <= at) await rollDay();
      // Drops what expired, and sends orders that need a volume back to waiting for it.
      book = await loadOrderBook(market, store.state.marks);
    }
    // Worked out first, so that a scripted quote that is refused has changed nothing.
    const prices = publish && source.tick(store.state, at, quotes);
    if (config.marketMode === 'scripted') await store.save({ now: at });
    for (const job of jobs) await job.beforeTick?.(ctx, at);
    if (prices) await publishTick(prices, at);
  };
}
