import tickerList from './tickerList.js';

export const TICKERS = tickerList;
export const SYMBOLS = TICKERS.map((ticker) => ticker.symbol);

const bySymbol = new Map(TICKERS.map((ticker) => [ticker.symbol, ticker]));

export const tickerOf = (symbol) => bySymbol.get(symbol);

/** " ptt " and full-width letters both become "PTT". */
export const normaliseSymbol = (text) => text.normalize('NFKC').trim().toUpperCase();
