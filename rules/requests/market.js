import { z } from 'zod';
import { CHART_RANGES } from '../market/candles.js';
import { MAX_SEARCH_LENGTH } from '../market/filters.js';
import { INDEX_SYMBOL } from '../market/marketIndex.js';
import { MAX_PRICE } from '../orders/validation.js';
import { SYMBOLS } from '../tickers.js';
import { baht, instant, page, symbol } from './fields.js';

// `?side=&minPct=` asks for no filter, not for a bound of zero.
const filter = (schema) =>
  z.preprocess((value) => (value === '' ? undefined : value), schema.optional());

export const quotesQuery = z
  .object({
    side: filter(z.enum(['buy', 'sell'])),
    minPct: filter(z.coerce.number()),
    maxPct: filter(z.coerce.number()),
    q: filter(z.string().max(MAX_SEARCH_LENGTH)),
  })
  .refine(({ minPct, maxPct }) => !(minPct > maxPct), {
    message: 'rangeReversed',
    path: ['minPct'],
  });

export const symbolParams = z.object({ symbol });
export const chartParams = z.object({ symbol: z.union([z.literal(INDEX_SYMBOL), symbol]) });
export const chartQuery = z.object({ range: z.enum(Object.keys(CHART_RANGES)).default('1D') });

const STORIES = ['results', 'company', 'rumour', 'sector', 'economy'];

const symbolList = z
  .string()
  .max(600)
  .transform((text) => text.split(','))
  .pipe(z.array(symbol));

export const newsQuery = page.extend({
  symbol: filter(symbol),
  kind: filter(z.enum([...STORIES, 'dividend'])),
  symbols: filter(symbolList.meta({ description: 'Tickers, separated by commas' })),
  affecting: filter(
    symbol.meta({ description: 'A ticker: its own news, its sector’s and the economy’s' }),
  ),
});

// Each company has at most two dates ahead, so one page holds them all unless `limit` says otherwise.
export const calendarQuery = page.extend({
  symbol: filter(symbol),
  limit: z.preprocess((limit) => limit ?? 2 * SYMBOLS.length, page.shape.limit),
});

const scriptedPrice = baht.refine((price) => price <= MAX_PRICE, 'scriptedPriceTooHigh');
const volume = z.int().min(0).max(1e12);
const listOf = (entry) => z.array(entry).max(100);

const scriptedQuote = z.object({
  symbol,
  last: scriptedPrice,
  volume: volume.optional(),
  prevClose: scriptedPrice.optional(),
  bidVol: volume.optional(),
  offerVol: volume.optional(),
});

// Sector news is about the sector of its `symbol`.
const scriptedNews = z
  .object({ kind: z.enum(STORIES), symbol: symbol.nullish(), tone: z.enum(['good', 'bad']) })
  .refine((item) => item.symbol || item.kind === 'economy', {
    message: 'newsNeedsSymbol',
    path: ['symbol'],
  });

const scriptedDividends = listOf(z.object({ symbol, perShare: scriptedPrice })).refine(
  (dividends) => new Set(dividends.map((dividend) => dividend.symbol)).size === dividends.length,
  'dividendRepeated',
);

export const stepBody = z
  .object({
    at: instant.optional(),
    publish: z.boolean().optional(),
    quotes: listOf(scriptedQuote).optional(),
    dividends: scriptedDividends.optional(),
    news: listOf(scriptedNews).optional(),
  })
  .refine(
    ({ publish, news, dividends }) => publish !== false || !(news?.length || dividends?.length),
    {
      message: 'newsNeedsTick',
      path: ['publish'],
    },
  );
