import { bangkok } from '../../rules/calendar.js';
import { LAST_HOLIDAY_YEAR } from '../../rules/holidays.js';
import { pruneCandles } from '../services/market/candles.js';

function warnOfUnknownHolidays({ market, log }, at) {
  if (market.calendar.hours === 'set' && bangkok(at).year() > LAST_HOLIDAY_YEAR) {
    log.warn(
      `No exchange holidays are known after ${LAST_HOLIDAY_YEAR}, so every weekday trades. ` +
        'Add them to rules/holidays.js.',
    );
  }
}

export default {
  name: 'marketUpkeep',
  start: (ctx) => warnOfUnknownHolidays(ctx, ctx.market.now()),
  async dayEnd(ctx, { at }) {
    warnOfUnknownHolidays(ctx, at);
    await pruneCandles(at);
  },
};
