import { DAY, MINUTE } from '../../../rules/calendar.js';
import { REQUIRED_CLOSING_TRADES, isMaster } from '../../../rules/masters/eligibility.js';
import { createReplayDesk } from '../../../rules/masters/replayDesk.js';
import { newId } from '../../models/ids.js';
import { Portfolio } from '../../models/Portfolio.js';
import { storeRecord } from '../../services/masters/storeRecord.js';

// One lot bought at 10.00 costs 50 to buy and 50 to sell, so a sale at 11.00 breaks even.
const SYMBOL = 'PTT';
const BOUGHT_AT = 10_00;
const BREAK_EVEN = 11_00;

/**
 * Gives a user who has not traded yet a past, made by the real desk, and opts them in. By default
 * every sale breaks even, so the new Master has their starting cash and no shares. `profits` gives
 * the results of the first sales in whole baht, from −1,000 up.
 */
export async function makeMaster({ ctx }, { id }, options) {
  const stored = await Portfolio.collection.findOne({ _id: id });
  await ctx.bus.transaction(async (session, publish) => {
    await storeRecord(masterRecordOf(stored, ctx.market, options), session);
    publish('optInChanged', { ids: [id] });
  });
}

export function masterRecordOf(stored, market, options = {}) {
  const {
    days = 31,
    closingTrades = REQUIRED_CLOSING_TRADES,
    profits = [],
    optIn = true,
  } = options;
  const resetAt = new Date(market.now() - days * DAY);
  if (stored.seq > 0) throw new Error('makeMaster needs a user who has not traded yet');

  const portfolio = { ...stored, resetAt, optedIn: optIn, optedInAt: optIn ? resetAt : null };
  const prices = {};
  const desk = createReplayDesk({ portfolio, prices, calendar: market.calendar, newId });
  function trade(side, price) {
    desk.now = new Date(+desk.now + MINUTE);
    prices[SYMBOL] = price;
    desk.fillAll([desk.place(stored._id, { type: 'market', symbol: SYMBOL, side, qty: 100 })]);
  }
  for (let sale = 0; sale < closingTrades; sale += 1) {
    trade('buy', BOUGHT_AT);
    trade('sell', BREAK_EVEN + (profits[sale] ?? 0));
  }
  // One who is a Master already was told so in that past.
  if (isMaster(portfolio, market.now())) portfolio.announcedEpoch = portfolio.epoch;
  return { portfolio, journal: desk.journal, snapshots: [] };
}
