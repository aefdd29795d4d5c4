import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, bangkokDate } from '../calendar.js';
import { lastDays } from './periods.js';
import { closedRecord, liveRecord, navSeries, thinOut } from './record.js';

// 10:00 in Bangkok.
const resetAt = new Date('2027-01-11T03:00:00Z');
const portfolio = { resetAt, startCash: 1000 };
const after = (days) => new Date(+resetAt + days * DAY);
const seriesOf = (navs) =>
  navSeries(
    portfolio,
    navs.map((nav, day) => ({ date: bangkokDate(after(day)), nav })),
  );
const quarterOf = (series, now) =>
  closedRecord(series, [{ date: '2027-01-01', level: 1000_00 }], now).periods['3M'];

test('a short record is measured from the starting cash, and is not extrapolated', () => {
  const closed = quarterOf(seriesOf(Array(40).fill(1050)), after(40));
  assert.equal(liveRecord(closed, 1100).change, 0.1);
});

test('a long record is measured from the NAV of 90 days ago', () => {
  const navs = Array.from({ length: 120 }, (_, day) => (day < 29 ? 100 : day === 29 ? 2000 : 3000));
  // At 10:00 on day 30, the last close was day 29's.
  assert.equal(liveRecord(quarterOf(seriesOf(navs), after(120)), 3000).change, 0.5);
});

test('the window moves at 16:30 and not before', () => {
  const series = seriesOf(Array(120).fill(1000));
  const startAt = (time) => lastDays(series, new Date(time), 90)[0].date;
  assert.equal(startAt('2027-05-11T09:29:59Z'), '2027-02-09');
  assert.equal(startAt('2027-05-11T09:30:00Z'), '2027-02-10');
});

test('a window that begins on a closed day starts from the close before it', () => {
  const series = ['2027-01-07', '2027-01-08', '2027-01-11'].map((date) => ({ date }));
  assert.equal(lastDays(series, new Date('2027-01-17T12:00:00Z'), 7)[0].date, '2027-01-08');
});

test('the NAV now counts toward the drawdown', () => {
  const closed = quarterOf(seriesOf([2000, 1800]), after(2));
  assert.equal(liveRecord(closed, 1900).maxDrawdown, -0.1);
  assert.equal(liveRecord(closed, 1000).maxDrawdown, -0.5);
});

test('thinning out keeps both ends', () => {
  assert.deepEqual(thinOut([0, 1, 2, 3, 4, 5, 6], 3), [0, 3, 6]);
  assert.deepEqual(thinOut([0, 1], 3), [0, 1]);
});
