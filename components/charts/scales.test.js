import { extent, linearScale, nearest, niceTicks } from './scales';

test('a scale maps both ways, and centres a domain with no width', () => {
  const y = linearScale([30, 40], [200, 0]);
  expect([y(30), y(37.5), y.invert(100)]).toEqual([200, 50, 35]);
  expect(linearScale([5, 5], [0, 80])(5)).toBe(40);
});

test('flat data still gets room above and below', () => {
  expect(extent([1_000_000, 1_000_000], 0.1)).toEqual([990_000, 1_010_000]);
});

test('the fee on a first trade does not look like a crash', () => {
  expect(extent([1_000_000, 999_950], 0, 10_000)).toEqual([994_975, 1_004_975]);
});

test('ticks are round and inside the domain', () => {
  expect(niceTicks(34.87, 35.43, 3)).toEqual([35, 35.2, 35.4]);
  expect(niceTicks(-4, 11, 3)).toEqual([0, 5, 10]);
});

test('the crosshair takes the closest point', () => {
  expect(nearest([{ x: 0 }, { x: 10 }, { x: 30 }], 19)).toEqual({ x: 10 });
});
