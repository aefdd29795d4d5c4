// The market's state as a document that is cheap to store every second. What each tick changes is
// in two small compressed fields, `ticking` and `hiddenTicking`. The rest changes once a minute
// at most. Fields that the price model does not know pass through.
import { deflateRawSync, inflateRawSync } from 'node:zlib';
import mongoose from 'mongoose';
import { INDEX_SYMBOL } from '../../../rules/market/marketIndex.js';
import { SYMBOLS } from '../../../rules/tickers.js';

const INDEX_FIELDS = ['last', 'prevClose', 'open', 'high', 'low', 'volume'];
const QUOTE_FIELDS = [...INDEX_FIELDS, 'bid', 'bidVol', 'offerVol'];
const SHARE_FIELDS = ['value', 'pressure', 'pressureGoal'];

/** A projection that leaves out what must never be published. */
export const WITHOUT_HIDDEN = { hidden: 0, hiddenTicking: 0 };

const compress = (value) => new mongoose.mongo.Binary(deflateRawSync(JSON.stringify(value)));
const expand = (binary) => JSON.parse(inflateRawSync(binary.value()));

const rowOf = (object, fields) => fields.map((field) => object[field]);
const objectOf = (row, fields) => Object.fromEntries(fields.map((field, at) => [field, row[at]]));

function packHidden({ draws, shares, closed, ...slow }) {
  return {
    hidden: { ...slow, shares: shares.map(({ value, pressure, pressureGoal, ...rest }) => rest) },
    hiddenTicking: compress([draws, shares.map((share) => rowOf(share, SHARE_FIELDS))]),
  };
}

function unpackHidden(hidden, hiddenTicking) {
  const [draws, rows] = expand(hiddenTicking);
  const shares = rows.map((row, at) => ({ ...hidden.shares[at], ...objectOf(row, SHARE_FIELDS) }));
  return { ...hidden, draws, shares, closed: [] };
}

export function packMarket({ quotes, index, candles, hidden, ...rest }) {
  const { '1m': minute, ...longer } = candles;
  return {
    ...rest,
    candles: longer,
    lastSessions: index.lastSession ? [...quotes, index].map((quote) => quote.lastSession) : [],
    ticking: compress([
      quotes.map((quote) => rowOf(quote, QUOTE_FIELDS)),
      rowOf(index, INDEX_FIELDS),
      minute && { at: +minute.at, bars: rowOf(minute.bars, [...SYMBOLS, INDEX_SYMBOL]) },
    ]),
    ...(hidden && packHidden(hidden)),
  };
}

export function unpackMarket({ ticking, lastSessions, candles, hidden, hiddenTicking, ...rest }) {
  const [quoteRows, indexRow, minute] = expand(ticking);
  const sessionAt = (at) => lastSessions[at] && { lastSession: lastSessions[at] };
  const bars = minute && objectOf(minute.bars, [...SYMBOLS, INDEX_SYMBOL]);
  return {
    ...rest,
    quotes: quoteRows.map((row, at) => ({
      symbol: SYMBOLS[at],
      ...objectOf(row, QUOTE_FIELDS),
      at: rest.at,
      ...sessionAt(at),
    })),
    index: {
      symbol: INDEX_SYMBOL,
      ...objectOf(indexRow, INDEX_FIELDS),
      ...sessionAt(SYMBOLS.length),
    },
    candles: {
      ...candles,
      ...(minute && { '1m': { interval: '1m', at: new Date(minute.at), bars } }),
    },
    ...(hidden && { hidden: unpackHidden(hidden, hiddenTicking) }),
  };
}
