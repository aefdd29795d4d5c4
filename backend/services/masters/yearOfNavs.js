import { YEAR_DAYS, lastDays } from '../../../rules/masters/periods.js';
import { navSeries } from '../../../rules/masters/record.js';
import { MasterYear } from '../../models/MasterYear.js';
import { NavSnapshot } from '../../models/NavSnapshot.js';
import { historyStart } from '../nav/history.js';

const STORED_AFTER_DAYS = 7;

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

function storeYears(years) {
  const writes = years.map(({ portfolio: { _id, epoch }, series }) => {
    const dates = series.map(({ date }) => date).join();
    const replacement = { epoch, dates, navs: series.map(({ nav }) => nav) };
    return { replaceOne: { filter: { _id }, replacement, upsert: true } };
  });
  return writes.length > 0 && MasterYear.collection.bulkWrite(writes, { ordered: false });
}

/** Each portfolio's last year of closes: its stored year, and the snapshots since. */
export async function readYears(portfolios, now) {
  const ids = portfolios.map(({ _id }) => _id);
  const stored = await MasterYear.collection.find({ _id: { $in: ids } }).toArray();
  const known = portfolios.map((portfolio) => {
    const year = stored.find(
      ({ _id, epoch }) => _id === portfolio._id && epoch === portfolio.epoch,
    );
    return year ? seriesOf({ ...year, dates: year.dates.split(',') }) : navSeries(portfolio, []);
  });
  const [oldestEnd] = known.map((series) => series.at(-1).date).sort();
  const [, after] = [oldestEnd, historyStart(now, YEAR_DAYS)].sort();
  const rows = await readAfter(ids, after);

  const years = portfolios.map((portfolio, at) => {
    const row = rows.find(({ _id }) => _id.id === portfolio._id && _id.epoch === portfolio.epoch);
    const lastKnown = known[at].at(-1).date;
    const added = row ? seriesOf(row).filter(({ date }) => date > lastKnown) : [];
    return { portfolio, added, series: lastDays([...known[at], ...added], now, YEAR_DAYS) };
  });
  await storeYears(years.filter(({ added }) => added.length >= STORED_AFTER_DAYS));
  return years.map(({ series }) => series);
}

export const deleteMasterYear = (_id) => MasterYear.collection.deleteOne({ _id });
