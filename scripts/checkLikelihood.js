// Holds the ticket's "chance that it triggers" against what then happens. It places random orders in
// markets that run minute by minute, asks for their chances with only the candles public at that moment,
// and compares said with seen in each fifth of the range.
//
//   node scripts/checkLikelihood.js [--from-seed 1001] [--seeds 20] [--hours always|set]

import { parseArgs } from 'node:util';
import { calendarFor, DAY } from '../rules/calendar.js';
import { sumOf } from '../rules/lists.js';
import { candleOf, CHART_RANGES } from '../rules/market/candles.js';
import { createMarketWithHistory, dayEndsFrom } from '../rules/market/history.js';
import { randomFor } from '../rules/market/random.js';
import { createSimulation, rollDay } from '../rules/market/simulation.js';
import { isMetBy } from '../rules/orders/conditions.js';
import { validDates } from '../rules/orders/validity.js';
import { SYMBOLS } from '../rules/tickers.js';
import { chancesOf, studyCandles } from '../rules/ticket/likelihood.js';
import { priceAway } from '../rules/ticket/prices.js';

const START = new Date('2027-01-11T09:30:00Z');
const DAYS_RUN = 45;
const DAYS_WITH_ORDERS = 8;
const MOMENTS_A_SHARE = 6;
const ALLOWED_POINTS = 10;

/** Each makes a random order. `percent()` is 0.5 to 20, and `volume()` 0.5 to 4 times a usual day. */
const FAMILIES = {
  price: ({ last, percent, rises }) => ({
    condPriceOp: rises ? 'gte' : 'lte',
    condPrice: priceAway(last, rises ? percent() : -percent()),
  }),
  volume: ({ volume }) => ({ condVolumeMin: volume() }),
  and: (draw) => ({ ...FAMILIES.price(draw), ...FAMILIES.volume(draw), condJoin: 'and' }),
  or: (draw) => ({ ...FAMILIES.and(draw), condJoin: 'or' }),
  bracket: ({ last, percent }) => ({
    stopLoss: priceAway(last, -percent()),
    takeProfit: priceAway(last, percent()),
  }),
  trailing: ({ percent }) => ({ trailPct: percent() }),
};

/** The days to come, each with every share's minutes and the candles that were closed before it. */
function playMarket(seed, calendar) {
  const { state, history } = createMarketWithHistory({ seed, at: START, calendar });
  const { runMinutes } = createSimulation(calendar);
  const days = [];
  for (const dayEnd of dayEndsFrom(calendar, START)) {
    if (dayEnd - START > DAYS_RUN * DAY) break;
    runMinutes(state, dayEnd);
    rollDay(state, dayEnd, calendar);
    const closed = state.hidden.closed.splice(0);
    const minutes = closed.filter(({ interval }) => interval === '1m');
    history.push(...closed.filter(({ interval }) => interval === '30m' || interval === '1d'));
    days.push({
      times: minutes.map(({ at }) => at),
      quotes: Object.fromEntries(SYMBOLS.map((symbol) => [symbol, quotesOf(minutes, symbol)])),
    });
  }
  return { days, history };
}

function quotesOf(minutes, symbol) {
  let volume = 0;
  return minutes
    .map((minute) => candleOf(minute, symbol))
    .map((candle) => ({ last: candle.close, volume: (volume += candle.volume) }));
}

function chartAt(history, symbol, range, calendar, closedBefore) {
  const { interval, count } = CHART_RANGES[range];
  return history
    .filter((candle) => candle.interval === interval && candle.at <= closedBefore)
    .slice(-count[calendar.hours])
    .map((candle) => candleOf(candle, symbol));
}

/** The day, from 0, on which these quotes trigger the order; else Infinity. */
function dayTriggered(order, quotesByDay, from) {
  let high = from;
  const day = quotesByDay.findIndex((quotes) => {
    const lasts = quotes.map(({ last }) => last);
    const [least, most] = [Math.min(...lasts), Math.max(...lasts)];
    const volume = quotes.at(-1)?.volume;
    let seen = high;
    high = Math.max(high, most);
    // Only a day whose extremes could do it is walked minute by minute.
    return (
      [least, most].some((last) => isMetBy(order, { last, volume }, high)) &&
      quotes.some((quote) => isMetBy(order, quote, (seen = Math.max(seen, quote.last))))
    );
  });
  return day < 0 ? Infinity : day;
}

