import { Portfolio } from '../../models/Portfolio.js';
import { waitBrieflyFor } from './tasks.js';
import { laneOf } from './lanes.js';
import { keepPointRules } from './pointRules.js';
import { openStoredDesk } from './storedDesk.js';
import { writeJournal } from './writeJournal.js';

/** The only way to change a portfolio, its orders or its points. */
export async function createLedger(ctx) {
  const pointRules = await keepPointRules(ctx);
  const extraWriters = [];

  const changeDuring = (term) => async (owners, work) => {
    const ids = [...new Set([owners].flat())];
    const lane = laneOf(ids[0]);
    if (ids.some((id) => laneOf(id) !== lane)) throw new Error('One change spans several lanes');

    const { result, owed } = await ctx.lanes.run(lane, term, async (session, publish) => {
      const portfolios = await Portfolio.collection
        .find({ _id: { $in: ids } }, { session, batchSize: ids.length + 1 })
        .toArray();
      const desk = openStoredDesk(ctx, { portfolios, session, publish, pointRules: pointRules() });
      const value = await work(desk);
      for (const write of extraWriters) await write(desk);
      await writeJournal(desk);
      return { result: value, owed: desk.storage.owed };
    });
    // So that a request's next read finds, say, the follows on a reset Master already stopped.
    if (!term && owed.length > 0) await waitBrieflyFor(owed);
    return result;
  };

  return {
    /**
     * Runs `work(desk)` on one portfolio, or several of one lane, and stores what it changed in
     * the same transaction. `work` may be retried. A deleted portfolio is simply not on the desk.
     */
    change: changeDuring(null),

    /** The same for an engine, whose changes commit only while its term lasts. */
    fencedBy: (term) => ({ change: changeDuring(term) }),

    /** Lets a feature add its own writes to every change, from `desk.journal`. */
    onWrite: (write) => extraWriters.push(write),

    pointRules,
  };
}
