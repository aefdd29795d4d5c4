import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, calendarFor } from '../../../../rules/calendar.js';
import { RECORD_DAYS, replayBot, replayDays } from '../../../../rules/masters/bots/replay.js';
import { STYLES } from '../../../../rules/masters/bots/styles.js';
import { isMaster } from '../../../../rules/masters/eligibility.js';
import { newId } from '../../../models/ids.js';
import { sampleDays } from '../../market/sample.js';

function sampledDays(seed, calendar) {
  const candles = sampleDays(215, { seed, calendar });
  return replayDays(candles, candles.PTT.at(-1).at - RECORD_DAYS * DAY, calendar);
}

const replay = (style, days, calendar) => replayBot({ id: 'bot', style, days, calendar, newId });

for (const hours of ['always', 'set']) {
  const calendar = calendarFor(hours);
  const days = sampledDays(`bots-${hours}`, calendar);
  const { closeAt } = days.at(-1);
  const records = Object.values(STYLES).map((style) => ({
    style,
    ...replay(style, days, calendar),
  }));

  test(`every style earns Master status, and some lose money (${hours} hours)`, () => {
    for (const { style, portfolio } of records) {
      assert.ok(isMaster({ ...portfolio, optedIn: true }, closeAt), style.name);
      assert.equal(portfolio.unfilled, 0, style.name);
    }
    const navs = records.map(({ snapshots }) => snapshots.at(-1).nav);
    assert.equal(new Set(navs).size, records.length);
    assert.ok(navs.some((nav) => nav < records[0].portfolio.startCash));
  });
}

test('no order depends on the price that fills it, or on any later one', () => {
  const calendar = calendarFor('always');
  const days = sampledDays('look-ahead', calendar).slice(0, 41);
  const { open, close, openAt } = days.at(-1);
  const shaken = (prices) =>
    Object.fromEntries(
      Object.entries(prices).map(([symbol, price], at) => [symbol, price * (1 + (at % 3))]),
    );
  const otherFuture = days.with(-1, { ...days.at(-1), open: shaken(open), close: shaken(close) });

  for (const style of Object.values(STYLES)) {
    const decisionsIn = (world) =>
      [...replay(style, world, calendar).journal.newOrders]
        .filter(({ createdAt }) => createdAt - openAt < DAY / 2)
        .map(({ symbol, side, qty, createdAt }) => [symbol, side, qty, createdAt]);
    assert.deepEqual(decisionsIn(otherFuture), decisionsIn(days), style.name);
  }
});
