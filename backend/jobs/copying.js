import { copyFill } from '../services/copying/copyFill.js';
import { fanOut } from '../services/copying/fanOut.js';
import { watchLossLimits } from '../services/copying/lossLimits.js';
import { stopMasterFollows } from '../services/copying/stopFollows.js';
import { storeTasks } from '../services/ledger/tasks.js';
import { pruneFeeds } from '../services/feed/prune.js';

let lossLimits;

export default {
  name: 'copying',
  start(ctx) {
    lossLimits = watchLossLimits(ctx);
  },
  stop: () => lossLimits?.stop(),
  afterTick: () => lossLimits.check(),

  // Owed as a task, so that a large delete does not hold up the day's roll.
  dayEnd: (ctx, { at }) =>
    ctx.engine.transaction((session, publish) =>
      storeTasks([{ kind: 'pruneFeeds', queue: 'pruneFeeds', payload: { at } }], {
        tickSeq: ctx.market.seq,
        session,
        publish,
      }),
    ),

  tasks: { masterFills: fanOut, copyFill, stopFollows: stopMasterFollows, pruneFeeds },
};