/** Yields { family, said, happened } for today, a week and 30 days of each order placed at one moment. */
function* trialsAt({ days, history }, symbol, calendar, random) {
  const between = (least, most) => least * (most / least) ** random.uniform();
  const [today, ...later] = days.slice(Math.floor(random.uniform() * DAYS_WITH_ORDERS));
  const minute = Math.floor(random.uniform() * today.times.length);
  const [now, quote] = [today.times[minute], today.quotes[symbol][minute]];

  const daily = chartAt(history, symbol, '1Y', calendar, now);
  const intraday = chartAt(history, symbol, '1W', calendar, now - DAY / 48);
  const study = studyCandles({ daily, intraday, calendar });
  const usual = sumOf(daily.slice(-20), (day) => day.volume) / 20;
  const dates = validDates(calendar, now);
  const week = dates.findLastIndex((date) => calendar.endOfDate(date) - now < 8 * DAY);
  const future = [
    today.quotes[symbol].slice(minute + 1),
    ...later.map((day) => day.quotes[symbol]),
  ];

  for (const [family, termsOf] of Object.entries(FAMILIES)) {
    const terms = termsOf({
      last: quote.last,
      rises: random.uniform() < 0.5,
      percent: () => Number(between(0.5, 20).toFixed(1)),
      volume: () => Math.round(between(0.5, 4) * usual),
    });
    const order = { side: 'sell', type: 'conditional', ...terms };
    // One that already holds is no forecast, and would flatter the top fifth.
    if (isMetBy(order, quote)) continue;
    const chances = chancesOf(order, study, { quote, calendar, now }, dates.length);
    const day = dayTriggered(order, future.slice(0, dates.length), quote.last);
    for (const [span, last] of Object.entries({ today: 0, week, month: dates.length - 1 })) {
      yield { family, span, said: chances[last], happened: day <= last };
    }
  }
}

function fifthsOf(trials) {
  return [0, 1, 2, 3, 4].map((fifth) => {
    const inside = trials.filter(({ said }) => Math.min(4, Math.floor(said * 5)) === fifth);
    const percent = (field) => (100 * sumOf(inside, (trial) => +trial[field])) / inside.length;
    return { said: percent('said'), seen: percent('happened'), count: inside.length };
  });
}

const { values } = parseArgs({
  options: {
    'from-seed': { type: 'string', default: '1001' },
    seeds: { type: 'string', default: '20' },
    hours: { type: 'string', default: 'always' },
  },
});
const [calendar, first, count] = [calendarFor(values.hours), +values['from-seed'], +values.seeds];
if (!calendar || !Number.isInteger(first) || !(count >= 1)) {
  throw new Error('Give whole numbers for --from-seed and --seeds, and always or set for --hours.');
}

const trials = [];
for (let seed = first; seed < first + count; seed += 1) {
  const [market, random] = [playMarket(String(seed), calendar), randomFor(String(seed), 'orders')];
  for (let moment = 0; moment < MOMENTS_A_SHARE; moment += 1) {
    for (const symbol of SYMBOLS) trials.push(...trialsAt(market, symbol, calendar, random));
  }
}

console.log(`${trials.length} forecasts. Said → seen, in percent, in each fifth (forecasts in it)`);
let worst = 0;
for (const group of ['all', ...Object.keys(FAMILIES), 'today', 'week', 'month']) {
  const fifths = fifthsOf(
    trials.filter(({ family, span }) => ['all', family, span].includes(group)),
  );
  const cells = fifths.map(({ said, seen, count: size }) =>
    `${said.toFixed(1)} → ${seen.toFixed(1)} (${size})`.padEnd(22),
  );
  console.log(group.padEnd(10) + cells.join(''));
  worst = Math.max(worst, ...fifths.map(({ said, seen }) => Math.abs(said - seen)));
}
console.log(`Worst gap: ${worst.toFixed(1)} points, of ${ALLOWED_POINTS} allowed`);
process.exitCode = worst <= ALLOWED_POINTS ? 0 : 1;
