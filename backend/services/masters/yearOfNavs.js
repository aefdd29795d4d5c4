// A year of closes for each of thousands of Masters. Each is kept as two plain lists, `{dates, navs}`,
// which take a tenth of the memory that an object for each day would.

import { YEAR_DAYS, lastDays, navSeries } from '../../../rules/masters/record.js';
import { NavSnapshot } from '../../models/NavSnapshot.js';
import { historyStart } from '../nav/history.js';

const seriesOf = ({ dates, navs }) => dates.map((date, day) => ({ date, nav: navs[day] }));

/** One row for each epoch of each portfolio, where a find would send one for each day. */
const readAfter = (ids, date) =>
  NavSnapshot.collection
    .aggregate([
      { $match: { portfolioId: { $in: ids }, date: { $gt: date } } },
      { $sort: { portfolioId: 1, date: 1 } },
      {
        $group: {
          _id: { id: '$portfolioId', epoch: '$epoch' },
          dates: { $push: '$date' },
          navs: { $push: '$nav' },
        },
      },
    ])
    .toArray();

/** Each portfolio's series, reading only the days after the year that `keptOf` gives for it. */
export async function readYears(portfolios, keptOf, now) {
  const known = portfolios.map((portfolio) => {
    const kept = keptOf(portfolio);
    return kept ? seriesOf(kept) : navSeries(portfolio, []);
  });
  const [oldestEnd] = known.map((series) => series.at(-1).date).sort();
  const [, after] = [oldestEnd, historyStart(now, YEAR_DAYS)].sort();
  const rows = await readAfter(
    portfolios.map(({ _id }) => _id),
    after,
  );

  return portfolios.map(({ _id: id, epoch }, at) => {
    const row = rows.find(({ _id }) => _id.id === id && _id.epoch === epoch);
    const added = row ? seriesOf(row).filter(({ date }) => date > known[at].at(-1).date) : [];
    return lastDays([...known[at], ...added], now, YEAR_DAYS);
  });
}

/** Returns a function that packs a series for keeping. All that it packs share their dates' text. */
export function yearPacker(closes) {
  const sharedDates = new Map(closes.map(({ date }) => [date, date]));
  return (series) => ({
    dates: series.map(({ date }) => sharedDates.get(date) ?? date),
    navs: series.map(({ nav }) => nav),
  });
}
