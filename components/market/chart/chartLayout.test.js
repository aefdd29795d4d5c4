import { barsOf, placeEvents, priceDomain, spreadLabels, withLast } from './chartLayout';
import { edgesOf, moved } from './viewport';

test('the newest candle follows the live price', () => {
  const candle = { open: 10, high: 11, low: 9, close: 10 };
  expect(withLast([candle, candle], 12)).toEqual([candle, { ...candle, high: 12, close: 12 }]);
});

test('a near order widens the chart, and a far one does not flatten it', () => {
  const [low, high] = priceDomain([{ low: 40, high: 41 }], [39.5, 52]);
  expect(low).toBeLessThan(39.5);
  expect(high).toBeLessThan(42);
});

test('a fill after 16:30 goes on the next day’s candle, and one before the chart on none', () => {
  const days = [{ at: '2027-01-11T09:30:00Z' }, { at: '2027-01-12T09:30:00Z' }];
  const fills = ['2027-01-09T03:00:00Z', '2027-01-11T09:29:00Z', '2027-01-11T12:00:00Z'];
  const placed = placeEvents(
    fills.map((at) => ({ at })),
    days,
    '1d',
  );
  expect(placed.map(({ index }) => index)).toEqual([0, 1]);
});

test('labels stay on the chart and clear of each other', () => {
  const placed = spreadLabels(
    [900, -50, 100, 101, 500].map((y) => ({ y })),
    200,
    16,
  );
  expect(placed.map(({ labelY }) => labelY)).toEqual([0, 92, 108, 168, 184]);
});

test('a pinch keeps the candle between the fingers, and a drag stops at either end', () => {
  const view = { count: 100, back: 50 };
  const at = (place, spread = 1) => ({ place, spread });
  expect(edgesOf(view, 300)).toEqual([149.5, 249.5]);
  expect(edgesOf(moved(view, 300, at(0.5, 100), at(0.5, 200)), 300)).toEqual([174.5, 224.5]);
  expect(moved(view, 300, at(1), at(0))).toEqual({ count: 100, back: 0 });
  expect(moved(view, 300, at(0), at(9))).toEqual({ count: 100, back: 200 });
});

test('a bar keeps its candles while the chart pans', () => {
  const candles = [1, 2, 3, 4, 5, 6].map((close) => ({
    open: close,
    high: close,
    low: close,
    close,
    volume: 1,
  }));
  expect(barsOf(candles, 4, 6, 3)).toEqual([
    { open: 4, high: 6, low: 4, close: 6, volume: 3, index: 4 },
  ]);
});
