import { calendarFor } from '../../../rules/calendar.js';
import { candidateOf } from '../../../rules/masters/ranking.js';
import { closedRecord } from '../../../rules/masters/record.js';
import { CopyTotals } from '../../models/CopyTotals.js';
import { FollowerCount } from '../../models/FollowerCount.js';
import { Portfolio } from '../../models/Portfolio.js';
import { Profile } from '../../models/Profile.js';
import { SimulatedMaster } from '../../models/SimulatedMaster.js';
import { readByIds } from '../batchedReads.js';
import { readYears } from './yearOfNavs.js';

// A batch takes some ten milliseconds of this thread, and other requests are served between batches.
const BATCH_SIZE = 25;

const CHANGES_TO_A_ROW = [
  'orderFilled',
  'portfolioReset',
  'masterPaid',
  'followerCountChanged',
  'profileChanged',
  'suspensionChanged',
  'accountDeleted',
];

/**
 * Everyone who has opted in, eligible or not, with all that ranks them. A fact only marks what
 * is out of date; the next reader loads it, so an answer never lags behind a finished change.
 */
export function createCandidates({ bus, market, dailyCloses }) {
  let byId = new Map();
  let list = [];
  let stale = { all: true, ids: new Set() };
  let loading = null;
  let loadedOn;

  const mark = (ids) => ids.forEach((id) => stale.ids.add(id));
  const markAll = () => (stale.all = true);
  bus.on('optInChanged', ({ ids }) => mark(ids));
  // One who is being loaded is not known yet, so during a load every change counts.
  bus.on(CHANGES_TO_A_ROW, ({ ids }) => mark(ids.filter((id) => loading || byId.has(id))));
  bus.on(['dayRolled', 'factsMissed'], markAll);

  const knownAs = ({ _id, epoch }) =>
    byId.get(_id)?.portfolio.epoch === epoch ? byId.get(_id) : undefined;

  /** Each one's `closedRecord`, by id. */
  async function readRecords(portfolios) {
    if (portfolios.length === 0) return new Map();
    const now = market.now();
    const [closes, years] = await Promise.all([dailyCloses(), readYears(portfolios, now)]);
    return new Map(portfolios.map(({ _id }, at) => [_id, closedRecord(years[at], closes, now)]));
  }

  async function readBatch(ids, isNewDay) {
    const [portfolios, profiles, followers, totals, bots] = await Promise.all(
      [Portfolio, Profile, FollowerCount, CopyTotals, SimulatedMaster].map((Model) =>
        readByIds(Model, ids),
      ),
    );
    const optedIn = [...portfolios.values()].filter((one) => one.optedIn && profiles.has(one._id));
    const records = await readRecords(optedIn.filter((one) => isNewDay || !knownAs(one)));
    return optedIn.map((portfolio) => {
      const id = portfolio._id;
      return candidateOf({
        portfolio,
        closed: records.get(id) ?? knownAs(portfolio).closed,
        profile: profiles.get(id),
        style: bots.get(id)?.style,
        followers: followers.get(id)?.count,
        copyTotals: totals.get(id),
      });
    });
  }

  async function load({ all, ids: marked }) {
    const ids = all ? await Portfolio.collection.distinct('_id', { optedIn: true }) : [...marked];
    const loaded = [];
    for (let start = 0; start < ids.length; start += BATCH_SIZE) {
      loaded.push(...(await readBatch(ids.slice(start, start + BATCH_SIZE), all)));
    }
    if (all) byId = new Map();
    for (const id of ids) byId.delete(id);
    for (const candidate of loaded) byId.set(candidate.portfolio._id, candidate);
    list = [...byId.values()];
  }

  async function loadStale() {
    const taken = stale;
    stale = { all: false, ids: new Set() };
    try {
      await load(taken);
    } catch (error) {
      markAll();
      throw error;
    } finally {
      loading = null;
    }
  }

  /** A list that covers every fact heard before the call. It is a new one after any change. */
  return async function current() {
    // The periods move at 16:30 on closed days too, when nothing rolls.
    const today = +calendarFor('always').dayEnd(market.now());
    if (today !== loadedOn) markAll();
    loadedOn = today;
    // A load under way may have begun before the latest fact, so another can follow it.
    if (loading) await loading;
    if (loading || stale.all || stale.ids.size > 0) await (loading ??= loadStale());
    return list;
  };
}
