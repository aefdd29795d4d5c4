import { toBaht } from '../money.js';
import { maxDrawdown } from '../statistics/drawdown.js';
import { gainsOf, growth, toPercent } from '../statistics/returns.js';

const resultView = (navs) => ({
  returnPct: toPercent(growth(navs[0], navs.at(-1))),
  maxDrawdownPct: toPercent(maxDrawdown(navs)),
  sparkline: gainsOf(navs),
});

/** `notes` has one entry for each of the Master's trades: why it was skipped, if it was. */
function copyingView({ navs, fees, notes, halted }) {
  const countOf = (...reasons) => notes.filter((note) => reasons.includes(note)).length;
  return {
    ...resultView(navs),
    startCash: toBaht(navs[0]),
    profit: toBaht(navs.at(-1) - navs[0]),
    fees: toBaht(fees),
    trades: notes.length,
    copied: countOf(undefined),
    tooSmall: countOf('tooSmall'),
    noHolding: countOf('noHolding'),
    heldBack: countOf('lossLimit', 'budgetUsed'),
    lossLimitReached: halted,
  };
}

const amountView = ({ untrackedPct, tracks, enough, ...copying }) => ({
  ...copyingView(copying),
  untrackedPct: toPercent(untrackedPct / 100),
  tooSmallToTrack: !tracks,
  suggestedAmountThb: !tracks && enough ? toBaht(enough) : null,
});

/** Copying by allocation at the top, then with an amount, and the Master's own result. */
export const previewView = ({ days, masterNavs, byAllocation, withAmount }) => ({
  days,
  ...(byAllocation && copyingView(byAllocation)),
  withAmount: withAmount ? amountView(withAmount) : null,
  master: resultView(masterNavs),
});
