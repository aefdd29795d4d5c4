import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, calendarFor } from '../calendar.js';
import { previewCopying } from './preview.js';

const startAt = new Date('2027-01-11T03:00:00Z');
const on = (day) => new Date(+startAt + day * DAY);
const trade = (day, side, qty, price, positionBefore = 0) => ({
  symbol: 'PTT',
  at: on(day),
  side,
  qty,
  price,
  positionBefore,
});

const preview = (trades, closes, settings) =>
  previewCopying({
    settings: { allocationPct: 10, perTradeCap: 50_000_00, ...settings },
    startCash: 100_000_00,
    startAt,
    trades,
    days: closes.map((price, day) => ({ at: on(day + 0.5), prices: { PTT: price } })),
    calendar: calendarFor('always'),
  });

test('a buy is sized as a real copy, and a partial sale takes the same fraction', () => {
  const trades = [trade(0, 'buy', 1000, 40_00), trade(2, 'sell', 500, 44_00, 1000)];
  assert.deepEqual(preview(trades, [40_00, 30_00, 50_00]), {
    // 200 shares at 40 and a fee of 50; then 100 sold at 44 and another fee.
    navs: [100_000_00, 99_950_00, 97_950_00, 101_300_00],
    fees: 100_00,
    trades: 2,
    copied: 2,
    tooSmall: 0,
    noHolding: 0,
  });
});

test('a copy under one lot is counted as too small, and its sale finds nothing to sell', () => {
  const trades = [trade(0, 'buy', 1000, 40_00), trade(1, 'sell', 1000, 80_00, 1000)];
  const result = preview(trades, [40_00, 80_00], { perTradeCap: 3_999_00 });
  assert.deepEqual([result.copied, result.tooSmall, result.noHolding], [0, 1, 1]);
});

test('a sale whose fee the cash cannot cover is skipped', () => {
  const trades = [trade(0, 'buy', 100, 998_43), trade(1, 'sell', 100, 1, 100)];
  const result = preview(trades, [998_43, 1], { allocationPct: 100, perTradeCap: 100_000_00 });
  assert.equal(result.copied, 1);
});
