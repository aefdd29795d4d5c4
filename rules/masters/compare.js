import { maxDrawdown } from '../statistics/drawdown.js';
import { growth, toPercent } from '../statistics/returns.js';
import { overlapOf } from './holdings.js';
import { closeDateBefore, fromDate, lastDays } from './periods.js';

function pairOf(first, second) {
  const held = second.holdings.map(({ symbol }) => symbol);
  return {
    first,
    second,
    overlapPct: toPercent(overlapOf(first.holdings, second.holdings)),
    symbols: first.holdings.map(({ symbol }) => symbol).filter((symbol) => held.includes(symbol)),
  };
}

function measuredSince(date, profile) {
  const navHistory = fromDate(profile.navHistory, date);
  const gainOf = (field) => growth(navHistory[0][field], navHistory.at(-1)[field]);
  return {
    ...profile,
    navHistory,
    returnPct: toPercent(gainOf('nav')),
    leadPct: toPercent(gainOf('nav') - gainOf('index')),
    maxDrawdownPct: toPercent(maxDrawdown(navHistory.map(({ nav }) => nav))),
  };
}

/**
 * Masters' profiles, as the API gives them, measured over the same days: the last `days`, or as many
 * as the shortest record has.
 */
export function compareMasters(profiles, days) {
  const now = new Date(profiles[0].at);
  const starts = profiles.map(({ navHistory }) => lastDays(navHistory, now, days)[0].date);
  const since = starts.sort().at(-1);
  return {
    since,
    isShortened: since > closeDateBefore(now, days),
    masters: profiles.map((profile) => measuredSince(since, profile)),
    pairs: profiles.flatMap((first, at) =>
      profiles.slice(at + 1).map((second) => pairOf(first, second)),
    ),
  };
}
