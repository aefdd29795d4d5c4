/** Maps a domain onto a range. `invert` goes back. */
export function linearScale([domainFrom, domainTo], [rangeFrom, rangeTo]) {
  const span = domainTo - domainFrom;
  const length = rangeTo - rangeFrom;
  const scale = (value) => rangeFrom + (span === 0 ? 0.5 : (value - domainFrom) / span) * length;
  scale.invert = (position) => domainFrom + ((position - rangeFrom) / length) * span;
  return scale;
}

/**
 * [lowest, highest], each moved out by a share of the span. Flat data still gets some room, and
 * `leastSpan` keeps a tiny move from filling the chart.
 */
export function extent(values, padShare = 0, leastSpan = 0) {
  const low = Math.min(...values);
  const high = Math.max(...values);
  const span = Math.max(high - low, leastSpan);
  const pad = (span - (high - low)) / 2 + (span || Math.abs(high) * 0.1 || 1) * padShare;
  return [low - pad, high + pad];
}

/** About `count` round values between two ends. */
export function niceTicks(min, max, count = 4) {
  if (!(max > min)) return [min];
  const rough = (max - min) / count;
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * [1, 2, 5, 10].find((multiple) => multiple * power * 1.45 >= rough);
  const first = Math.ceil(min / step);
  const length = Math.floor(max / step) - first + 1;
  return Array.from({ length }, (_, index) => Number(((first + index) * step).toPrecision(12)));
}

export const linePath = (points) =>
  points.map(([x, y], index) => `${index ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`).join('');

/** The point whose x is closest. */
export const nearest = (points, x) =>
  points.reduce((best, point) => (Math.abs(point.x - x) < Math.abs(best.x - x) ? point : best));
