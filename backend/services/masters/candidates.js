import { WINDOW_DAYS, lastDays, navSeries } from '../../../rules/masters/record.js';
import { CopyTotals } from '../../models/CopyTotals.js';
import { FollowerCount } from '../../models/FollowerCount.js';
import { Portfolio } from '../../models/Portfolio.js';
import { Profile } from '../../models/Profile.js';
import { historyStart, snapshotsAfter } from '../nav/history.js';

const WHOLE_RESULT = { batchSize: 100_000 };

async function findByIds(Model, ids) {
  const found = await Model.collection.find({ _id: { $in: ids } }, WHOLE_RESULT).toArray();
  return new Map(found.map((document) => [document._id, document]));
}

/** Brings the NAV series up to date, reading only the days that each one lacks. */
async function extendSeries(candidates, now) {
  const earliest = historyStart(now, WINDOW_DAYS);
  const lacking = new Map();
  for (const candidate of candidates) {
    const { date } = candidate.series.at(-1);
    const after = date > earliest ? date : earliest;
    if (!lacking.has(after)) lacking.set(after, new Map());
    lacking.get(after).set(candidate.portfolio._id, candidate);
  }
  for (const [after, group] of lacking) {
    for (const { portfolioId, epoch, date, nav } of await snapshotsAfter(
      [...group.keys()],
      after,
    )) {
      const { portfolio, series } = group.get(portfolioId);
      if (epoch === portfolio.epoch) series.push({ date, nav });
    }
  }
  for (const candidate of candidates) {
    candidate.series = lastDays(candidate.series, now, WINDOW_DAYS);
    candidate.closedOn = null;
  }
}

/**
 * Everyone who has opted in, eligible or not, with all that ranks them. A fact only marks what
 * is out of date; the next reader loads it, so an answer never lags behind a finished change.
 */
export function createCandidates({ bus, market }) {
  const byId = new Map();
  let stale = { all: true, ids: new Set() };
  let loading = null;
  let version = 0;

  const mark = (ids) => ids.forEach((id) => stale.ids.add(id));
  const markAll = () => (stale.all = true);
  bus.on('optInChanged', ({ ids }) => mark(ids));
  // One who is being loaded is not known yet, so during a load every change counts.
  bus.on(
    [
      'orderFilled',
      'portfolioReset',
      'masterPaid',
      'followerCountChanged',
      'profileChanged',
      'suspensionChanged',
      'accountDeleted',
    ],
    ({ ids }) => mark(ids.filter((id) => loading || byId.has(id))),
  );
  bus.on('dayRolled', markAll);
  bus.on('factsMissed', markAll);

  async function load({ all, ids: marked }) {
    const filter = { optedIn: true, ...(!all && { _id: { $in: [...marked] } }) };
    const portfolios = await Portfolio.collection.find(filter, WHOLE_RESULT).toArray();
    const ids = portfolios.map(({ _id }) => _id);
    const [profiles, followers, totals] = await Promise.all(
      [Profile, FollowerCount, CopyTotals].map((Model) => findByIds(Model, ids)),
    );

    const loaded = [];
    const lackingDays = [];
    for (const portfolio of portfolios.filter(({ _id }) => profiles.has(_id))) {
      const id = portfolio._id;
      const known = byId.get(id)?.portfolio.epoch === portfolio.epoch ? byId.get(id) : null;
      const candidate = {
        ...known,
        portfolio,
        profile: profiles.get(id),
        followers: followers.get(id)?.count ?? 0,
        copyTotals: totals.get(id),
        series: known ? [...known.series] : navSeries(portfolio, []),
      };
      loaded.push(candidate);
      if (all || !known) lackingDays.push(candidate);
    }
    await extendSeries(lackingDays, market.now());

    if (all) byId.clear();
    for (const id of marked) byId.delete(id);
    for (const candidate of loaded) byId.set(candidate.portfolio._id, candidate);
    version += 1;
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

  /** `{version, byId}`, covering every signal heard before the call. */
  return async function current() {
    // A load under way may have begun before the latest signal, so another can follow it.
    if (loading) await loading;
    if (loading || stale.all || stale.ids.size > 0) await (loading ??= loadStale());
    return { version, byId };
  };
}
