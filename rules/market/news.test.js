import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import headlinesEn from '../../locales/news/headlines.en.js';
import headlinesTh from '../../locales/news/headlines.th.js';
import { calendarFor, DAY, HOUR } from '../calendar.js';
import { mean, sumOf } from '../lists.js';
import { SYMBOLS } from '../tickers.js';
import { calendarView } from '../views/news.js';
import { causesOf, shownDayStart } from './causes.js';
import { comingEvents } from './companies.js';
import { aboutCompany, headlineOf } from './headlines.js';
import { createPriceSource } from './priceSource.js';
import { sampleMarket } from './sample.js';

const AT = new Date('2027-01-11T04:00:00Z');
const STILL = { quiet: true, volatility: 1e-9 };
const quoteOf = (state, symbol) => state.quotes[SYMBOLS.indexOf(symbol)];

/** A live market whose `go(ms, script)` rolls the days on the way, and ticks once. */
function openMarket(hours = 'always') {
  const calendar = calendarFor(hours);
  const source = createPriceSource({ mode: 'live', calendar });
  const market = { calendar, now: () => market.state.at };
  Object.assign(market, source.create({ seed: 'news', at: AT, days: 100, intradayDays: 0 }));
  market.go = (ms, script) => {
    const at = new Date(+market.state.at + ms);
    for (let end = calendar.dayEnd(market.state.at); end <= at; end = calendar.dayEnd(end)) {
      market.state = source.roll(market.state, end);
    }
    return (market.state = calendar.isOpen(at)
      ? source.tick(market.state, at, script)
      : { ...market.state, at });
  };
  return market;
}

test('an item and its jump share a tick, and only confirmed news brings volume', () => {
  const market = openMarket();
  for (const [kind, symbol] of [
    ['company', 'PTT'],
    ['rumour', 'AOT'],
  ]) {
    const before = quoteOf(market.state, symbol);
    const state = market.go(1000, { news: [{ kind, symbol, tone: 'good', movePct: 5 }] });
    const after = quoteOf(state, symbol);
    assert.deepEqual(
      state.news.map(({ movePct }) => movePct),
      [5],
    );
    assert.ok(Math.abs(after.last / before.last - 1.05) < 0.002);
    const days = (after.volume - before.volume) / state.companies[symbol].usualVolume;
    assert.ok(kind === 'rumour' ? days < 0.01 : days > 0.3, `${kind} brought ${days}`);
  }
  assert.deepEqual(market.go(1000).news, []);
});

test('confirmed news drifts on, a good rumour fades and a bad one wears off', () => {
  function laterPrice(news) {
    const market = openMarket();
    const days = (count) =>
      Array.from({ length: count * 12 }, () =>
        market.go(2 * HOUR, { step: 2 * HOUR, climate: STILL }),
      );
    days(41);
    market.go(1000, { news, climate: { quiet: true } });
    return quoteOf(days(41).at(-1), 'PTT').last;
  }
  const without = laterPrice([]);
  const left = (kind, movePct) =>
    100 * (laterPrice([{ kind, symbol: 'PTT', movePct }]) / without - 1);
  assert.ok(left('company', 5) > 8 && left('company', -5) < -8);
  assert.ok(Math.abs(left('rumour', 4)) < 0.5 && Math.abs(left('rumour', -4)) < 0.5);
});

for (const hours of ['always', 'set']) {
  test(`with ${hours} hours, the calendar is just what comes in the next 30 days`, () => {
    const market = openMarket(hours);
    const describeEvent = ({ date, kind, symbol, perShare }) =>
      `${date} ${kind} ${symbol} ${perShare}`;
    const announced = comingEvents(market.state.companies);
    assert.equal(calendarView(market).length, announced.length);
    const came = Array.from({ length: 30 }, () => market.go(DAY).news)
      .flat()
      .filter(({ kind }) => kind === 'results' || kind === 'dividend')
      .map((item) => ({ ...item, date: market.calendar.tradingDate(item.at) }));
    assert.deepEqual(
      came.map(describeEvent).sort(),
      announced
        .filter(({ date }) => date <= '2027-02-10')
        .map(describeEvent)
        .sort(),
    );
    assert.ok(came.length > 20);
  });
}

