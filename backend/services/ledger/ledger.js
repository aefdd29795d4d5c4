import { newId } from '../../models/ids.js';
import { Portfolio } from '../../models/Portfolio.js';
import { laneOf } from './lanes.js';
import { keepPointRules } from './pointRules.js';
import { openStoredDesk } from './storedDesk.js';
import { waitBrieflyFor } from './tasks.js';
import { writeJournal } from './writeJournal.js';

/** The only way to change a portfolio, its orders or its points. */
export async function createLedger(ctx) {
  const pointRules = await keepPointRules(ctx);
  const extraWriters = [];

  async function transact(ids, work, session, publish) {
    const portfolios = await Portfolio.collection
      .find({ _id: { $in: ids } }, { session, batchSize: ids.length + 1 })
      .toArray();
    const desk = openStoredDesk(ctx, { portfolios, session, publish, pointRules: pointRules() });
    const result = await work(desk);
    for (const write of extraWriters) await write(desk);
    // MongoDB skips a write that changes nothing, and `desk.touch` must exclude other processes.
    const changeId = newId();
    for (const portfolio of desk.journal.portfolios) portfolio.changeId = changeId;
    await writeJournal(desk);
    return { result, owed: desk.storage.owed };
  }

  return {
    /**
     * Runs `work(desk)` on one portfolio, or several of one lane, and stores what it changed in
     * the same transaction. `work` may be retried. A deleted portfolio is simply not on the desk.
     * `turn` is as for `lanes.run`. Only an engine has a term, so a change without is a request's.
     */
    async change(owners, work, turn = {}) {
      const ids = [...new Set([owners].flat())];
      const lane = laneOf(ids[0]);
      if (ids.some((id) => laneOf(id) !== lane)) throw new Error('One change spans several lanes');

      const { result, owed } = await ctx.lanes.run(
        lane,
        { urgent: !turn.term, ...turn },
        (session, publish) => transact(ids, work, session, publish),
      );
      // So that a request's next read finds, say, the follows on a reset Master already stopped.
      if (!turn.term && owed.length > 0) await waitBrieflyFor(owed);
      return result;
    },

    /** Lets a feature add its own writes to every change, from `desk.journal`. */
    onWrite: (write) => extraWriters.push(write),

    pointRules,
  };
}
