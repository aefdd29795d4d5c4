// Draws the figure in docs/market.md: node scripts/plotMarket.js > docs/market.svg
import { sampleDays } from '../rules/market/sample.js';
import { extent, linearScale, linePath, niceTicks } from '../components/charts/scales.js';
import { colors } from '../styles/theme.js';

const DAYS = 500;
const LINES = { TAM50: colors.text, PTT: colors.teal, KBANK: colors.gold, DELTA: colors.accent };
const days = sampleDays(DAYS, { seed: '1', symbols: Object.keys(LINES) });
const x = linearScale([0, DAYS - 1], [56, 740]);

const text = (left, top, words, fill = colors.muted, anchor = 'start') =>
  `<text x="${left}" y="${top.toFixed(1)}" fill="${fill}" text-anchor="${anchor}">${words}</text>`;
const path = (d, stroke) => `<path d="${d}" stroke="${stroke}" fill="none" stroke-width="1.2"/>`;

function panel(title, [top, bottom], values, draw) {
  const domain = extent(values, 0.04);
  const y = linearScale(domain, [bottom, top + 12]);
  const grid = niceTicks(...domain, 4).flatMap((tick) => [
    path(`M56 ${y(tick).toFixed(1)}H740`, colors.raised),
    text(48, y(tick) + 4, tick, colors.dim, 'end'),
  ]);
  return [text(56, top, title), ...grid, ...draw(y)];
}

const bars = (values, color) => (y) => [
  path(
    values.map((value, day) => linePath([0, value].map((end) => [x(day), y(end)]))).join(''),
    color,
  ),
];

const growths = Object.entries(days).map(([symbol, candles]) => ({
  symbol,
  values: candles.map(({ close }) => (100 * close) / candles[0].open),
}));
const lines = (y) =>
  growths.flatMap(({ symbol, values }, rank) => [
    path(linePath(values.map((value, day) => [x(day), y(value)])), LINES[symbol]),
    text(500 + 64 * rank, 24, symbol, LINES[symbol]),
  ]);
const returns = days.PTT.map(
  ({ close }, day) => 100 * (close / days.PTT[Math.max(0, day - 1)].close - 1),
);
const volumes = days.PTT.map(({ volume }) => volume / 1e6);

const shapes = [
  `<rect width="760" height="520" rx="12" fill="${colors.ground}"/>`,
  ...panel(
    'Closing price, start = 100',
    [24, 240],
    growths.flatMap(({ values }) => values),
    lines,
  ),
  ...panel('PTT: daily change, %', [268, 380], returns, bars(returns, colors.teal)),
  ...panel('PTT: volume, million shares', [408, 490], [0, ...volumes], bars(volumes, colors.dim)),
  text(56, 508, 'Day 1', colors.dim),
  text(740, 508, `Day ${DAYS}`, colors.dim, 'end'),
];
console.log(
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 760 520" font-family="sans-serif" font-size="12">\n${shapes.join('\n')}\n</svg>`,
);
