// The order of things as the clock moves:
// 1. Each day that has ended is settled, expired, handed to the jobs and rolled.
// 2. Jobs finish what fell due, still at the old prices.
// 3. Every committed order is admitted, and only then is the tick matched against them.
// 4. The tick and all that it owes are stored together, then published, then settled.

import { endingDay, rolledState } from '../../../rules/roll.js';
import { Task } from '../../models/Task.js';
import { storeTasks } from '../ledger/tasks.js';
import { admitChanges, forgetChanges, loadOrderBook } from './admission.js';
import { expiryTasks, noCrowds, SETTLEMENT, settlementTasks } from './settlement.js';

// What one transaction can store with a tick. Any more wait for the next.
const MOST_TRIGGERED = 250_000;

export async function createTicker(
  { config, market, engine },
  { store, hooks, tasks, failures, crowds },
) {
  const { calendar } = market;
  const { source } = store;
  let book = await loadOrderBook(market, store.state.marks);

  async function rollDay() {
    const previous = store.state;
    await engine.settled();
    await engine.owe(await expiryTasks(previous.dayEndsAt));
    await engine.settled();
    await hooks.dayEnd(endingDay(previous));

    const next = rolledState(previous, { source, calendar });
    if (!(await Task.exists({ queue: 'dividends' }))) next.payouts = [];
    await store.save(next, async (session, publish) => {
      await source.store(previous, next, session);
      publish('dayRolled');
    });
  }

  async function publishTick(prices, at) {
    const previous = store.state;
    // A dividend goes to whoever held the share before this tick.
    if (prices.dividends.length > 0) await engine.settled();
    const { changeIds, overdue } = await admitChanges(book, at);
    const due = calendar.isOpen(at) ? [...overdue, ...book.trigger(prices.quotes)] : overdue;
    due.splice(MOST_TRIGGERED).forEach(book.add);
    const seq = previous.seq + 1;
    const dividends = prices.dividends.map((dividend) => ({ ...dividend, tickSeq: seq, at }));
    const next = {
      ...prices,
      seq,
      now: at,
      marks: book.marks(),
      payouts: [...previous.payouts, ...dividends],
      setAside: [...failures.setAside.keys()],
    };

    if (tasks.isIdle(SETTLEMENT.crowds)) Object.assign(crowds, noCrowds());
    const owed = [...settlementTasks(due, next, crowds), ...(await hooks.tasksOfTick(next))];
    await store.save(next, async (session, publish) => {
      await source.store(previous, next, session);
      await forgetChanges(changeIds, session);
      await storeTasks(owed, { tickSeq: seq, session, publish });
    });
  }

  /** Moves the market's clock to `at`, and publishes one tick there unless told not to. */
  return async function advance({ at, publish, script }) {
    if (store.state.dayEndsAt <= at) {
      while (store.state.dayEndsAt <= at) await rollDay();
      // Drops what expired, and sends orders that need a volume back to waiting for it.
      book = await loadOrderBook(market, store.state.marks);
    }
    // Worked out first, so that a scripted quote that is refused has changed nothing.
    const prices = publish && source.tick(store.state, at, script);
    if (config.marketMode === 'scripted') await store.save({ now: at });
    await hooks.beforeTick(at);
    if (prices) await publishTick(prices, at);
  };
}
