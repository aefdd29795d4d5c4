// Follows get their terms on the portfolio and a return to measure, and stop selling shares that
// they never bought. A follow is written last, so every step may be repeated.

import { bangkokDate } from '../../rules/calendar.js';
import { withStartMark } from '../../rules/copying/marks.js';
import { investedIn } from '../../rules/copying/protections/budget.js';
import { restake } from '../../rules/copying/stakes.js';
import { keepFollow } from '../../rules/copying/terms.js';
import { createDesk } from '../../rules/desk/desk.js';
import { newId } from '../models/ids.js';

const FOLLOWS_PER_BATCH = 500;
const NO_RESULTS = { profit: 0, fees: 0, priceGap: 0 };

function upgraded({ pausedBy, mirrored = [], ...old }, portfolio) {
  // What the portfolio was worth when the follow began was not kept.
  const stake = { date: bangkokDate(old.createdAt), value: portfolio.startCash };
  return {
    ...old,
    amount: null,
    keepOwnShares: true,
    paused: pausedBy === 'owner',
    halted: pausedBy === 'lossLimit',
    // So that a sale which the limit promised, and never made, is made now.
    limitActedOn: false,
    investedBeforeBudget: old.budget ? investedIn(portfolio, old._id) : 0,
    mirrored,
    stakes: restake([], stake, NO_RESULTS),
  };
}

const replacing = (document) => ({
  replaceOne: { filter: { _id: document._id }, replacement: document },
});

const tellingOnce = (profileId, createdAt) => ({
  updateOne: {
    filter: { profileId, kind: 'ownSharesKept' },
    update: { $setOnInsert: { _id: newId(), params: {}, createdAt } },
    upsert: true,
  },
});

async function upgradeFollows(db, follows, state) {
  const ids = follows.flatMap(({ followerId, masterId }) => [followerId, masterId]);
  const portfolios = await db
    .collection('portfolios')
    .find({ _id: { $in: ids } })
    .toArray();
  const calendar = { tradingDate: () => bangkokDate(state.dayEndsAt) };
  const desk = createDesk({ portfolios, now: state.now, calendar });
  const prices = Object.fromEntries(state.quotes.map(({ symbol, last }) => [symbol, last]));
  const market = { prices, index: state.index.last };

  for (const old of follows) {
    const follow = upgraded(old, desk.portfolio(old.followerId));
    keepFollow(desk, old, withStartMark(desk, follow, desk.portfolio(old.masterId), market));
  }
  const notices = follows
    .filter((old) => !old.keepOwnShares)
    .map((old) => tellingOnce(old.followerId, state.now));
  if (notices.length > 0) await db.collection('notices').bulkWrite(notices);
  await db.collection('portfolios').bulkWrite([...desk.journal.portfolios].map(replacing));
  await db
    .collection('follows')
    .bulkWrite(desk.journal.follows.map(({ after }) => replacing(after)));
}

/** A task that was waiting still lists the Followers whom it had skipped. */
async function upgradeOwedCopies(db) {
  const tasks = db.collection('tasks');
  for await (const { _id, payload } of tasks.find({
    'payload.signal.tradeId': { $exists: true },
  })) {
    const { signal: fill, followerIds: owed } = payload;
    const noted = { followerId: { $in: owed }, tradeId: fill.tradeId, note: { $ne: null } };
    const skipped = await db.collection('alerts').distinct('followerId', noted);
    const followerIds = owed.filter((id) => !skipped.includes(id));
    await tasks.updateOne({ _id }, { $set: { payload: { fill, followerIds } } });
  }
}

export async function up(db) {
  await upgradeOwedCopies(db);
  const state = await db.collection('marketstates').findOne({ quotes: { $exists: true } });
  for (let afterId = ''; ;) {
    const follows = await db
      .collection('follows')
      .find({ _id: { $gt: afterId }, stakes: { $exists: false } })
      .sort({ _id: 1 })
      .limit(FOLLOWS_PER_BATCH)
      .toArray();
    if (follows.length === 0) return;
    await upgradeFollows(db, follows, state);
    afterId = follows.at(-1)._id;
  }
}
