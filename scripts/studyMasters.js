// Does the skill score find Masters worth copying, and does luck fool it? Prints the tables of
// docs/masters.md, from the same records as `masters:sample`.
import { parseArgs } from 'node:util';
import { calendarFor } from '../rules/calendar.js';
import { mean } from '../rules/lists.js';
import { randomFor } from '../rules/market/random.js';
import { sampleMasters } from '../rules/masters/bots/sample.js';
import { STYLES } from '../rules/masters/bots/styles.js';
import { WINDOW_DAYS as QUARTER, YEAR_DAYS as YEAR } from '../rules/masters/record.js';
import { growth } from '../rules/statistics/returns.js';
import { SKILLED_FROM } from '../rules/statistics/skill.js';

const { values: options } = parseArgs({
  options: {
    markets: { type: 'string', default: '100' },
    seed: { type: 'string', default: 'masters' },
    hours: { type: 'string', default: 'always' },
  },
});

const BOTS = Object.keys(STYLES);
const AGES = [30, QUARTER, YEAR];
const RECORDS_A_MARKET = 10;

/** Traders with no skill, who go through the same desk as the bots. */
function randomStyles({ uniform }) {
  const picker = (slots, holdDays, invested = 0.9) => ({
    score: uniform,
    slots,
    holdDays,
    invested,
  });
  let firstSight;
  return {
    'Twenty shares at random, kept': picker(20, YEAR),
    'Eight shares at random, kept': picker(8, YEAR),
    'Eight shares at random, changed monthly': picker(8, 30),
    'Three shares at random, changed monthly': picker(3, 30),
    'One share at random, changed weekly': picker(1, 7),
    'One share at random, kept': picker(1, YEAR),
    'A twentieth in one share, the rest in cash': picker(1, 30, 0.05),
    'One bet of 20 days, then cash': {
      ...picker(1, 20),
      score: (sight) => (sight === (firstSight ??= sight) ? uniform() : null),
    },
  };
}

function study(seed) {
  const calendar = calendarFor(options.hours);
  const { closes, seriesOf, skillScoreOn } = sampleMasters(YEAR + QUARTER + 1, { seed, calendar });
  const gainOf = (series, from, to) => growth(series[from].nav, series[to].nav);
  const indexGain = growth(closes[YEAR].level, closes[YEAR + QUARTER].level);

  const bots = BOTS.map(seriesOf).map((series) => ({
    skill: skillScoreOn(series, YEAR),
    lastQuarter: gainOf(series, YEAR - QUARTER, YEAR),
    nextLead: gainOf(series, YEAR, YEAR + QUARTER) - indexGain,
  }));

  const random = randomFor(seed, 'luck');
  const luck = Array.from({ length: RECORDS_A_MARKET }).flatMap(() =>
    Object.entries(randomStyles(random)).map(([kind, style]) => {
      STYLES[kind] = style;
      const series = seriesOf(kind);
      return { kind, scores: AGES.map((age) => skillScoreOn(series, age)) };
    }),
  );
  return { bots, luck };
}

const percent = (fraction) => `${(fraction * 100).toFixed(1)}%`;
const shareOf = (values, holds) => percent(values.filter(holds).length / values.length);
const isSkilled = (score) => score >= SKILLED_FROM;
const leadColumns = (leads) => ({
  'Lead in the next quarter': percent(mean(leads)),
  'Ahead in': shareOf(leads, (lead) => lead > 0),
});
const printTable = (rows) => console.table(Object.fromEntries(rows));

const markets = Array.from({ length: Number(options.markets) }, (_, number) =>
  study(`${options.seed}-${number}`),
);

const topThreeBy = (figure) =>
  markets.map(({ bots }) => {
    const best = bots.toSorted((a, b) => b[figure] - a[figure]).slice(0, 3);
    return mean(best.map(({ nextLead }) => nextLead));
  });
printTable([
  ['Top three by skill score', leadColumns(topThreeBy('skill'))],
  ['Top three by 3-month return', leadColumns(topThreeBy('lastQuarter'))],
]);

printTable(
  BOTS.map((style, at) => {
    const records = markets.map(({ bots }) => bots[at]);
    const columns = leadColumns(records.map(({ nextLead }) => nextLead));
    const skilled = shareOf(records, ({ skill }) => isSkilled(skill));
    return [STYLES[style].names.en, { ...columns, 'Scores 90 after a year': skilled }];
  }),
);

const luck = markets.flatMap((market) => market.luck);
printTable(
  [...new Set(luck.map(({ kind }) => kind))].map((kind) => {
    const records = luck.filter((record) => record.kind === kind);
    const skilledAt = (at) => shareOf(records, ({ scores }) => isSkilled(scores[at]));
    const columns = AGES.map((age, at) => [`Scores 90 at ${age} days`, skilledAt(at)]);
    return [kind, Object.fromEntries(columns)];
  }),
);
