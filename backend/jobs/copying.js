import { copyFill } from '../services/copying/copyFill.js';
import { giveDailyNotices } from '../services/copying/dailyNotices.js';
import { fanOut } from '../services/copying/fanOut.js';
import { watchLossLimits } from '../services/copying/lossLimits.js';
import { clearAlertNotes } from '../services/copying/masterNotes.js';
import { stopMasterFollows } from '../services/copying/stopFollows.js';
import { pruneFeeds } from '../services/feed/prune.js';

let lossLimits;

export default {
  name: 'copying',
  start(ctx) {
    lossLimits = watchLossLimits(ctx);
  },
  stop: () => lossLimits?.stop(),
  afterTick: () => lossLimits.check(),

  // Owed as tasks, so that they do not hold up the day's roll.
  dayEnd: (ctx, { at }) =>
    ctx.engine.owe([
      { kind: 'dailyNotices', queue: 'dailyNotices', payload: { at } },
      { kind: 'pruneFeeds', queue: 'pruneFeeds', payload: { at } },
    ]),

  tasks: {
    masterFills: fanOut,
    copyFill,
    stopFollows: stopMasterFollows,
    clearMasterNote: (ctx, { payload }) => clearAlertNotes(ctx, payload),
    dailyNotices: giveDailyNotices,
    pruneFeeds,
  },
};
