import { deviation, growth, returnsOf } from '../../statistics/returns.js';

// A style is the whole of a simulated Master. `score(prices)` rates a share from its daily closes
// so far, ending with its price now; the bot buys the highest among those that `picks` allows.
// It holds up to `slots` shares with `invested` of its NAV, and sells at `takeProfit`, at
// `stopLoss` or after `holdDays`. Nothing here is tuned to win, and the fees sink the hasty ones.

const changeOver = (days) => (prices) => growth(prices.at(-1 - days) ?? prices[0], prices.at(-1));
const fallOver = (days) => (prices) => -changeOver(days)(prices);
const swingOver = (days) => (prices) => deviation(returnsOf(prices.slice(-days))) ?? 0;
const aboveHighOf = (days) => (prices) =>
  growth(Math.max(...prices.slice(-days - 1, -1)), prices.at(-1));
const inSector = (word) => (ticker) => ticker.sectorEn.includes(word);

/** The most closes that any style reads. */
export const LOOKBACK_DAYS = 60;

export const STYLES = {
  momentum: {
    name: 'Momentum Bot',
    score: changeOver(40),
    slots: 5,
    invested: 0.9,
    holdDays: 14,
    stopLoss: 0.08,
  },
  breakout: {
    name: 'Breakout Bot',
    score: aboveHighOf(20),
    slots: 4,
    invested: 0.85,
    holdDays: 10,
    stopLoss: 0.04,
  },
  dips: {
    name: 'Dip Buyer Bot',
    score: fallOver(3),
    slots: 6,
    invested: 0.7,
    holdDays: 7,
    takeProfit: 0.04,
  },
  steady: {
    name: 'Steady Bot',
    score: (prices) => -swingOver(30)(prices),
    slots: 10,
    invested: 0.5,
    holdDays: 20,
  },
  banks: {
    name: 'Bank Rotation Bot',
    picks: inSector('Bank'),
    score: changeOver(10),
    slots: 3,
    invested: 0.8,
    holdDays: 9,
  },
  energy: {
    name: 'Energy Bot',
    picks: inSector('Energy'),
    score: changeOver(20),
    slots: 3,
    invested: 0.85,
    holdDays: 10,
    stopLoss: 0.07,
  },
  lowPrice: {
    name: 'Low Price Bot',
    picks: (ticker) => ticker.price < 15,
    score: fallOver(10),
    slots: 3,
    invested: 0.9,
    holdDays: 10,
    takeProfit: 0.1,
  },
  bargains: {
    name: 'Bargain Bot',
    score: fallOver(LOOKBACK_DAYS),
    slots: 8,
    invested: 0.8,
    holdDays: 24,
    takeProfit: 0.12,
  },
  smallWins: {
    name: 'Small Wins Bot',
    score: swingOver(10),
    slots: 8,
    invested: 0.9,
    holdDays: 35,
    takeProfit: 0.015,
  },
  cautious: {
    name: 'Cautious Bot',
    score: changeOver(LOOKBACK_DAYS),
    slots: 6,
    invested: 0.3,
    holdDays: 15,
    stopLoss: 0.04,
  },
  allIn: {
    name: 'All-In Bot',
    score: changeOver(15),
    slots: 1,
    invested: 0.9,
    holdDays: 3,
  },
  dayTrader: {
    name: 'Day Trader Bot',
    score: changeOver(1),
    slots: 2,
    invested: 0.9,
    holdDays: 0.25,
  },
};
