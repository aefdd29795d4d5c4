import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, calendarFor } from '../calendar.js';
import { openPortfolio } from '../desk/portfolio.js';
import { previewOf } from './preview.js';
import { countingIds, createReplayDesk, payReplayDividends } from './replayDesk.js';

const firstClose = new Date('2027-01-11T09:30:00Z');
const on = (day) => new Date(+firstClose + day * DAY);
const ALLOCATION = { allocationPct: 10, perTradeCap: 50_000_00 };

/** A Master of PTT alone. A move is `[day, side, qty, price]`, or `[day, 'dividend', perShare]`. */
function preview(moves, closingPrices, settings, mirror) {
  const master = openPortfolio('master', on(0));
  const calendar = calendarFor('always');
  const desk = createReplayDesk({ portfolio: master, prices: {}, calendar, newId: countingIds() });
  for (const [day, side, qty, price] of moves) {
    Object.assign(desk, { now: on(day + 0.5), prices: { PTT: price } });
    if (side === 'dividend') payReplayDividends(desk, [{ symbol: 'PTT', perShare: qty }]);
    else desk.fillAll([desk.place('master', { type: 'market', symbol: 'PTT', side, qty })]);
  }
  const closes = closingPrices.map((PTT, day) => ({ at: on(day), prices: { PTT } }));
  const { trades, cashRecords: dividends } = desk.journal;
  return previewOf({
    past: { master, trades: trades.toReversed(), dividends, closes },
    market: { now: closes.at(-1).at, prices: closes.at(-1).prices, hours: 'always' },
    terms: { settings, mirror },
    viewerNav: 100_000_00,
  });
}

test('a buy is sized as a real copy, and a partial sale takes the same fraction', () => {
  const moves = [
    [0, 'buy', 1000, 40_00],
    [2, 'sell', 500, 44_00],
  ];
  const result = preview(moves, [40_00, 40_00, 30_00, 50_00], ALLOCATION);
  // 200 shares at 40 and a fee of 50; then 100 sold at 44 and another fee.
  assert.deepEqual(result.sparkline, [0, -0.05, -2.05, 1.3, 1.3]);
  assert.deepEqual([result.fees, result.trades, result.copied], [100, 2, 2]);
  assert.equal(result.withAmount, null);
});

test('a copy under one lot is counted as too small, and its sale finds nothing to sell', () => {
  const moves = [
    [0, 'buy', 1000, 40_00],
    [1, 'sell', 1000, 80_00],
  ];
  const result = preview(moves, [40_00, 40_00, 80_00], { ...ALLOCATION, perTradeCap: 3_999_00 });
  assert.deepEqual([result.copied, result.tooSmall, result.noHolding], [0, 1, 1]);
});

test('an amount takes on what the Master held 90 days ago, and earns its dividends', () => {
  const moves = [
    [0, 'buy', 20_000, 40_00],
    [50, 'dividend', 2_00],
  ];
  const closes = [...Array(100).fill(40_00), 50_00];
  const settings = { ...ALLOCATION, amount: 300_000_00 };
  const { days, master, withAmount, returnPct } = preview(moves, closes, settings);
  // 6,000 shares gain 10 and pay 2, less a fee of 376.80. No trade was left to copy by allocation.
  assert.deepEqual(
    [days, master.returnPct, withAmount.profit, returnPct],
    [90, 24.03, 71_623.2, 0],
  );
  assert.equal(withAmount.tooSmallToTrack, false);
  assert.ok(preview(moves, closes, settings, true).returnPct > 0);
});

test('a loss limit sells in both ways, and holds back the buys that follow', () => {
  const moves = [
    [0, 'buy', 10_000, 40_00],
    [3, 'buy', 10_000, 20_00],
  ];
  const settings = { ...ALLOCATION, amount: 100_000_00, lossLimit: 500_00, sellOnLossLimit: true };
  const result = preview(moves, [40_00, 40_00, 36_00, 20_00, 10_00], settings);
  assert.deepEqual([result.profit, result.lossLimitReached, result.heldBack], [-900, true, 1]);
  assert.deepEqual([result.withAmount.profit, result.withAmount.heldBack], [-4119.32, 1]);
});

test('an amount that buys no whole lot is too small to track', () => {
  const moves = [[0, 'buy', 1500, 400_00]];
  const { withAmount } = preview(moves, [400_00, 400_00], { amount: 10_000_00 });
  assert.deepEqual(
    [withAmount.tooSmallToTrack, withAmount.untrackedPct, withAmount.suggestedAmountThb],
    [true, 60.06, 200_000],
  );
});
