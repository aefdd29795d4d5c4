// News begins today. Every price and candle stays as it was, and no past is made up: the companies
// get starting figures that fit today's prices, and dates from tomorrow on.
import { calendarFor, MINUTE } from '../../rules/calendar.js';
import { newCompanies } from '../../rules/market/companyModel.js';
import { NO_NEWS } from '../../rules/market/priceModel.js';

/** The longer candles already hold every tick so far, so the open minute starts empty. */
function emptyMinute({ at, quotes, index }) {
  const bars = [...quotes, index].map(({ symbol, last }) => [symbol, [last, last, last, last, 0]]);
  return { interval: '1m', at: new Date(at - (at % MINUTE)), bars: Object.fromEntries(bars) };
}

export async function up(db) {
  const states = db.collection('marketstates');
  const state = await states.findOne({ companies: { $exists: false } });
  if (!state) return;

  const isScripted = await db.collection('installations').findOne({ marketMode: 'scripted' });
  const today = isScripted ? state.now : new Date(Math.max(state.now, Date.now()));
  await states.updateOne(
    { _id: state._id },
    {
      $set: {
        companies: newCompanies(state.quotes, today, calendarFor('always')),
        newsCount: 0,
        news: [],
        dividends: [],
        'hidden.shares': state.hidden.shares.map(({ trend, ...share }) => ({
          ...share,
          ...NO_NEWS,
        })),
        ...(state.traded && { 'candles.1m': emptyMinute(state) }),
      },
    },
  );
}
