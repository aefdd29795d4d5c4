import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, calendarFor } from '../../calendar.js';
import { mean } from '../../lists.js';
import { sampleMarket } from '../../market/sample.js';
import { resources } from '../../../locales/index.js';
import { DAILY_CANDLES, closesOfCandles } from '../closes.js';
import { isMaster } from '../eligibility.js';
import { countingIds } from '../replayDesk.js';
import { READER_STYLES } from './readerStyles.js';
import { recordDaysOf, replayBot, replayDays } from './replay.js';
import { NEWS_STYLES, STYLES } from './styles.js';

const KEYS = Object.keys(STYLES);

function pastOf(dayCount, seed, calendar = calendarFor('always')) {
  const { candles, news } = sampleMarket(dayCount, { seed, calendar, ...DAILY_CANDLES });
  return { closes: closesOfCandles(candles), news, calendar };
}

function recordsIn(past) {
  const setting = { days: replayDays(past), calendar: past.calendar };
  const recordOf = (style) => replayBot({ id: 'bot', style }, { ...setting, newId: countingIds() });
  return KEYS.map((style) => ({ style, ...recordOf(style) }));
}

// Exchange hours have the fewest trading days in a year, and so the fewest trades.
const year = pastOf(245, 'bots', calendarFor('set'));
const records = recordsIn(year);
const filled = records
  .flatMap(({ journal }) => [...journal.newOrders])
  .filter((order) => order.fillPrice);

test('every style earns Master status within a year', () => {
  for (const { style, portfolio } of records) {
    assert.ok(isMaster(portfolio, year.closes.at(-1).at), style);
  }
});

test('every trade has a reason, and every bot a name and a description, in both languages', () => {
  const reasons = new Set(records.flatMap(({ journal }) => journal.trades.map(({ why }) => why)));
  for (const [locale, { translation }] of Object.entries(resources)) {
    for (const why of reasons) assert.ok([...translation.botReasons[why]].length <= 140, why);
    for (const key of KEYS) {
      assert.ok([...translation.botStyles[key]].length <= 160, key);
      assert.ok([...STYLES[key].names[locale]].length <= 20, key);
    }
  }
});

test('stop-losses, limits and price-and-volume orders fill, and dividends are paid', () => {
  assert.ok(filled.some((order) => order.side === 'sell' && order.fillPrice <= order.stopLoss));
  assert.ok(filled.some((order) => order.fillPrice <= order.limitPrice));
  assert.ok(filled.some((order) => order.condJoin === 'and'));
  assert.ok(records.some(({ portfolio }) => portfolio.stats.dividends > 0));
});

test('readers of the news end above the index, and the mistaken under it', () => {
  const growthOf = (keep) =>
    mean(records.filter(keep).map((one) => one.snapshots.at(-1).nav / one.portfolio.startCash));
  const index = year.closes.at(-1).level / year.closes[0].level;
  assert.ok(growthOf(({ style }) => style in READER_STYLES) > index);
  assert.ok(growthOf(({ style }) => STYLES[style].mistake) < index);
});

test('no decision changes when the future does', () => {
  const SHARED_DAYS = 30;
  const [past, other] = [pastOf(40, 'one future'), pastOf(40, 'another')];
  const forked = {
    ...past,
    closes: [...past.closes.slice(0, SHARED_DAYS), ...other.closes.slice(SHARED_DAYS)],
    news: [
      ...past.news.filter(({ day }) => day < SHARED_DAYS),
      ...other.news.filter(({ day }) => day >= SHARED_DAYS),
    ],
  };
  // The last turn that counts is taken as the first day that differs begins.
  const fork = past.closes[SHARED_DAYS - 1].at;
  const ordersUntil = (all, end) =>
    all.map(({ journal }) =>
      [...journal.newOrders]
        .filter(({ createdAt }) => createdAt <= end)
        .map(({ symbol, side, qty, stopLoss, condPrice }) => [
          symbol,
          side,
          qty,
          stopLoss,
          condPrice,
        ]),
    );

  const [first, second] = [recordsIn(past), recordsIn(forked)];
  assert.ok(ordersUntil(first, fork).every((orders) => orders.length > 0));
  assert.deepEqual(ordersUntil(second, fork), ordersUntil(first, fork));
  assert.notDeepEqual(ordersUntil(second, +fork + DAY), ordersUntil(first, +fork + DAY));
});

test('a bot that lives on news has no record from before there was any', () => {
  const days = replayDays({ ...year, news: [] });
  const withRecords = KEYS.filter((key) => recordDaysOf(key, days, days.at(-1).at).length > 0);
  assert.equal(withRecords.length, 12);
  assert.ok(withRecords.every((key) => !NEWS_STYLES.includes(key)));
});
