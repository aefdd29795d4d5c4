import { median } from '../lists.js';
import { toSatang } from '../money.js';
import { TICKERS } from '../tickers.js';
import { DIVIDEND_YIELD_PCT, PRICE_TO_EARNINGS } from './startingRatios.js';

// docs/market.md explains each of these and what it was tuned against.

const halfLife = (steps) => 0.5 ** (1 / steps);

export const within = (value, least, most) => Math.min(Math.max(value, least), most);

/** The part of a share's variance that comes with no news. */
export const WALK_VARIANCE = 0.56;
export const GAP_VARIANCE = 0.24;
export const ANCHOR_PULL = 1 - halfLife(800);
/** Every share's expected return a day. It offsets the drag of volatility on a typical share. */
export const DAILY_RETURN = 0.00018;
/** Every share earns this much more a year, which pays for the dividends. */
export const DIVIDEND_RETURN = 0.04;
export const TRADING_DAYS_A_YEAR = { always: 365, set: 245 };

// Processes that move once a day.
export const MARKET_STRESS = { persistence: 0.96, spread: 0.22 };
export const OWN_STRESS = { persistence: 0.96, spread: 0.26 };
export const INTEREST = { persistence: 0.8, spread: 0.3 };

/** A typical day's volume: a steady part, and a part for each daily sigma of range. */
export const VOLUME = { steady: 0.58, perSigma: 0.33 };

/**
 * Each kind of news: how many come a day unannounced, and its jump in daily sigmas for a surprise
 * of one. What is `confirmed` brings volume and goes on drifting.
 */
export const NEWS = {
  results: { perDay: 0, sigmas: 2.7, confirmed: true },
  company: { perDay: 1, sigmas: 2.2, confirmed: true, goodPart: 0.5 },
  rumour: { perDay: 0.4, sigmas: 1.5, goodPart: 0.7 },
  sector: { perDay: 1.2, sigmas: 1.15, goodPart: 0.5 },
  economy: { perDay: 0.5, sigmas: 0.95, goodPart: 0.5 },
};
export const LARGEST_JUMP = 0.2;
export const LARGEST_SURPRISE = { results: 2.5, other: 3 };
export const CONFIRMED = { drift: 0.001, days: 40, volume: 0.5, interest: 0.3 };
/** The daily drift after confirmed news. Even a small surprise has most of it. */
export const driftAfter = (surprise) =>
  CONFIRMED.drift * Math.sign(surprise) * within(Math.abs(surprise), 0.8, 1);
/** What is left of a good rumour after a day. A bad one wears off as slowly as real news drifts. */
export const HYPE_PERSISTENCE = halfLife(5);
/** However much news agrees, and however far a price has strayed, it drifts no faster. */
export const LARGEST_DRIFT = 0.0011;

/** Kinds of weather for a private market. `driftPct` is added each day. */
export const CLIMATES = {
  calm: { volatility: 0.7 },
  rising: { driftPct: 0.35 },
  falling: { driftPct: -0.4, volatility: 1.15 },
  wild: { volatility: 1.9 },
};

// Processes that move once a second.
export const PRESSURE = { persistence: halfLife(600), spread: 0.3 };
export const PRESSURE_CATCH_UP = 1 / 120;
export const BOUNCE_CHANCE = 0.12;

/** Last bounces between bid and offer only where a tick is well under the round trip's fee. */
export const WIDEST_BOUNCE = 0.002;
/** Each side of the book, as a part of a typical day's volume. */
export const BOOK_SIZE = 0.04;

const MARKET_SIGMA = 0.0098;
const MARKET_LOADING = { least: 0.35, most: 0.7 };
const SECTOR_LOADING = Math.sqrt(0.08);
// A month as wild as the wildest shares' last one would, kept up for years, take them to nothing.
const HIGHEST_SIGMA = 0.03;

// Ratios beyond these come from one odd year, and would not stay plausible for ten.
const USUAL_PE = { least: 8, most: 55 };
const HIGHEST_PAYOUT = 0.85;

/** A share's own figure if it is known, else the median of its sector's, else of the market's. */
function figureOf(ticker, read) {
  const peers = TICKERS.filter((peer) => peer.sectorEn === ticker.sectorEn);
  const medianOf = (tickers) => median(tickers.map(read).filter((value) => value != null));
  return read(ticker) ?? medianOf(peers) ?? medianOf(TICKERS);
}

export const SECTORS = [...new Set(TICKERS.map((ticker) => ticker.sectorEn))];

/** What never changes about each share, in the order of `TICKERS`. */
export const PROFILES = TICKERS.map((ticker) => {
  const figure = (read) => figureOf(ticker, read);
  const sigma = Math.min(figure((peer) => peer.dailyVolatilityPct) / 100, HIGHEST_SIGMA);
  const fromBeta = (figure((peer) => peer.beta) * MARKET_SIGMA) / sigma;
  const market = within(fromBeta, MARKET_LOADING.least, MARKET_LOADING.most);
  const knownPe = figure((peer) => PRICE_TO_EARNINGS[peer.symbol]);
  const pe = within(knownPe, USUAL_PE.least, USUAL_PE.most);
  const dividendYield = figure((peer) => DIVIDEND_YIELD_PCT[peer.symbol]) / 100;
  return {
    symbol: ticker.symbol,
    listPrice: toSatang(ticker.price),
    sigma,
    beta: (market * sigma) / MARKET_SIGMA,
    volume: figure((peer) => peer.medianVolume),
    pe,
    payout: Math.min(dividendYield * pe, HIGHEST_PAYOUT),
    sector: SECTORS.indexOf(ticker.sectorEn),
    loadings: {
      market,
      sector: SECTOR_LOADING,
      own: Math.sqrt(1 - market ** 2 - SECTOR_LOADING ** 2),
    },
  };
});
