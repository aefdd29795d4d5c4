// The simulated Masters on a fresh market, without a database: for `masters:sample` and the study.

import { calendarFor } from '../../calendar.js';
import { sampleMarket } from '../../market/sample.js';
import { DAILY_CANDLES, closesOfCandles } from '../closes.js';
import { skillOfSeries } from '../record.js';
import { countingIds } from '../replayDesk.js';
import { replayBot, replayDays } from './replay.js';

/** A market of `dayCount` closes. `seriesOf(style)` gives a bot's `{date, nav}` at each of them. */
export function sampleMasters(dayCount, { seed, calendar = calendarFor('always') }) {
  const { symbols } = DAILY_CANDLES;
  const { candles, news } = sampleMarket(dayCount, { seed, calendar, symbols });
  const closes = closesOfCandles(candles);
  const days = replayDays({ closes, news, calendar });

  return {
    closes,

    seriesOf(style) {
      const setting = { days, now: closes[0].at, calendar, newId: countingIds() };
      const { portfolio, snapshots } = replayBot({ id: 'bot', style }, setting);
      return [{ date: closes[0].date, nav: portfolio.startCash }, ...snapshots];
    },

    /** The score that the ranking would show after that day's close. */
    skillScoreOn: (series, day) =>
      skillOfSeries(series.slice(0, day + 1), closes, closes[day].at).score,
  };
}
