// Finer than the real exchange's table on purpose: orders fill at last, and with the real ticks
// buying one tick down and selling one tick up would beat the fee.
const TICKS = [
  { from: 250_00, size: 25 },
  { from: 100_00, size: 10 },
  { from: 50_00, size: 5 },
  { from: 20_00, size: 2 },
  { from: -Infinity, size: 1 },
];

export const BAND_PCT = 30;

export const tickSizeAt = (price) => TICKS.find((tick) => price >= tick.from).size;

/** The next price on the table above (`direction` 1) or below (-1), never under one satang. */
export function stepPrice(price, direction) {
  if (direction > 0) {
    const size = tickSizeAt(price);
    return (Math.floor(price / size) + 1) * size;
  }
  const size = tickSizeAt(price - 1);
  return Math.max(1, (Math.ceil(price / size) - 1) * size);
}

/** The lowest and highest whole satang within ±30% of the previous close, ends included. */
export const priceBand = (prevClose) => ({
  floor: Math.ceil((prevClose * (100 - BAND_PCT)) / 100),
  ceiling: Math.floor((prevClose * (100 + BAND_PCT)) / 100),
});
