// Prints daily candles or live ticks from the price model, in baht. Needs no database.
import { parseArgs } from 'node:util';
import { calendarFor } from '../../rules/calendar.js';
import { sampleMarket, sampleTicks } from '../../rules/market/sample.js';
import { toBaht } from '../../rules/money.js';

const USAGE =
  'Usage: market:sample -- --seed S (--days N [--news] | --ticks N) [--hours always|set] [--from TIME]';
const MOST = { days: 20_000, ticks: 500_000 };

function readOptions() {
  const text = { type: 'string' };
  const { values } = parseArgs({
    options: {
      seed: text,
      days: text,
      ticks: text,
      hours: text,
      from: text,
      news: { type: 'boolean' },
    },
  });
  const { seed = '1', hours = 'always' } = values;
  const [unit, ...others] = Object.keys(MOST).filter((name) => name in values);
  if (!unit || others.length > 0) throw new Error('Give either --days or --ticks.');
  if (values.news && unit !== 'days') throw new Error('--news goes with --days.');
  const count = Number(values[unit]);
  if (!Number.isInteger(count) || count < 1 || count > MOST[unit]) {
    throw new Error(`--${unit} must be a whole number from 1 to ${MOST[unit]}.`);
  }
  if (!['always', 'set'].includes(hours)) throw new Error('--hours must be always or set.');
  const from = values.from === undefined ? undefined : new Date(values.from);
  if (from && !(from > 0)) throw new Error('--from must be a time such as 2027-01-11T03:00Z.');
  return { unit, count, withNews: values.news, seed, from, calendar: calendarFor(hours) };
}

const barInBaht = ({ open, high, low, close, volume }) => ({
  open: toBaht(open),
  high: toBaht(high),
  low: toBaht(low),
  close: toBaht(close),
  volume,
});

const inBaht = (series, convert) =>
  Object.fromEntries(Object.entries(series).map(([symbol, items]) => [symbol, items.map(convert)]));

const itemInBaht = ({ day, kind, symbol, sector, tone, perShare }) => ({
  day,
  kind,
  symbol: symbol ?? undefined,
  sector: sector ?? undefined,
  tone: tone ?? undefined,
  perShare: perShare && toBaht(perShare),
});

function sample({ unit, count, withNews, ...options }) {
  if (unit === 'ticks') return inBaht(sampleTicks(count, options), toBaht);
  const market = sampleMarket(count, options);
  const candles = inBaht(market.candles, barInBaht);
  return withNews ? { candles, news: market.news.map(itemInBaht) } : candles;
}

try {
  console.log(JSON.stringify(sample(readOptions())));
} catch (error) {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 1;
}
