import { toSatang } from '../../../rules/money.js';
import { TICKERS } from '../../../rules/tickers.js';

// docs/market.md explains each of these and what it was tuned against.

const halfLife = (steps) => 0.5 ** (1 / steps);

export const GAP_VARIANCE = 0.24;
export const ANCHOR_PULL = 1 - halfLife(1200);
/** Every share's expected return a day. It offsets the drag of volatility on a typical share. */
export const DAILY_RETURN = 0.00018;

// Processes that move once a day.
export const MARKET_STRESS = { persistence: 0.96, spread: 0.22 };
export const OWN_STRESS = { persistence: 0.96, spread: 0.26 };
export const NEWS = { persistence: 0, spread: 0.24 };
export const TREND = { persistence: halfLife(60), spread: 0.035 };
export const INTEREST = { persistence: 0.8, spread: 0.3 };

/** A typical day's volume: a steady part, and a part for each daily sigma of range. */
export const VOLUME = { steady: 0.58, perSigma: 0.33 };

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

function medianOf(tickers, field) {
  const known = tickers.map((ticker) => ticker[field]).filter((value) => value !== null);
  return known.sort((a, b) => a - b)[Math.floor(known.length / 2)];
}

function figureOf(ticker, field) {
  const peers = TICKERS.filter((peer) => peer.sectorEn === ticker.sectorEn);
  return ticker[field] ?? medianOf(peers, field) ?? medianOf(TICKERS, field);
}

export const SECTORS = [...new Set(TICKERS.map((ticker) => ticker.sectorEn))];

/** What never changes about each share, in the order of `TICKERS`. */
export const PROFILES = TICKERS.map((ticker) => {
  const sigma = Math.min(figureOf(ticker, 'dailyVolatilityPct') / 100, HIGHEST_SIGMA);
  const fromBeta = (figureOf(ticker, 'beta') * MARKET_SIGMA) / sigma;
  const market = Math.min(Math.max(fromBeta, MARKET_LOADING.least), MARKET_LOADING.most);
  return {
    symbol: ticker.symbol,
    listPrice: toSatang(ticker.price),
    sigma,
    volume: figureOf(ticker, 'medianVolume'),
    sector: SECTORS.indexOf(ticker.sectorEn),
    loadings: {
      market,
      sector: SECTOR_LOADING,
      own: Math.sqrt(1 - market ** 2 - SECTOR_LOADING ** 2),
    },
  };
});
