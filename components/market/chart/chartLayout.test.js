import {
  LABEL_HEIGHT,
  placeFills,
  priceDomain,
  pricesOfOrder,
  spreadLabels,
  withLast,
} from './chartLayout';

test('the newest candle follows the live price', () => {
  const candle = { open: 10, high: 11, low: 9, close: 10 };
  expect(withLast([candle, candle], 12)).toEqual([candle, { ...candle, high: 12, close: 12 }]);
});

test('a near order widens the chart, and a far one does not flatten it', () => {
  const [low, high] = priceDomain([{ low: 40, high: 41 }], [39.5, 52]);
  expect(low).toBeLessThan(39.5);
  expect(high).toBeLessThan(42);
});

test('a buy’s exits are not drawn before it fills', () => {
  const exits = { takeProfit: 44, stopLoss: 38 };
  expect(pricesOfOrder({ side: 'buy', limitPrice: 40, ...exits })).toEqual([40]);
  expect(pricesOfOrder({ side: 'sell', limitPrice: null, ...exits })).toEqual([44, 38]);
});

test('a fill after 16:30 goes on the next day’s candle, and one before the chart on none', () => {
  const days = [{ at: '2027-01-11T09:30:00Z' }, { at: '2027-01-12T09:30:00Z' }];
  const fills = ['2027-01-09T03:00:00Z', '2027-01-11T09:29:00Z', '2027-01-11T12:00:00Z'];
  const placed = placeFills(
    fills.map((at) => ({ at })),
    days,
    '1d',
  );
  expect(placed.map(({ index }) => index)).toEqual([0, 1]);
});

test('labels stay on the chart and clear of each other', () => {
  const placed = spreadLabels(
    [900, -50, 100, 101, 500].map((y) => ({ y })),
    0,
    200,
  );
  expect(placed.map(({ labelY }) => labelY)).toEqual([0, 92, 108, 168, 200 - LABEL_HEIGHT]);
});
