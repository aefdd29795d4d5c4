// Traders who decide once a day, at the close, from what is public by then. Each splits its money
// into `slots` of one share. `score` above zero makes a share worth buying, highest first. A share
// is sold after `holdDays`, or else when `sells` says so.
import { sumOf } from '../../rules/lists.js';
import * as model from '../../rules/market/parameters.js';
import { FEE } from './record.js';

const { CONFIRMED, LARGEST_DRIFT, NEWS, within } = model;

const isGoodNews = ({ kind, tone }) => NEWS[kind]?.confirmed && tone === 'good';
const isGoodRumour = ({ kind, tone }) => kind === 'rumour' && tone === 'good';

/** Scores the newest item that passes, if it is from `late` to `late + fresh` days old. */
const newest =
  (passes, { fresh, late = 0 }) =>
  ({ recent }, day) => {
    const item = recent[day - late]?.findLast(passes);
    return item ? item.day - (day - late) + fresh + 1 : 0;
  };

/** The drift of the next ten days, by the model's own formula, from public figures. */
function expectedDrift({ recent, close, listPrice, sigma }, day) {
  function leanOf(item) {
    const { kind, movePct, surprisePct } = item;
    const lasts = Math.min(1, (item.day + CONFIRMED.days - day) / 10);
    if (kind === 'dividend' || isGoodRumour(item)) return 0;
    if (kind === 'rumour') return (-lasts * movePct) / 100 / CONFIRMED.days;
    const surprise = surprisePct ? surprisePct / 8 : movePct / 100 / NEWS[kind].sigmas / sigma;
    return lasts * model.driftAfter(surprise);
  }
  const hype = sumOf(
    recent[day].filter(isGoodRumour),
    (item) => (item.movePct / 100) * model.HYPE_PERSISTENCE ** (day - item.day),
  );
  const isOverruled = (item) =>
    recent[day].some(
      (later) =>
        later.seq > item.seq && NEWS[later.kind]?.confirmed && later.movePct * leanOf(item) < 0,
    );
  const standing = recent[day].filter((item) => !isOverruled(item));
  const lean = sumOf(standing, leanOf) - model.ANCHOR_PULL * Math.log(close[day] / listPrice);
  return within(lean, -LARGEST_DRIFT, LARGEST_DRIFT) - hype / 13 + lean / 1000;
}

const exploit = (slots, sellBelow) => ({
  slots,
  score: (share, day) => expectedDrift(share, day) - sellBelow * LARGEST_DRIFT * 1.1,
  sells: (share, day) => expectedDrift(share, day) < sellBelow * LARGEST_DRIFT,
});

const ranked = (score) => ({ slots: 5, holdDays: 90, score });
const growth = ({ close }, day, days) => close[day] / close[Math.max(0, day - days)];

export const TRADERS = {
  'Reads good news': { slots: 8, holdDays: 30, score: newest(isGoodNews, { fresh: 5 }) },
  'Reads it a day late': {
    slots: 8,
    holdDays: 30,
    score: newest(isGoodNews, { fresh: 5, late: 1 }),
  },
  'Picks at random': {
    slots: 8,
    holdDays: 30,
    score: ({ candles }, day) => 1 + ((candles[day].volume / 100) % 997),
  },
  'Chases rumours': { slots: 4, holdDays: 10, score: newest(isGoodRumour, { fresh: 0 }) },
  // XD days are in the calendar, so this one may look a day ahead.
  'Captures dividends': {
    slots: 1,
    holdDays: 1,
    score: newest(({ perShare }) => perShare, { fresh: 0, late: -1 }),
  },
  'Knows the formula, 1 share': exploit(1, 0.8),
  'Knows the formula, 8 shares': exploit(8, 0.55),
  'Knows the formula, 25 shares': exploit(25, 0.15),
};

/** These read no news. */
export const PRICE_RULES = {
  'Last quarter’s winners': ranked((share, day) => growth(share, day, 90)),
  'Last month’s losers': ranked((share, day) => 1 / growth(share, day, 30)),
  'Last year’s losers': ranked((share, day) => 1 / growth(share, day, 365)),
  'The wildest shares': ranked(({ sigma }) => sigma),
  'The cheapest shares': ranked(({ close }, day) => 1 / close[day]),
  'Those furthest below their list price': ranked(
    ({ close, listPrice }, day) => listPrice / close[day],
  ),
};

/** Tomorrow's holdings, as a Map from each share to the day it was bought. */
function decide({ slots, holdDays, score, sells }, held, shares, day) {
  const isKept = ([share, since]) => (sells ? !sells(share, day) : day - since < holdDays);
  const next = new Map([...held].filter(isKept));
  if (next.size === slots) return next;
  const wanted = shares
    .filter((share) => !next.has(share))
    .map((share) => [share, score(share, day)])
    .filter(([, points]) => points > 0)
    .sort((a, b) => b[1] - a[1]);
  for (const [share] of wanted.slice(0, slots - next.size)) next.set(share, day);
  return next;
}

/**
 * The trader's lead over the index in each quarter but the first, after fees and with dividends.
 * An empty slot earns the index for nothing, so the lead is all the picks' doing.
 */
export function quarterlyLeads(trader, { shares, index, days }, quarterDays = 90) {
  const navs = [1];
  let held = new Map();
  for (let day = 0; day < days - 1; day += 1) {
    const next = decide(trader, held, shares, day);
    const orders =
      held.size + next.size - 2 * [...held.keys()].filter((share) => next.has(share)).length;
    const invested = sumOf([...next.keys()], ({ worth }) => worth[day + 1] / worth[day]);
    const idle = ((trader.slots - next.size) * index[day + 1]) / index[day];
    navs.push((navs[day] * (invested + idle - orders * FEE)) / trader.slots);
    held = next;
  }
  const leads = [];
  for (let end = 2 * quarterDays; end < days; end += quarterDays) {
    leads.push(navs[end] / navs[end - quarterDays] - index[end] / index[end - quarterDays]);
  }
  return leads;
}
