// Prints every figure of docs/market.md. Usage: node scripts/studyMarket.js [FIRST_SEED]
import { calendarFor } from '../rules/calendar.js';
import { mean, median } from '../rules/lists.js';
import { ratiosOf } from '../rules/market/companies.js';
import { headlineOf } from '../rules/market/headlines.js';
import { BOTS, roundTrips, tapesOf, tripsAfterHeadlines } from './marketStudy/fastBots.js';
import { outsideRealRanges, REAL_RANGES, statisticsOf } from './marketStudy/realism.js';
import { afterBreakouts, explainedMoves, recordOf } from './marketStudy/record.js';
import { PRICE_RULES, quarterlyLeads, TRADERS } from './marketStudy/slowTraders.js';

const firstSeed = Number(process.argv[2] ?? 2001);
const EXCHANGE_QUARTER = 61;

const recordsOf = (count, days, options) =>
  Array.from({ length: count }, (_, at) => recordOf(days, { seed: firstSeed + at, ...options }));
const percent = (fraction, digits = 1) => `${(100 * fraction).toFixed(digits)}%`;
const spanOf = (values, text = (value) => value.toPrecision(3)) =>
  `${text(mean(values))} (${text(Math.min(...values))} to ${text(Math.max(...values))})`;

function show(title, rows, rowOf = (value) => value) {
  console.log(`\n${title}`);
  console.table(
    Object.fromEntries(Object.entries(rows).map(([name, row]) => [name, rowOf(row, name)])),
  );
}

function showLeads(title, traders, records, quarterDays) {
  show(title, traders, (trader) => {
    const leads = records.flatMap((record) => quarterlyLeads(trader, record, quarterDays));
    const behind = mean(leads.map((lead) => Number(lead < 0)));
    return { quarters: leads.length, lead: percent(mean(leads)), behind: percent(behind, 0) };
  });
}

function showRealism(records) {
  const rows = records.map(({ shares }) => statisticsOf(shares.map(({ candles }) => candles)));
  const inside = rows.filter((row) => outsideRealRanges(row).length === 0).length;
  show(
    `${inside} of ${rows.length} markets are inside all nine ranges`,
    REAL_RANGES,
    (range, name) => ({
      real: range.join(' to '),
      simulated: spanOf(rows.map((row) => row[name])),
    }),
  );
}

function showNews(records) {
  const differing = ({ news }) =>
    new Set(news.slice(-200).map((item) => headlineOf(item, 'en'))).size;
  const breakouts = (heavy) =>
    percent(mean(records.flatMap((record) => afterBreakouts(record, { heavy }))), 2);
  const volumes = ({ candles, volume }) => candles.map((candle) => candle.volume / volume);
  show('News', {
    'Items a day': spanOf(records.map(({ news, days }) => news.length / days)),
    'Moves over 4% with news their way': spanOf(
      records.map((record) => mean(explainedMoves(record))),
      percent,
    ),
    'Different headlines in the newest 200': spanOf(records.map(differing)),
    'Lead in 20 days after +3% on heavy volume': breakouts(true),
    'Lead in 20 days after +3% without': breakouts(false),
    'Median day’s volume over the usual': spanOf(
      records.map(({ shares }) => median(shares.flatMap(volumes))),
    ),
  });
}

function showDecades(records) {
  const shares = records.flatMap((record) => record.shares);
  const ratios = shares.map(({ company, close }) => ratiosOf(company, close.at(-1)));
  const growths = shares.map(({ close, listPrice }) => close.at(-1) / listPrice);
  show('After ten years', {
    'Prices within 0.2 to 6 times their start': `${growths.filter((growth) => growth >= 0.2 && growth <= 6).length} of ${shares.length}`,
    'P/E': spanOf(ratios.map(({ pe }) => pe)),
    'Dividend yield, %': spanOf(ratios.map(({ dividendYieldPct }) => dividendYieldPct)),
  });
  showLeads('Over those ten years', { ...TRADERS, ...PRICE_RULES }, records);
}

function showFastBots() {
  const tapes = tapesOf(firstSeed);
  const trips = Object.entries(BOTS).map(([name, bot]) => [
    name,
    tapes.flatMap((tape) => roundTrips(bot, tape)),
  ]);
  trips.push(['buys on the tick after a good headline', tripsAfterHeadlines(firstSeed, 1000)]);
  show('Fast bots, before fees', Object.fromEntries(trips), (returns) => ({
    trips: returns.length,
    gain: percent(mean(returns), 2),
  }));
}

const short = recordsOf(20, 500);
showRealism(short);
showNews(short);
showDecades(recordsOf(10, 3650));
const reader = { 'Reads good news': TRADERS['Reads good news'] };
showLeads(
  'With exchange hours',
  reader,
  recordsOf(10, 2450, { calendar: calendarFor('set') }),
  EXCHANGE_QUARTER,
);
showFastBots();
