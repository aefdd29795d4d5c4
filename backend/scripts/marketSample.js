// Prints daily candles or live ticks from the price model, in baht. Needs no database.
import { parseArgs } from 'node:util';
import { calendarFor } from '../../rules/calendar.js';
import { toBaht } from '../../rules/money.js';
import { sampleDays, sampleTicks } from '../services/market/sample.js';

const USAGE =
  'Usage: market:sample -- --seed S (--days N | --ticks N) [--hours always|set] [--from TIME]';
const MOST = { days: 20_000, ticks: 500_000 };

function readOptions() {
  const text = { type: 'string' };
  const { values } = parseArgs({
    options: { seed: text, days: text, ticks: text, hours: text, from: text },
  });
  const { seed = '1', hours = 'always' } = values;
  const [unit, ...others] = Object.keys(MOST).filter((name) => name in values);
  if (!unit || others.length > 0) throw new Error('Give either --days or --ticks.');
  const count = Number(values[unit]);
  if (!Number.isInteger(count) || count < 1 || count > MOST[unit]) {
    throw new Error(`--${unit} must be a whole number from 1 to ${MOST[unit]}.`);
  }
  if (!['always', 'set'].includes(hours)) throw new Error('--hours must be always or set.');
  const from = values.from === undefined ? undefined : new Date(values.from);
  if (from && !(from > 0)) throw new Error('--from must be a time such as 2027-01-11T03:00Z.');
  return { unit, count, seed, from, calendar: calendarFor(hours) };
}

const barInBaht = ({ open, high, low, close, volume }) => ({
  open: toBaht(open),
  high: toBaht(high),
  low: toBaht(low),
  close: toBaht(close),
  volume,
});

function print({ unit, count, ...options }) {
  const [sample, inBaht] = unit === 'days' ? [sampleDays, barInBaht] : [sampleTicks, toBaht];
  const series = Object.entries(sample(count, options));
  const converted = series.map(([symbol, items]) => [symbol, items.map(inBaht)]);
  console.log(JSON.stringify(Object.fromEntries(converted)));
}

try {
  print(readOptions());
} catch (error) {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 1;
}