test('what fell due in 200 days of downtime comes once, and every company pays again', () => {
  const market = openMarket();
  const declared = comingEvents(market.state.companies).filter(({ perShare }) => perShare);
  const { news, dividends, companies } = market.go(200 * DAY);
  const paid = (list) => list.map(({ symbol, perShare }) => symbol + perShare).sort();
  assert.deepEqual(paid(dividends), paid(declared));
  assert.equal(news.filter(({ kind }) => kind === 'results').length, SYMBOLS.length);
  assert.ok(Object.values(companies).every(({ xd }) => xd));
  assert.deepEqual(market.go(DAY).dividends, []);
});

test('on its XD day a share and its previous close fall alike, and the index does not', () => {
  const market = openMarket();
  const before = market.state;
  const after = market.go(DAY, { dividends: [{ symbol: 'PTT', perShare: 400 }], climate: STILL });
  const { last, prevClose } = quoteOf(after, 'PTT');
  assert.equal(prevClose, quoteOf(before, 'PTT').last - 400);
  assert.ok(Math.abs(last / prevClose - 1) < 0.003);
  assert.ok(Math.abs(after.index.last / before.index.last - 1) < 0.001);
});

test('a rescaled past keeps its earnings and dividends in step with its news', () => {
  const { state, news } = openMarket();
  for (const [symbol, { quarters, dividends }] of Object.entries(state.companies)) {
    const newest = (kind) => news.findLast((item) => item.symbol === symbol && item.kind === kind);
    const { eps, estimate, tone } = newest('results');
    assert.deepEqual([quarters.at(-1).eps, tone], [eps, eps > estimate ? 'good' : 'bad']);
    assert.equal(dividends.findLast(({ date }) => date)?.perShare, newest('dividend')?.perShare);
  }
});

describe('headlines', () => {
  const { news } = sampleMarket(400, { seed: 'headlines' });

  for (const [locale, mark] of [
    ['en', 'Simulated'],
    ['th', 'จำลอง'],
  ]) {
    test(`in ${locale}, each is whole and says that it is simulated, and most differ`, () => {
      const headlines = news.map((item) => headlineOf(item, locale));
      for (const headline of headlines) {
        assert.ok(headline.includes(mark) && !/undefined|null|NaN|[{}]/.test(headline), headline);
      }
      assert.ok(new Set(headlines.slice(-200).map((text) => text.replace(/\d/g, ''))).size > 150);
      assert.ok(SYMBOLS.every((symbol) => aboutCompany(symbol, locale).split('\n').length === 2));
    });
  }

  test('both languages tell the same story', () => {
    const shapeOf = (texts) =>
      JSON.stringify(texts, (key, text) =>
        typeof text === 'string' ? text.match(/{\w+}/g)?.sort().join() : text,
      );
    assert.equal(shapeOf(headlinesTh), shapeOf(headlinesEn));
  });
});

describe('why a share moved', () => {
  function causes(changes, news = []) {
    const items = SYMBOLS.map((symbol) => ({
      symbol,
      changePct: changes[symbol] ?? changes.all ?? 0,
    }));
    const index = { changePct: mean(items.map(({ changePct }) => changePct)) };
    const parts = causesOf(items[SYMBOLS.indexOf('BH')], { items, index }, news);
    assert.equal(
      sumOf(parts, ({ pct }) => Math.round(pct * 100)),
      (changes.BH ?? changes.all ?? 0) * 100,
    );
    return parts.map(({ pct, news: own }) => [Math.round(pct) + 0, own.length]);
  }

  test('each part gets its own move and headline, and they add up', () => {
    const [sector, own] = [
      { kind: 'sector', movePct: 3 },
      { kind: 'company', symbol: 'BH' },
    ];
    assert.deepEqual(causes({ all: -2 }), [
      [-2, 0],
      [0, 0],
      [0, 0],
    ]);
    assert.deepEqual(causes({ BH: 3, BDMS: 3 }, [sector]), [
      [0, 0],
      [3, 1],
      [0, 0],
    ]);
    assert.deepEqual(causes({ BH: 6 }, [own]), [
      [0, 0],
      [0, 0],
      [6, 1],
    ]);
    assert.deepEqual(causes({ BDMS: 3 }), [
      [0, 0],
      [0, 0],
      [0, 0],
    ]);
  });

  test('the day begins at the roll, or at the opening of the session on show', () => {
    const startOf = (hours, sessionOver) =>
      shownDayStart({ sessionOver, market: { hours, now: '2027-01-17T04:00:00Z' } }).toISOString();
    assert.equal(startOf('always'), '2027-01-16T09:30:00.000Z');
    assert.equal(startOf('set', true), '2027-01-15T03:00:00.000Z');
  });
});
