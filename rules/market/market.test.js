import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SYMBOLS } from '../tickers.js';
import { quoteView } from '../views/market.js';
import { mergeCandles } from './candles.js';
import { depthOf } from './depth.js';
import { boundsOf, filterQuotes, sortQuotes } from './filters.js';
import { indexLevel, sectorChanges } from './marketIndex.js';

const quoteOf = (symbol, figures) => ({
  symbol,
  changePct: 0,
  volume: 0,
  bidVol: 1,
  offerVol: 1,
  ...figures,
});
const symbolsOf = (quotes) => quotes.map((quote) => quote.symbol);
const ALL = SYMBOLS.map((symbol) => quoteOf(symbol));
const SOME = [
  quoteOf('AOT', { changePct: -2, bidVol: 5, volume: 10 }),
  quoteOf('KBANK', { changePct: 2, offerVol: 5, volume: 30 }),
  quoteOf('PTT', { changePct: 31, volume: 20 }),
  quoteOf('SCB', { changePct: 1, offerVol: 5 }),
];
const found = (filters, quotes = SOME) => symbolsOf(filterQuotes(quotes, filters));

test('a balanced book is on neither side, and filters combine', () => {
  assert.deepEqual(found({ side: 'buy' }), ['AOT']);
  assert.deepEqual(found({ side: 'sell' }), ['KBANK', 'SCB']);
  assert.deepEqual(found({ side: 'sell', minPct: 2 }), ['KBANK']);
  assert.deepEqual(found({ sector: 'Banking', symbols: ['SCB', 'PTT'] }), ['SCB']);
});

test('a range includes its ends, and the slider’s own ends set no bound', () => {
  assert.deepEqual(found(boundsOf([-2, 2])), ['AOT', 'KBANK', 'SCB']);
  assert.deepEqual(found(boundsOf([2, 30])), ['KBANK', 'PTT']);
});

test('search takes a symbol or part of either name, as people type them', () => {
  for (const q of ['kbank', ' KBANK ', 'ＫＢＡＮＫ', 'kasikorn', 'กสิกร']) {
    assert.deepEqual(found({ q }, ALL), ['KBANK'], q);
  }
  assert.deepEqual(found({ q: 'cp all' }, ALL), ['CPALL']);
  assert.deepEqual(found({ q: 'น้ำมัน' }, ALL), ['OR']);
  assert.deepEqual(found({ q: '[a-z]*' }, ALL), []);
});

test('search finds everyday names, and Thai however it is spaced or keyed', () => {
  const sought = {
    'ธนาคาร กสิกรไทย': 'KBANK',
    'kasikorn bank': 'KBANK',
    bangkokbank: 'BBL',
    ไทยพาณิชย์: 'SCB',
    'ปตท.สผ.': 'PTTEP',
    'ปตท สผ': 'PTTEP',
    'น\u0e4d\u0e49\u0e32มัน': 'OR',
    เเอดวานซ์: 'ADVANC',
    เดลตา: 'DELTA',
    เซเว่นอีเลฟเว่น: 'CPALL',
    '7-11': 'CPALL',
    โฮมโปร: 'HMPRO',
    ปูนซีเมนต์: 'SCC',
    'mr diy': 'MRDIYT',
  };
  for (const [q, symbol] of Object.entries(sought))
    assert.deepEqual(found({ q }, ALL), [symbol], q);
  assert.deepEqual(found({ q: 'ptt' }, ALL), ['OR', 'PTT', 'PTTEP', 'PTTGC']);
});

test('quotes sort by change and volume, after the symbols that begin with the search', () => {
  const sorted = (sort) => symbolsOf(sortQuotes(SOME, { sort })).join();
  assert.equal(sorted('gainers'), 'PTT,KBANK,SCB,AOT');
  assert.equal(sorted('losers'), 'AOT,SCB,KBANK,PTT');
  assert.equal(sorted('volume'), 'KBANK,PTT,AOT,SCB');
  assert.equal(sortQuotes(ALL, { sort: 'symbol', q: 'or' })[0].symbol, 'OR');
});

test('the change is exact at the limits and rounds alike both ways', () => {
  const changeOf = (last, prevClose) => quoteView({ last, prevClose }).changePct;
  assert.deepEqual([changeOf(598, 460), changeOf(322, 460)], [30, -30]);
  assert.deepEqual([changeOf(20_001, 20_000), changeOf(19_999, 20_000)], [0.01, -0.01]);
  assert.equal(changeOf(39_999, 40_000), 0);
});

test('the index and the sectors move by their shares’ average change', () => {
  const quotes = [
    { last: 110, prevClose: 100 },
    { last: 9_600, prevClose: 10_000 },
  ];
  assert.equal(indexLevel(1000_00, quotes), 1030_00);
  const { sectorEn, count, changePct } = sectorChanges(SOME)[0];
  assert.deepEqual([sectorEn, count, changePct], ['Banking', 2, 1.5]);
});

test('depth sums to the bid and offer volume, best first, for any quote', () => {
  const price = fc.integer({ min: 1, max: 1_000_00 });
  const volume = fc.oneof(fc.nat(3000), fc.nat(1e12));
  const quotes = fc.record({ last: price, prevClose: price, bidVol: volume, offerVol: volume });
  function assertSide(levels, total, direction) {
    assert.equal(
      levels.reduce((sum, level) => sum + level.volume, 0),
      total,
    );
    assert.ok(levels.every((level) => Number.isInteger(level.volume) && level.volume >= 0));
    assert.ok(
      levels.slice(1).every((level, at) => (level.price - levels[at].price) * direction > 0),
    );
  }
  const holds = fc.property(quotes, (quote) => {
    assertSide(depthOf(quote).bids, quote.bidVol, -1);
    assertSide(depthOf(quote).offers, quote.offerVol, 1);
  });
  fc.assert(holds, { seed: 3, numRuns: 1000 });
});

test('depth follows the tick table and stops at the ceiling', () => {
  const pricesAt = (last, prevClose) =>
    Object.values(depthOf({ last, prevClose, bidVol: 9000, offerVol: 9000 })).map((levels) =>
      levels.map((level) => level.price),
    );
  assert.deepEqual(pricesAt(20_02, 20_00), [
    [20_02, 20_00, 19_99, 19_98, 19_97],
    [20_04, 20_06, 20_08, 20_10, 20_12],
  ]);
  assert.deepEqual(pricesAt(12_98, 10_00)[1], [12_99, 13_00]);
});

test('candles merge back from the newest', () => {
  const candles = [1, 2, 3, 4, 5].map((at) => ({
    at,
    open: at,
    high: at + 2,
    low: at - 1,
    close: at + 1,
    volume: 10,
  }));
  assert.deepEqual(mergeCandles(candles, 2), [
    { at: 1, open: 1, high: 4, low: 0, close: 3, volume: 20 },
    { at: 3, open: 3, high: 7, low: 2, close: 6, volume: 30 },
  ]);
  assert.deepEqual(mergeCandles(candles, 9), candles);
  assert.deepEqual(mergeCandles([], 9), []);
});
