// Prints the simulated Masters' NAVs and skill scores on a fresh market. Needs no database.
import { parseArgs } from 'node:util';
import { calendarFor } from '../../rules/calendar.js';
import { sampleMasters } from '../../rules/masters/bots/sample.js';
import { STYLES } from '../../rules/masters/bots/styles.js';
import { toBaht } from '../../rules/money.js';

const USAGE = 'Usage: masters:sample -- --seed S --days N [--hours always|set]';
const MOST_DAYS = 5000;

function readOptions() {
  const text = { type: 'string' };
  const { values } = parseArgs({ options: { seed: text, days: text, hours: text } });
  const { seed = '1', hours = 'always' } = values;
  const days = Number(values.days);
  if (!Number.isInteger(days) || days < 1 || days > MOST_DAYS) {
    throw new Error(`--days must be a whole number from 1 to ${MOST_DAYS}.`);
  }
  if (!['always', 'set'].includes(hours)) throw new Error('--hours must be always or set.');
  return { days, seed, calendar: calendarFor(hours) };
}

function print({ days, ...options }) {
  const { closes, seriesOf, skillScoreOn } = sampleMasters(days, options);
  const masters = Object.entries(STYLES).map(([style, { names }]) => {
    const series = seriesOf(style);
    return {
      name: names.en,
      navs: series.map(({ nav }) => toBaht(nav)),
      skillScores: series.map((_, day) => skillScoreOn(series, day)),
    };
  });
  console.log(JSON.stringify({ index: closes.map(({ level }) => toBaht(level)), masters }));
}

try {
  print(readOptions());
} catch (error) {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 1;
}
