// Which candles are in view: `count` of them, ending `back` candles before the newest. Both may be
// fractions, so that a chart follows a finger smoothly. With `back` at 0 it follows the market.

const FEWEST_CANDLES = 12;

export const WHOLE = { count: Infinity, back: 0 };

export const clamp = (value, low, high) => Math.min(Math.max(value, low), high);

export function fitted({ count, back }, total) {
  const most = Math.max(total, FEWEST_CANDLES);
  const shown = clamp(count, FEWEST_CANDLES, most);
  return { count: shown, back: clamp(back, 0, most - shown) };
}

/**
 * The view once fingers have moved, keeping the same candle between them. `from` and `to` are
 * { place, spread }: their middle as a share of the width, and how far apart they are.
 */
export function moved(view, total, from, to) {
  const { count } = fitted({ ...view, count: (view.count * from.spread) / to.spread }, total);
  return fitted(
    { count, back: view.back + (1 - from.place) * view.count - (1 - to.place) * count },
    total,
  );
}

/** The candle numbers at the left and right edges. A short list starts from the left. */
export function edgesOf({ count, back }, total) {
  const right = Math.max(total, count) - 0.5 - back;
  return [right - count, right];
}
